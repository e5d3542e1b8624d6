import type {ReactElement} from 'react';
import {LoadingState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';

export function SignInScreen(_params: ScreenParams['SignIn/Form']): ReactElement {
    return <LoadingState />;
}

import type {ReactElement} from 'react';
import {LoadingState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';

export function PasskeysScreen(_params: ScreenParams['Profile/Passkeys']): ReactElement {
    return <LoadingState />;
}

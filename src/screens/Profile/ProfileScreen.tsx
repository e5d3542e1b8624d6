import type {ReactElement} from 'react';
import {LoadingState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';

export function ProfileScreen(_params: ScreenParams['Profile/Settings']): ReactElement {
    return <LoadingState />;
}

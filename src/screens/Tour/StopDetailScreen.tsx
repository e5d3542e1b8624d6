import type {ReactElement} from 'react';
import {LoadingState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';

export function StopDetailScreen(_params: ScreenParams['Tour/StopDetail']): ReactElement {
    return <LoadingState />;
}

import type {ReactElement} from 'react';
import {LoadingState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';

export function TourCompleteScreen(_params: ScreenParams['Tour/Complete']): ReactElement {
    return <LoadingState />;
}

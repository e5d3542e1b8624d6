import type {ReactElement} from 'react';
import {LoadingState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';

export function TourMapScreen(_params: ScreenParams['Tour/Map']): ReactElement {
    return <LoadingState />;
}

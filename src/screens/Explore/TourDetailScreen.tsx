import type {ReactElement} from 'react';
import {LoadingState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';

export function TourDetailScreen(_params: ScreenParams['Explore/TourDetail']): ReactElement {
    return <LoadingState />;
}

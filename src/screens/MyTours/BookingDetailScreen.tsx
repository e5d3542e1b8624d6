import type {ReactElement} from 'react';
import {LoadingState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';

export function BookingDetailScreen(_params: ScreenParams['MyTours/BookingDetail']): ReactElement {
    return <LoadingState />;
}

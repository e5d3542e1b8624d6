import type {ReactElement} from 'react';
import {LoadingState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';

export function BookingScreen(_params: ScreenParams['Booking/Form']): ReactElement {
    return <LoadingState />;
}

import type {ReactElement} from 'react';
import {LoadingState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';

export function PaymentScreen(_params: ScreenParams['Booking/Payment']): ReactElement {
    return <LoadingState />;
}

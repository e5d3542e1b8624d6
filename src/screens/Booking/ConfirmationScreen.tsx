import type {ReactElement} from 'react';
import {LoadingState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';

export function ConfirmationScreen(_params: ScreenParams['Booking/Confirmation']): ReactElement {
    return <LoadingState />;
}

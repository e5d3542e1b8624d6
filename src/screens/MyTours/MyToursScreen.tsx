import type {ReactElement} from 'react';
import {LoadingState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';

export function MyToursScreen(_params: ScreenParams['MyTours/Bookings']): ReactElement {
    return <LoadingState />;
}

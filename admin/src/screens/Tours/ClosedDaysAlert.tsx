import {dashboardSchema} from '@miette/domain/operator';
import {Alert, Button} from '@mui/material';
import {sumBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import {Link} from 'react-router-dom';
import {useI18n} from '../../hooks/useI18n';
import {useOperatorQuery} from '../../hooks/useOperatorQuery';
import {getCalendarPath} from '../Calendar/calendarPath';

/** Reports the tour's bookings on closed days, which saving new hours or another shop can cause. */
export function ClosedDaysAlert({tourId}: {tourId: string}): ReactNode {
    const {translate} = useI18n();
    const {data: dashboard} = useOperatorQuery(dashboardSchema, '/dashboard');
    const days = dashboard?.bookedClosedDays.filter(day => day.tourId === tourId) ?? [];
    if (days.length === 0) {
        return null;
    }
    return (
        <Alert
            severity="warning"
            action={
                <Button component={Link} to={getCalendarPath(days[0])} color="inherit" size="small">
                    {translate('tours.viewClosedDayBookings')}
                </Button>
            }>
            {translate('tours.closedDayBookings', {smart_count: sumBy(days, day => day.bookingCount)})}
        </Alert>
    );
}

import {MAX_ROWS_PER_PAGE, type BookingSummary} from '@miette/domain/operator';
import {Alert, Divider, ListItemText, Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {useGetList} from 'react-admin';
import {RecordLink} from '../../components/buttons';
import {DialogButton} from '../../components/DialogButton';
import {QueryView} from '../../components/QueryView';
import {useI18n} from '../../hooks/useI18n';
import {BookingStatusChip} from './BookingStatusChip';
import {DateChangeDialog} from './DateChangeDialog';
import {RefundAllDialog} from './refundDialogs';

function ClosureActions({bookings}: {bookings: BookingSummary[]}): ReactElement {
    const {translate} = useI18n();
    return (
        <>
            <Alert severity="warning">{translate('calendar.affectedBookings', {smart_count: bookings.length})}</Alert>
            <Stack direction="row" spacing={1} sx={{flexWrap: 'wrap'}}>
                <DialogButton
                    renderDialog={closeDialog => <DateChangeDialog bookings={bookings} onClose={closeDialog} />}>
                    {translate('calendar.moveAll')}
                </DialogButton>
                <DialogButton
                    renderDialog={closeDialog => <RefundAllDialog bookings={bookings} onClose={closeDialog} />}>
                    {translate('calendar.refundAll')}
                </DialogButton>
            </Stack>
        </>
    );
}

interface DayBookingsProps {
    filter: {date: string} & ({tourId: string} | {shopId: string});
    isClosed: boolean;
}

/** The bookings of one day. When the day is closed, offers to move or refund those that have not started. */
export function DayBookings({filter, isClosed}: DayBookingsProps): ReactElement {
    const {translate} = useI18n();
    const query = useGetList<BookingSummary>('bookings', {filter, pagination: {page: 1, perPage: MAX_ROWS_PER_PAGE}});
    const activeBookings = query.data?.filter(booking => booking.status !== 'cancelled');
    const movableBookings = activeBookings?.filter(booking => booking.isMovable) ?? [];
    return (
        <QueryView query={{...query, data: activeBookings}}>
            {bookings => (
                <Stack spacing={2}>
                    {bookings.length === 0 && (
                        <Typography color="textSecondary">{translate('calendar.noBookings')}</Typography>
                    )}
                    {isClosed && movableBookings.length > 0 && <ClosureActions bookings={movableBookings} />}
                    <Stack divider={<Divider />} sx={{maxHeight: 420, overflowY: 'auto', '&:empty': {display: 'none'}}}>
                        {bookings.map(booking => (
                            <Stack key={booking.id} direction="row" spacing={1} sx={{alignItems: 'center'}}>
                                <ListItemText
                                    primary={
                                        <RecordLink path={`/bookings/${booking.id}`}>
                                            {booking.bookingReference}
                                        </RecordLink>
                                    }
                                    secondary={translate('common.personCount', {smart_count: booking.partySize})}
                                />
                                <BookingStatusChip status={booking.status} />
                            </Stack>
                        ))}
                    </Stack>
                </Stack>
            )}
        </QueryView>
    );
}

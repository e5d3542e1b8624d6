import {bookingDetailSchema, getRefundableCents, type BookingDetail} from '@miette/domain/operator';
import {Stack} from '@mui/material';
import type {ReactElement} from 'react';
import {useParams} from 'react-router-dom';
import {RecordLink} from '../../components/buttons';
import {Columns} from '../../components/Columns';
import {DialogButton} from '../../components/DialogButton';
import {LabelledValue} from '../../components/LabelledValue';
import {Page} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {Section} from '../../components/Section';
import {useI18n} from '../../hooks/useI18n';
import {useOperatorQuery} from '../../hooks/useOperatorQuery';
import {BookingHistory} from './BookingHistory';
import {BookingProgress} from './BookingProgress';
import {BookingStatusChip} from './BookingStatusChip';
import {DateChangeDialog} from './DateChangeDialog';
import {RefundDialog} from './refundDialogs';

function BookingActions({booking}: {booking: BookingDetail}): ReactElement {
    const {translate} = useI18n();
    return (
        <>
            <DialogButton
                disabled={!booking.isMovable}
                renderDialog={closeDialog => <DateChangeDialog bookings={[booking]} onClose={closeDialog} />}>
                {translate('bookings.move.submit')}
            </DialogButton>
            <DialogButton
                disabled={getRefundableCents(booking) === 0}
                renderDialog={closeDialog => <RefundDialog booking={booking} onClose={closeDialog} />}>
                {translate('bookings.refund.submit')}
            </DialogButton>
        </>
    );
}

function SummarySection({booking}: {booking: BookingDetail}): ReactElement {
    const {translate, selectText, formatLongDate, formatPrice} = useI18n();
    return (
        <Section title={translate('bookings.summary')}>
            <Columns>
                <LabelledValue label={translate('common.tour')}>
                    <RecordLink path={`/tours/${booking.tourId}`}>{selectText(booking.tourTitle)}</RecordLink>
                </LabelledValue>
                <LabelledValue label={translate('bookings.tourDate')}>{formatLongDate(booking.date)}</LabelledValue>
                <LabelledValue label={translate('bookings.customer')}>
                    {booking.email ?? translate('bookings.deletedAccount')}
                </LabelledValue>
                <LabelledValue label={translate('common.people')}>{booking.partySize}</LabelledValue>
                <LabelledValue label={translate('common.amount')}>{formatPrice(booking.totalCents)}</LabelledValue>
                <LabelledValue label={translate('bookings.refunded')}>
                    {formatPrice(booking.refundedCents)}
                </LabelledValue>
            </Columns>
            {booking.paymentRef && (
                <LabelledValue label={translate('bookings.paymentRef')}>{booking.paymentRef}</LabelledValue>
            )}
        </Section>
    );
}

export function BookingDetailScreen(): ReactElement {
    const {translate} = useI18n();
    const query = useOperatorQuery(bookingDetailSchema, `/bookings/${useParams().id}`);
    return (
        <QueryView query={query}>
            {booking => (
                <Page
                    title={`${translate('common.booking')} ${booking.bookingReference}`}
                    status={<BookingStatusChip status={booking.status} />}
                    backPath="/bookings"
                    actions={<BookingActions booking={booking} />}>
                    <Columns template="3fr 2fr" gap={3}>
                        <Stack spacing={3}>
                            <SummarySection booking={booking} />
                            <Section
                                title={translate('bookings.history.title')}
                                hint={translate('common.timezoneHint')}>
                                <BookingHistory booking={booking} />
                            </Section>
                        </Stack>
                        <Section
                            title={translate('bookings.progress.title')}
                            hint={translate('bookings.progress.hint')}>
                            <BookingProgress stops={booking.stops} />
                        </Section>
                    </Columns>
                </Page>
            )}
        </QueryView>
    );
}

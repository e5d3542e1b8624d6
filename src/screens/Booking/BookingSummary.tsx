import type {Booking} from '@miette/domain';
import {Divider} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BookingFacts} from '../../components/BookingFacts';
import {Card} from '../../components/Card';
import {SummaryRow} from '../../components/SummaryRow';
import {useFormatters} from '../../hooks/useLocale';
import {spacing} from '../../styles/theme';
import {TourHeader} from './TourHeader';

export function BookingSummary({booking}: {booking: Booking}): ReactElement {
    const {t} = useTranslation();
    const {formatPrice} = useFormatters();
    const isPaid = booking.paidAt !== null;
    return (
        <Card>
            <TourHeader tour={booking.tour} />
            <Divider style={styles.divider} />
            <BookingFacts booking={booking} />
            <Divider style={styles.divider} />
            <SummaryRow
                label={t(isPaid ? 'myTours.detail.amountPaid' : 'booking.total')}
                value={formatPrice(booking.totalCents)}
            />
            {isPaid && <SummaryRow label={t('myTours.detail.reference')} value={booking.bookingReference} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    divider: {marginVertical: spacing.sm},
});

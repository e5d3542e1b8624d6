import {canAccessContent, getBookingStatus, type BookingStatus} from '@miette/domain';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BookingAddresses} from '../../components/BookingAddresses';
import {BookingFacts} from '../../components/BookingFacts';
import {BookingGuard} from '../../components/BookingGuard';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DownloadStatus} from '../../components/DownloadStatus';
import {OwnReviewCard} from '../../components/OwnReviewCard';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {SummaryRow} from '../../components/SummaryRow';
import {SupportRows} from '../../components/SupportRows';
import {SignInBanner} from '../../components/SyncStatus';
import type {ScreenParams} from '../../definitions/screens';
import type {LocalBooking} from '../../entities/LocalBooking';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useFormatters, useLocale} from '../../hooks/useLocale';
import {useNavigation, useScreenTitle} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {useServices} from '../../hooks/useServices';
import {USER_QUERY} from '../../services/queryCache';
import {spacing} from '../../styles/theme';
import {canWriteReview, hasBookingAction, isDownloadOffered} from '../../utils/bookingRules';
import {BookingAction} from './BookingAction';
import {BookingCover} from './BookingCover';
import {BookingNotices} from './BookingNotices';
import {BookingStatusBadge} from './BookingStatusBadge';

function BookingHeading({booking, status}: {booking: LocalBooking; status: BookingStatus}): ReactElement {
    const locale = useLocale();
    return (
        <View style={styles.heading}>
            <BookingStatusBadge status={status} />
            <AppText variant="display" role="heading">
                {booking.tour.title[locale]}
            </AppText>
            <BookingFacts booking={booking} />
        </View>
    );
}

function BookingReceipt({booking}: {booking: LocalBooking}): ReactElement {
    const {t} = useTranslation();
    const {formatPrice} = useFormatters();
    return (
        <Card>
            <SummaryRow label={t('myTours.detail.reference')} value={booking.bookingReference} />
            <SummaryRow
                label={t(booking.paidAt === null ? 'myTours.detail.price' : 'myTours.detail.amountPaid')}
                value={formatPrice(booking.totalCents)}
            />
            {booking.refundedCents > 0 && (
                <SummaryRow label={t('myTours.detail.refunded')} value={formatPrice(booking.refundedCents)} />
            )}
        </Card>
    );
}

function BookingDetail({booking}: {booking: LocalBooking}): ReactElement {
    const {t} = useTranslation();
    const now = useNow();
    const {pushScreen} = useNavigation();
    const hasLargeText = useHasLargeText();
    const {bookings} = useServices();
    // The screen shows the stored booking, so a failed refresh needs no error state.
    const refresh = useQuery({
        queryKey: [USER_QUERY, 'bookingRefresh', booking.id],
        queryFn: () => bookings.fetchBooking(booking.id).then(() => null),
    });
    const status = getBookingStatus(booking, now);
    return (
        <Screen
            header={!hasLargeText && <BookingCover booking={booking} style={styles.cover} />}
            footer={hasBookingAction(booking, status) && <BookingAction booking={booking} now={now} />}
            refreshControl={useRefreshControl(refresh.refetch)}>
            <BookingNotices booking={booking} now={now} />
            <BookingHeading booking={booking} status={status} />
            <SignInBanner />
            {isDownloadOffered(status) && <DownloadStatus booking={booking} />}
            {canWriteReview(booking) && (
                <Button
                    variant="outline"
                    icon="star-outline"
                    label={t('tour.review.write')}
                    onPress={() => pushScreen('Tour/Complete', {bookingId: booking.id})}
                />
            )}
            <BookingReceipt booking={booking} />
            <OwnReviewCard booking={booking} />
            {canAccessContent(booking) && <BookingAddresses booking={booking} />}
            <Section title={t('myTours.detail.help')}>
                <SupportRows booking={booking} />
            </Section>
        </Screen>
    );
}

export function BookingDetailScreen({bookingId}: ScreenParams['MyTours/BookingDetail']): ReactElement {
    useScreenTitle(useTranslation().t('myTours.detail.title'));
    return <BookingGuard bookingId={bookingId}>{booking => <BookingDetail booking={booking} />}</BookingGuard>;
}

const styles = StyleSheet.create({
    cover: {aspectRatio: 2},
    heading: {gap: spacing.sm},
});

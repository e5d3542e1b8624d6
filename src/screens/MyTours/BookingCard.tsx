import {getBookingStatus} from '@miette/domain';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconText} from '../../components/IconText';
import {SyncStatus} from '../../components/SyncStatus';
import {TourProgressBar} from '../../components/StepProgressBar';
import type {LocalBooking} from '../../entities/LocalBooking';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useFormatters, useLocale} from '../../hooks/useLocale';
import {useNavigation} from '../../hooks/useNavigation';
import {cardStyle, colors, PRESSED_OPACITY, spacing} from '../../styles/theme';
import {BookingCover} from './BookingCover';
import {BookingStatusBadge} from './BookingStatusBadge';

interface BookingCardProps {
    booking: LocalBooking;
    now: Date;
    /** Shows a large cover and the progress. */
    isFeatured: boolean;
}

function BookingCardView({booking, now, isFeatured}: BookingCardProps): ReactElement {
    const {t} = useTranslation();
    const locale = useLocale();
    const {formatShortDate} = useFormatters();
    const {pushScreen} = useNavigation();
    const hasThumbnail = !useHasLargeText() && !isFeatured;
    const status = getBookingStatus(booking, now);
    return (
        <Pressable
            role="button"
            onPress={() => pushScreen('MyTours/BookingDetail', {bookingId: booking.id})}
            style={({pressed}) => [cardStyle, hasThumbnail && styles.row, pressed && styles.pressed]}>
            {isFeatured && <BookingCover booking={booking} style={styles.cover} />}
            {hasThumbnail && <BookingCover booking={booking} style={styles.thumbnail} />}
            <View style={styles.body}>
                <AppText variant="overline" color={colors.primary}>
                    {booking.tour.neighbourhood}
                </AppText>
                <AppText variant="title" style={!isFeatured && styles.smallTitle}>
                    {booking.tour.title[locale]}
                </AppText>
                <AppText variant="caption" color={colors.secondaryText}>
                    {`${formatShortDate(booking.date)} · ${t('common.people', {count: booking.partySize})}`}
                </AppText>
                <AppText variant="caption" color={colors.secondaryText}>
                    {t('common.bookingReference', {reference: booking.bookingReference})}
                </AppText>
                {isFeatured && booking.content && (
                    <TourProgressBar stops={booking.content.stops} progress={booking.progress} />
                )}
                <View style={styles.statuses}>
                    <BookingStatusBadge status={status} />
                    {(isFeatured || booking.syncState === 'local') && <SyncStatus syncState={booking.syncState} />}
                    {status === 'confirmed' && booking.fileState === 'verified' && (
                        <IconText icon="download-circle-outline" variant="caption" color={colors.secondaryText}>
                            {t('myTours.download.ready')}
                        </IconText>
                    )}
                </View>
            </View>
        </Pressable>
    );
}

export const BookingCard = memo(BookingCardView);

const styles = StyleSheet.create({
    row: {flexDirection: 'row'},
    cover: {aspectRatio: 2},
    thumbnail: {width: '30%'},
    body: {flexShrink: 1, flexGrow: 1, padding: spacing.md, gap: spacing.xs},
    smallTitle: {fontSize: 18, lineHeight: 23},
    statuses: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs},
    pressed: {opacity: PRESSED_OPACITY},
});

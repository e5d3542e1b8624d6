import {calculateVoucherAgeMin, findStopProgress, getLocalTime} from '@miette/domain';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';
import {useBooking} from '../../hooks/useBooking';
import {useLocale} from '../../hooks/useLocale';
import {useNavigation} from '../../hooks/useNavigation';
import {MS_PER_SECOND, useNow} from '../../hooks/useNow';
import {colors, radii, spacing} from '../../styles/theme';
import {useWakeLock} from './useWakeLock';
import {StaffBlock, type Voucher} from './voucher/StaffBlock';
import {VoucherHeader} from './voucher/VoucherHeader';

function VoucherContent({voucher, isReopened}: {voucher: Voucher; isReopened: boolean}): ReactElement {
    const {t} = useTranslation();
    const locale = useLocale();
    const now = useNow(MS_PER_SECOND);
    const {booking, stop, redeemedAt} = voucher;
    const {timezone} = booking.tour;
    const summaryLines = [
        stop.tastingText?.[locale],
        `${t('common.people', {count: booking.partySize})} · ${t('tour.stop.redeemedAt', {time: getLocalTime(redeemedAt, timezone)})}`,
        isReopened && t('tour.voucher.shownAgain', {minutes: calculateVoucherAgeMin(redeemedAt, now)}),
    ];
    return (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <VoucherHeader now={now} tour={booking.tour} />
            <StaffBlock voucher={voucher} isReopened={isReopened} now={now} />
            <View>
                <AppText variant="strong" color={colors.onPrimary} style={styles.summary}>
                    {t('tour.voucher.instructions')}
                </AppText>
                {locale !== 'fr' && (
                    <AppText variant="caption" color={colors.onPrimary} style={styles.summary}>
                        {summaryLines.filter(Boolean).join('\n')}
                    </AppText>
                )}
            </View>
        </ScrollView>
    );
}

export function VoucherScreen(params: ScreenParams['Tour/Voucher']): ReactElement {
    const {bookingId, stop, onDone} = params;
    const {t} = useTranslation();
    const insets = useSafeAreaInsets();
    const {dismissModal} = useNavigation();
    const booking = useBooking(bookingId);
    const dismissal = useMutation({mutationFn: dismissModal, onSuccess: () => onDone()});
    useWakeLock();

    // Only sign-out removes an open voucher. A content refresh or a refund does not.
    if (!booking) {
        return (
            <EmptyState
                icon="account-outline"
                title={t('myTours.unavailable.title')}
                message={t('myTours.unavailable.message')}
                action={{label: t('common.close'), onPress: dismissal.mutate}}
            />
        );
    }
    // Sync replaces `redeemedAt` when another phone redeemed first, and that phone has shown the voucher too.
    const redeemedAt = findStopProgress(booking.progress, stop.id)?.redeemedAt ?? params.redeemedAt;
    const isReopened = params.isReopened || redeemedAt !== params.redeemedAt;
    return (
        <View style={[styles.screen, {paddingTop: insets.top, paddingBottom: insets.bottom + spacing.md}]}>
            <VoucherContent voucher={{booking, stop, redeemedAt}} isReopened={isReopened} />
            <View style={styles.action}>
                <Button
                    variant="clear"
                    label={t('common.done')}
                    isLoading={dismissal.isPending}
                    onPress={dismissal.mutate}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.valid},
    content: {
        flexGrow: 1,
        justifyContent: 'space-evenly',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingTop: spacing.sm,
    },
    summary: {textAlign: 'center'},
    action: {
        marginTop: spacing.sm,
        marginHorizontal: spacing.md,
        borderRadius: radii.control,
        backgroundColor: colors.card,
    },
});

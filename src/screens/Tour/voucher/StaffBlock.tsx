import {
    calculateVoucherAgeMin,
    canReopenVoucher,
    getLocalDate,
    getLocalTime,
    type Booking,
    type Stop,
} from '@miette/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {staffText} from '../../../locales/staffText';
import {colors, radii, spacing} from '../../../styles/theme';
import {createFormatters} from '../../../utils/formatters';
import {StaffText} from '../StaffText';
import {useIsCompactVoucher} from './useIsCompactVoucher';

/** Longer texts get smaller type, so that the block still fits a small phone. */
const MAX_LARGE_NAME_LENGTH = 36;
const MAX_LARGE_TASTING_LENGTH = 56;

const {formatLongDate} = createFormatters('fr');

export interface Voucher {
    booking: Booking;
    stop: Stop;
    redeemedAt: string;
}

interface StaffBlockProps {
    voucher: Voucher;
    isReopened: boolean;
    now: Date;
}

/** Turns amber, with the time elapsed, when the shop may already have served this voucher. */
function StatusBand({voucher, isReopened, now}: StaffBlockProps): ReactElement {
    const ageMin = calculateVoucherAgeMin(voucher.redeemedAt, now);
    const isFresh = !isReopened && canReopenVoucher(voucher.redeemedAt, now);
    const ageText = isReopened ? staffText.formatReopenedAge(ageMin) : staffText.formatAge(ageMin);
    return (
        <StaffText
            variant="strong"
            color={isFresh ? colors.valid : colors.text}
            style={[styles.band, !isFresh && styles.warningBand]}>
            {isFresh ? staffText.voucherTitle : ageText}
        </StaffText>
    );
}

/** What the shop needs in order to serve: which shop, how many, what, when, and the reference on its daily list. */
export function StaffBlock(staffBlockProps: StaffBlockProps): ReactElement {
    const {booking, stop, redeemedAt} = staffBlockProps.voucher;
    const {timezone} = booking.tour;
    const isCompact = useIsCompactVoucher();
    const tastingText = stop.tastingText?.fr ?? '';
    return (
        <View accessible accessibilityLanguage="fr" testID="staffBlock" style={styles.block}>
            <StatusBand {...staffBlockProps} />
            <View style={[styles.section, isCompact && styles.compactSection]}>
                <StaffText
                    variant={stop.name.fr.length > MAX_LARGE_NAME_LENGTH ? 'strong' : 'title'}
                    style={styles.centred}>
                    {stop.name.fr}
                </StaffText>
                <View style={styles.portions}>
                    <StaffText style={[styles.portionCount, isCompact && styles.compactPortionCount]}>
                        {booking.partySize}
                    </StaffText>
                    <StaffText style={styles.portionUnit}>{staffText.getPortionUnit(booking.partySize)}</StaffText>
                </View>
                {booking.partySize > 1 && (
                    <StaffText variant="overline" style={styles.centred}>
                        {staffText.perPortion}
                    </StaffText>
                )}
                <StaffText
                    style={[styles.tasting, tastingText.length > MAX_LARGE_TASTING_LENGTH && styles.longTasting]}>
                    {tastingText}
                </StaffText>
            </View>
            <View style={[styles.section, isCompact && styles.compactSection, styles.footer]}>
                <StaffText style={styles.reference}>{`${staffText.reference} ${booking.bookingReference}`}</StaffText>
                <StaffText style={styles.centred}>
                    {staffText.formatRedemption(
                        formatLongDate(getLocalDate(redeemedAt, timezone)),
                        getLocalTime(redeemedAt, timezone),
                    )}
                </StaffText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    block: {borderRadius: radii.card, overflow: 'hidden', backgroundColor: colors.card},
    band: {padding: spacing.sm, textAlign: 'center', fontWeight: '700', backgroundColor: colors.validTint},
    warningBand: {backgroundColor: colors.accent},
    section: {padding: spacing.md},
    compactSection: {padding: spacing.sm},
    footer: {borderTopWidth: 1, borderTopColor: colors.border},
    centred: {textAlign: 'center'},
    portions: {flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: spacing.sm},
    portionCount: {fontSize: 88, lineHeight: 100, fontWeight: '800'},
    compactPortionCount: {fontSize: 60, lineHeight: 68},
    portionUnit: {fontSize: 30, lineHeight: 36, fontWeight: '700'},
    tasting: {fontSize: 22, lineHeight: 28, fontWeight: '600', textAlign: 'center'},
    longTasting: {fontSize: 17, lineHeight: 22},
    reference: {fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: 1, textAlign: 'center'},
});

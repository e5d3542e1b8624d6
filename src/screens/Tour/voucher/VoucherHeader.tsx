import {getLocalTime, type Tour} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Circle, Path, Svg} from 'react-native-svg';
import {colors, spacing} from '../../../styles/theme';
import {StaffText} from '../StaffText';
import {useIsCompactVoucher} from './useIsCompactVoucher';

/** The check mark, and a clock whose running seconds show that the screen is not a screenshot. */
export function VoucherHeader({now, tour}: {now: Date; tour: Tour}): ReactElement {
    const {t} = useTranslation();
    const isCompact = useIsCompactVoucher();
    const markSize = isCompact ? 72 : 128;
    const time = `${getLocalTime(now, tour.timezone)}:${String(now.getUTCSeconds()).padStart(2, '0')}`;
    return (
        <View style={[styles.header, isCompact && styles.compactHeader]}>
            <View accessible role="img" aria-label={t('tour.voucher.valid')}>
                <Svg width={markSize} height={markSize} viewBox="0 0 100 100">
                    <Circle cx={50} cy={50} r={50} fill={colors.card} />
                    <Path
                        d="M27 52L43 68L74 35"
                        fill="none"
                        stroke={colors.valid}
                        strokeWidth={11}
                        strokeLinecap="round"
                        strokeLinejoin="round"
                    />
                </Svg>
            </View>
            <StaffText
                role="timer"
                aria-label={t('tour.voucher.clock', {time, city: tour.city})}
                color={colors.onPrimary}
                style={[styles.clock, isCompact && styles.compactClock]}>
                {time}
            </StaffText>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {alignItems: 'center', justifyContent: 'center', gap: spacing.sm},
    compactHeader: {flexDirection: 'row', gap: spacing.md},
    clock: {fontSize: 52, lineHeight: 60, fontWeight: '700', fontVariant: ['tabular-nums']},
    compactClock: {fontSize: 40, lineHeight: 48},
});

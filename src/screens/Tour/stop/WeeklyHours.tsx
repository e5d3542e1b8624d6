import {
    getLocalDate,
    listRangesOnDate,
    listRangesOnWeekday,
    type OpeningRange,
    type OpeningSchedule,
    type Tour,
} from '@miette/domain';
import {Divider} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Section} from '../../../components/Section';
import {useFormatters} from '../../../hooks/useLocale';
import {colors, spacing} from '../../../styles/theme';
import {WEEKDAYS} from '../../../utils/calendar';

interface HoursRowProps {
    label: string;
    ranges: OpeningRange[];
    isToday?: boolean;
}

function HoursRow({label, ranges, isToday}: HoursRowProps): ReactElement {
    const {t} = useTranslation();
    const variant = isToday ? 'strong' : 'body';
    const lines = ranges.length > 0 ? ranges.map(({open, close}) => `${open}–${close}`) : [t('tour.hours.closed')];
    return (
        <View accessible aria-label={[label, ...lines].join(', ')} style={styles.row}>
            <AppText variant={variant} style={!isToday && styles.weekday}>
                {label}
            </AppText>
            <AppText variant={variant} style={styles.ranges}>
                {lines.join('\n')}
            </AppText>
        </View>
    );
}

interface WeeklyHoursProps {
    schedule: OpeningSchedule;
    tour: Tour;
    now: Date;
}

export function WeeklyHours({schedule, tour, now}: WeeklyHoursProps): ReactElement {
    const {t} = useTranslation();
    const {formatWeekday} = useFormatters();
    return (
        <Section title={t('tour.hours.title')}>
            <AppText variant="caption" color={colors.secondaryText}>
                {t('common.cityTime', {city: tour.city})}
            </AppText>
            <Card>
                <HoursRow
                    isToday
                    label={t('tour.hours.today')}
                    ranges={listRangesOnDate(schedule, getLocalDate(now, tour.timezone))}
                />
                <Divider />
                {WEEKDAYS.map(day => (
                    <HoursRow
                        key={day}
                        label={formatWeekday(day)}
                        ranges={listRangesOnWeekday(schedule.weeklyHours, day)}
                    />
                ))}
            </Card>
        </Section>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md},
    weekday: {textTransform: 'capitalize'},
    ranges: {flexGrow: 1, textAlign: 'right', fontVariant: ['tabular-nums']},
});

import type {Availability} from '@miette/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Pressable, StyleSheet, View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {useFormatters} from '../../hooks/useLocale';
import {cardStyle, colors, MIN_TARGET_SIZE, PRESSED_OPACITY, radii, spacing} from '../../styles/theme';
import {listMonths, WEEKDAYS} from '../../utils/calendar';

/** Seven columns leave no room for larger text. */
const MAX_GRID_FONT_SCALE = 1.5;
const MIN_INSET_FRAME_WIDTH = WEEKDAYS.length * MIN_TARGET_SIZE + 2 * spacing.md;
const CALENDAR_THEME = {calendarBackground: colors.card, weekVerticalMargin: 0};

interface DayProps {
    date?: DateData;
    /** Only a bookable date has one. */
    marking?: {selected?: boolean};
    onPress?(date?: DateData): void;
}

function Day({date, marking, onPress}: DayProps): ReactElement {
    const {formatLongDate} = useFormatters();
    const isSelected = marking?.selected === true;
    return (
        <Pressable
            role="button"
            aria-label={date && formatLongDate(date.dateString)}
            aria-selected={isSelected}
            disabled={!marking}
            onPress={() => onPress?.(date)}
            style={({pressed}) => [styles.day, pressed && styles.pressed]}>
            <View style={[styles.dayDisc, isSelected && styles.selectedDisc]}>
                <AppText
                    variant="strong"
                    color={isSelected ? colors.onPrimary : colors.text}
                    maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                    style={!marking && styles.unavailableText}>
                    {date?.day}
                </AppText>
            </View>
        </Pressable>
    );
}

function WeekdayHeader(): ReactElement {
    const {formatWeekday} = useFormatters();
    return (
        <View style={styles.weekdays} aria-hidden>
            {WEEKDAYS.map(day => (
                <AppText
                    key={day}
                    variant="overline"
                    color={colors.secondaryText}
                    maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                    style={styles.centredText}>
                    {formatWeekday(day).slice(0, 2)}
                </AppText>
            ))}
        </View>
    );
}

interface DatePickerProps {
    availability: Availability[];
    selectedDate: string | null;
    onSelect(date: string): void;
}

/** The library's own header and days follow a global locale and the phone's time zone, so both are replaced. */
export function DatePicker({availability, selectedDate, onSelect}: DatePickerProps): ReactElement {
    const {t} = useTranslation();
    const {formatMonth} = useFormatters();
    const isNarrow = useSafeAreaFrame().width < MIN_INSET_FRAME_WIDTH;
    const [selectedMonth, setSelectedMonth] = useState('');
    const bookableDates = availability.filter(({bookable}) => bookable).map(({date}) => date);
    const months = listMonths(bookableDates);
    if (months.length === 0) {
        return <Notice tone="warning" icon="calendar-remove-outline" message={t('booking.date.noneAvailable')} />;
    }

    const monthIndex = Math.max(months.indexOf(selectedMonth), 0);
    const showMonth = (index: number): void => {
        setSelectedMonth(months[index]);
        AccessibilityInfo.announceForAccessibility(formatMonth(months[index]));
    };
    return (
        <View style={[styles.card, isNarrow && styles.fullWidth]}>
            <View style={styles.monthBar}>
                <IconButton
                    variant="clear"
                    icon="chevron-left"
                    label={t('booking.date.previousMonth')}
                    isDisabled={monthIndex === 0}
                    onPress={() => showMonth(monthIndex - 1)}
                />
                <AppText variant="strong" role="heading" style={[styles.centredText, styles.month]}>
                    {formatMonth(months[monthIndex])}
                </AppText>
                <IconButton
                    variant="clear"
                    icon="chevron-right"
                    label={t('booking.date.nextMonth')}
                    isDisabled={monthIndex === months.length - 1}
                    onPress={() => showMonth(monthIndex + 1)}
                />
            </View>
            <Calendar
                // `current` is read only on mount.
                key={months[monthIndex]}
                current={months[monthIndex]}
                firstDay={WEEKDAYS[0]}
                hideExtraDays
                disableMonthChange
                customHeader={WeekdayHeader}
                dayComponent={Day}
                markedDates={Object.fromEntries(bookableDates.map(date => [date, {selected: date === selectedDate}]))}
                onDayPress={({dateString}) => onSelect(dateString)}
                theme={CALENDAR_THEME}
                style={styles.grid}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    card: {...cardStyle, paddingVertical: spacing.sm},
    fullWidth: {marginHorizontal: -spacing.md, borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0},
    monthBar: {flexDirection: 'row', alignItems: 'center'},
    month: {textTransform: 'capitalize'},
    centredText: {flex: 1, textAlign: 'center'},
    grid: {paddingLeft: 0, paddingRight: 0},
    weekdays: {flexDirection: 'row', paddingVertical: spacing.sm},
    day: {alignSelf: 'stretch', height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center'},
    // Android drops the radius of a view that gains its background later, unless the view clips.
    dayDisc: {
        width: 42,
        height: 42,
        borderRadius: radii.pill,
        overflow: 'hidden',
        alignItems: 'center',
        justifyContent: 'center',
    },
    selectedDisc: {backgroundColor: colors.primary},
    unavailableText: {color: colors.secondaryText, fontWeight: '400', opacity: 0.6, textDecorationLine: 'line-through'},
    pressed: {opacity: PRESSED_OPACITY},
});

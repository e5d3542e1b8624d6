import {getWeekday} from '@miette/domain';
import type {CalendarDay} from '@miette/domain/operator';
import PeopleIcon from '@mui/icons-material/PeopleAltOutlined';
import {Box, ButtonBase, Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {TONE_STYLES} from '../../components/StatusChip';
import {useI18n} from '../../hooks/useI18n';
import {colors} from '../../styles/theme';
import {WEEKDAYS_FROM_MONDAY} from '../../utils/weekdays';
import {getDayState, isDayClosed, type DayState} from './dayState';

const DAY_STYLES: Record<DayState, {bgcolor: string; color: string}> = {
    open: TONE_STYLES.positive,
    closed: TONE_STYLES.negative,
    shopClosed: TONE_STYLES.warning,
    notOnSale: TONE_STYLES.neutral,
    past: {bgcolor: colors.background, color: colors.secondaryText},
};

function DayCell({
    day,
    isSelected,
    onClick,
}: {
    day: CalendarDay;
    isSelected: boolean;
    onClick: () => void;
}): ReactElement {
    const {translate, formatDate, formatLongDate, formatAttendance} = useI18n();
    const state = getDayState(day);
    const stateLabel = translate(`calendar.states.${state}`);
    return (
        <ButtonBase
            focusRipple
            aria-pressed={isSelected}
            aria-label={`${formatLongDate(day.date)}, ${stateLabel}, ${formatAttendance(day)}`}
            onClick={onClick}
            sx={{
                ...DAY_STYLES[state],
                gridColumn: WEEKDAYS_FROM_MONDAY.indexOf(getWeekday(day.date)) + 1,
                flexDirection: 'column',
                alignItems: 'flex-start',
                justifyContent: 'flex-start',
                minHeight: {xs: 56, sm: 92},
                p: {xs: 0.25, sm: 1},
                borderRadius: 1,
                textAlign: 'left',
                boxShadow: isSelected ? `inset 0 0 0 2px ${colors.text}` : 'none',
            }}>
            <Typography
                variant="h3"
                component="span"
                sx={{textDecoration: isDayClosed(state) ? 'line-through' : 'none'}}>
                {formatDate(day.date, {day: 'numeric'})}
            </Typography>
            {state !== 'past' && (
                <Typography variant="caption" sx={{display: {xs: 'none', sm: 'block'}, lineHeight: 1.2}}>
                    {stateLabel}
                </Typography>
            )}
            {day.headcount > 0 && (
                <Stack direction="row" spacing={0.5} sx={{mt: 'auto', alignItems: 'center', color: 'text.primary'}}>
                    <PeopleIcon sx={{fontSize: 16}} />
                    <Typography variant="body2" component="span">
                        {day.headcount}
                    </Typography>
                </Stack>
            )}
        </ButtonBase>
    );
}

interface MonthGridProps {
    days: CalendarDay[];
    selectedDate: string;
    onSelect: (date: string) => void;
}

export function MonthGrid({days, selectedDate, onSelect}: MonthGridProps): ReactElement {
    const {formatWeekday} = useI18n();
    return (
        <Box sx={{display: 'grid', gridTemplateColumns: 'repeat(7, minmax(0, 1fr))', gap: 0.75}}>
            {WEEKDAYS_FROM_MONDAY.map(weekday => (
                <Typography key={weekday} variant="body2" color="textSecondary" noWrap sx={{pl: 1}}>
                    {formatWeekday(weekday, 'short')}
                </Typography>
            ))}
            {days.map(day => (
                <DayCell
                    key={day.date}
                    day={day}
                    isSelected={day.date === selectedDate}
                    onClick={() => onSelect(day.date)}
                />
            ))}
        </Box>
    );
}

import type {OpeningRange} from '@miette/domain';
import {MAX_OPENING_RANGES_PER_DAY} from '@miette/domain/operator';
import AddIcon from '@mui/icons-material/Add';
import RemoveIcon from '@mui/icons-material/Close';
import CopyIcon from '@mui/icons-material/ContentCopy';
import {Divider, Stack, TextField, Typography} from '@mui/material';
import {upperFirst} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {TooltipButton} from '../../components/buttons';
import {FieldError} from '../../forms/SchemaForm';
import {useI18n} from '../../hooks/useI18n';
import {WEEKDAYS_FROM_MONDAY} from '../../utils/weekdays';
import {formatClosingTime, parseClosingTime} from './closingTime';

interface TimeFieldProps {
    label: string;
    value: string;
    onChange: (time: string) => void;
}

function TimeField({label, value, onChange}: TimeFieldProps): ReactElement {
    const {translate} = useI18n();
    return (
        <TextField
            type="time"
            fullWidth={false}
            value={value}
            error={value === ''}
            helperText={value === '' && translate('validation.time')}
            onChange={event => onChange(event.target.value)}
            slotProps={{htmlInput: {'aria-label': label}}}
        />
    );
}

interface DayRowProps {
    day: number;
    ranges: OpeningRange[];
    isWeekEmpty: boolean;
    onChange: (ranges: OpeningRange[]) => void;
    onCopyToWeek: () => void;
}

function DayRow({day, ranges, isWeekEmpty, onChange, onCopyToWeek}: DayRowProps): ReactElement {
    const {translate, formatWeekday} = useI18n();
    const dayName = upperFirst(formatWeekday(day, 'long'));
    return (
        <Stack role="group" aria-label={dayName} direction="row" sx={{alignItems: 'center', minHeight: 40}}>
            <Typography sx={{width: 104, flexShrink: 0}}>{dayName}</Typography>
            <Stack direction="row" spacing={1} sx={{flex: 1, flexWrap: 'wrap'}}>
                {ranges.length === 0 && (
                    <Typography color="textSecondary">
                        {translate(isWeekEmpty ? 'tours.hours.unset' : 'tours.hours.closed')}
                    </Typography>
                )}
                {ranges.map((range, index) => (
                    <Stack key={index} direction="row" spacing={0.5} sx={{alignItems: 'flex-start'}}>
                        <TimeField
                            label={translate('tours.fields.openTime')}
                            value={range.open}
                            onChange={open => onChange(ranges.with(index, {...range, open}))}
                        />
                        <TimeField
                            label={translate('tours.fields.closeTime')}
                            value={formatClosingTime(range.close)}
                            onChange={close => onChange(ranges.with(index, {...range, close: parseClosingTime(close)}))}
                        />
                        <TooltipButton
                            label={translate('tours.hours.remove')}
                            icon={RemoveIcon}
                            onClick={() => onChange(ranges.toSpliced(index, 1))}
                        />
                    </Stack>
                ))}
            </Stack>
            <TooltipButton
                label={translate('tours.hours.add')}
                icon={AddIcon}
                disabled={ranges.length >= MAX_OPENING_RANGES_PER_DAY}
                onClick={() =>
                    onChange([...ranges, {day, open: ranges.length === 0 ? '09:00' : '15:00', close: '19:00'}])
                }
            />
            <TooltipButton
                label={translate('tours.hours.copyToWeek')}
                icon={CopyIcon}
                disabled={ranges.length === 0}
                onClick={onCopyToWeek}
            />
        </Stack>
    );
}

export function WeeklyHoursInput({source}: {source: string}): ReactElement {
    const {field} = useController({name: source});
    const weeklyHours: OpeningRange[] = field.value;
    return (
        <div>
            <Stack spacing={1} divider={<Divider />}>
                {WEEKDAYS_FROM_MONDAY.map(day => {
                    const ranges = weeklyHours.filter(range => range.day === day);
                    const otherRanges = weeklyHours.filter(range => range.day !== day);
                    const copyRanges = (targetDay: number): OpeningRange[] =>
                        ranges.map(range => ({...range, day: targetDay}));
                    return (
                        <DayRow
                            key={day}
                            day={day}
                            ranges={ranges}
                            isWeekEmpty={weeklyHours.length === 0}
                            onChange={dayRanges => field.onChange([...otherRanges, ...dayRanges])}
                            onCopyToWeek={() => field.onChange(WEEKDAYS_FROM_MONDAY.flatMap(copyRanges))}
                        />
                    );
                })}
            </Stack>
            <FieldError name={source} />
        </div>
    );
}

import type {BookingStop} from '@miette/domain/operator';
import DoneIcon from '@mui/icons-material/CheckCircle';
import TodoIcon from '@mui/icons-material/RadioButtonUnchecked';
import {Divider, ListItemText, Stack} from '@mui/material';
import type {ReactElement} from 'react';
import {useI18n, type I18n} from '../../hooks/useI18n';

function describeProgress({type, progress}: BookingStop, {translate, formatTimestamp}: I18n): string {
    if (!progress) {
        return translate('bookings.progress.todo', {type: translate(`tours.stopTypes.${type}`)});
    }
    const time = formatTimestamp(progress.completedAt);
    if (progress.quizScore !== null) {
        return translate('bookings.progress.quiz', {time, smart_count: progress.quizScore});
    }
    return translate(`bookings.progress.${progress.method ?? 'visited'}`, {time});
}

export function BookingProgress({stops}: {stops: BookingStop[]}): ReactElement {
    const i18n = useI18n();
    return (
        <Stack divider={<Divider />}>
            {stops.map(stop => (
                <Stack key={stop.id} direction="row" spacing={1.5} sx={{alignItems: 'center'}}>
                    {stop.progress ? <DoneIcon color="success" /> : <TodoIcon color="disabled" />}
                    <ListItemText primary={i18n.selectText(stop.name)} secondary={describeProgress(stop, i18n)} />
                </Stack>
            ))}
        </Stack>
    );
}

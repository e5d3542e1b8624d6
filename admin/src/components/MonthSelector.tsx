import {addDays} from '@miette/domain';
import {getMonth, getMonthRange} from '@miette/domain/operator';
import PreviousIcon from '@mui/icons-material/ChevronLeft';
import NextIcon from '@mui/icons-material/ChevronRight';
import {Stack, Typography} from '@mui/material';
import {upperFirst} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useI18n} from '../hooks/useI18n';
import {TooltipButton} from './buttons';

export function MonthSelector({month, onChange}: {month: string; onChange: (month: string) => void}): ReactElement {
    const {translate, formatDate} = useI18n();
    const {startDate, endDate} = getMonthRange(month);
    return (
        <Stack direction="row" sx={{alignItems: 'center'}}>
            <TooltipButton
                label={translate('common.previousMonth')}
                icon={PreviousIcon}
                onClick={() => onChange(getMonth(addDays(startDate, -1)))}
            />
            <Typography variant="h3" component="p" aria-live="polite" sx={{minWidth: 140, textAlign: 'center'}}>
                {upperFirst(formatDate(startDate, {month: 'long', year: 'numeric'}))}
            </Typography>
            <TooltipButton
                label={translate('common.nextMonth')}
                icon={NextIcon}
                onClick={() => onChange(getMonth(addDays(endDate, 1)))}
            />
        </Stack>
    );
}

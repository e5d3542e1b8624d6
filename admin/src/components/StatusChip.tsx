import {Chip} from '@mui/material';
import type {ReactElement} from 'react';
import {useI18n} from '../hooks/useI18n';
import {colors} from '../styles/theme';

export const TONE_STYLES = {
    positive: {bgcolor: colors.validTint, color: colors.valid},
    warning: {bgcolor: colors.accentTint, color: colors.warningText},
    negative: {bgcolor: colors.primaryTint, color: colors.primary},
    neutral: {bgcolor: colors.neutralTint, color: colors.secondaryText},
} as const;
export type Tone = keyof typeof TONE_STYLES;

export function StatusChip({label, tone}: {label: string; tone: Tone}): ReactElement {
    return <Chip size="small" label={label} sx={{...TONE_STYLES[tone], fontWeight: 600}} />;
}

export function PublicationChip({isPublished}: {isPublished: boolean}): ReactElement {
    const {translate} = useI18n();
    return isPublished ? (
        <StatusChip tone="positive" label={translate('common.published')} />
    ) : (
        <StatusChip tone="neutral" label={translate('common.draft')} />
    );
}

import {Avatar} from '@mui/material';
import type {ReactElement} from 'react';
import {colors} from '../../styles/theme';

export function StopNumber({index, isHighlighted}: {index: number; isHighlighted: boolean}): ReactElement {
    return (
        <Avatar
            sx={{
                width: 30,
                height: 30,
                fontSize: 14,
                fontWeight: 700,
                border: `2px solid ${colors.card}`,
                bgcolor: isHighlighted ? colors.accent : colors.primary,
                color: isHighlighted ? colors.text : colors.card,
            }}>
            {index + 1}
        </Avatar>
    );
}

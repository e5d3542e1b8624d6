import {Typography} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';

interface LabelledValueProps {
    label: string;
    isLarge?: boolean;
    children: ReactNode;
}

export function LabelledValue({label, isLarge = false, children}: LabelledValueProps): ReactElement {
    return (
        <div role="group" aria-label={label}>
            <Typography variant="body2" color="textSecondary">
                {label}
            </Typography>
            <Typography variant={isLarge ? 'h1' : 'body1'} component="div">
                {children}
            </Typography>
        </div>
    );
}

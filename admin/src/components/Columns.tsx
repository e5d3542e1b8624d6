import {Box} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';

interface ColumnsProps {
    /** A `grid-template-columns` value. The columns stack on a narrow window. */
    template?: string;
    gap?: number;
    alignItems?: 'start' | 'stretch';
    children: ReactNode;
}

export function Columns({template = '1fr 1fr', gap = 2, alignItems = 'start', children}: ColumnsProps): ReactElement {
    return (
        <Box sx={{display: 'grid', gap, alignItems, gridTemplateColumns: {md: template}, '& > *': {minWidth: 0}}}>
            {children}
        </Box>
    );
}

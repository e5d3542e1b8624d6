import {Box, Card, Stack, Typography} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';

interface SectionProps {
    title: string;
    hint?: string;
    actions?: ReactNode;
    children: ReactNode;
}

export function Section({title, hint, actions, children}: SectionProps): ReactElement {
    return (
        <Card component="section" aria-label={title} sx={{p: 3}}>
            <Stack spacing={2.5}>
                <Stack direction="row" spacing={1} sx={{alignItems: 'flex-start', flexWrap: 'wrap'}}>
                    <Box sx={{flex: '1 1 140px'}}>
                        <Typography variant="h2">{title}</Typography>
                        {hint && (
                            <Typography variant="body2" color="textSecondary" sx={{mt: 0.5}}>
                                {hint}
                            </Typography>
                        )}
                    </Box>
                    {actions}
                </Stack>
                {children}
            </Stack>
        </Card>
    );
}

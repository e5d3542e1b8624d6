import BackIcon from '@mui/icons-material/ArrowBack';
import {Box, IconButton, Stack, Typography} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';
import {Link} from 'react-router-dom';
import {useI18n} from '../hooks/useI18n';
import {DocumentTitle} from './DocumentTitle';

interface PageProps {
    title: string;
    subtitle?: string;
    status?: ReactNode;
    backPath?: string;
    actions?: ReactNode;
    children: ReactNode;
}

export function Page({title, subtitle, status, backPath, actions, children}: PageProps): ReactElement {
    const {translate} = useI18n();
    return (
        <Stack spacing={3} sx={{maxWidth: 1280, mx: 'auto'}}>
            <DocumentTitle title={title} />
            <Stack direction="row" spacing={1.5} sx={{alignItems: 'center', flexWrap: 'wrap', minHeight: 44}}>
                {backPath && (
                    <IconButton component={Link} to={backPath} aria-label={translate('common.back')} edge="start">
                        <BackIcon />
                    </IconButton>
                )}
                <Box>
                    <Typography variant="h1">{title}</Typography>
                    {subtitle && <Typography color="textSecondary">{subtitle}</Typography>}
                </Box>
                {status}
                <Stack direction="row" spacing={1} sx={{ml: 'auto', alignItems: 'center', flexWrap: 'wrap'}}>
                    {actions}
                </Stack>
            </Stack>
            {children}
        </Stack>
    );
}

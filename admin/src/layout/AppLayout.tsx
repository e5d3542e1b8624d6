import {Box, CssBaseline, Stack} from '@mui/material';
import {Suspense, type PropsWithChildren, type ReactElement} from 'react';
import {SessionExpiredDialog} from '../auth/SessionExpiredDialog';
import {LoadingState} from '../components/QueryView';
import {UnsavedChangesDialog} from '../forms/UnsavedChangesDialog';
import {SideMenu} from './SideMenu';

export function AppLayout({children}: PropsWithChildren): ReactElement {
    return (
        <Stack direction={{lg: 'row'}} sx={{minHeight: '100vh'}}>
            <CssBaseline />
            <Box sx={{bgcolor: 'primary.main', color: 'primary.contrastText'}}>
                <SideMenu />
            </Box>
            <Box component="main" sx={{flex: 1, minWidth: 0, p: {xs: 2, md: 4}, pb: 4}}>
                <Suspense fallback={<LoadingState />}>{children}</Suspense>
            </Box>
            <SessionExpiredDialog />
            <UnsavedChangesDialog />
        </Stack>
    );
}

import {Button, Dialog, DialogContent, DialogTitle, Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {useLogout} from 'react-admin';
import {useI18n} from '../hooks/useI18n';
import {verifySignInCode} from './authProvider';
import {useSessionStore} from './sessionStore';
import {SignInForm} from './SignInForm';

export function SessionExpiredDialog(): ReactElement {
    const {translate} = useI18n();
    const {session, isExpired} = useSessionStore();
    const logOut = useLogout();
    return (
        <Dialog open={isExpired} maxWidth="xs" fullWidth>
            <DialogTitle>{translate('signIn.expiredTitle')}</DialogTitle>
            <DialogContent>
                <Stack spacing={1}>
                    <Typography>{translate('signIn.expiredHint')}</Typography>
                    <SignInForm initialEmail={session?.user.email ?? ''} onVerify={verifySignInCode} />
                    <Button onClick={() => logOut()}>{translate('signIn.signOut')}</Button>
                </Stack>
            </DialogContent>
        </Dialog>
    );
}

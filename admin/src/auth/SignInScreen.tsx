import {Card, CssBaseline, Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {useLogin} from 'react-admin';
import {DocumentTitle} from '../components/DocumentTitle';
import {useI18n} from '../hooks/useI18n';
import {LanguageButton} from '../layout/LanguageButton';
import {Logo} from '../layout/Logo';
import {SignInForm} from './SignInForm';

export function SignInScreen(): ReactElement {
    const {translate} = useI18n();
    const logIn = useLogin();
    return (
        <Stack
            component="main"
            spacing={3}
            sx={{
                minHeight: '100vh',
                p: 2,
                alignItems: 'center',
                justifyContent: 'center',
                bgcolor: 'primary.main',
                color: 'primary.contrastText',
            }}>
            <CssBaseline />
            <DocumentTitle title={translate('signIn.title')} />
            <Logo size={64} />
            <Card sx={{width: '100%', maxWidth: 400, p: 4}}>
                <Typography variant="h1" gutterBottom>
                    {translate('signIn.title')}
                </Typography>
                <SignInForm initialEmail="" onVerify={verification => logIn(verification)} />
            </Card>
            <LanguageButton />
        </Stack>
    );
}

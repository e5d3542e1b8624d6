import {zodResolver} from '@hookform/resolvers/zod';
import {codeRequestSchema} from '@miette/domain';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormTextField';
import {Hero} from '../../components/Hero';
import {ErrorNotice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {TextLink} from '../../components/TextLink';
import {useServices} from '../../hooks/useServices';
import {colors, spacing} from '../../styles/theme';

const emailFormSchema = codeRequestSchema.pick({email: true});

interface EmailStepProps {
    initialEmail: string;
    onCodeSent(email: string): void;
    onSignedIn(): void;
}

export function EmailStep({initialEmail, onCodeSent, onSignedIn}: EmailStepProps): ReactElement {
    const {t} = useTranslation();
    const {adapters, auth} = useServices();
    const form = useForm({resolver: zodResolver(emailFormSchema), defaultValues: {email: initialEmail}});
    const codeRequest = useMutation({mutationFn: (email: string) => auth.requestCode(email)});
    const passkeySignIn = useMutation({mutationFn: () => auth.signInWithPasskey()});

    const requestCode = form.handleSubmit(({email}) => {
        if (!codeRequest.isPending) {
            codeRequest.mutate(email, {onSuccess: () => onCodeSent(email)});
        }
    });
    const signInWithPasskey = (): void =>
        passkeySignIn.mutate(undefined, {onSuccess: isSignedIn => isSignedIn && onSignedIn()});

    return (
        <Screen
            footer={
                <Button label={t('signIn.email.submit')} isLoading={codeRequest.isPending} onPress={requestCode} />
            }>
            <Hero icon="appMark" title={t('signIn.email.title')} message={t('signIn.email.message')} />
            <FormTextField
                control={form.control}
                name="email"
                label={t('signIn.email.label')}
                invalidMessage={t('signIn.email.invalid')}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
                onSubmitEditing={() => requestCode()}
            />
            <ErrorNotice error={codeRequest.error} />
            {adapters.passkeyAuthenticator.isSupported() && (
                <>
                    <View style={styles.separator} aria-hidden>
                        <View style={styles.line} />
                        <AppText variant="caption" color={colors.secondaryText}>
                            {t('signIn.or')}
                        </AppText>
                        <View style={styles.line} />
                    </View>
                    <Button
                        variant="outline"
                        icon="account-key-outline"
                        label={t('signIn.passkey.signIn')}
                        isLoading={passkeySignIn.isPending}
                        onPress={signInWithPasskey}
                    />
                </>
            )}
            <ErrorNotice error={passkeySignIn.error} fallbackMessage={t('signIn.passkey.signInFailed')} />
            <TextLink label={t('signIn.privacy')} url={adapters.config.privacyUrl} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    separator: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    line: {flex: 1, height: 1, backgroundColor: colors.border},
});

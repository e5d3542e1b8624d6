import {SIGN_IN_CODE_LENGTH, signInCodeSchema} from '@miette/domain';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {AnnouncedNotice, ErrorNotice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ScreenHeading} from '../../components/ScreenHeading';
import {TextField} from '../../components/TextField';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useServices} from '../../hooks/useServices';
import {claimPasskeyOffer} from '../../services/passkeyOffer';

interface CodeStepProps {
    email: string;
    onSignedIn(shouldOfferPasskey: boolean): void;
    onChangeEmail(): void;
}

export function CodeStep({email, onSignedIn, onChangeEmail}: CodeStepProps): ReactElement {
    const {t} = useTranslation();
    const services = useServices();
    const [text, setText] = useState('');
    const [isIncomplete, setIsIncomplete] = useState(false);
    const verification = useMutation({
        async mutationFn(code: string) {
            await services.auth.signInWithCode({email, code});
            // The user is signed in by now, so a failure here only skips the offer.
            return claimPasskeyOffer(services).catch(() => false);
        },
    });
    const resend = useMutation({mutationFn: () => services.auth.requestCode(email)});
    const verificationMessage = useErrorMessage(verification.error);

    /** Returns whether `typedText` is a whole code. */
    function submitCode(typedText: string): boolean {
        const {data: code} = signInCodeSchema.safeParse(typedText);
        if (code && !verification.isPending) {
            verification.mutate(code, {onSuccess: shouldOfferPasskey => onSignedIn(shouldOfferPasskey)});
        }
        return code !== undefined;
    }

    function handleChangeText(typedText: string): void {
        setText(typedText);
        setIsIncomplete(false);
        if (verification.isError) {
            verification.reset();
        }
        submitCode(typedText);
    }

    function resendCode(): void {
        handleChangeText('');
        resend.mutate();
    }

    const codeLength = SIGN_IN_CODE_LENGTH;
    return (
        <Screen
            footer={
                <Button
                    label={t('common.signIn')}
                    isLoading={verification.isPending}
                    onPress={() => setIsIncomplete(!submitCode(text))}
                />
            }>
            <ScreenHeading title={t('signIn.code.title')} subtitle={t('signIn.code.message', {codeLength, email})} />
            {/* No maxLength: it would cut a pasted code that contains spaces. */}
            <TextField
                label={t('signIn.code.label')}
                value={text}
                onChangeText={handleChangeText}
                errorMessage={isIncomplete ? t('signIn.code.incomplete', {codeLength}) : verificationMessage}
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
                maxFontSizeMultiplier={1.4}
                style={styles.code}
            />
            {resend.isSuccess && <AnnouncedNotice tone="success" message={t('signIn.code.resent')} />}
            <ErrorNotice error={resend.error} />
            <View>
                <Button
                    variant="clear"
                    label={t('signIn.code.resend')}
                    isLoading={resend.isPending}
                    onPress={resendCode}
                />
                <Button
                    variant="clear"
                    label={t('signIn.code.changeEmail')}
                    isDisabled={verification.isPending}
                    onPress={onChangeEmail}
                />
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    code: {fontSize: 28, fontWeight: '600', fontVariant: ['tabular-nums'], letterSpacing: 8, textAlign: 'center'},
});

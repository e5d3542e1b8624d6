import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useNavigation, useScreenTitle} from '../../hooks/useNavigation';
import {useServices} from '../../hooks/useServices';
import {useUser} from '../../hooks/useUser';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';
import {PasskeyOfferStep} from './PasskeyOfferStep';

export function SignInScreen(): ReactElement {
    const {t} = useTranslation();
    const {dismissModal} = useNavigation();
    const {signInPrompt} = useServices();
    const [step, setStep] = useState<'email' | 'code' | 'passkeyOffer'>('email');
    // After a 401 the phone still knows its user.
    const [email, setEmail] = useState(useUser()?.email ?? '');
    useScreenTitle(t('signIn.title'));
    useEffect(() => () => signInPrompt.handleScreenClosed(), [signInPrompt]);

    function handleCodeSent(recipientEmail: string): void {
        setEmail(recipientEmail);
        setStep('code');
    }

    function handleCodeSignIn(shouldOfferPasskey: boolean): void {
        Keyboard.dismiss();
        if (shouldOfferPasskey) {
            setStep('passkeyOffer');
        } else {
            void dismissModal();
        }
    }

    switch (step) {
        case 'email':
            return <EmailStep initialEmail={email} onCodeSent={handleCodeSent} onSignedIn={dismissModal} />;
        case 'code':
            return <CodeStep email={email} onSignedIn={handleCodeSignIn} onChangeEmail={() => setStep('email')} />;
        case 'passkeyOffer':
            return <PasskeyOfferStep onDone={dismissModal} />;
    }
}

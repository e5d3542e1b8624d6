export const signIn = {
    title: 'Sign in',
    privacy: 'How we look after your data',
    email: {
        title: 'Welcome to Miette',
        message: 'Sign in or create your account with a code sent by e-mail. No password needed.',
        label: 'E-mail address',
        invalid: 'Enter an address like name@example.com.',
        submit: 'Send me a code',
    },
    code: {
        title: 'Check your inbox',
        message: 'We sent a {{codeLength}}-digit code to {{email}}. It’s valid for 10 minutes.',
        label: 'Sign-in code',
        incomplete: 'Enter the {{codeLength}} digits from the e-mail.',
        resend: 'Send a new code',
        resent: 'A new code is on its way. Check your spam folder too.',
        changeEmail: 'Use another address',
    },
    passkey: {
        signIn: 'Sign in with a passkey',
        signInFailed: 'We couldn’t use a passkey on this phone. Sign in with an e-mail code instead.',
        offerTitle: 'Skip the code next time',
        explanation: 'With a passkey, you sign in with your face, fingerprint or screen lock.',
        create: 'Create a passkey',
        creationFailed: 'We couldn’t create a passkey. Your phone may already have one, or may need a screen lock.',
        decline: 'Not now',
    },
};

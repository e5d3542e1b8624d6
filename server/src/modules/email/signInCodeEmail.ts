import type {Locale} from '@miette/domain';
import type {EmailContent} from './renderEmail';

export function createSignInCodeEmail(locale: Locale, code: string, lifetimeMin: number): EmailContent {
    const translations = {
        en: {
            subject: `${code} is your Miette sign-in code`,
            heading: 'Sign in to Miette',
            paragraphs: [`Enter this code to sign in. It is valid for ${lifetimeMin} minutes.`],
            highlight: {label: 'Your code', value: code},
            notes: ['If you did not ask for it, you can ignore this e-mail. We will never ask you for your code.'],
        },
        fr: {
            subject: `${code} est votre code de connexion Miette`,
            heading: 'Connexion à Miette',
            paragraphs: [`Saisissez ce code pour vous connecter. Il est valable ${lifetimeMin} minutes.`],
            highlight: {label: 'Votre code', value: code},
            notes: ['Si vous ne l’avez pas demandé, ignorez cet e-mail. Nous ne vous demanderons jamais votre code.'],
        },
    };
    return {locale, ...translations[locale]};
}

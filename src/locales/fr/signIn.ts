import type {en} from '../en';

export const signIn: typeof en.signIn = {
    title: 'Connexion',
    or: 'ou',
    privacy: 'Comment nous protégeons vos données',
    email: {
        title: 'Bienvenue chez Miette',
        message: 'Connectez-vous ou créez votre compte avec un code reçu par e-mail, sans mot de passe.',
        label: 'Adresse e-mail',
        invalid: 'Saisissez une adresse du type nom@exemple.fr.',
        submit: 'Recevoir un code',
    },
    code: {
        title: 'Saisissez votre code',
        message: 'Nous avons envoyé un code à {{codeLength}} chiffres à {{email}}. Il est valable 10 minutes.',
        label: 'Code de connexion',
        incomplete: 'Saisissez les {{codeLength}} chiffres reçus par e-mail.',
        resend: 'Renvoyer un code',
        resent: 'Un nouveau code est en route. Pensez à vérifier vos indésirables.',
        changeEmail: 'Changer d’adresse',
    },
    passkey: {
        signIn: 'Utiliser une clé d’accès',
        signInFailed: 'Aucune clé d’accès n’a pu être utilisée sur ce téléphone. Demandez plutôt un code par e-mail.',
        offerTitle: 'Fini, les codes à saisir',
        explanation:
            'Avec une clé d’accès, vous vous connectez avec votre visage, votre empreinte ou le verrouillage de l’écran.',
        create: 'Créer une clé d’accès',
        creationFailed:
            'La clé d’accès n’a pas pu être créée. Votre téléphone en a peut-être déjà une, ou n’a pas de code de verrouillage.',
        decline: 'Plus tard',
    },
};

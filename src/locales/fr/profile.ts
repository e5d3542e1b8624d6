import type {en} from '../en';

export const profile: typeof en.profile = {
    signedInAs: 'Votre compte',
    visitor: {
        title: 'Un petit creux\u00a0?',
        message: 'Connectez-vous pour réserver une balade et la retrouver sur n’importe quel téléphone.',
    },
    groups: {preferences: 'Préférences', account: 'Compte', help: 'Aide'},
    language: {
        title: 'Langue',
        hint: 'Ce choix s’applique aux balades, à l’audio, au blog et à nos e-mails.',
        system: 'Langue du téléphone',
        en: 'English',
        fr: 'Français',
    },
    reminder: {
        title: 'Rappel de fermeture',
        subtitle: '{{leadMin}} minutes avant la fin de la balade',
        denied: 'Les notifications de Miette sont désactivées. Autorisez-les dans les réglages pour recevoir le rappel.',
        openSettings: 'Ouvrir les réglages',
    },
    allergies: {
        title: 'Allergies',
        none: 'Aucune',
        hint: 'Cochez ce que vous ou votre groupe devez éviter. Nous signalons les balades et dégustations concernées et préparons une carte d’allergies à montrer au comptoir.',
        privacy: 'Vos choix ne quittent jamais ce téléphone.',
        showCard: 'Voir ma carte d’allergies',
    },
    passkeys: {
        title: 'Clés d’accès',
        empty: 'Aucune clé d’accès',
        created: 'Créée le {{date}}',
        lastUsed: 'Dernière utilisation le {{date}}',
        neverUsed: 'Pas encore utilisée',
        remove: 'Supprimer la clé d’accès créée le {{date}}',
        removal: {
            title: 'Supprimer cette clé d’accès\u00a0?',
            message: 'Vous pourrez toujours vous connecter avec un code reçu par e-mail.',
            confirmLabel: 'Supprimer',
        },
    },
    downloads: {
        title: 'Balades hors ligne',
        usage: 'Vos balades occupent {{size}} sur ce téléphone.',
        empty: {
            title: 'Aucune balade hors ligne',
            message: 'Dès que vous réservez une balade, elle est enregistrée ici pour fonctionner sans réseau.',
        },
        remove: 'Supprimer le téléchargement de {{tourTitle}}',
        removal: {
            title: 'Supprimer ce téléchargement\u00a0?',
            message:
                'Le plan, les photos et l’audio demanderont une connexion. Vous gardez votre réservation et votre progression.',
            confirmLabel: 'Supprimer',
        },
    },
    contact: {
        title: 'Nous écrire',
        intro: 'Une question, un imprévu\u00a0? Nous vous répondrons à {{email}}.',
        visitorIntro:
            'Une question\u00a0? Écrivez-nous. Nous vous demanderons de vous connecter pour vous répondre par e-mail.',
        offline: 'Vous êtes hors ligne. Votre message partira dès le retour du réseau.',
        visitorOffline: 'Vous êtes hors ligne. Nous gardons votre texte jusqu’à ce que vous puissiez vous connecter.',
        subject: 'Objet',
        subjectRequired: 'Indiquez un objet.',
        body: 'Message',
        bodyRequired: 'Écrivez votre message.',
        tooLong_one: 'Retirez {{count}} caractère. La limite est de {{maxLength}}.',
        tooLong_other: 'Retirez {{count}} caractères. La limite est de {{maxLength}}.',
        send: 'Envoyer',
        delivery: {
            syncing: {
                title: 'Envoi en cours',
                message: 'Votre message est enregistré sur votre téléphone\u00a0: inutile d’attendre.',
            },
            synced: {title: 'Message envoyé', message: 'Merci. Nous vous répondrons par e-mail.'},
            retry_scheduled: {
                title: 'Message enregistré',
                message: 'Il partira dès que votre téléphone pourra joindre Miette.',
            },
            sign_in_required: {title: 'Message enregistré', message: 'Reconnectez-vous pour qu’il soit envoyé.'},
        },
    },
    about: {
        title: 'À propos',
        version: 'Version {{appVersion}}',
        terms: 'Conditions générales',
        privacy: 'Données personnelles',
        credits: 'Crédits',
        maps: 'Cartographie',
        mapCredit: '© les contributeurs d’OpenStreetMap',
        photos: 'Photos',
    },
    signOut: {
        title: 'Se déconnecter\u00a0?',
        message:
            'Vos téléchargements et vos allergies seront effacés de ce téléphone. Vos réservations et votre progression restent liées à votre compte.',
        confirmLabel: 'Se déconnecter',
    },
    deletion: {
        title: 'Supprimer votre compte\u00a0?',
        message: 'Le compte {{email}} sera définitivement supprimé, avec ses avis et ses messages.',
        confirmLabel: 'Supprimer le compte',
        lostBookings_one: 'Vous perdrez cette réservation payée, sans remboursement\u00a0:',
        lostBookings_other: 'Vous perdrez ces réservations payées, sans remboursement\u00a0:',
        done: 'Votre compte a été supprimé.',
    },
};

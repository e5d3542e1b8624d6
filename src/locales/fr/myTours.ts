import type {en} from '../en';

export const myTours: typeof en.myTours = {
    sections: {current: 'En cours', upcoming: 'À venir', past: 'Passées'},
    signedOut: {
        title: 'Vos balades vous attendent ici',
        message: 'Connectez-vous pour retrouver vos réservations, les télécharger et vous mettre en route.',
    },
    empty: {
        title: 'Pas encore de balade',
        message: 'Choisissez un quartier et un jour. Toutes les dégustations sont comprises.',
        action: 'Voir les balades',
    },
    statuses: {
        pending_payment: 'Paiement en attente',
        confirmed: 'Confirmée',
        started: 'En cours',
        completed: 'Terminée',
        expired: 'Expirée',
        cancelled: 'Annulée',
    },
    sync: {
        local: 'Enregistré sur ce téléphone',
        synced: 'Progression synchronisée',
        signInRequired: 'Reconnectez-vous pour synchroniser. Vos balades restent accessibles.',
    },
    download: {
        start: 'Télécharger la balade',
        retry: 'Relancer',
        missing: 'Baladez-vous sans réseau',
        downloading: 'Téléchargement en cours',
        ready: 'Disponible hors ligne',
        contents: 'Plan, étapes, photos et audio',
        contentsWithSize: 'Plan, étapes, photos et audio · {{size}}',
        progress: '{{downloaded}} sur {{total}}',
    },
    unavailable: {
        title: 'Votre session est fermée',
        message: 'Connectez-vous avec le compte qui a fait cette réservation pour la rouvrir.',
    },
    detail: {
        title: 'Votre réservation',
        reference: 'Référence',
        amountPaid: 'Montant payé',
        price: 'Prix',
        refunded: 'Remboursé',
        addresses: 'Vos adresses',
        help: 'Besoin d’aide\u00a0?',
        start: 'Commencer',
        resume: 'Reprendre la balade',
        viewMap: 'Voir le plan',
        completePayment: 'Finaliser le paiement',
        startsOnDate: 'Départ le {{date}} dès {{time}}, heure de {{city}}',
        startsToday: 'Départ aujourd’hui dès {{time}}, heure de {{city}}',
        downloadRequired: 'Vous pourrez partir une fois la balade chargée.',
        payBefore: 'Payez avant {{time}}, heure de {{city}}, pour conserver cette réservation.',
        cancelledUnpaid: 'Cette réservation n’a pas été payée à temps. Rien n’a été débité.',
        cancelledRefunded: 'Cette réservation a été annulée et remboursée.',
        insufficientTime:
            'Cette balade dure environ {{duration}} et ferme à {{time}}. Vous risquez de manquer des étapes.',
        allergensAdded:
            'Allergènes ajoutés depuis votre réservation\u00a0: {{allergens}}. Contactez-nous si cela pose problème.',
        earlyClosing: {
            closes_early: '{{name}}\u00a0: la boutique ferme dès {{closeTime}}.',
            already_closed: '{{name}}\u00a0: la boutique est fermée depuis {{closeTime}}.',
            closed_all_day: '{{name}}\u00a0: la boutique est fermée le jour de votre balade. Contactez-nous.',
        },
    },
    support: {
        call: 'Appeler Miette',
        contact: 'Nous écrire',
        contactHint: 'Au sujet de la réservation {{reference}}',
    },
};

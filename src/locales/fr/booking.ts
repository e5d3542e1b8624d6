import type {en} from '../en';

export const booking: typeof en.booking = {
    title: 'Réservation',
    total: 'Total',
    pay: 'Payer',
    terms: 'En payant, vous acceptez nos conditions générales',
    party: {
        title: 'Combien serez-vous\u00a0?',
        decrease: 'Retirer une personne',
        increase: 'Ajouter une personne',
        pricePerPerson: '{{price}} par personne',
        cheaperTier: '{{price}} par personne dès {{minParty}} participants',
        hint: 'Une seule réservation par groupe, jusqu’à {{maxPartySize}}\u00a0personnes.',
    },
    date: {
        title: 'Quel jour\u00a0?',
        hint: 'Partez quand vous voulez dès {{openTime}} et terminez avant {{closeTime}}, heure de {{city}}.',
        previousMonth: 'Mois précédent',
        nextMonth: 'Mois suivant',
        required: 'Choisissez le jour de votre balade.',
        noneAvailable: 'Aucune date n’est ouverte pour cette balade en ce moment. Revenez bientôt.',
    },
    acknowledgement: {
        label: 'J’ai lu la liste des allergènes pour tout mon groupe',
        required: 'Merci de confirmer que vous avez lu les allergènes.',
    },
    payment: {
        title: 'Paiement',
        resume: 'Reprendre le paiement',
        backToForm: 'Revoir la réservation',
        preparing: {
            title: 'Paiement sécurisé',
            message: 'Vos données bancaires sont transmises directement à notre prestataire de paiement.',
        },
        confirming: {
            title: 'Nous confirmons votre paiement',
            message:
                'Inutile de payer à nouveau. Si vous quittez cet écran ou perdez le réseau, votre réservation vous attend dans Mes balades.',
        },
        cancelled: {
            title: 'Paiement interrompu',
            message:
                'Une réservation non payée est conservée {{timeoutMin}} minutes. Vous pouvez aussi la régler depuis Mes balades.',
        },
        declined: {
            title: 'Votre carte a été refusée',
            message: 'Rien n’a été débité. Réessayez ou utilisez une autre carte.',
        },
        failed: {
            title: 'Le paiement n’a pas abouti',
            message: 'Vérifiez votre connexion et réessayez. Il n’y aura pas de double débit.',
        },
        unavailable: {title: 'Impossible de lancer le paiement', message: 'Connectez-vous pour régler votre balade.'},
        rejected: {title: 'Il y a du nouveau', message: 'Merci de vérifier votre réservation avant de payer.'},
        expired: {
            title: 'Réservation annulée',
            message:
                'Elle n’a pas été payée dans les {{timeoutMin}} minutes. Rien n’a été débité et vous pouvez réserver à nouveau.',
        },
        refunded: {
            title: 'Réservation annulée',
            message: 'Votre paiement va être intégralement remboursé sur votre carte.',
        },
    },
    confirmation: {
        title: 'Confirmation',
        heading: 'C’est réservé\u00a0!',
        message: 'Nous envoyons votre confirmation à {{email}}.',
        viewBooking: 'Voir la réservation',
    },
};

import type {en} from '../en';

export const explore: typeof en.explore = {
    subtitle: 'Des balades gourmandes en liberté, dégustations comprises.',
    empty: {
        title: 'Aucune balade pour le moment',
        message: 'Nous sommes en pleine dégustation. Revenez bientôt découvrir nos premiers parcours.',
    },
    noMatches: {title: 'Aucune balade ne correspond', message: 'Essayez un autre quartier ou une autre durée.'},
    filters: {
        neighbourhood: 'Quartier',
        anyNeighbourhood: 'Tous les quartiers',
        duration: 'Durée',
        anyDuration: 'Toutes les durées',
        short: 'Jusqu’à 2\u00a0h',
        medium: 'De 2 à 3\u00a0h',
        long: 'Plus de 3\u00a0h',
        clear: 'Effacer les filtres',
    },
    priceFrom: 'Dès <amount>{{price}}</amount> par personne',
    unrated: 'Nouveau',
    book: 'Réserver',
    highlights: {
        tastings_one: '{{count}} dégustation comprise',
        tastings_other: '{{count}} dégustations comprises',
        tastingsDetail: 'Rien à régler en chemin.',
        pace: 'Sans guide ni groupe',
        paceDetail: 'Flânez à votre rythme entre {{openTime}} et {{closeTime}}.',
        offline: 'Même sans réseau',
        offlineDetail: 'Le plan, les récits et l’audio sont enregistrés sur votre téléphone.',
    },
    programme: {
        title: 'Au programme',
        titleWithAllergens: 'Programme et allergènes',
        hint: 'Les noms et les adresses sont dévoilés après la réservation.',
        stop: 'Étape {{order}} · {{type}}',
    },
    allergens: {
        title: 'Allergènes',
        contains: 'Dans\u00a0: {{tastings}}',
        mayContain: 'Traces possibles\u00a0: {{tastings}}',
        none: 'Aucun des 14 allergènes réglementés n’est déclaré pour cette balade.',
    },
    prices: {
        title: 'Prix par personne',
        from: 'Par personne, dès',
        partyRange: 'De {{minParty}} à {{maxParty}} personnes',
    },
    reviews: {
        title: 'Avis',
        count_one: '{{count}} avis',
        count_other: '{{count}} avis',
        moderation: 'Les avis viennent de personnes ayant fait la balade et sont modérés par notre équipe.',
        dates: 'Balade du {{tourDate}} · Publié\u00a0le {{publicationDate}}',
        showAll: 'Voir tous les avis',
        empty: {title: 'Pas encore d’avis', message: 'Faites la balade et laissez le tout premier.'},
    },
};

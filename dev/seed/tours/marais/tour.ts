import type {SampleTour} from '../../sampleContent';
import {stops} from './stops';

export const maraisTour: SampleTour = {
    neighbourhood: 'Le Marais',
    title: {en: 'Mansions and macarons', fr: 'Hôtels particuliers et macarons'},
    description: {
        en: 'Four tastings and five centuries in the old aristocratic quarter. Start by the river with a medieval mansion and a warm croissant, carry your cheese to a historic square, then wander up quiet streets for macarons and chocolate. The route is flat, and together the tastings make a light lunch.',
        fr: 'Quatre dégustations et cinq siècles d’histoire dans l’ancien quartier de la noblesse. Commencez près de la Seine par une demeure médiévale et un croissant tiède, emportez votre fromage sur une place historique, puis flânez jusqu’aux macarons et au chocolat. Le parcours est plat et les dégustations tiennent lieu de déjeuner léger.',
    },
    durationMin: 150,
    openTime: '10:00',
    closeTime: '19:00',
    priceTiers: [
        {minParty: 1, pricePerPersonCents: 4000, currency: 'EUR'},
        {minParty: 2, pricePerPersonCents: 3500, currency: 'EUR'},
    ],
    galleryImageNames: ['rue-des-rosiers', 'croissants', 'cheese-platter', 'macarons-pink'],
    polyline: [
        [48.85336, 2.35933],
        [48.8534, 2.35937],
        [48.85259, 2.36068],
        [48.85345, 2.36168],
        [48.85467, 2.36276],
        [48.85397, 2.36487],
        [48.8562, 2.36576],
        [48.85641, 2.36448],
        [48.8569, 2.36283],
        [48.85833, 2.36383],
        [48.85891, 2.36225],
        [48.85923, 2.36209],
        [48.86047, 2.35974],
        [48.86287, 2.36256],
        [48.86306, 2.36219],
    ],
    reviews: [
        {
            authorDisplay: 'Hannah',
            rating: 5,
            text: 'We took nearly four hours because we kept sitting down in the sun, and nobody was there to hurry us. The cheese alone is worth it.',
        },
        {
            authorDisplay: 'Julien',
            rating: 5,
            text: 'Parisien depuis quinze ans, et j’ai appris quelque chose à chaque étape. Très bon accueil dans les boutiques.',
        },
        {
            authorDisplay: 'The Okafor family',
            rating: 5,
            text: 'No data on our phones and it all worked. The children fought over who got to swipe for the tastings.',
        },
        {
            authorDisplay: 'Marta',
            rating: 4,
            text: 'Lovely route and generous portions. One shop was on its lunch break, so we did the next stop first and came back.',
        },
        {
            authorDisplay: 'Sophie et Marc',
            rating: 5,
            text: 'Offert à mes parents, puis refait avec eux. Le quiz a tourné au règlement de comptes.',
        },
    ],
    stops,
};

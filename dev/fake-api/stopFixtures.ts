import type {Stop} from '@miette/domain';
import {PHOTO_URL} from './fixtureFiles';

export function createFixtureId(serialNumber: number): string {
    return `00000000-0000-4000-8000-${String(serialNumber).padStart(12, '0')}`;
}

export const TOUR_ID = createFixtureId(1);

const stopDefaults = {
    tourId: TOUR_ID,
    photoUrls: [PHOTO_URL],
    photoCredits: {},
    audioUrl: null,
    transcript: null,
    weeklyHours: [],
    closedDates: [],
    tastingText: null,
    allergens: null,
    stickerId: null,
    heritage: null,
    quizQuestions: [],
} satisfies Partial<Stop>;

export const STOPS: Stop[] = [
    {
        ...stopDefaults,
        id: createFixtureId(11),
        order: 1,
        type: 'food',
        teaserLabel: {en: 'Bakery tasting', fr: 'Dégustation en boulangerie'},
        name: {en: 'Fournil Saint-Antoine', fr: 'Fournil Saint-Antoine'},
        lat: 48.85467,
        lng: 2.36276,
        address: '87 rue Saint-Antoine, 75004 Paris',
        description: {
            en: 'A family bakery on a busy corner.',
            fr: 'Une boulangerie familiale, à un coin de rue animé.',
        },
        walkingDirections: {en: 'Walk east from Saint-Paul station.', fr: 'Marchez vers l’est depuis Saint-Paul.'},
        weeklyHours: [0, 1, 2, 3, 4, 5, 6].map(day => ({day, open: '00:00', close: '24:00'})),
        tastingText: {en: 'A butter croissant', fr: 'Un croissant au beurre'},
        allergens: {contains: ['gluten', 'milk'], mayContain: ['nuts']},
        stickerId: 'fixture-sticker-1',
    },
    {
        ...stopDefaults,
        id: createFixtureId(12),
        order: 2,
        type: 'heritage',
        teaserLabel: {en: 'Historic mansion', fr: 'Hôtel particulier'},
        name: {en: 'Hôtel de Sully', fr: 'Hôtel de Sully'},
        lat: 48.85434,
        lng: 2.36375,
        address: '62 rue Saint-Antoine, 75004 Paris',
        description: {en: 'A mansion with a carved courtyard.', fr: 'Une demeure à la cour sculptée.'},
        walkingDirections: {en: 'Continue along rue Saint-Antoine.', fr: 'Continuez dans la rue Saint-Antoine.'},
        heritage: {
            story: {en: 'The Duke of Sully bought it in 1634.', fr: 'Le duc de Sully l’achète en 1634.'},
            knowMore: {en: 'The statues show the seasons.', fr: 'Les statues figurent les saisons.'},
            visitInfo: {en: 'The courtyard is free to enter.', fr: 'La cour est en accès libre.'},
        },
    },
    {
        ...stopDefaults,
        id: createFixtureId(13),
        order: 3,
        type: 'quiz',
        teaserLabel: {en: 'Quiz', fr: 'Quiz'},
        name: {en: 'Place des Vosges', fr: 'Place des Vosges'},
        lat: 48.8556,
        lng: 2.36552,
        address: 'Place des Vosges, 75004 Paris',
        description: {en: 'Find a bench for one question.', fr: 'Trouvez un banc, le temps d’une question.'},
        walkingDirections: {en: 'Turn left into rue de Birague.', fr: 'Prenez à gauche la rue de Birague.'},
        quizQuestions: [
            {
                id: createFixtureId(14),
                stopId: createFixtureId(13),
                prompt: {en: 'What do the statues show?', fr: 'Que figurent les statues ?'},
                choices: [
                    {en: 'The seasons', fr: 'Les saisons'},
                    {en: 'The planets', fr: 'Les planètes'},
                ],
                correctIndex: 0,
            },
        ],
    },
];

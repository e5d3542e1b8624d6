import type {QuizQuestionInput} from '@miette/domain/operator';

export const quizQuestions: QuizQuestionInput[] = [
    {
        prompt: {
            en: 'What stood on the site of the Passage du Grand-Cerf?',
            fr: 'Qu’y avait-il à la place du passage du Grand-Cerf ?',
        },
        choices: [
            {en: 'A coaching inn', fr: 'Un relais de diligences'},
            {en: 'A hunting lodge', fr: 'Un pavillon de chasse'},
            {en: 'A convent', fr: 'Un couvent'},
        ],
        correctIndex: 0,
    },
    {
        prompt: {en: 'Who had the Galerie Vivienne built?', fr: 'Qui a fait construire la galerie Vivienne ?'},
        choices: [
            {en: 'A cardinal', fr: 'Un cardinal'},
            {en: 'A tailor', fr: 'Un tailleur'},
            {en: 'A notary', fr: 'Un notaire'},
        ],
        correctIndex: 2,
    },
    {
        prompt: {
            en: 'What fired the little cannon of the Palais-Royal?',
            fr: 'Qu’est-ce qui déclenchait le petit canon du Palais-Royal ?',
        },
        choices: [
            {en: 'A clock', fr: 'Une horloge'},
            {en: 'The midday sun', fr: 'Le soleil de midi'},
            {en: 'The fountain', fr: 'Le jet d’eau'},
        ],
        correctIndex: 1,
    },
];

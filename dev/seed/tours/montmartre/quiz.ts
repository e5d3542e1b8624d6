import type {QuizQuestionInput} from '@miette/domain/operator';

export const quizQuestions: QuizQuestionInput[] = [
    {
        prompt: {en: 'What was the galette first served with?', fr: 'Avec quoi servait-on la galette à l’origine ?'},
        choices: [
            {en: 'Cider', fr: 'Du cidre'},
            {en: 'Milk', fr: 'Du lait'},
            {en: 'Coffee', fr: 'Du café'},
        ],
        correctIndex: 1,
    },
    {
        prompt: {en: 'Which way does the vineyard face?', fr: 'Comment la vigne est-elle exposée ?'},
        choices: [
            {en: 'North', fr: 'Au nord'},
            {en: 'South', fr: 'Au sud'},
            {en: 'West', fr: 'À l’ouest'},
        ],
        correctIndex: 0,
    },
    {
        prompt: {en: 'What keeps the Sacré-Cœur white?', fr: 'Qu’est-ce qui garde le Sacré-Cœur si blanc ?'},
        choices: [
            {en: 'A yearly coat of limewash', fr: 'Un badigeon de chaux chaque année'},
            {en: 'Its marble facing', fr: 'Son revêtement de marbre'},
            {en: 'The rain', fr: 'La pluie'},
        ],
        correctIndex: 2,
    },
];

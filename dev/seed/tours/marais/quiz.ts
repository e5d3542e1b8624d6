import type {QuizQuestionInput} from '@miette/domain/operator';

export const quizQuestions: QuizQuestionInput[] = [
    {
        prompt: {
            en: 'What is still lodged in the wall of the Hôtel de Sens?',
            fr: 'Qu’est-ce qui est resté fiché dans le mur de l’hôtel de Sens ?',
        },
        choices: [
            {en: 'An arrow', fr: 'Une flèche'},
            {en: 'A cannonball', fr: 'Un boulet de canon'},
            {en: 'A horseshoe', fr: 'Un fer à cheval'},
        ],
        correctIndex: 1,
    },
    {
        prompt: {
            en: 'Why is the Place des Vosges named after the Vosges?',
            fr: 'Pourquoi la place des Vosges porte-t-elle ce nom ?',
        },
        choices: [
            {en: 'Its stone came from there', fr: 'Ses pierres en proviennent'},
            {en: 'Henri IV was born there', fr: 'Henri IV y est né'},
            {en: 'It was the first department to pay its taxes', fr: 'Ce département a payé l’impôt le premier'},
        ],
        correctIndex: 2,
    },
    {
        prompt: {
            en: 'Which nut is a macaron shell made from?',
            fr: 'Avec quel fruit sec fait-on les coques de macaron ?',
        },
        choices: [
            {en: 'Almond', fr: 'L’amande'},
            {en: 'Hazelnut', fr: 'La noisette'},
            {en: 'Walnut', fr: 'La noix'},
        ],
        correctIndex: 0,
    },
];

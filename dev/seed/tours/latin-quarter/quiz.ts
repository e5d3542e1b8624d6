import type {QuizQuestionInput} from '@miette/domain/operator';

export const quizQuestions: QuizQuestionInput[] = [
    {
        prompt: {
            en: 'Who wrote to the council to save the arena?',
            fr: 'Qui a écrit au conseil municipal pour sauver les arènes ?',
        },
        choices: [
            {en: 'Émile Zola', fr: 'Émile Zola'},
            {en: 'George Sand', fr: 'George Sand'},
            {en: 'Victor Hugo', fr: 'Victor Hugo'},
        ],
        correctIndex: 2,
    },
    {
        prompt: {en: 'What did Foucault’s pendulum show?', fr: 'Que démontre le pendule de Foucault ?'},
        choices: [
            {en: 'That the Earth turns', fr: 'Que la Terre tourne'},
            {en: 'That the dome leans', fr: 'Que le dôme penche'},
            {en: 'That air has weight', fr: 'Que l’air a un poids'},
        ],
        correctIndex: 0,
    },
    {
        prompt: {en: 'Which city did Marie de Médicis miss?', fr: 'Quelle ville manquait à Marie de Médicis ?'},
        choices: [
            {en: 'Venice', fr: 'Venise'},
            {en: 'Florence', fr: 'Florence'},
            {en: 'Rome', fr: 'Rome'},
        ],
        correctIndex: 1,
    },
    {
        prompt: {en: 'What is in a café noisette?', fr: 'Que met-on dans un café noisette ?'},
        choices: [
            {en: 'Hazelnut syrup', fr: 'Du sirop de noisette'},
            {en: 'A drop of milk', fr: 'Une goutte de lait'},
            {en: 'A dash of brandy', fr: 'Un trait de cognac'},
        ],
        correctIndex: 1,
    },
];

import {calculateQuizScore, hasArrivedAtStop, summarizeProgress} from '../../src';

describe('hasArrivedAtStop', () => {
    it.each([
        {distanceM: 33, lat: 48.8563, expected: true},
        {distanceM: 44, lat: 48.8564, expected: false},
    ])('returns $expected at $distanceM m', ({lat, expected}) => {
        expect(hasArrivedAtStop({lat, lng: 2.362}, {lat: 48.856, lng: 2.362})).toBe(expected);
    });
});

describe('calculateQuizScore', () => {
    it('counts the answers that equal correctIndex', () => {
        expect(calculateQuizScore([{correctIndex: 0}, {correctIndex: 1}, {correctIndex: 2}], [0, 2, 2])).toBe(2);
    });
});

describe('summarizeProgress', () => {
    const stops = [
        {id: 'bakery', type: 'food' as const, quizQuestions: []},
        {id: 'cheese', type: 'food' as const, quizQuestions: []},
        {id: 'firstQuiz', type: 'quiz' as const, quizQuestions: [{}, {}, {}]},
        {id: 'secondQuiz', type: 'quiz' as const, quizQuestions: [{}]},
    ];

    it('counts done stops, tastings and the questions of finished quizzes', () => {
        const progress = [
            {stopId: 'bakery', quizScore: null},
            {stopId: 'firstQuiz', quizScore: 2},
        ];

        expect(summarizeProgress(stops, progress)).toEqual({
            stopCount: 4,
            doneStopCount: 2,
            tastingCount: 2,
            redeemedTastingCount: 1,
            answeredQuestionCount: 3,
            quizScore: 2,
        });
    });

    it('ignores progress on an archived stop', () => {
        expect(summarizeProgress(stops, [{stopId: 'archived', quizScore: 3}])).toMatchObject({
            doneStopCount: 0,
            quizScore: 0,
        });
    });
});

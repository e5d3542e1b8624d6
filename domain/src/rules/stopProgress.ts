import type {Coordinates} from '../schemas/common';
import type {StopProgress} from '../schemas/progress';
import type {QuizQuestion, Stop} from '../schemas/stop';
import {measureStraightLineM} from './routeDistance';

export const ARRIVAL_RADIUS_M = 40;

export interface ProgressSummary {
    stopCount: number;
    doneStopCount: number;
    tastingCount: number;
    redeemedTastingCount: number;
    /** Counts only the questions of finished quizzes. */
    answeredQuestionCount: number;
    quizScore: number;
}

/** Uses the straight line, because the distance along the route is also zero on a street parallel to the stop. */
export function hasArrivedAtStop(position: Coordinates, stop: Coordinates): boolean {
    return measureStraightLineM(position, stop) <= ARRIVAL_RADIUS_M;
}

export function calculateQuizScore(questions: Pick<QuizQuestion, 'correctIndex'>[], answerIndexes: number[]): number {
    return questions.filter(({correctIndex}, index) => answerIndexes[index] === correctIndex).length;
}

export function findStopProgress<Row extends Pick<StopProgress, 'stopId'>>(
    progress: Row[],
    stopId: string,
): Row | null {
    return progress.find(row => row.stopId === stopId) ?? null;
}

/** Ignores the rows of `progress` whose stop has since been archived. */
export function summarizeProgress(
    stops: (Pick<Stop, 'id' | 'type'> & {quizQuestions: unknown[]})[],
    progress: Pick<StopProgress, 'stopId' | 'quizScore'>[],
): ProgressSummary {
    const doneStops = stops.filter(stop => findStopProgress(progress, stop.id));
    return {
        stopCount: stops.length,
        doneStopCount: doneStops.length,
        tastingCount: stops.filter(stop => stop.type === 'food').length,
        redeemedTastingCount: doneStops.filter(stop => stop.type === 'food').length,
        answeredQuestionCount: doneStops.reduce((count, stop) => count + stop.quizQuestions.length, 0),
        quizScore: doneStops.reduce((score, stop) => score + (findStopProgress(progress, stop.id)?.quizScore ?? 0), 0),
    };
}

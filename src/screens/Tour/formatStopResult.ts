import {getLocalTime, type Stop, type StopProgress} from '@miette/domain';
import type {TFunction} from 'i18next';

/** `Redeemed at 14:05`, `Visited at 14:05` or `Score: 2 of 3`. */
export function formatStopResult(t: TFunction, stop: Stop, row: StopProgress, timezone: string): string {
    if (row.quizScore !== null) {
        return t('tour.stop.quizScore', {score: row.quizScore, total: stop.quizQuestions.length});
    }
    const time = getLocalTime(row.completedAt, timezone);
    return t(row.redeemedAt === null ? 'tour.stop.visitedAt' : 'tour.stop.redeemedAt', {time});
}

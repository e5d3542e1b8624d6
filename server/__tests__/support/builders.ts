import type {StopProgress} from '@miette/domain';
import type {StopInput} from '@miette/domain/operator';
import type {StopRecord} from '../../src/entities';

/** Returns the row that a phone sends for a done `stop`. The default time is 11:00 in Paris on the default date. */
export function createProgress(stop: StopRecord, completedAt = '2027-06-14T09:00:00.000Z'): StopProgress {
    const isFood = stop.type === 'food';
    return {
        stopId: stop.id,
        state: 'done',
        completedAt,
        redeemedAt: isFood ? completedAt : null,
        method: isFood ? 'swipe' : null,
        quizScore: stop.type === 'quiz' ? 2 : null,
    };
}

/** Returns the `stops` field of `tour` with `changes` applied to the stop at `index`. */
export function changeStop(tour: {stops: StopInput[]}, index: number, changes: Partial<StopInput>) {
    return {stops: tour.stops.with(index, {...tour.stops[index], ...changes})};
}

export function runInParallel<Result>(count: number, action: (index: number) => Promise<Result>): Promise<Result[]> {
    return Promise.all(Array.from({length: count}, (_, index) => action(index)));
}

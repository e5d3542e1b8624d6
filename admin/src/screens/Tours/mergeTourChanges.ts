import {isEqual} from 'es-toolkit';
import {mergeChanges, type MergeResult, type Versions} from '../../forms/mergeChanges';
import type {StopFormValues, TourFormValues} from './tourFormValues';

function findStop(stops: StopFormValues[], id: string | null): StopFormValues | undefined {
    return id === null ? undefined : stops.find(stop => stop.id === id);
}

function hasReordered(stops: StopFormValues[], baseStops: StopFormValues[]): boolean {
    const listSharedIds = (first: StopFormValues[], second: StopFormValues[]): (string | null)[] =>
        first.filter(stop => findStop(second, stop.id)).map(stop => stop.id);
    return !isEqual(listSharedIds(stops, baseStops), listSharedIds(baseStops, stops));
}

/** Returns `primaryStops` with each stop that only `otherStops` has, inserted after its predecessor there. */
function combineStops(primaryStops: StopFormValues[], otherStops: StopFormValues[]): StopFormValues[] {
    const stops = [...primaryStops];
    let insertionIndex = 0;
    for (const stop of otherStops) {
        const sharedStop = findStop(stops, stop.id);
        if (!sharedStop) {
            stops.splice(insertionIndex, 0, stop);
        }
        insertionIndex = stops.indexOf(sharedStop ?? stop) + 1;
    }
    return stops;
}

function mergeStops(versions: Versions<StopFormValues[]>): MergeResult<StopFormValues>[] {
    const orderedStops = hasReordered(versions.local, versions.base)
        ? combineStops(versions.local, versions.remote)
        : combineStops(versions.remote, versions.local);

    return orderedStops.flatMap(stop => {
        const base = findStop(versions.base, stop.id);
        const local = findStop(versions.local, stop.id);
        const remote = findStop(versions.remote, stop.id);
        if (!base) {
            return [{values: stop, conflicts: []}];
        }
        if (local && remote) {
            return [mergeChanges({base, local, remote}, ['quizQuestions'])];
        }
        // One operator removed the stop. It stays if the other edited it, as a new stop if the server has archived it.
        if (isEqual(stop, base)) {
            return [];
        }
        return [{values: remote ?? {...stop, id: null, stickerId: null}, conflicts: []}];
    });
}

export function mergeTourChanges({base, local, remote}: Versions<TourFormValues>): MergeResult<TourFormValues> {
    const tourMerge = mergeChanges({base, local: {...local, stops: base.stops}, remote}, ['priceTiers']);
    const stopMerges = mergeStops({base: base.stops, local: local.stops, remote: remote.stops});
    const stopConflicts = stopMerges.flatMap(({conflicts}, index) =>
        conflicts.map(conflict => ({...conflict, path: `stops.${index}.${conflict.path}`})),
    );
    return {
        values: {...tourMerge.values, stops: stopMerges.map(merge => merge.values)},
        conflicts: [...tourMerge.conflicts, ...stopConflicts],
    };
}

import {isEqual, isPlainObject, mapValues} from 'es-toolkit';
import type {StopFormValues, TourFormValues} from './tourFormValues';

/** A field that both operators changed. The merged values hold the local version. */
export interface FieldConflict {
    /** Null for a field of the tour itself. */
    stopId: string | null;
    /** Relative to the stop when `stopId` is set. */
    path: string;
    remoteValue: unknown;
}

export interface TourMerge {
    values: TourFormValues;
    conflicts: FieldConflict[];
}

/** `base` is what the editor loaded, `local` what it holds now, and `remote` what another operator has saved. */
interface Versions<Value> {
    base: Value;
    local: Value;
    remote: Value;
}

type ConflictListener = (path: string, remoteValue: unknown) => void;

/** Lists whose items are independent of each other and keep their index when one is edited. */
const ITEMISED_LISTS = ['priceTiers', 'quizQuestions'];

function haveSameLength(first: unknown[], ...others: unknown[][]): boolean {
    return others.every(list => list.length === first.length);
}

/** Merges objects field by field and `ITEMISED_LISTS` item by item. An item or any other list is never split. */
function mergeValue<Value>(
    {base, local, remote}: Versions<Value>,
    keys: string[],
    onConflict: ConflictListener,
): Value {
    if (isEqual(local, base)) {
        return remote;
    }
    if (isEqual(remote, base) || isEqual(remote, local)) {
        return local;
    }
    const isInItemisedList = ITEMISED_LISTS.includes(keys[0]);
    if (
        isInItemisedList &&
        Array.isArray(base) &&
        Array.isArray(local) &&
        Array.isArray(remote) &&
        haveSameLength(base, local, remote)
    ) {
        return local.map((localItem, index) =>
            mergeValue(
                {base: base[index], local: localItem, remote: remote[index]},
                [...keys, String(index)],
                onConflict,
            ),
        ) as Value;
    }
    if (!isInItemisedList && isPlainObject(base) && isPlainObject(local) && isPlainObject(remote)) {
        return mapValues(local, (localField, key) =>
            mergeValue({base: base[key], local: localField, remote: remote[key]}, [...keys, String(key)], onConflict),
        ) as Value;
    }
    onConflict(keys.join('.'), remote);
    return local;
}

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

function mergeStops(versions: Versions<StopFormValues[]>, conflicts: FieldConflict[]): StopFormValues[] {
    const orderedStops = hasReordered(versions.local, versions.base)
        ? combineStops(versions.local, versions.remote)
        : combineStops(versions.remote, versions.local);

    return orderedStops.flatMap(stop => {
        const base = findStop(versions.base, stop.id);
        const local = findStop(versions.local, stop.id);
        const remote = findStop(versions.remote, stop.id);
        if (!base) {
            return [stop];
        }
        if (local && remote) {
            return [
                mergeValue({base, local, remote}, [], (path, remoteValue) =>
                    conflicts.push({stopId: stop.id, path, remoteValue}),
                ),
            ];
        }
        // One operator removed the stop. It stays if the other edited it, as a new stop if the server has archived it.
        if (isEqual(stop, base)) {
            return [];
        }
        return [remote ?? {...stop, id: null, stickerId: null}];
    });
}

export function mergeTourChanges({base, local, remote}: Versions<TourFormValues>): TourMerge {
    const conflicts: FieldConflict[] = [];
    const values = mergeValue({base, local: {...local, stops: base.stops}, remote}, [], (path, remoteValue) =>
        conflicts.push({stopId: null, path, remoteValue}),
    );
    const stops = mergeStops({base: base.stops, local: local.stops, remote: remote.stops}, conflicts);
    return {values: {...values, stops}, conflicts};
}

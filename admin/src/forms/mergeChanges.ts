import {isEqual, isPlainObject, mapValues} from 'es-toolkit';

/** `base` is what the editor loaded, `local` what it holds now, and `remote` what another operator has saved. */
export interface Versions<Value> {
    base: Value;
    local: Value;
    remote: Value;
}

/** A field that both operators changed. The merged values hold the local version. */
export interface FieldConflict {
    /** The name of the form field, such as `stops.2.name.fr`. */
    path: string;
    remoteValue: unknown;
}

export interface MergeResult<Values> {
    values: Values;
    conflicts: FieldConflict[];
}

/**
 * Three-way merge. Objects merge field by field, and the top-level lists named in `itemisedListKeys` item by item
 * while their length is unchanged. An item or any other list is never split.
 */
export function mergeChanges<Values>(versions: Versions<Values>, itemisedListKeys: string[] = []): MergeResult<Values> {
    const conflicts: FieldConflict[] = [];

    function mergeValue<Value>({base, local, remote}: Versions<Value>, keys: string[]): Value {
        if (isEqual(local, base)) {
            return remote;
        }
        if (isEqual(remote, base) || isEqual(remote, local)) {
            return local;
        }
        const isInItemisedList = itemisedListKeys.includes(keys[0]);
        if (
            isInItemisedList &&
            Array.isArray(base) &&
            Array.isArray(local) &&
            Array.isArray(remote) &&
            local.length === base.length &&
            remote.length === base.length
        ) {
            return local.map((localItem, index) =>
                mergeValue({base: base[index], local: localItem, remote: remote[index]}, [...keys, String(index)]),
            ) as Value;
        }
        if (!isInItemisedList && isPlainObject(base) && isPlainObject(local) && isPlainObject(remote)) {
            return mapValues(local, (localField, key) =>
                mergeValue({base: base[key], local: localField, remote: remote[key]}, [...keys, String(key)]),
            ) as Value;
        }
        conflicts.push({path: keys.join('.'), remoteValue: remote});
        return local;
    }

    return {values: mergeValue(versions, []), conflicts};
}

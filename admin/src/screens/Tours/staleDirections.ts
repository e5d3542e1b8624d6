import type {StopInput} from '@miette/domain/operator';
import {isEqual, range} from 'es-toolkit';

export type StopDirections = Pick<StopInput, 'id' | 'walkingDirections'>;

/** Returns the indexes of the stops that have another predecessor than in `savedStops`, but the same directions. */
export function listStaleDirectionIndexes(stops: StopDirections[], savedStops: StopDirections[]): number[] {
    return range(stops.length).filter(index => {
        const savedIndex = savedStops.findIndex(savedStop => savedStop.id === stops[index].id);
        return (
            savedIndex !== -1 &&
            stops[index - 1]?.id !== savedStops[savedIndex - 1]?.id &&
            isEqual(stops[index].walkingDirections, savedStops[savedIndex].walkingDirections)
        );
    });
}

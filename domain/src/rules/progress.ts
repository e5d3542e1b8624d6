/**
 * Returns the first todo stop after the furthest done one, or else the first todo stop, so that a closed shop blocks
 * nothing. Returns null when every stop is done. `stops` is in tour order.
 */
export function findNextStop<TourStop extends {id: string}>(
    stops: TourStop[],
    doneStopIds: ReadonlySet<string>,
): TourStop | null {
    const furthestDoneIndex = stops.map(stop => doneStopIds.has(stop.id)).lastIndexOf(true);
    const isTodo = (stop: TourStop): boolean => !doneStopIds.has(stop.id);
    return stops.slice(furthestDoneIndex + 1).find(isTodo) ?? stops.find(isTodo) ?? null;
}

export function areAllStopsDone(stops: {id: string}[], doneStopIds: ReadonlySet<string>): boolean {
    return stops.length > 0 && stops.every(stop => doneStopIds.has(stop.id));
}

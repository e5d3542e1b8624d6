import type {Stop, TourContent} from '@miette/domain';
import type {StoredContent} from '../entities/StoredContent';

function hasStop(content: TourContent, stop: Stop): boolean {
    return content.stops.some(({id}) => id === stop.id);
}

/**
 * Returns `latest` with the done stops that the operator has since removed or replaced. Without them, an open voucher
 * would lose its shop, and the replacement would offer the same tasting again.
 */
export function createRefreshedContent(
    {content: previous, fileState}: StoredContent,
    latest: TourContent,
    doneStopIds: ReadonlySet<string>,
): TourContent {
    const keptStops = previous.stops.filter(stop => doneStopIds.has(stop.id) && !hasStop(latest, stop));
    const stops = [...latest.stops];
    for (const keptStop of keptStops) {
        const index = keptStop.order - 1;
        const successor = stops.at(index);
        const isReplaced =
            successor?.type === keptStop.type && !hasStop(previous, successor) && !doneStopIds.has(successor.id);
        stops.splice(index, isReplaced ? 1 : 0, keptStop);
    }
    const keptUrls = keptStops.flatMap(stop => [...stop.photoUrls, ...Object.values(stop.audioUrl ?? {})]);
    // Only the files of `latest` are downloaded, so a kept stop's files are listed only if the phone has them.
    const keptFiles = fileState === 'verified' ? previous.media.filter(file => keptUrls.includes(file.url)) : [];
    return {
        ...latest,
        stops: stops.map((stop, index) => ({...stop, order: index + 1})),
        media: [...latest.media, ...keptFiles],
    };
}

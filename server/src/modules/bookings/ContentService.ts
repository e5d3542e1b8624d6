import {addDays, BOOKING_HORIZON_DAYS, type Stop, type TourContent} from '@miette/domain';
import type {DataSource} from 'typeorm';
import {RoutePathEntity, TourEntity, type MediaFileRecord} from '../../entities';
import type {MapService} from '../maps/MapService';
import type {MediaService} from '../media/MediaService';
import {listAudioIds, listScheduledStops, type ScheduledStop} from '../tours/stopQueries';
import {getOwnBooking, requireContentAccess, type OwnBookingKey} from './bookingQueries';

type PositionedStop = ScheduledStop & Pick<Stop, 'lat' | 'lng'>;

/** A stop lacks a position only in a draft whose bookings are all in the past. */
function hasPosition(stop: ScheduledStop): stop is PositionedStop {
    return stop.lat !== null && stop.lng !== null;
}

function createStopResponse(stop: PositionedStop, files: MediaFileRecord[]): Stop {
    const findFile = (fileId: string | null): MediaFileRecord | undefined => files.find(({id}) => id === fileId);
    const photos = stop.photoIds.flatMap(photoId => findFile(photoId) ?? []);
    const englishAudio = findFile(stop.audioIds.en);
    const frenchAudio = findFile(stop.audioIds.fr);
    return {
        ...stop,
        photoUrls: photos.map(photo => photo.url),
        photoCredits: Object.fromEntries(photos.flatMap(({url, credit}) => (credit ? [[url, credit]] : []))),
        audioUrl: englishAudio && frenchAudio ? {en: englishAudio.url, fr: frenchAudio.url} : null,
    };
}

/** The only source of a stop's name, address, position, media and `stickerId` for the app. */
export class ContentService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly media: MediaService,
        private readonly maps: MapService,
    ) {}

    async getContent(key: OwnBookingKey): Promise<TourContent> {
        const booking = await getOwnBooking(this.dataSource.manager, key);
        requireContentAccess(booking);
        const {tourId} = booking;
        // Covers today and any earlier date to which the operator can move the booking.
        const firstClosureDate = addDays(booking.date, -BOOKING_HORIZON_DAYS - 1);
        // One snapshot, so that `contentVersion` describes these stops and this route.
        const {tour, stops, route} = await this.dataSource.transaction('REPEATABLE READ', async manager => ({
            tour: await manager.findOneByOrFail(TourEntity, {id: tourId}),
            stops: await listScheduledStops(manager, tourId, firstClosureDate),
            route: await manager.findOneByOrFail(RoutePathEntity, {tourId}),
        }));
        const stopFileIds = stops.flatMap(stop => [...stop.photoIds, ...listAudioIds(stop)]);
        const files = await this.media.listFiles([...new Set([...tour.galleryIds.slice(0, 1), ...stopFileIds])]);
        return {
            tourId,
            contentVersion: tour.contentVersion,
            stops: stops.filter(hasPosition).map(stop => createStopResponse(stop, files)),
            route,
            media: files,
            map: await this.maps.findManifest(tour.city),
        };
    }
}

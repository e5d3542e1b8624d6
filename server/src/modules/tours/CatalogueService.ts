import {listAllergenOccurrences, type Tour, type TourDetail} from '@miette/domain';
import {LessThanOrEqual, type DataSource} from 'typeorm';
import {requireRecord} from '../../ApiError';
import type {Clock} from '../../Clock';
import {BlogPostEntity, TourEntity, type TourRecord} from '../../entities';
import type {MediaService} from '../media/MediaService';
import {listActiveStops} from './stopQueries';
import {createTourResponse} from './tourResponse';

/** Reads what a signed-out visitor may see of the published tours. */
export class CatalogueService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly clock: Clock,
        private readonly media: MediaService,
    ) {}

    async listTours(): Promise<Tour[]> {
        return (await this.listPublishedTours()).map(createTourResponse);
    }

    async getPublishedTour(tourId: string): Promise<TourRecord> {
        const tour = await this.dataSource.manager.findOneBy(TourEntity, {id: tourId, status: 'published'});
        return requireRecord(tour, `tour ${tourId}`);
    }

    async getTourDetail(tourId: string): Promise<TourDetail> {
        const tour = await this.getPublishedTour(tourId);
        const stops = await listActiveStops(this.dataSource.manager, tourId);
        const gallery = await this.media.listFiles(tour.galleryIds);
        return {
            ...createTourResponse(tour),
            gallery: gallery.map(({url, credit}) => ({url, credit})),
            stops: stops.map(({teaserLabel, type}) => ({teaserLabel, type})),
            allergenOccurrences: listAllergenOccurrences(stops),
        };
    }

    /** Leaves out the photos of stops, whose credits can name a shop. */
    async listPhotoCredits(): Promise<string[]> {
        const tours = await this.listPublishedTours();
        const posts = await this.dataSource.manager.find(BlogPostEntity, {
            select: {id: true, coverId: true},
            where: {publishedAt: LessThanOrEqual(this.clock.getNow())},
        });
        const photos = await this.media.listFiles([
            ...tours.flatMap(tour => tour.galleryIds),
            ...posts.flatMap(post => post.coverId ?? []),
        ]);
        return [...new Set(photos.flatMap(photo => photo.credit || []))].sort();
    }

    private listPublishedTours(): Promise<TourRecord[]> {
        return this.dataSource.manager.find(TourEntity, {where: {status: 'published'}, order: {id: 'ASC'}});
    }
}

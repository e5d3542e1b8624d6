import type {Services} from '../../server/src/createServices';
import {createTourInput} from './createTourInput';
import {readPhotoCredits, SampleImageStore, type PhotosByName} from './SampleImageStore';
import {seedPosts} from './seedPosts';
import {seedReviews} from './seedReviews';
import {sampleTours} from './tours';
import {writeDevMap} from './writeDevMap';

export interface SeedOptions {
    /** A directory with `credits.json`, whose photos replace the illustrations of the same name. */
    photoDirectory?: string;
}

/** Fills an empty database with the sample content. It writes no availability rows: a date without one is open. */
export async function seedDatabase(services: Services, {photoDirectory}: SeedOptions): Promise<void> {
    const photos: PhotosByName = photoDirectory ? await readPhotoCredits(photoDirectory) : new Map();
    const images = {
        publicImages: new SampleImageStore(services.media, photos),
        stopImages: new SampleImageStore(services.media, photos),
    };
    const [tourInputs] = await Promise.all([
        Promise.all(sampleTours.map(tour => createTourInput(services, images, tour))),
        seedPosts(services, images.publicImages),
        writeDevMap(services.config.MAP_DIR),
    ]);
    // Sequential, because the catalogue lists tours in the order of their creation.
    for (const [index, tourInput] of tourInputs.entries()) {
        const {id} = await services.tourEditor.createTour(tourInput);
        await seedReviews(services, {...tourInput, id}, sampleTours[index].reviews);
    }
}

import {readFile} from 'node:fs/promises';
import type {Locale} from '@miette/domain';
import {tourInputSchema, type StopInput, type TourInput} from '@miette/domain/operator';
import {v7 as createUuid} from 'uuid';
import type {Services} from '../../server/src/createServices';
import {ShopEntity} from '../../server/src/entities';
import {getAudioPath, getTranscript} from './narration';
import type {SampleFoodStop, SampleStop, SampleTour} from './sampleContent';
import type {SampleImageStore} from './SampleImageStore';
import {SAMPLE_CITY, SAMPLE_TIMEZONE} from './tours';

export interface SampleImageStores {
    publicImages: SampleImageStore;
    /** A separate store, so that no public response has the URL of a stop's photo. */
    stopImages: SampleImageStore;
}

async function createShop({dataSource, clock}: Services, stop: SampleFoodStop): Promise<string> {
    const id = createUuid();
    await dataSource.manager.insert(ShopEntity, {
        id,
        name: stop.name.fr,
        email: `${stop.slug}@example.com`,
        ratePerPortionCents: stop.ratePerPortionCents,
        createdAt: clock.getNow(),
    });
    return id;
}

async function storeNarration({media}: Services, stop: SampleStop, locale: Locale): Promise<string> {
    const file = await media.storeAudio(await readFile(getAudioPath(stop, locale)));
    return file.id;
}

async function createStopInput(services: Services, images: SampleImageStore, stop: SampleStop): Promise<StopInput> {
    const transcript = getTranscript(stop);
    return {
        tastingText: null,
        allergens: null,
        heritage: null,
        quizQuestions: [],
        ...stop,
        id: null,
        shopId: stop.type === 'food' ? await createShop(services, stop) : null,
        transcript,
        audioIds: {
            en: transcript && (await storeNarration(services, stop, 'en')),
            fr: transcript && (await storeNarration(services, stop, 'fr')),
        },
        photoIds: await images.storeImages(stop.imageNames),
    };
}

/** Stores the tour's shops and media, and returns the tour as an operator would submit it for publication. */
export async function createTourInput(
    services: Services,
    {publicImages, stopImages}: SampleImageStores,
    tour: SampleTour,
): Promise<TourInput> {
    return tourInputSchema.parse({
        ...tour,
        status: 'published',
        city: SAMPLE_CITY,
        timezone: SAMPLE_TIMEZONE,
        galleryIds: await publicImages.storeImages(tour.galleryImageNames),
        stops: await Promise.all(tour.stops.map(stop => createStopInput(services, stopImages, stop))),
    });
}

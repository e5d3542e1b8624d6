import {MAP_STYLE_FILE_NAME} from '@miette/domain';
import {mkdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {v7 as createUuid} from 'uuid';
import type {Services} from '../../server/src/createServices';
import {BlogPostEntity, ShopEntity} from '../../server/src/entities';
import type {EditableTour} from '../../server/src/modules/tours/TourEditor';
import {createFixtureTourInput} from './fixtureTour';

const STOP_COLOURS = ['#E8B04B', '#1F6B4A', '#6B6257', '#22201C'];

const MAP_STYLE = {
    version: 8,
    sources: {streets: {type: 'geojson', data: './streets.geojson', attribution: '© OpenStreetMap contributors'}},
    layers: [
        {id: 'background', type: 'background', paint: {'background-color': '#F1E9DA'}},
        {id: 'streets', type: 'line', source: 'streets', paint: {'line-color': '#FFFFFF', 'line-width': 12}},
    ],
};

/** Returns silent mono MPEG-1 Layer III frames of 104 bytes and 26 ms each. */
export function createSilentMp3(frameCount: number): Buffer {
    const frame = Buffer.concat([Buffer.from('fffb10c4', 'hex')], 104);
    return Buffer.alloc(frame.length * frameCount, frame);
}

async function storePlainPhoto({media}: Services, colour: string, credit: string | null): Promise<string> {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="96" height="64"><rect width="96" height="64" fill="${colour}"/></svg>`;
    return (await media.storeTrustedImage(Buffer.from(svg), credit)).id;
}

export async function insertShop(
    {dataSource, clock}: Services,
    name: string,
    email: string,
    ratePerPortionCents: number,
): Promise<string> {
    const id = createUuid();
    await dataSource.manager.insert(ShopEntity, {id, name, email, ratePerPortionCents, createdAt: clock.getNow()});
    return id;
}

async function insertPosts({dataSource, clock}: Services, coverId: string): Promise<void> {
    const post = {coverId, publishedAt: new Date('2026-01-05T09:00:00Z'), createdAt: clock.getNow()};
    await dataSource.manager.insert(BlogPostEntity, [
        {...post, id: createUuid(), locale: 'en', title: 'How to order at a bakery', bodyMarkdown: 'Say **bonjour**.'},
        {
            ...post,
            id: createUuid(),
            locale: 'fr',
            title: 'Bien choisir sa baguette',
            bodyMarkdown: 'Écoutez la **croûte**.',
        },
    ]);
}

async function writeMap({config}: Services, tour: EditableTour): Promise<void> {
    const directory = join(config.MAP_DIR, 'paris');
    const geometry = {type: 'LineString', coordinates: tour.polyline.map(([lat, lng]) => [lng, lat])};
    await mkdir(directory, {recursive: true});
    await writeFile(join(directory, MAP_STYLE_FILE_NAME), JSON.stringify(MAP_STYLE));
    await writeFile(join(directory, 'streets.geojson'), JSON.stringify({type: 'Feature', properties: {}, geometry}));
}

/** Stores one published tour with its shops, media and map, and one post in each language. */
export async function seedFixture(services: Services): Promise<EditableTour> {
    const coverId = await storePlainPhoto(services, '#8C2331', 'Camille Martin');
    const tour = await services.tourEditor.createTour(
        createFixtureTourInput({
            coverId,
            photoIds: await Promise.all(STOP_COLOURS.map(colour => storePlainPhoto(services, colour, null))),
            audioIds: {
                en: (await services.media.storeAudio(createSilentMp3(100))).id,
                fr: (await services.media.storeAudio(createSilentMp3(120))).id,
            },
            bakeryId: await insertShop(services, 'Boulangerie Aubépine', 'aubepine@miette.test', 250),
            cheeseShopId: await insertShop(services, 'Fromagerie Célestin', 'celestin@miette.test', 400),
        }),
    );
    await insertPosts(services, coverId);
    await writeMap(services, tour);
    return tour;
}

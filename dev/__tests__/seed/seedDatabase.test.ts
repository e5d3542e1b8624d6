import type {BlogPostSummary, Tour} from '@miette/domain';
import {validateTourForPublication} from '@miette/domain/operator';
import {ShopEntity} from '../../../server/src/entities';
import {seedDatabase} from '../../seed/seedDatabase';
import {FrozenClock, setClock} from '../../server/clocks';
import {createTemporaryApi, DEFAULT_TEST_NOW, type TemporaryApi} from '../../testing/createTemporaryApi';

let api: TemporaryApi;
let tours: Tour[];

const getJson = async (url: string) => (await api.server.inject(url)).json();
const getEditableTours = () => Promise.all(tours.map(tour => api.services.tourEditor.getTour(tour.id)));

async function getPosts(locale: string) {
    const {items} = await getJson(`/posts?locale=${locale}`);
    return Promise.all(items.map((post: BlogPostSummary) => getJson(`/posts/${post.id}`)));
}

beforeAll(async () => {
    api = await createTemporaryApi({clock: new FrozenClock()});
    setClock(api.clock, DEFAULT_TEST_NOW);
    await seedDatabase(api.services, {});
    tours = await getJson('/tours');
});
afterEach(() => setClock(api.clock, DEFAULT_TEST_NOW));
afterAll(() => api.stopServer());

describe('seedDatabase', () => {
    it('publishes four tours, with Le Marais first', () => {
        expect(tours.map(tour => [tour.neighbourhood, tour.durationMin, tour.stopCount])).toEqual([
            ['Le Marais', 150, 8],
            ['Montorgueil', 105, 7],
            ['Montmartre', 180, 8],
            ['Quartier Latin', 210, 9],
        ]);
    });

    it('prices Le Marais at €40 for one person and €35 from two', () => {
        expect(tours[0].priceTiers).toEqual([
            {minParty: 1, pricePerPersonCents: 4000, currency: 'EUR'},
            {minParty: 2, pricePerPersonCents: 3500, currency: 'EUR'},
        ]);
    });

    it('stores tours that pass validateTourForPublication', async () => {
        const editableTours = await getEditableTours();

        expect(editableTours.flatMap(validateTourForPublication)).toEqual([]);
    });

    it('stores narration for every food and heritage stop', async () => {
        const stops = (await getEditableTours()).flatMap(tour => tour.stops);

        const stopsWithoutAudio = stops.filter(({audioIds}) => !audioIds.en || !audioIds.fr);

        expect(stopsWithoutAudio.map(stop => stop.type)).toEqual(['quiz', 'quiz', 'quiz', 'quiz']);
    });

    it('uses the URL of no stop photo in a public response', async () => {
        const photoIds = (await getEditableTours()).flatMap(tour => tour.stops.flatMap(stop => stop.photoIds));
        const photos = await api.services.media.listFiles(photoIds);

        const responses = await Promise.all([...tours.map(tour => getJson(`/tours/${tour.id}`)), getPosts('en')]);

        expect(photos.filter(photo => JSON.stringify(responses).includes(photo.url))).toEqual([]);
    });

    it('keeps Le Marais bookable a year after the seed', async () => {
        setClock(api.clock, '2028-06-14T08:30:00.000Z');

        const availability = await getJson(`/tours/${tours[0].id}/availability`);

        expect(availability[0]).toEqual({date: '2028-06-14', bookable: true});
    });

    it('gives every shop an address at example.com', async () => {
        const shops = await api.services.dataSource.manager.find(ShopEntity);

        expect(new Set(shops.map(shop => shop.email.split('@')[1]))).toEqual(new Set(['example.com']));
    });

    it('counts the sample reviews in the rating', () => {
        expect(tours[0]).toMatchObject({ratingAvg: 4.8, ratingCount: 5});
    });

    it('dates the reviews on past Saturdays', async () => {
        const {items} = await getJson(`/tours/${tours[3].id}/reviews`);

        expect(items).toMatchObject([
            {tourDate: '2027-06-12', publishedAt: '2027-06-12T16:30:00.000Z'},
            {tourDate: '2027-06-05', publishedAt: '2027-06-05T16:30:00.000Z'},
        ]);
    });

    it.each(['en', 'fr'])('publishes three posts in %s', async locale => {
        expect(await getPosts(locale)).toHaveLength(3);
    });

    it('serves the image in the body of a post as WebP', async () => {
        const [post] = await getPosts('en');

        const response = await api.server.inject(post.bodyMarkdown.match(/!\[.*\]\((.*)\)/)[1]);

        expect(response.headers['content-type']).toBe('image/webp');
    });

    it('writes a map of Paris with its glyphs', async () => {
        const manifest = await api.services.maps.findManifest('Paris');

        expect(manifest?.files.map(file => file.path)).toEqual([
            'fonts/Noto Sans Regular/0-255.pbf',
            'fonts/Noto Sans Regular/256-511.pbf',
            'schematic.geojson',
            'style.json',
        ]);
    });
});

import {readFileSync} from 'node:fs';
import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {validateStyleMin} from '@maplibre/maplibre-gl-style-spec';
import {measureDistanceFromRouteM, resolveMapStyle, type Polyline} from '@miette/domain';
import type {FeatureCollection} from 'geojson';
import {sampleTours} from '../../seed/tours';
import {writeDevMap} from '../../seed/writeDevMap';

const readProjectFile = (filePath: string) => readFileSync(path.join(__dirname, '../../..', filePath), 'utf8');

describe.each([
    {
        stylePath: 'server/map-style/style.json',
        expectedSource: {url: 'pmtiles://file:///maps/paris/tiles.pmtiles'},
        expectedAttribution: '© OpenMapTiles © OpenStreetMap contributors',
    },
    {
        stylePath: 'dev/seed/map/style.json',
        expectedSource: {data: 'file:///maps/paris/schematic.geojson'},
        expectedAttribution: '© OpenStreetMap contributors',
    },
])('$stylePath', ({stylePath, expectedSource, expectedAttribution}) => {
    const style = JSON.parse(resolveMapStyle(readProjectFile(stylePath), 'file:///maps/paris'));

    it('satisfies the MapLibre style specification', () => {
        expect(validateStyleMin(style)).toEqual([]);
    });

    it('reads its only source from its own directory', () => {
        expect(Object.values(style.sources)).toMatchObject([expectedSource]);
    });

    it('reads its glyphs from its own directory', () => {
        expect(style.glyphs).toBe('file:///maps/paris/fonts/{fontstack}/{range}.pbf');
    });

    it('labels in Noto Sans Regular only', () => {
        const fontNames = style.layers.filter(({type}) => type === 'symbol').flatMap(({layout}) => layout['text-font']);

        expect(new Set(fontNames)).toEqual(new Set(['Noto Sans Regular']));
    });

    it('has a plain-text attribution on its source', () => {
        expect(Object.values(style.sources)).toMatchObject([{attribution: expectedAttribution}]);
    });
});

describe('schematic.geojson', () => {
    const schematicJson = readProjectFile('dev/seed/map/schematic.geojson');

    it('has no character outside the glyph ranges of the dev map', () => {
        expect(schematicJson).not.toMatch(/[\u0200-\uffff]/);
    });

    it('has a street within 10 m of every sample shop', () => {
        const {features}: FeatureCollection = JSON.parse(schematicJson);
        const streets = features.flatMap(({geometry}): Polyline[] =>
            geometry.type === 'LineString' ? [geometry.coordinates.map(([lng, lat]) => [lat, lng])] : [],
        );
        const shops = sampleTours.flatMap(tour => tour.stops).filter(stop => stop.type === 'food');

        const distantShops = shops.filter(shop =>
            streets.every(street => measureDistanceFromRouteM(street, shop) > 10),
        );

        expect(distantShops.map(shop => shop.slug)).toEqual([]);
    });
});

describe('writeDevMap', () => {
    let mapDirectory: string;
    beforeEach(async () => {
        mapDirectory = await mkdtemp(path.join(tmpdir(), 'miette-maps-'));
    });
    afterEach(() => rm(mapDirectory, {recursive: true}));

    it('keeps an existing map of Paris', async () => {
        const stylePath = path.join(mapDirectory, 'paris/style.json');
        await mkdir(path.dirname(stylePath));
        await writeFile(stylePath, '{"name": "Existing"}');

        await writeDevMap(mapDirectory);

        expect(readFileSync(stylePath, 'utf8')).toBe('{"name": "Existing"}');
    });
});

import {measureRouteLengthM} from '@miette/domain';
import {importRoute} from '../src/routeImport/importRoute';

const POLYLINE = [
    [48.856, 2.366],
    [48.856, 2.362],
    [48.859, 2.362],
];
const FIRST_LEG = POLYLINE.slice(0, 2);
const SECOND_LEG = POLYLINE.slice(1);

const formatPoints = (tagName, points, content = '') =>
    points.map(([lat, lng]) => `<${tagName} lat="${lat}" lon="${lng}">${content}</${tagName}>`).join('\n');
const formatSegment = (points, content = '') => `<trkseg>${formatPoints('trkpt', points, content)}</trkseg>`;
const formatTrack = (points, content = '') => `<trk>${formatSegment(points, content)}</trk>`;
const formatGpx = content =>
    `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">\n${content}\n</gpx>\n`;
const formatKml = geometries =>
    `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${geometries.map(geometry => `<Placemark>${geometry}</Placemark>`).join('')}</Document></kml>`;
const convertToPositions = points => points.map(([lat, lng]) => [lng, lat]);
const createLineString = points => ({type: 'LineString', coordinates: convertToPositions(points)});

const importText = text => importRoute(new Blob([text]));

describe('importRoute', () => {
    it.each([
        ['a GPX track', formatGpx(formatTrack(POLYLINE))],
        ['several track segments', formatGpx(`<trk>${formatSegment(FIRST_LEG)}${formatSegment(SECOND_LEG)}</trk>`)],
        ['several tracks', formatGpx(formatTrack(FIRST_LEG) + formatTrack(SECOND_LEG))],
        ['rte in place of trk', formatGpx(`<rte>${formatPoints('rtept', POLYLINE)}</rte>`)],
        [
            'the trk of a file that also has an rte',
            formatGpx(`<rte>${formatPoints('rtept', FIRST_LEG)}</rte>${formatTrack(POLYLINE)}`),
        ],
        ['a track beside waypoints', formatGpx(formatPoints('wpt', [[48.87, 2.3]]) + formatTrack(POLYLINE))],
        ['elevations and times', formatGpx(formatTrack(POLYLINE, '<ele>35.2</ele><time>2027-05-01T10:00:00Z</time>'))],
        ['GPX with a byte-order mark', `\ufeff${formatGpx(formatTrack(POLYLINE))}`],
        ['CRLF line endings', formatGpx(formatTrack(POLYLINE)).replaceAll('\n', '\r\n')],
        [
            'a KML line beside a point',
            formatKml([
                '<Point><coordinates>2.3,48.87,0</coordinates></Point>',
                '<LineString><coordinates>\r\n\t2.366,48.856,0\r\n\t2.362,48.856,0 2.362,48.859,0\r\n</coordinates></LineString>',
            ]),
        ],
        ['GeoJSON with a byte-order mark', `\ufeff${JSON.stringify(createLineString(POLYLINE))}`],
        [
            'GeoJSON with elevations',
            JSON.stringify({type: 'LineString', coordinates: POLYLINE.map(([lat, lng]) => [lng, lat, 35])}),
        ],
        [
            'a GeoJSON MultiLineString',
            JSON.stringify({type: 'MultiLineString', coordinates: [FIRST_LEG, SECOND_LEG].map(convertToPositions)}),
        ],
        [
            'a GeoJSON FeatureCollection with an empty feature',
            JSON.stringify({
                type: 'FeatureCollection',
                features: [null, createLineString(POLYLINE)].map(geometry => ({type: 'Feature', geometry})),
            }),
        ],
    ])('imports %s', async (_description, content) => {
        expect(await importText(content)).toEqual(POLYLINE);
    });

    it('simplifies 20,000 points and keeps the ends and the length', async () => {
        // Twenty legs of 1,000 points, alternately 0.001° north (111.2 m) and 0.001° east (73.4 m).
        const points = Array.from({length: 20_001}, (_, index) => {
            const completedDegrees = Math.floor(index / 2000) / 1000;
            const stepCount = index % 2000;
            return [
                48.85 + completedDegrees + Math.min(stepCount, 1000) / 1e6,
                2.35 + completedDegrees + Math.max(stepCount - 1000, 0) / 1e6,
            ];
        });

        const polyline = await importText(formatGpx(formatTrack(points, '<ele>35</ele>')));

        expect(polyline.length).toBeLessThanOrEqual(5000);
        expect([polyline[0], polyline.at(-1)]).toEqual([
            [48.85, 2.35],
            [48.86, 2.36],
        ]);
        expect(measureRouteLengthM(polyline)).toBeCloseTo(1846, -1);
    });

    it.each([
        ['route_without_line', 'only waypoints', formatGpx(formatPoints('wpt', POLYLINE))],
        ['route_without_line', 'a line that never moves', formatGpx(formatTrack([POLYLINE[0], POLYLINE[0]]))],
        ['route_file_unreadable', 'an empty file', ''],
        ['route_file_unreadable', 'a truncated file', formatGpx(formatTrack(POLYLINE)).slice(0, -40)],
        ['route_file_unreadable', 'a web page', '<html><body>Sign in to download</body></html>'],
        [
            'route_invalid_coordinates',
            'Lambert-93 positions',
            JSON.stringify(
                createLineString([
                    [6862035, 652469],
                    [6862135, 652469],
                ]),
            ),
        ],
        [
            'route_discontinuous',
            'lines that do not follow on',
            formatGpx(formatTrack(SECOND_LEG) + formatTrack(FIRST_LEG)),
        ],
        ['route_too_long', 'a GPS fix at 0, 0', formatGpx(formatTrack([[0, 0], ...POLYLINE]))],
    ])('throws %s for %s', async (code, _description, content) => {
        await expect(importText(content)).rejects.toMatchObject({code});
    });
});

import {createHash, randomBytes} from 'node:crypto';
import {mkdir, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import sharp from 'sharp';
import {createSilentMp3} from '../../dev/testing/seedFixture';
import {setUpTestServer} from './support/TestServer';

const server = setUpTestServer();

const SVG = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="30" height="20"/>');

function createImage(width, height) {
    return sharp({create: {width, height, channels: 3, background: '#8C2331'}});
}

async function readMetadata({url}) {
    return sharp((await server.visitor.get(url)).rawBody).metadata();
}

async function writeMapFile(path, content) {
    const filePath = join(server.services.config.MAP_DIR, path);
    await mkdir(dirname(filePath), {recursive: true});
    await writeFile(filePath, content);
}

describe('MediaService.storePhoto', () => {
    it('rotates by the EXIF orientation and resizes to 1280 px', async () => {
        const upload = await createImage(4000, 3000).withMetadata({orientation: 6}).jpeg().toBuffer();

        const photo = await server.services.media.storePhoto(upload, null);

        expect(await readMetadata(photo)).toMatchObject({format: 'webp', width: 960, height: 1280});
    });

    it('strips the metadata', async () => {
        const upload = await createImage(40, 30)
            .withExif({IFD3: {GPSLatitude: '48/1 51/1 0/1'}})
            .jpeg()
            .toBuffer();

        const photo = await server.services.media.storePhoto(upload, null);

        expect((await readMetadata(photo)).exif).toBeUndefined();
    });

    it.each(['png', 'webp'])('accepts %s', async format => {
        const photo = await server.services.media.storePhoto(
            await createImage(40, 30).toFormat(format).toBuffer(),
            'Zoé',
        );

        expect(photo).toMatchObject({kind: 'photo', credit: 'Zoé'});
    });

    it('stores an image of pure noise in at most 150 kB', async () => {
        const raw = {width: 900, height: 900, channels: 3};
        const upload = await sharp(randomBytes(900 * 900 * 3), {raw})
            .jpeg()
            .toBuffer();

        const photo = await server.services.media.storePhoto(upload, null);

        expect(photo.sizeBytes).toBeLessThanOrEqual(150_000);
    });

    it.each([
        ['SVG', SVG, 'unsupported_media_type'],
        ['an empty file', Buffer.alloc(0), 'unsupported_media_type'],
        ['a truncated JPEG', Buffer.from('ffd8ffe000104a4649460001', 'hex'), 'invalid_input'],
        ['a file over 20 MB', Buffer.alloc(20_000_001), 'payload_too_large'],
    ])('refuses %s', async (_description, upload, code) => {
        await expect(server.services.media.storePhoto(upload, null)).rejects.toMatchObject({code});
    });
});

describe('MediaService.storeTrustedImage', () => {
    it('renders SVG', async () => {
        const photo = await server.services.media.storeTrustedImage(SVG, null);

        expect(await readMetadata(photo)).toMatchObject({format: 'webp', width: 30, height: 20});
    });
});

describe('MediaService.storeAudio', () => {
    it.each([
        ['audio/mpeg', createSilentMp3(3)],
        ['audio/mp4', Buffer.from('\0\0\0\x1cftypM4A \0\0\0\0')],
    ])('stores a file that is served as %s', async (contentType, upload) => {
        const {url} = await server.services.media.storeAudio(upload);

        expect((await server.visitor.get(url)).headers['content-type']).toBe(contentType);
    });

    it.each([
        ['HTML', Buffer.from('<html></html>'), 'unsupported_media_type'],
        ['a video', Buffer.from('\0\0\0\x1cftypisom\0\0\0\0'), 'unsupported_media_type'],
        ['a file over 10 MB', createSilentMp3(100_000), 'payload_too_large'],
    ])('refuses %s', async (_description, upload, code) => {
        await expect(server.services.media.storeAudio(upload)).rejects.toMatchObject({code});
    });
});

describe('GET /media/*', () => {
    it('marks a file as immutable', async () => {
        const {headers} = await server.visitor.get(server.tour.coverUrl);

        expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
    });

    it('does not list the directory', async () => {
        expect((await server.visitor.get('/media/')).body).toEqual({code: 'forbidden', message: 'Forbidden'});
    });

    it('returns 404 for an unknown file', async () => {
        expect(await server.visitor.get('/media/unknown.webp')).toMatchObject({status: 404, body: {code: 'not_found'}});
    });
});

describe('GET /maps/*', () => {
    it('serves a byte range', async () => {
        await writeMapFile('nice/nice.pmtiles', '0123456789');

        const response = await server.visitor.get('/maps/nice/nice.pmtiles', {range: 'bytes=2-5'});

        expect(response).toMatchObject({status: 206, body: '2345', headers: {'content-range': 'bytes 2-5/10'}});
    });
});

describe('MapService.findManifest', () => {
    it('returns null for a city without a map', async () => {
        expect(await server.services.maps.findManifest('Lille')).toBeNull();
    });

    it('percent-encodes the URL, and not the path, of a nested file', async () => {
        await writeMapFile('saint-etienne/style.json', '{}');
        await writeMapFile('saint-etienne/fonts/Noto Sans/0-255.pbf', 'glyphs');

        const {files} = await server.services.maps.findManifest('Saint-Étienne');

        expect(files[0]).toMatchObject({
            path: 'fonts/Noto Sans/0-255.pbf',
            url: '/maps/saint-etienne/fonts/Noto%20Sans/0-255.pbf',
        });
    });

    it('omits dotfiles', async () => {
        await writeMapFile('metz/style.json', '{}');
        await writeMapFile('metz/.DS_Store', '');

        const {files} = await server.services.maps.findManifest('Metz');

        expect(files.map(file => file.path)).toEqual(['style.json']);
    });

    it('changes the version when a file changes', async () => {
        await writeMapFile('lyon/style.json', '{}');
        const {version} = await server.services.maps.findManifest('Lyon');

        await writeMapFile('lyon/style.json', '{"version":8}');

        expect((await server.services.maps.findManifest('Lyon')).version).not.toBe(version);
    });
});

describe('GET /bookings/:id/content', () => {
    it('lists each file with the size and hash of what its URL serves', async () => {
        await writeMapFile('paris/fonts/Noto Sans,Noto Emoji/0-255.pbf', 'glyphs');
        const customer = await server.signInCustomer();
        const {body} = await customer.get(`/bookings/${(await customer.createPaidBooking()).id}/content`);
        const files = [...body.media, ...body.map.files];

        const servedFiles = await Promise.all(
            files.map(async ({url}) => {
                const {rawBody} = await server.visitor.get(url);
                return {sizeBytes: rawBody.length, sha256: createHash('sha256').update(rawBody).digest('hex')};
            }),
        );

        expect(files).toHaveLength(10);
        expect(files).toMatchObject(servedFiles);
    });
});

import sharp from 'sharp';
import {createSilentMp3} from '../../../dev/testing/seedFixture';
import {setUpOperatorTest, uploadFile} from './operatorSupport';

const {server, clients} = setUpOperatorTest();

/** 3000 × 2000 pixels, with the EXIF orientation of a phone held upright. */
function createCameraPhoto() {
    return sharp({create: {width: 3000, height: 2000, channels: 3, background: '#8C2331'}})
        .withMetadata({orientation: 6})
        .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 21/1'}})
        .jpeg()
        .toBuffer();
}

const uploadPhoto = content => uploadFile(clients.operator, '/operator/photos', content);
const uploadAudio = content => uploadFile(clients.operator, '/operator/audio', content);
const readMetadata = async url => sharp((await server.visitor.get(url)).rawBody).metadata();

describe('POST /operator/photos', () => {
    it('rotates and resizes a photo', async () => {
        const {body: photo} = await uploadPhoto(await createCameraPhoto());

        expect(await readMetadata(photo.url)).toMatchObject({width: 853, height: 1280});
    });

    it('strips metadata', async () => {
        const {body: photo} = await uploadPhoto(await createCameraPhoto());

        expect((await readMetadata(photo.url)).exif).toBeUndefined();
    });

    it('returns 400 for a body that is not multipart', async () => {
        expect((await clients.operator.post('/operator/photos', {})).status).toBe(400);
    });

    it('returns 415 for an SVG file', async () => {
        expect((await uploadPhoto('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')).status).toBe(415);
    });
});

describe('POST /operator/audio', () => {
    it('stores an MP3 file unchanged', async () => {
        const {body: audio} = await uploadAudio(createSilentMp3(10));

        expect((await server.visitor.get(audio.url)).rawBody).toEqual(createSilentMp3(10));
    });

    it('returns 415 for a photo', async () => {
        expect((await uploadAudio(await createCameraPhoto())).status).toBe(415);
    });

    it('returns 413 for more than 10 MB', async () => {
        expect((await uploadAudio(createSilentMp3(100_000))).status).toBe(413);
    });
});

describe('PUT /operator/media/:id', () => {
    it('shows the credit in the public gallery', async () => {
        await clients.operator.put(`/operator/media/${server.tour.galleryIds[0]}`, {credit: 'Inès Roy, CC BY 4.0'});

        expect((await server.visitor.get(`/tours/${server.tour.id}`)).body.gallery[0].credit).toBe(
            'Inès Roy, CC BY 4.0',
        );
    });
});

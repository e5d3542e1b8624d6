import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {readPhotoCredits, SampleImageStore} from '../../seed/SampleImageStore';

const media = {storePhoto: jest.fn(), storeTrustedImage: jest.fn()};
let photoDirectory: string;
let store: SampleImageStore;

beforeEach(async () => {
    jest.clearAllMocks();
    photoDirectory = await mkdtemp(path.join(tmpdir(), 'miette-photos-'));
    const credits = [{file: 'sacre-coeur.jpg', author: 'Ada Example', license: 'CC BY 4.0'}];
    await writeFile(path.join(photoDirectory, 'credits.json'), JSON.stringify(credits));
    await writeFile(path.join(photoDirectory, 'sacre-coeur.jpg'), 'photo bytes');
    store = new SampleImageStore(media, await readPhotoCredits(photoDirectory));
});
afterEach(() => rm(photoDirectory, {recursive: true}));

describe('SampleImageStore', () => {
    it('stores the photo of the same name with its credit', async () => {
        await store.storeImage('sacre-coeur');

        expect(media.storePhoto).toHaveBeenCalledWith(Buffer.from('photo bytes'), 'Ada Example, CC BY 4.0');
    });

    it('stores the illustration when no photo has the name', async () => {
        await store.storeImage('pantheon');

        expect(String(media.storeTrustedImage.mock.calls[0][0])).toContain('<title>Panthéon</title>');
    });

    it('stores an image once when it is requested concurrently', async () => {
        await Promise.all([store.storeImage('pantheon'), store.storeImage('pantheon')]);

        expect(media.storeTrustedImage).toHaveBeenCalledTimes(1);
    });
});

describe('readPhotoCredits', () => {
    it('names credits.json when the directory has none', async () => {
        await expect(readPhotoCredits(path.join(photoDirectory, 'missing'))).rejects.toThrow('credits.json');
    });
});

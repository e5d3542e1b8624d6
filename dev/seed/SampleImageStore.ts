import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {z} from 'zod';
import type {MediaFileRecord} from '../../server/src/entities';
import type {MediaService} from '../../server/src/modules/media/MediaService';
import type {ImageName} from './sampleContent';

const creditsSchema = z.array(z.object({file: z.string(), author: z.string(), license: z.string()}));

export type PhotosByName = Map<ImageName, {filePath: string; credit: string}>;

/** Returns the photos that `credits.json` in `photoDirectory` lists. */
export async function readPhotoCredits(photoDirectory: string): Promise<PhotosByName> {
    const creditsJson = await readFile(path.join(photoDirectory, 'credits.json'), 'utf8');
    const photos: PhotosByName = new Map();
    for (const {file, author, license} of creditsSchema.parse(JSON.parse(creditsJson))) {
        photos.set(path.parse(file).name, {filePath: path.join(photoDirectory, file), credit: `${author}, ${license}`});
    }
    return photos;
}

/** Stores each image once: the photo of that name if there is one, and otherwise the illustration. */
export class SampleImageStore {
    private readonly filesByName = new Map<ImageName, Promise<MediaFileRecord>>();

    constructor(
        private readonly media: Pick<MediaService, 'storePhoto' | 'storeTrustedImage'>,
        private readonly photos: PhotosByName,
    ) {}

    storeImage(name: ImageName): Promise<MediaFileRecord> {
        const file = this.filesByName.get(name) ?? this.storeNewImage(name);
        this.filesByName.set(name, file);
        return file;
    }

    /** Returns the media ids in the order of `names`. */
    storeImages(names: ImageName[]): Promise<string[]> {
        return Promise.all(names.map(async name => (await this.storeImage(name)).id));
    }

    private async storeNewImage(name: ImageName): Promise<MediaFileRecord> {
        const photo = this.photos.get(name);
        if (photo) {
            return this.media.storePhoto(await readFile(photo.filePath), photo.credit);
        }
        return this.media.storeTrustedImage(await readFile(path.join(__dirname, 'illustrations', `${name}.svg`)), null);
    }
}

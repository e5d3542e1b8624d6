import {createHash, randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {PROJECT_ROOT} from '../../scripts/projectRoot';
import type {Services} from '../../server/src/createServices';
import type {MediaFileRecord} from '../../server/src/entities';
import {encodePhoto} from '../../server/src/modules/media/encodePhoto';
import {MediaService} from '../../server/src/modules/media/MediaService';
import {seedDatabase} from '../seed/seedDatabase';

const CACHE_DIRECTORY = join(PROJECT_ROOT, 'node_modules/.cache/miette-seed');
const ENCODER_PATH = join(PROJECT_ROOT, 'server/src/modules/media/encodePhoto.ts');

async function encodePhotoOnce(data: Buffer): Promise<Buffer> {
    const encoderSource = await readFile(ENCODER_PATH);
    const cachePath = join(CACHE_DIRECTORY, createHash('sha256').update(encoderSource).update(data).digest('hex'));
    if (!existsSync(cachePath)) {
        // Renaming is atomic, so a concurrent run never reads a partial file.
        const partialPath = `${cachePath}.${randomUUID()}`;
        await mkdir(CACHE_DIRECTORY, {recursive: true});
        await writeFile(partialPath, await encodePhoto(data));
        await rename(partialPath, cachePath);
    }
    return readFile(cachePath);
}

class CachingMediaService extends MediaService {
    override async storeTrustedImage(data: Buffer, credit: string | null): Promise<MediaFileRecord> {
        return this.storeFile('photo', await encodePhotoOnce(data), 'webp', credit);
    }
}

/** Seeds the sample content. Encoding its images takes most of the time, so later runs reuse them. */
export function seedWithImageCache(services: Services): Promise<void> {
    const media = new CachingMediaService(services.dataSource, services.clock, services.config.MEDIA_DIR);
    return seedDatabase({...services, media}, {photoDirectory: process.env.SEED_PHOTO_DIR});
}

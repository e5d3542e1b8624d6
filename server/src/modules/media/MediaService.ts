import {MAX_AUDIO_BYTES, MAX_PHOTO_BYTES} from '@miette/domain/operator';
import {filetypeextension, register as registerFileType} from 'magic-bytes.js';
import {createHash, randomBytes} from 'node:crypto';
import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {In, type DataSource, type EntityManager} from 'typeorm';
import {v7 as createUuid} from 'uuid';
import {ApiError} from '../../ApiError';
import type {Clock} from '../../Clock';
import {MediaFileEntity, type MediaFileRecord, type MediaKind} from '../../entities';
import {encodePhoto} from './encodePhoto';

export const MEDIA_URL_PREFIX = '/media/';

const PHOTO_EXTENSIONS = ['jpeg', 'png', 'webp'];
const AUDIO_EXTENSIONS = ['mp3', 'm4a'];
const FILE_SIGNATURE_LENGTH = 64;

// `ftypM4A` at offset 4. The library knows only `ftyp`, which video files also have.
registerFileType('m4a', ['0x66', '0x74', '0x79', '0x70', '0x4D', '0x34', '0x41'], {extension: 'm4a'}, 4);

/** Returns the one of `allowedExtensions` that the first bytes of `data` identify. */
function validateUpload(data: Buffer, allowedExtensions: string[], maxSizeBytes: number): string {
    if (data.length > maxSizeBytes) {
        throw new ApiError(
            'payload_too_large',
            `file must have at most ${maxSizeBytes} bytes, received ${data.length}`,
        );
    }
    const detectedExtensions = filetypeextension([...data.subarray(0, FILE_SIGNATURE_LENGTH)]);
    const extension = allowedExtensions.find(allowed => detectedExtensions.includes(allowed));
    if (!extension) {
        throw new ApiError('unsupported_media_type', `file must have one of the types ${allowedExtensions.join(', ')}`);
    }
    return extension;
}

/** Stores photos and audio under `MEDIA_DIR`. A file never changes, and its random name is its only protection. */
export class MediaService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly clock: Clock,
        private readonly mediaDirectory: string,
    ) {}

    /** Stores an uploaded JPEG, PNG or WebP file. */
    async storePhoto(data: Buffer, credit: string | null): Promise<MediaFileRecord> {
        validateUpload(data, PHOTO_EXTENSIONS, MAX_PHOTO_BYTES);
        return this.storeTrustedImage(data, credit);
    }

    /** Stores an image in any format that sharp reads, SVG included. Never call it with an upload. */
    async storeTrustedImage(data: Buffer, credit: string | null): Promise<MediaFileRecord> {
        return this.storeFile('photo', await encodePhoto(data), 'webp', credit);
    }

    /** Stores an uploaded MP3 or M4A file unchanged. */
    async storeAudio(data: Buffer): Promise<MediaFileRecord> {
        return this.storeFile('audio', data, validateUpload(data, AUDIO_EXTENSIONS, MAX_AUDIO_BYTES), null);
    }

    /** Returns the files that exist, in the order of `ids`. */
    async listFiles(ids: string[], manager: EntityManager = this.dataSource.manager): Promise<MediaFileRecord[]> {
        const files = await manager.findBy(MediaFileEntity, {id: In(ids)});
        const fileById = new Map(files.map(file => [file.id, file]));
        return ids.flatMap(id => fileById.get(id) ?? []);
    }

    protected async storeFile(
        kind: MediaKind,
        data: Buffer,
        extension: string,
        credit: string | null,
    ): Promise<MediaFileRecord> {
        const fileName = `${randomBytes(16).toString('hex')}.${extension}`;
        await writeFile(join(this.mediaDirectory, fileName), data);
        const file: MediaFileRecord = {
            id: createUuid(),
            kind,
            url: MEDIA_URL_PREFIX + fileName,
            sizeBytes: data.length,
            sha256: createHash('sha256').update(data).digest('hex'),
            credit,
            createdAt: this.clock.getNow(),
        };
        await this.dataSource.manager.insert(MediaFileEntity, file);
        return file;
    }
}

import {
    importedRouteSchema,
    MAX_AUDIO_BYTES,
    MAX_PHOTO_BYTES,
    MAX_ROUTE_FILE_BYTES,
    mediaSchema,
    type ImportedRoute,
    type Media,
} from '@miette/domain/operator';
import type {z} from 'zod';
import type {MessageKey} from '../locales/i18nProvider';
import {ApiError, requestJson} from './apiClient';

export interface UploadType<Result> {
    path: string;
    resultSchema: z.ZodType<Result>;
    accept: string;
    maxBytes: number;
    formatErrorKey: MessageKey;
}

export const PHOTO_UPLOAD: UploadType<Media> = {
    path: '/photos',
    resultSchema: mediaSchema,
    accept: 'image/jpeg,image/png,image/webp',
    maxBytes: MAX_PHOTO_BYTES,
    formatErrorKey: 'uploads.photoFormat',
};

export const AUDIO_UPLOAD: UploadType<Media> = {
    path: '/audio',
    resultSchema: mediaSchema,
    accept: '.mp3,.m4a',
    maxBytes: MAX_AUDIO_BYTES,
    formatErrorKey: 'uploads.audioFormat',
};

export const ROUTE_UPLOAD: UploadType<ImportedRoute> = {
    path: '/route-imports',
    resultSchema: importedRouteSchema,
    accept: '.gpx,.kml,.geojson,.json',
    maxBytes: MAX_ROUTE_FILE_BYTES,
    formatErrorKey: 'errors.route_file_unreadable',
};

export async function uploadFile<Result>(
    {path, resultSchema, maxBytes}: UploadType<Result>,
    file: File,
): Promise<Result> {
    if (file.size > maxBytes) {
        throw new ApiError('payload_too_large', `file must have at most ${maxBytes} bytes, received ${file.size}`);
    }
    const formData = new FormData();
    formData.set('file', file);
    return requestJson(resultSchema, 'POST', path, formData);
}

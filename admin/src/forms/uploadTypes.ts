import type {Polyline} from '@miette/domain';
import {MAX_AUDIO_BYTES, MAX_PHOTO_BYTES, mediaSchema, type Media} from '@miette/domain/operator';
import {requestJson} from '../api/apiClient';
import type {MessageKey} from '../locales/i18nProvider';
import {MAX_ROUTE_FILE_BYTES} from '../routeImport/limits';

export interface UploadType<Result> {
    accept: string;
    maxBytes: number;
    formatErrorKey: MessageKey;
    processFile: (file: File) => Promise<Result>;
}

function uploadMedia(path: string, file: File): Promise<Media> {
    const formData = new FormData();
    formData.set('file', file);
    return requestJson(mediaSchema, 'POST', path, formData);
}

export const PHOTO_UPLOAD: UploadType<Media> = {
    accept: 'image/jpeg,image/png,image/webp',
    maxBytes: MAX_PHOTO_BYTES,
    formatErrorKey: 'uploads.photoFormat',
    processFile: file => uploadMedia('/photos', file),
};

export const AUDIO_UPLOAD: UploadType<Media> = {
    accept: '.mp3,.m4a',
    maxBytes: MAX_AUDIO_BYTES,
    formatErrorKey: 'uploads.audioFormat',
    processFile: file => uploadMedia('/audio', file),
};

/** Parsed in the browser: the DOM of a large GPX file would block the API for seconds and take hundreds of megabytes. */
export const ROUTE_UPLOAD: UploadType<Polyline> = {
    accept: '.gpx,.kml,.geojson,.json',
    maxBytes: MAX_ROUTE_FILE_BYTES,
    formatErrorKey: 'errors.route_file_unreadable',
    async processFile(file) {
        const {importRoute} = await import('../routeImport/importRoute');
        return importRoute(file);
    },
};

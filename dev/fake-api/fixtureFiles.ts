import type {ManifestFile} from '@miette/domain';
import {createHash} from 'node:crypto';

export const PHOTO_URL = '/media/photo.svg';
export const MAP_BASE_URL = '/maps/paris';
export const MAP_STYLE_URL = `${MAP_BASE_URL}/style.json`;

const PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" viewBox="0 0 120 80">
<path d="M0 0h120v80H0z" fill="#8C2331"/>
<path d="M15 60C40 10 70 80 105 22" fill="none" stroke="#E8B04B" stroke-width="5" stroke-linecap="round" stroke-dasharray="0 10"/>
</svg>`;

const MAP_STYLE = {
    version: 8,
    sources: {},
    layers: [{id: 'background', type: 'background', paint: {'background-color': '#F3EBDD'}}],
};

export const FILES_BY_URL = new Map([
    [PHOTO_URL, {contentType: 'image/svg+xml', text: PHOTO_SVG}],
    [MAP_STYLE_URL, {contentType: 'application/json', text: JSON.stringify(MAP_STYLE)}],
]);

export function createManifestFile(url: string): ManifestFile {
    const {text} = FILES_BY_URL.get(url)!;
    return {url, sizeBytes: Buffer.byteLength(text), sha256: createHash('sha256').update(text).digest('hex')};
}

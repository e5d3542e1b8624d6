import type {ManifestFile, MapManifest, TourContent} from '@miette/domain';

export const DOWNLOAD_DIRECTORY = 'tours';
export const MEDIA_DIRECTORY = `${DOWNLOAD_DIRECTORY}/media`;
export const MAPS_DIRECTORY = `${DOWNLOAD_DIRECTORY}/maps`;

export interface DownloadFile extends ManifestFile {
    /** Relative to the documents directory. It depends on the file's content, so bookings share equal files. */
    path: string;
}

/** Keeps the extension, from which iOS infers an audio file's format. */
export function getMediaPath({url, sha256}: ManifestFile): string {
    return `${MEDIA_DIRECTORY}/${sha256}${url.slice(url.lastIndexOf('.'))}`;
}

export function getMapDirectory(map: MapManifest): string {
    return `${MAPS_DIRECTORY}/${map.version}`;
}

function listContentFiles({map, media}: TourContent): DownloadFile[] {
    const mapFiles = map?.files.map(file => ({...file, path: `${getMapDirectory(map)}/${file.path}`})) ?? [];
    return [...mapFiles, ...media.map(file => ({...file, path: getMediaPath(file)}))];
}

/** Lists each file of `contents` once. */
export function createDownloadFiles(...contents: TourContent[]): DownloadFile[] {
    return [...new Map(contents.flatMap(listContentFiles).map(file => [file.path, file])).values()];
}

export function sumSizeBytes(files: ManifestFile[]): number {
    return files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
}

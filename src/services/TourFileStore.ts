import {MAP_STYLE_FILE_NAME, resolveMapStyle, type TourContent} from '@miette/domain';
import {StorageFullError, type FileStore} from '../adapters/FileStore';
import type {LocalBooking} from '../entities/LocalBooking';
import {
    createDownloadFiles,
    DOWNLOAD_DIRECTORY,
    getMapDirectory,
    getMediaPath,
    MAPS_DIRECTORY,
    MEDIA_DIRECTORY,
    sumSizeBytes,
    type DownloadFile,
} from '../factories/downloadFileFactory';
import {AppError} from '../utils/AppError';
import type {ApiClient} from './ApiClient';

const PARTIAL_FILE_PATH = `${DOWNLOAD_DIRECTORY}/partial`;

/** Left free by a download, so that SQLite can still store a redemption. */
const RESERVED_BYTES = 5_000_000;

export interface DownloadProgress {
    downloadedBytes: number;
    totalBytes: number;
}

/** Photos, audio and maps on the phone. A file reaches its final path only after its hash has been verified. */
export class TourFileStore {
    constructor(
        private readonly api: ApiClient,
        private readonly apiUrl: string,
        private readonly fileStore: FileStore,
    ) {}

    /** Returns the URL of the downloaded file, or else its URL on the server. */
    resolveMediaUrl({content, fileState}: LocalBooking, mediaUrl: string): string {
        const file = content?.media.find(({url}) => url === mediaUrl);
        return file && fileState === 'verified'
            ? this.fileStore.getFileUrl(getMediaPath(file))
            : this.apiUrl + mediaUrl;
    }

    /** Returns the map's style as JSON with absolute URLs, or null when the city has no map. */
    async readMapStyle({content, fileState}: LocalBooking): Promise<string | null> {
        if (!content?.map) {
            return null;
        }
        if (fileState !== 'verified') {
            return resolveMapStyle(
                JSON.stringify(await this.api.getMapStyle(content.map)),
                this.apiUrl + content.map.baseUrl,
            );
        }
        const directory = getMapDirectory(content.map);
        const styleJson = await this.fileStore.readText(`${directory}/${MAP_STYLE_FILE_NAME}`);
        return resolveMapStyle(styleJson, this.fileStore.getFileUrl(directory));
    }

    async listMissingFiles(content: TourContent): Promise<DownloadFile[]> {
        const files = createDownloadFiles(content);
        const isStored = await Promise.all(files.map(file => this.fileStore.hasFile(file.path)));
        return files.filter((_file, index) => !isStored[index]);
    }

    /** Downloads the files of `content` that the phone lacks. Calls must not overlap. */
    async downloadFiles(content: TourContent, onProgress: (progress: DownloadProgress) => void): Promise<void> {
        const missingFiles = await this.listMissingFiles(content);
        const missingBytes = sumSizeBytes(missingFiles);
        const freeBytes = await this.fileStore.getFreeBytes();
        if (missingBytes > 0 && missingBytes + RESERVED_BYTES > freeBytes) {
            throw new AppError('storage_full', `Download needs ${missingBytes} bytes, freeBytes is ${freeBytes}`);
        }

        const totalBytes = sumSizeBytes(createDownloadFiles(content));
        let storedBytes = totalBytes - missingBytes;
        const reportProgress = (writtenBytes: number): void =>
            onProgress({downloadedBytes: storedBytes + writtenBytes, totalBytes});
        for (const file of missingFiles) {
            reportProgress(0);
            await this.downloadFile(file, reportProgress);
            storedBytes += file.sizeBytes;
        }
    }

    async deleteFilesExcept(contents: TourContent[]): Promise<void> {
        const usedPaths = new Set(
            contents.flatMap(({map, media}) => [...media.map(getMediaPath), map && getMapDirectory(map)]),
        );
        await this.fileStore.deletePath(PARTIAL_FILE_PATH);
        for (const directory of [MEDIA_DIRECTORY, MAPS_DIRECTORY]) {
            const paths = (await this.fileStore.listDirectory(directory)).map(name => `${directory}/${name}`);
            for (const unusedPath of paths.filter(path => !usedPaths.has(path))) {
                await this.fileStore.deletePath(unusedPath);
            }
        }
    }

    private async downloadFile(file: DownloadFile, onProgress: (writtenBytes: number) => void): Promise<void> {
        try {
            await this.fileStore.downloadFile(this.apiUrl + file.url, PARTIAL_FILE_PATH, onProgress);
            const sha256 = await this.fileStore.calculateSha256(PARTIAL_FILE_PATH);
            if (sha256 !== file.sha256) {
                throw new Error(`sha256 is ${sha256}, expected ${file.sha256}`);
            }
            await this.fileStore.moveFile(PARTIAL_FILE_PATH, file.path);
        } catch (error) {
            await this.fileStore.deletePath(PARTIAL_FILE_PATH);
            const code = error instanceof StorageFullError ? 'storage_full' : 'network_unavailable';
            throw new AppError(code, `Download of ${file.url} failed: ${String(error)}`);
        }
    }
}

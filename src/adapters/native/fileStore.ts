import {
    DocumentDirectoryPath,
    downloadFile,
    type DownloadResultT,
    exists,
    getFSInfo,
    hash,
    mkdir,
    moveFile,
    readdir,
    readFile,
    unlink,
} from '@dr.pogodin/react-native-fs';
import {type FileStore, StorageFullError} from '../FileStore';
import {hasErrorCode} from './hasErrorCode';

const STALL_TIMEOUT_MS = 15_000;
const PROGRESS_INTERVAL_MS = 250;
/** ENOSPC and NSFileWriteOutOfSpaceError. Android names ENOSPC in the message. */
const IOS_STORAGE_FULL_CODES = ['NSPOSIXErrorDomain:28', 'NSCocoaErrorDomain:640'];

function resolvePath(path: string): string {
    return `${DocumentDirectoryPath}/${path}`;
}

function isStorageFull(error: unknown): boolean {
    return IOS_STORAGE_FULL_CODES.some(code => hasErrorCode(error, code)) || String(error).includes('ENOSPC');
}

/** Android's manifest excludes all app data from backups. */
function createParentDirectory(path: string): Promise<void> {
    const absolutePath = resolvePath(path);
    return mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')), {NSURLIsExcludedFromBackupKey: true});
}

async function deletePath(path: string): Promise<void> {
    if (await exists(resolvePath(path))) {
        await unlink(resolvePath(path));
    }
}

function requestFile(url: string, path: string, onProgress: (writtenBytes: number) => void): Promise<DownloadResultT> {
    return new Promise((resolve, reject) => {
        downloadFile({
            fromUrl: url,
            toFile: resolvePath(path),
            cacheable: false,
            connectionTimeout: STALL_TIMEOUT_MS,
            readTimeout: STALL_TIMEOUT_MS,
            progressInterval: PROGRESS_INTERVAL_MS,
            progress: ({bytesWritten}) => onProgress(bytesWritten),
            // When iOS could resume a failed download, the library calls this and never settles its promise.
            resumable: () => reject(new Error('The connection was interrupted during a download')),
        }).promise.then(resolve, reject);
    });
}

export const fileStore: FileStore = {
    getFileUrl: path => `file://${resolvePath(path).split('/').map(encodeURIComponent).join('/')}`,

    async downloadFile(url, path, onProgress) {
        try {
            await createParentDirectory(path);
            const {statusCode} = await requestFile(url, path, onProgress);
            if (statusCode !== 200) {
                throw new Error(`Expected status 200 for a download, received ${statusCode}`);
            }
        } catch (error) {
            throw isStorageFull(error) ? new StorageFullError('No space is left on the device') : error;
        }
    },

    async moveFile(sourcePath, destinationPath) {
        await createParentDirectory(destinationPath);
        // iOS refuses to move a file onto an existing one.
        await deletePath(destinationPath);
        await moveFile(resolvePath(sourcePath), resolvePath(destinationPath));
    },

    hasFile: path => exists(resolvePath(path)),
    calculateSha256: path => hash(resolvePath(path), 'sha256'),
    readText: path => readFile(resolvePath(path), 'utf8'),
    listDirectory: async path => ((await exists(resolvePath(path))) ? readdir(resolvePath(path)) : []),
    deletePath,
    getFreeBytes: async () => (await getFSInfo()).freeSpace,
};

export class StorageFullError extends Error {
    override name = 'StorageFullError';
}

/** Every `path` is relative to the documents directory, whose absolute path changes when iOS updates the app. */
export interface FileStore {
    /** Returns a percent-encoded URL that images, the audio player and the map can open. Never store it. */
    getFileUrl(path: string): string;
    /**
     * Creates parent directories and overwrites `path`. Rejects on a status other than 200 and on a stalled
     * connection, and with `StorageFullError` when the disk is full. A failure may leave a partial file.
     */
    downloadFile(url: string, path: string, onProgress: (writtenBytes: number) => void): Promise<void>;
    hasFile(path: string): Promise<boolean>;
    /** Returns lower-case hexadecimal. */
    calculateSha256(path: string): Promise<string>;
    readText(path: string): Promise<string>;
    /** Creates parent directories and overwrites `destinationPath`. */
    moveFile(sourcePath: string, destinationPath: string): Promise<void>;
    /** Returns the names of the directory's entries, or none when it does not exist. */
    listDirectory(path: string): Promise<string[]>;
    /** Deletes a file, or a directory recursively. Does nothing when `path` does not exist. */
    deletePath(path: string): Promise<void>;
    getFreeBytes(): Promise<number>;
}

import {createHash} from 'node:crypto';
import {StorageFullError, type FileStore} from '../../src/adapters/FileStore';
import type {FakeNetwork} from './FakeNetwork';

export class InMemoryFileStore implements FileStore {
    documentsUrl = 'file:///containers/1/Documents';
    freeBytes = 1_000_000_000;
    readonly filesByPath = new Map<string, Buffer>();
    readonly downloadedUrls: string[] = [];

    constructor(private readonly network: FakeNetwork) {}

    getFileUrl(path: string): string {
        return `${this.documentsUrl}/${encodeURI(path)}`;
    }

    /** Whether an image, the audio player or the map could open `url`. */
    canOpenUrl(url: string): boolean {
        return [...this.filesByPath.keys()].some(path => this.getFileUrl(path) === url);
    }

    async downloadFile(url: string, path: string, onProgress: (writtenBytes: number) => void): Promise<void> {
        const response = await this.network.sendRequest(url);
        const data = Buffer.from(await response.arrayBuffer());
        if (response.status !== 200) {
            throw new Error(`GET ${url} returned status ${response.status}`);
        }
        if (data.length > this.freeBytes) {
            throw new StorageFullError(`File has ${data.length} bytes, freeBytes is ${this.freeBytes}`);
        }
        this.filesByPath.set(path, data);
        this.downloadedUrls.push(url);
        onProgress(data.length);
    }

    async hasFile(path: string): Promise<boolean> {
        return this.filesByPath.has(path);
    }

    async calculateSha256(path: string): Promise<string> {
        return createHash('sha256').update(this.readFile(path)).digest('hex');
    }

    async readText(path: string): Promise<string> {
        return this.readFile(path).toString();
    }

    async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
        this.filesByPath.set(destinationPath, this.readFile(sourcePath));
        this.filesByPath.delete(sourcePath);
    }

    async listDirectory(path: string): Promise<string[]> {
        return [
            ...new Set(this.listDescendants(path).map(descendant => descendant.slice(path.length + 1).split('/')[0])),
        ];
    }

    async deletePath(path: string): Promise<void> {
        [path, ...this.listDescendants(path)].forEach(filePath => this.filesByPath.delete(filePath));
    }

    async getFreeBytes(): Promise<number> {
        return this.freeBytes;
    }

    private listDescendants(directoryPath: string): string[] {
        return [...this.filesByPath.keys()].filter(path => path.startsWith(`${directoryPath}/`));
    }

    private readFile(path: string): Buffer {
        const data = this.filesByPath.get(path);
        if (!data) {
            throw new Error(`No file at path ${path}`);
        }
        return data;
    }
}

import {StorageFullError, type FileStore} from '../../../src/adapters/FileStore';
import type {FakeNetwork} from '../../stand-ins/FakeNetwork';
import {DOCUMENTS_PATH} from '../routes';
import {deviceStore} from './deviceStore';

const FREE_BYTES = 8_000_000_000;

/** Keeps files in the browser's Cache Storage. documentsWorker.ts answers the requests for their URLs. */
export class CacheFileStore implements FileStore {
    constructor(
        private readonly cache: Cache,
        private readonly network: FakeNetwork,
    ) {}

    getFileUrl(path: string): string {
        return `${location.origin}${DOCUMENTS_PATH}/${encodeURI(path)}`;
    }

    async downloadFile(url: string, path: string, onProgress: (writtenBytes: number) => void): Promise<void> {
        await new Promise(resolve => setTimeout(resolve, deviceStore.getState().faults.delayMs));
        const response = await this.network.sendRequest(url);
        if (response.status !== 200) {
            throw new Error(`Expected status 200 for GET ${url}, received ${response.status}`);
        }
        const data = await response.blob();
        if (deviceStore.getState().isStorageFull) {
            throw new StorageFullError(`Cannot write ${data.size} bytes while isStorageFull is set`);
        }
        await this.writeFile(path, data);
        onProgress(data.size);
    }

    async hasFile(path: string): Promise<boolean> {
        return (await this.cache.match(this.getFileUrl(path))) !== undefined;
    }

    async calculateSha256(path: string): Promise<string> {
        const digest = await crypto.subtle.digest('SHA-256', await (await this.readFile(path)).arrayBuffer());
        return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
    }

    async readText(path: string): Promise<string> {
        return (await this.readFile(path)).text();
    }

    async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
        await this.writeFile(destinationPath, await this.readFile(sourcePath));
        await this.cache.delete(this.getFileUrl(sourcePath));
    }

    async listDirectory(path: string): Promise<string[]> {
        const prefixLength = this.getFileUrl(`${path}/`).length;
        const urls = await this.listDescendantUrls(path);
        return [...new Set(urls.map(url => decodeURI(url.slice(prefixLength).split('/')[0])))];
    }

    async deletePath(path: string): Promise<void> {
        const urls = [this.getFileUrl(path), ...(await this.listDescendantUrls(path))];
        await Promise.all(urls.map(url => this.cache.delete(url)));
    }

    async getFreeBytes(): Promise<number> {
        return deviceStore.getState().isStorageFull ? 0 : FREE_BYTES;
    }

    async readFile(path: string): Promise<Blob> {
        const response = await this.cache.match(this.getFileUrl(path));
        if (!response) {
            throw new Error(`No file at path ${path}`);
        }
        return response.blob();
    }

    writeFile(path: string, data: Blob): Promise<void> {
        return this.cache.put(this.getFileUrl(path), new Response(data));
    }

    private async listDescendantUrls(directoryPath: string): Promise<string[]> {
        const urls = (await this.cache.keys()).map(request => request.url);
        return urls.filter(url => url.startsWith(this.getFileUrl(`${directoryPath}/`)));
    }
}

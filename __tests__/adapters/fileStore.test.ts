import * as fs from '@dr.pogodin/react-native-fs';
import {StorageFullError} from '../../src/adapters/FileStore';
import {fileStore} from '../../src/adapters/native/fileStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
    DocumentDirectoryPath: '/documents',
    downloadFile: jest.fn(),
    exists: jest.fn(),
    getFSInfo: async () => ({totalSpace: 9000, freeSpace: 4000}),
    hash: jest.fn(),
    mkdir: jest.fn(),
    moveFile: jest.fn(),
    readdir: async () => ['photo.jpg'],
    readFile: jest.fn(),
    unlink: jest.fn(),
}));

const downloadPhoto = (onProgress = jest.fn()) =>
    fileStore.downloadFile('https://api.example/photo', 'media/photo.jpg', onProgress);

function rejectDownload(code, message) {
    fs.downloadFile.mockImplementation(() => ({promise: Promise.reject(Object.assign(new Error(message), {code}))}));
}

beforeEach(() => {
    jest.resetAllMocks();
    fs.downloadFile.mockReturnValue({promise: Promise.resolve({statusCode: 200})});
});

describe('fileStore', () => {
    it('percent-encodes a file URL', () => {
        expect(fileStore.getFileUrl('fonts/Noto Sans/#1.pbf')).toBe('file:///documents/fonts/Noto%20Sans/%231.pbf');
    });

    it('downloads into the documents directory with a timeout', async () => {
        await downloadPhoto();

        expect(fs.downloadFile.mock.lastCall[0]).toMatchObject({
            fromUrl: 'https://api.example/photo',
            toFile: '/documents/media/photo.jpg',
            readTimeout: 15_000,
        });
    });

    it('excludes the directory of a download from backups', async () => {
        await downloadPhoto();

        expect(fs.mkdir).toHaveBeenCalledWith('/documents/media', {NSURLIsExcludedFromBackupKey: true});
    });

    it('reports the written bytes', async () => {
        const onProgress = jest.fn();
        await downloadPhoto(onProgress);

        fs.downloadFile.mock.lastCall[0].progress({contentLength: 900, bytesWritten: 300});

        expect(onProgress).toHaveBeenCalledWith(300);
    });

    it('rejects a 404, for which the library resolves', async () => {
        fs.downloadFile.mockReturnValue({promise: Promise.resolve({statusCode: 404})});

        await expect(downloadPhoto()).rejects.toThrow('received 404');
    });

    it('rejects an interrupted download whose promise iOS never settles', async () => {
        fs.downloadFile.mockImplementation(({resumable}) => {
            setImmediate(resumable);
            return {promise: new Promise(() => {})};
        });

        await expect(downloadPhoto()).rejects.toThrow('interrupted');
    });

    it('propagates a timeout', async () => {
        rejectDownload('NSURLErrorDomain:-1001', 'The request timed out.');

        await expect(downloadPhoto()).rejects.toThrow('The request timed out.');
    });

    it.each([
        ['RNFS', 'write failed: ENOSPC (No space left on device)'],
        ['NSPOSIXErrorDomain:28', 'No space left on device'],
        ['NSCocoaErrorDomain:640', 'Espace insuffisant'],
    ])('rejects with StorageFullError for %s', async (code, message) => {
        rejectDownload(code, message);

        await expect(downloadPhoto()).rejects.toBeInstanceOf(StorageFullError);
    });

    it('deletes an existing destination when moving a file', async () => {
        fs.exists.mockResolvedValue(true);

        await fileStore.moveFile('media/a.part', 'media/a.jpg');

        expect(fs.unlink).toHaveBeenCalledWith('/documents/media/a.jpg');
        expect(fs.moveFile).toHaveBeenCalledWith('/documents/media/a.part', '/documents/media/a.jpg');
    });

    it('does not unlink a missing path', async () => {
        fs.exists.mockResolvedValue(false);

        await fileStore.deletePath('media');

        expect(fs.unlink).not.toHaveBeenCalled();
    });

    it.each([
        [true, ['photo.jpg']],
        [false, []],
    ])('lists a directory when exists is %s', async (exists, expected) => {
        fs.exists.mockResolvedValue(exists);

        expect(await fileStore.listDirectory('media')).toEqual(expected);
    });

    it('hashes with SHA-256', async () => {
        await fileStore.calculateSha256('media/a.jpg');

        expect(fs.hash).toHaveBeenCalledWith('/documents/media/a.jpg', 'sha256');
    });

    it('reads text as UTF-8', async () => {
        await fileStore.readText('maps/style.json');

        expect(fs.readFile).toHaveBeenCalledWith('/documents/maps/style.json', 'utf8');
    });

    it('returns the free space', async () => {
        expect(await fileStore.getFreeBytes()).toBe(4000);
    });
});

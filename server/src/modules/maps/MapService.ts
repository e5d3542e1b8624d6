import {getMapDirectoryName, MAP_STYLE_FILE_NAME, type MapManifest} from '@miette/domain';
import {LRUCache} from 'lru-cache';
import {createHash} from 'node:crypto';
import {createReadStream, existsSync} from 'node:fs';
import {readdir, stat} from 'node:fs/promises';
import {join, sep} from 'node:path';
import {pipeline} from 'node:stream/promises';

export const MAP_URL_PREFIX = '/maps/';

const MAX_CACHED_HASH_COUNT = 10_000;
const VERSION_HASH_LENGTH = 16;

type MapFile = MapManifest['files'][number];

async function hashFile(filePath: string): Promise<string> {
    const hash = createHash('sha256');
    await pipeline(createReadStream(filePath), hash);
    return hash.digest('hex');
}

/** Describes the city directories under `MAP_DIR`. A replaced file is picked up without a restart. */
export class MapService {
    private readonly hashes = new LRUCache<string, string, string>({
        max: MAX_CACHED_HASH_COUNT,
        fetchMethod: (_key, _staleHash, {context: filePath}) => hashFile(filePath),
    });

    constructor(private readonly mapDirectory: string) {}

    async findManifest(city: string): Promise<MapManifest | null> {
        const directoryName = getMapDirectoryName(city);
        const cityDirectory = join(this.mapDirectory, directoryName);
        if (!existsSync(join(cityDirectory, MAP_STYLE_FILE_NAME))) {
            return null;
        }
        const paths = (await readdir(cityDirectory, {recursive: true})).sort();
        const entries = await Promise.all(paths.map(path => this.describeFile(directoryName, path.split(sep))));
        const files = entries.filter(file => file !== null);
        const filesHash = createHash('sha256').update(JSON.stringify(files)).digest('hex');
        return {
            version: `${directoryName}-${filesHash.slice(0, VERSION_HASH_LENGTH)}`,
            baseUrl: MAP_URL_PREFIX + directoryName,
            files,
        };
    }

    /** Returns null for a directory and for a dotfile, which is not served. */
    private async describeFile(directoryName: string, pathSegments: string[]): Promise<MapFile | null> {
        const filePath = join(this.mapDirectory, directoryName, ...pathSegments);
        const stats = await stat(filePath);
        if (!stats.isFile() || pathSegments.some(segment => segment.startsWith('.'))) {
            return null;
        }
        return {
            path: pathSegments.join('/'),
            url: encodeURI(MAP_URL_PREFIX + [directoryName, ...pathSegments].join('/')),
            sizeBytes: stats.size,
            sha256: await this.hashes.forceFetch(`${filePath}:${stats.size}:${stats.ctimeMs}`, {context: filePath}),
        };
    }
}

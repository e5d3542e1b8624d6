import {existsSync} from 'node:fs';
import {cp} from 'node:fs/promises';
import path from 'node:path';
import {getMapDirectoryName, MAP_STYLE_FILE_NAME} from '@miette/domain';
import {SAMPLE_CITY} from './tours';

/** Latin-1, and Latin Extended-A for "œ". The app downloads every file of the directory, so no other range is copied. */
const GLYPH_PATHS = ['fonts/Noto Sans Regular/0-255.pbf', 'fonts/Noto Sans Regular/256-511.pbf'];

/** Writes the schematic as the sample city's map, unless `mapDirectory` already has a map of that city. */
export async function writeDevMap(mapDirectory: string): Promise<void> {
    const cityDirectory = path.join(mapDirectory, getMapDirectoryName(SAMPLE_CITY));
    if (existsSync(path.join(cityDirectory, MAP_STYLE_FILE_NAME))) {
        return;
    }
    for (const glyphPath of GLYPH_PATHS) {
        await cp(require.resolve(`tileserver-gl-styles/${glyphPath}`), path.join(cityDirectory, glyphPath));
    }
    await cp(path.join(__dirname, 'map'), cityDirectory, {recursive: true});
}

export const MAP_STYLE_FILE_NAME = 'style.json';

/** Returns the name of a city's directory under `MAP_DIR`: `Saint-Étienne` gives `saint-etienne`. */
export function getMapDirectoryName(city: string): string {
    return city
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase()
        .replace(/[^a-z0-9]+/g, '-');
}

/**
 * A city's `style.json` refers to the files of its directory as `./name` or `pmtiles://./name`, and MapLibre needs
 * absolute URLs. `directoryUrl` is the directory's `http(s)://` or `file://` URL without a trailing slash.
 */
export function resolveMapStyle(styleJson: string, directoryUrl: string): string {
    return styleJson.replace(/"(pmtiles:\/\/)?\.\//g, (_match, scheme: string = '') => `"${scheme}${directoryUrl}/`);
}

import path from 'node:path';

const FORBIDDEN_MODULE_PATTERN = /^dev\/|(^|\/)node_modules\/(react-native-web|sql\.js)\//;

/** `modulePaths` are absolute, as in the `sources` of Metro's source map. */
export function assertReleaseModules(projectRoot: string, modulePaths: string[]): void {
    const forbiddenPaths = modulePaths
        .map(modulePath => path.relative(projectRoot, modulePath).replaceAll(path.sep, '/'))
        .filter(relativePath => FORBIDDEN_MODULE_PATTERN.test(relativePath));
    if (forbiddenPaths.length > 0) {
        throw new Error(`The release bundle contains development modules: ${forbiddenPaths.join(', ')}`);
    }
}

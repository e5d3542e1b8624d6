import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {assertReleaseModules} from './assertReleaseModules';
import {PROJECT_ROOT} from './projectRoot';
import {runCommand, runReactNativeCli} from './runCommand';

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = path.join(
    PROJECT_ROOT,
    `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`,
);

function buildBundle(platform: 'android' | 'ios'): void {
    const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
    const bundlePath = path.join(outputDirectory, 'index.js');
    const sourceMapPath = `${bundlePath}.map`;
    const bytecodePath = path.join(outputDirectory, 'index.hbc');
    rmSync(outputDirectory, {recursive: true, force: true});
    mkdirSync(outputDirectory, {recursive: true});

    runReactNativeCli([
        'bundle',
        `--platform=${platform}`,
        '--entry-file=index.js',
        '--dev=false',
        '--minify=false',
        '--max-workers=2',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
        `--assets-dest=${outputDirectory}`,
    ]);
    const sourceMap: {sources: string[]} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
    assertReleaseModules(PROJECT_ROOT, sourceMap.sources);

    // The flags of React Native's Gradle plugin. -output-source-map moves debug information out of the bytecode.
    runCommand(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath]);
    const sizeMb = statSync(bytecodePath).size / 1_000_000;
    console.log(`${path.relative(PROJECT_ROOT, bytecodePath)}: ${sizeMb.toFixed(2)} MB`);
}

buildBundle('ios');
buildBundle('android');

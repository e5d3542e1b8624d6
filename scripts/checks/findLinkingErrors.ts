import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {parseFile} from './projectFiles';

/** The part of the output of `react-native config` that is checked. */
export interface AutolinkingConfig {
    dependencies: Record<string, {platforms: Record<'android' | 'ios', object | null>} | undefined>;
}

interface PackageManifest {
    dependencies?: Record<string, string>;
    codegenConfig?: {name: string};
}

function readManifest(packageDirectory: string): PackageManifest {
    return parseFile<PackageManifest>(path.join(packageDirectory, 'package.json'), JSON.parse);
}

/** Checks that each dependency with a podspec is linked on both platforms and has its generated code. */
export function findLinkingErrors(projectRoot: string, config: AutolinkingConfig, codegenDirectory: string): string[] {
    return Object.keys(readManifest(projectRoot).dependencies ?? {}).flatMap(name => {
        const packageDirectory = path.join(projectRoot, 'node_modules', name);
        const hasPodspec = readdirSync(packageDirectory).some(fileName => fileName.endsWith('.podspec'));
        if (!hasPodspec || name === 'react-native') {
            return [];
        }
        const errors = (['android', 'ios'] as const)
            .filter(platform => !config.dependencies[name]?.platforms[platform])
            .map(platform => `Autolinking: ${name} is not linked on ${platform}`);

        const specName = readManifest(packageDirectory).codegenConfig?.name;
        const headerPath = path.join(codegenDirectory, `android/app/build/generated/source/codegen/jni/${specName}.h`);
        if (specName && !existsSync(headerPath)) {
            errors.push(`Codegen: ${specName} of ${name} was not generated`);
        }
        return errors;
    });
}

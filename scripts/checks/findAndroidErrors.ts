import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import type {Element} from '@xmldom/xmldom';
import {listFiles, parseXmlFile} from './projectFiles';

const RESOURCE_REFERENCE_PATTERN = /@\w+\/[\w.]+/g;
const GRADLE_PATH_PATTERN = /(?:apply from: |file\(|includeBuild\(|uri\()["'](?:\$rootDir\/)?([^"']+)["']/g;
const GRADLE_SCRIPTS = ['settings.gradle', 'build.gradle', 'app/build.gradle'];

function listElements(xmlPath: string): Element[] {
    return [...parseXmlFile(xmlPath).getElementsByTagName('*')];
}

/** Returns references such as `@drawable/launch_mark`. */
function listDefinedResources(resourcePath: string): string[] {
    const [resourceType] = path.basename(path.dirname(resourcePath)).split('-');
    return resourceType === 'values'
        ? listElements(resourcePath).map(element => `@${element.tagName}/${element.getAttribute('name')}`)
        : [`@${resourceType}/${path.parse(resourcePath).name}`];
}

function findMissingResources(mainDirectory: string): string[] {
    const definedResources = listFiles(path.join(mainDirectory, 'res')).flatMap(listDefinedResources);
    return (
        listFiles(mainDirectory)
            .filter(filePath => filePath.endsWith('.xml'))
            .flatMap(xmlPath => parseXmlFile(xmlPath).toString().match(RESOURCE_REFERENCE_PATTERN) ?? [])
            // AppCompat defines the resources whose names start with `abc_`.
            .filter(reference => !definedResources.includes(reference) && !reference.includes('/abc_'))
    );
}

function listManifestClassPaths(mainDirectory: string): string[] {
    return listElements(path.join(mainDirectory, 'AndroidManifest.xml'))
        .flatMap(element => element.getAttribute('android:name') ?? [])
        .filter(name => name.startsWith('.'))
        .map(name => path.join(mainDirectory, 'java/fr/miette/app', `${name.slice(1)}.kt`));
}

function listGradlePaths(scriptPath: string): string[] {
    const matches = readFileSync(scriptPath, 'utf8').matchAll(GRADLE_PATH_PATTERN);
    return [...matches].map(([, relativePath]) => path.join(path.dirname(scriptPath), relativePath));
}

/** Throws when an XML file is malformed. */
export function findAndroidErrors(projectRoot: string): string[] {
    const mainDirectory = path.join(projectRoot, 'android/app/src/main');
    const missingFiles = [
        ...listManifestClassPaths(mainDirectory),
        ...GRADLE_SCRIPTS.flatMap(script => listGradlePaths(path.join(projectRoot, 'android', script))),
    ]
        .filter(filePath => !existsSync(filePath))
        .map(filePath => path.relative(projectRoot, filePath));
    const missingReferences = new Set([...missingFiles, ...findMissingResources(mainDirectory)]);
    return [...missingReferences].map(reference => `Android: ${reference} is referenced but missing`);
}

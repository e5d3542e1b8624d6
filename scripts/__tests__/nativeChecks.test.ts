import {cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {findAndroidErrors} from '../checks/findAndroidErrors';
import {findIosErrors} from '../checks/findIosErrors';
import {findLinkingErrors} from '../checks/findLinkingErrors';
import {PROJECT_ROOT} from '../projectRoot';

const GENERATED_DIRECTORY_NAMES = ['.cxx', '.gradle', 'Pods', 'build'];

let projectRoot;

function replaceText(relativePath, searchText, replacement) {
    const filePath = path.join(projectRoot, relativePath);
    writeFileSync(filePath, readFileSync(filePath, 'utf8').replace(searchText, replacement));
}

beforeEach(() => {
    projectRoot = mkdtempSync(path.join(tmpdir(), 'miette-native-'));
    for (const name of ['android', 'ios', 'package.json']) {
        cpSync(path.join(PROJECT_ROOT, name), path.join(projectRoot, name), {
            recursive: true,
            filter: sourcePath => !GENERATED_DIRECTORY_NAMES.includes(path.basename(sourcePath)),
        });
    }
    symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'));
});

afterEach(() => rmSync(projectRoot, {recursive: true}));

describe('findAndroidErrors', () => {
    it.each([
        ['src/main/res/drawable/launch_screen.xml', '@drawable/launch_screen'],
        ['src/main/res/values/strings.xml', '@string/app_name'],
        ['src/main/java/fr/miette/app/MainActivity.kt', 'android/app/src/main/java/fr/miette/app/MainActivity.kt'],
        ['debug.keystore', 'android/app/debug.keystore'],
    ])('reports a missing %s', (relativePath, reference) => {
        rmSync(path.join(projectRoot, 'android/app', relativePath));

        expect(findAndroidErrors(projectRoot)).toEqual([`Android: ${reference} is referenced but missing`]);
    });

    it('throws for a malformed manifest', () => {
        replaceText('android/app/src/main/AndroidManifest.xml', '</activity>', '');

        expect(() => findAndroidErrors(projectRoot)).toThrow(/Cannot parse .*AndroidManifest\.xml/);
    });
});

describe('findIosErrors', () => {
    it.each([
        'ios/Config.xcconfig',
        'ios/Miette/AppDelegate.swift',
        'ios/Miette/fr.lproj/InfoPlist.strings',
        'ios/Miette/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    ])('reports a missing %s', relativePath => {
        rmSync(path.join(projectRoot, relativePath));

        expect(findIosErrors(projectRoot)).toEqual([`iOS: ${relativePath} is referenced but missing`]);
    });

    it.each([
        ['ENTITLEMENTS = Miette/', 'ENTITLEMENTS = ', 'ios/Miette.entitlements'],
        ['sentry-xcode.sh', 'missing.sh', 'node_modules/@sentry/react-native/scripts/missing.sh'],
    ])('reports a wrong path in place of "%s"', (searchText, replacement, missingPath) => {
        replaceText('ios/Miette.xcodeproj/project.pbxproj', searchText, replacement);

        expect(findIosErrors(projectRoot)).toEqual([`iOS: ${missingPath} is referenced but missing`]);
    });

    it('reports a permission text without a French translation', () => {
        replaceText('ios/Miette/fr.lproj/InfoPlist.strings', /"NFCReader.*/, '');

        expect(findIosErrors(projectRoot)).toEqual([
            'iOS: fr.lproj/InfoPlist.strings has no NFCReaderUsageDescription',
        ]);
    });

    it('reports a version that differs from package.json', () => {
        replaceText('package.json', /"version": ".*"/, '"version": "9.9.9"');

        expect(findIosErrors(projectRoot)).toContain(
            'iOS: MARKETING_VERSION of Release differs from version 9.9.9 in package.json',
        );
    });

    it.each(['Info.plist', 'Miette.entitlements', 'PrivacyInfo.xcprivacy'])('throws for a malformed %s', fileName => {
        replaceText(`ios/Miette/${fileName}`, '</array>', '');

        expect(() => findIosErrors(projectRoot)).toThrow(`Cannot parse ${projectRoot}/ios/Miette/${fileName}`);
    });

    it('throws for a malformed Xcode project', () => {
        replaceText('ios/Miette.xcodeproj/project.pbxproj', 'objects = {', 'objects = (');

        expect(() => findIosErrors(projectRoot)).toThrow(/Expect/);
    });
});

describe('findLinkingErrors', () => {
    beforeEach(() => {
        const dependencies = {'react-native-keychain': '*', zod: '*'};
        writeFileSync(path.join(projectRoot, 'package.json'), JSON.stringify({dependencies}));
    });

    it('reports a native library that is not linked on one platform', () => {
        const config = {dependencies: {'react-native-keychain': {platforms: {android: {}, ios: null}}}};

        expect(findLinkingErrors(projectRoot, config, projectRoot)).toContain(
            'Autolinking: react-native-keychain is not linked on ios',
        );
    });

    it('reports a linked library without generated code', () => {
        const config = {dependencies: {'react-native-keychain': {platforms: {android: {}, ios: {}}}}};

        expect(findLinkingErrors(projectRoot, config, projectRoot)).toEqual([
            'Codegen: RNKeychainSpec of react-native-keychain was not generated',
        ]);
    });
});

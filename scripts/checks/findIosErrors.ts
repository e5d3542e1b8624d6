import {existsSync} from 'node:fs';
import path from 'node:path';
import {type PBXGroup, PBXShellScriptBuildPhase, type XCBuildConfiguration, XcodeProject} from '@bacons/xcode';
import {parse as parseOpenStepPlist} from '@bacons/xcode/json';
import {parse as parseXmlPlist} from 'plist';
import {listFiles, parseFile, parseXmlFile} from './projectFiles';

const XML_EXTENSIONS = ['.entitlements', '.plist', '.storyboard', '.xcprivacy', '.xcscheme'];
const SCRIPT_PATH_PATTERN = /\.\.\/node_modules\/[^\s"]+/g;

function listTargetConfigurations(project: XcodeProject): XCBuildConfiguration[] {
    return project.rootObject.props.targets.flatMap(
        target => target.props.buildConfigurationList.props.buildConfigurations,
    );
}

function listGroupPaths(group: PBXGroup): string[] {
    return group.props.children
        .filter(child => child.props.sourceTree === '<group>')
        .flatMap(child => ('children' in child.props ? listGroupPaths(child as PBXGroup) : (child.props.path ?? [])))
        .map(childPath => path.posix.join(group.props.path ?? '', childPath));
}

/** Returns paths relative to ios/, without those that `pod install` or the build creates. */
function listProjectPaths(project: XcodeProject): string[] {
    const scriptPaths = [...project.values()]
        .filter(object => PBXShellScriptBuildPhase.is(object))
        .flatMap(phase => phase.props.shellScript?.match(SCRIPT_PATH_PATTERN) ?? []);
    const settingPaths = listTargetConfigurations(project)
        .flatMap(({props: {buildSettings}}) => [buildSettings.INFOPLIST_FILE, buildSettings.CODE_SIGN_ENTITLEMENTS])
        .filter(settingPath => settingPath !== undefined);
    return [...listGroupPaths(project.rootObject.props.mainGroup), ...scriptPaths, ...settingPaths].filter(
        relativePath => !relativePath.startsWith('Pods/'),
    );
}

function listImagePaths(contentsPath: string): string[] {
    const {images = []} = parseFile<{images?: {filename: string}[]}>(contentsPath, JSON.parse);
    return images.map(({filename}) => path.join(path.dirname(contentsPath), filename));
}

function findUntranslatedPermissions(appDirectory: string, stringsPath: string): string[] {
    const translations = parseFile(stringsPath, text => parseOpenStepPlist(`{${text}}`));
    return Object.keys(parseFile(path.join(appDirectory, 'Info.plist'), parseXmlPlist))
        .filter(key => key.endsWith('UsageDescription') && !(key in translations))
        .map(key => `${path.relative(appDirectory, stringsPath)} has no ${key}`);
}

function findVersionMismatches(projectRoot: string, project: XcodeProject): string[] {
    const {version} = parseFile<{version: string}>(path.join(projectRoot, 'package.json'), JSON.parse);
    return listTargetConfigurations(project)
        .filter(({props}) => String(props.buildSettings.MARKETING_VERSION) !== version)
        .map(({props}) => `MARKETING_VERSION of ${props.name} differs from version ${version} in package.json`);
}

/** Throws when the project, a plist or another XML file is malformed. */
export function findIosErrors(projectRoot: string): string[] {
    const appDirectory = path.join(projectRoot, 'ios/Miette');
    const project = XcodeProject.open(`${appDirectory}.xcodeproj/project.pbxproj`);
    const filePaths = [appDirectory, `${appDirectory}.xcodeproj/xcshareddata`].flatMap(listFiles);
    const selectFiles = (suffix: string): string[] => filePaths.filter(filePath => filePath.endsWith(suffix));
    XML_EXTENSIONS.flatMap(selectFiles).forEach(parseXmlFile);

    const referencedPaths = new Set([
        ...listProjectPaths(project).map(relativePath => path.join(projectRoot, 'ios', relativePath)),
        ...selectFiles('Contents.json').flatMap(listImagePaths),
    ]);
    return [
        ...[...referencedPaths]
            .filter(filePath => !existsSync(filePath))
            .map(filePath => `${path.relative(projectRoot, filePath)} is referenced but missing`),
        ...selectFiles('InfoPlist.strings').flatMap(filePath => findUntranslatedPermissions(appDirectory, filePath)),
        ...findVersionMismatches(projectRoot, project),
    ].map(error => `iOS: ${error}`);
}

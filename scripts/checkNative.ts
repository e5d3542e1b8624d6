import {rmSync} from 'node:fs';
import path from 'node:path';
import {findAndroidErrors} from './checks/findAndroidErrors';
import {findIosErrors} from './checks/findIosErrors';
import {findLinkingErrors} from './checks/findLinkingErrors';
import {PROJECT_ROOT} from './projectRoot';
import {runReactNativeCli} from './runCommand';

const codegenDirectory = path.join(PROJECT_ROOT, 'build/codegen');
rmSync(codegenDirectory, {recursive: true, force: true});
runReactNativeCli(['codegen', '--platform=all', `--outputPath=${codegenDirectory}`]);

const errors = [
    ...findLinkingErrors(PROJECT_ROOT, JSON.parse(runReactNativeCli(['config'])), codegenDirectory),
    ...findAndroidErrors(PROJECT_ROOT),
    ...findIosErrors(PROJECT_ROOT),
];
if (errors.length > 0) {
    console.error(errors.join('\n'));
    process.exitCode = 1;
} else {
    console.log('Autolinking, codegen and both native projects passed their checks.');
}

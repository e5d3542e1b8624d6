import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {PROJECT_ROOT} from './projectRoot';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns the standard output. On a non-zero exit status, throws an error that contains the standard error. */
export function runCommand(executablePath: string, args: string[]): string {
    const options = {cwd: PROJECT_ROOT, encoding: 'utf8', stdio: 'pipe', maxBuffer: MAX_OUTPUT_BYTES} as const;
    return execFileSync(executablePath, args, options);
}

export function runReactNativeCli(args: string[]): string {
    return runCommand(process.execPath, [path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js'), ...args]);
}

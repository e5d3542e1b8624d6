import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the system's Chromium, so that Playwright downloads no browser. */
export function findChromiumPath(): string {
    const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
    const executablePath = candidates.map(name => which.sync(name, {nothrow: true})).find(path => path !== null);
    if (!executablePath) {
        throw new Error(`No executable found for ${candidates.join(', ')}. Install Chromium or set CHROMIUM_PATH.`);
    }
    return executablePath;
}

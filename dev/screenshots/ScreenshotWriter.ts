import type {Page, Request} from '@playwright/test';
import {join} from 'node:path';
import {findUntranslatedText} from './findUntranslatedText';
import {isPageStable, listVisibleTexts, measureHiddenHeight} from './pageScripts';

const STABLE_DURATION_MS = 150;
const STABILITY_TIMEOUT_MS = 20_000;
const MAX_HEIGHT = 8000;

/** Audio stays open during playback, and a stand-in may never read the response of a dev route. */
function affectsRendering(request: Request): boolean {
    return request.resourceType() !== 'media' && !request.url().includes('/dev/');
}

export class ScreenshotWriter {
    readonly writtenPaths: string[] = [];
    private readonly pendingRequests = new Set<Request>();

    constructor(
        private readonly page: Page,
        private readonly outputDirectory: string,
    ) {
        page.on('request', request => affectsRendering(request) && this.pendingRequests.add(request));
        page.on('requestfinished', request => this.pendingRequests.delete(request));
        page.on('requestfailed', request => this.pendingRequests.delete(request));
        page.on('framenavigated', () => this.pendingRequests.clear());
    }

    async captureScreen(name: string): Promise<void> {
        const path = join(this.outputDirectory, `${name}.png`);
        await this.waitUntilStable();
        await this.page.screenshot({path, animations: 'disabled'});
        this.writtenPaths.push(path);
        const untranslatedTexts = findUntranslatedText(await this.page.evaluate(listVisibleTexts));
        if (untranslatedTexts.length > 0) {
            throw new Error(`${path} shows untranslated text: ${untranslatedTexts.join(', ')}`);
        }
    }

    async captureFullLength(name: string): Promise<void> {
        const viewport = this.page.viewportSize()!;
        let {height} = viewport;
        // A virtualised list renders more rows each time the viewport grows.
        while (height < MAX_HEIGHT) {
            await this.waitUntilStable();
            const hiddenHeight = await this.page.evaluate(measureHiddenHeight);
            if (hiddenHeight <= 1) {
                break;
            }
            height = Math.min(height + hiddenHeight, MAX_HEIGHT);
            await this.page.setViewportSize({...viewport, height});
        }
        await this.captureScreen(name);
        await this.page.setViewportSize(viewport);
    }

    private async waitUntilStable(): Promise<void> {
        const timeout = AbortSignal.timeout(STABILITY_TIMEOUT_MS);
        while (!timeout.aborted) {
            const wasNetworkIdle = this.pendingRequests.size === 0;
            const isStable = await this.page.evaluate(isPageStable, STABLE_DURATION_MS);
            if (wasNetworkIdle && isStable && this.pendingRequests.size === 0) {
                return;
            }
        }
        const pendingUrls = [...this.pendingRequests].map(request => request.url());
        throw new Error(`Page is still changing after ${STABILITY_TIMEOUT_MS} ms; pending requests: [${pendingUrls}]`);
    }
}

import type {Locale} from '@miette/domain';
import type {Browser, Page} from '@playwright/test';
import {rm} from 'node:fs/promises';
import {join} from 'node:path';
import {createI18n} from '../../src/locales/createI18n';
import {PHONE_SIZES, PHONE_TIMEZONE, type PhoneSizeName} from '../preview/PreviewPhone';
import {CustomerDriver} from './CustomerDriver';
import type {ScreenshotOptions} from './parseOptions';
import {PhoneDriver} from './PhoneDriver';
import type {Scenario} from './Scenario';
import {ScreenshotWriter} from './ScreenshotWriter';
import type {BuiltPreview} from './startBuiltPreview';

const ACTION_TIMEOUT_MS = 20_000;

export interface ScenarioRun {
    name: string;
    scenario: Scenario;
    locale: Locale;
    sizeName: PhoneSizeName;
}

function rejectOnPageError(page: Page): Promise<never> {
    return new Promise((_resolve, reject) => page.on('pageerror', reject));
}

/** Returns the paths of the screenshots. On a failure, it writes `<name>.failed.png` and rejects. */
export async function runScenario(
    browser: Browser,
    {phoneUrl, server}: BuiltPreview,
    options: ScreenshotOptions,
    {name, scenario, locale, sizeName}: ScenarioRun,
): Promise<string[]> {
    const directory = join(options.outputDirectory, locale, options.hasLargeText ? `${sizeName}-large-text` : sizeName);
    const failurePath = join(directory, `${name}.failed.png`);
    const page = await browser.newPage({
        locale,
        timezoneId: PHONE_TIMEZONE,
        viewport: PHONE_SIZES[sizeName],
        deviceScaleFactor: options.pixelRatio,
        isMobile: true,
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const phone = new PhoneDriver(page);
    const writer = new ScreenshotWriter(page, directory);

    async function runSteps(): Promise<void> {
        await page.goto(options.hasLargeText ? `${phoneUrl}?fontScale=2` : phoneUrl);
        await phone.waitForLaunch();
        await scenario({
            page,
            locale,
            t: createI18n(locale).t,
            phone,
            customer: new CustomerDriver(phone, server),
            server,
            captureScreen: screenshotName => writer.captureScreen(screenshotName),
            captureFullLength: screenshotName => writer.captureFullLength(screenshotName),
        });
    }

    try {
        await rm(failurePath, {force: true});
        await Promise.race([rejectOnPageError(page), runSteps()]);
        return writer.writtenPaths;
    } catch (error) {
        // A crashed page cannot be captured, and `error` says why.
        await page.screenshot({path: failurePath}).catch(() => undefined);
        throw error;
    } finally {
        await page.close();
    }
}

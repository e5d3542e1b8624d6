import {chromium} from '@playwright/test';
import {basename} from 'node:path';
import pMap from 'p-map';
import {runUntilInterrupted} from '../runUntilInterrupted';
import {findChromiumPath} from '../testing/findChromiumPath';
import {parseOptions, type ScreenshotOptions} from './parseOptions';
import {runScenario, type ScenarioRun} from './runScenario';
import {bookingScenarios} from './scenarios/booking';
import {tourScenarios} from './scenarios/tour';
import {startBuiltPreview} from './startBuiltPreview';

function listRuns({nameFilters, locales, sizeNames}: ScreenshotOptions): ScenarioRun[] {
    const scenarios = [bookingScenarios, tourScenarios].flatMap(scenariosByName => Object.entries(scenariosByName));
    const selectedScenarios = scenarios.filter(([name]) => nameFilters.some(filter => name.includes(filter)));
    if (selectedScenarios.length === 0) {
        throw new Error(`--name ${nameFilters} matches none of: ${scenarios.map(([name]) => name).join(', ')}`);
    }
    return selectedScenarios.flatMap(([name, scenario]) =>
        locales.flatMap(locale => sizeNames.map(sizeName => ({name, scenario, locale, sizeName}))),
    );
}

runUntilInterrupted(async cleanups => {
    const options = parseOptions(process.argv.slice(2));
    const runs = listRuns(options);
    const executablePath = findChromiumPath();
    const preview = await startBuiltPreview(cleanups);
    // MapLibre needs WebGL, which a machine without a GPU only has through SwiftShader.
    const browser = await chromium.launch({executablePath, args: ['--enable-unsafe-swiftshader'], handleSIGINT: false});
    cleanups.addCleanup(() => browser.close());
    const interruption = new AbortController();
    cleanups.addCleanup(async () => interruption.abort());

    let screenshotCount = 0;
    let failureCount = 0;
    async function reportRun(run: ScenarioRun): Promise<void> {
        const label = `${run.name} ${run.locale}/${run.sizeName}`;
        try {
            const paths = await runScenario(browser, preview, options, run);
            screenshotCount += paths.length;
            console.log(`ok      ${label}: ${paths.map(path => basename(path)).join(' ')}`);
        } catch (error) {
            interruption.signal.throwIfAborted();
            failureCount++;
            console.error(`FAILED  ${label}: ${error instanceof Error ? error.stack || error.message : error}`);
        }
    }
    await pMap(runs, reportRun, {concurrency: options.concurrency, signal: interruption.signal});

    console.log(
        `${screenshotCount} screenshots in ${options.outputDirectory}; ${failureCount} of ${runs.length} runs failed`,
    );
    await cleanups.runCleanups();
    process.exit(failureCount === 0 ? 0 : 1);
});

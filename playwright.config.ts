import {defineConfig} from '@playwright/test';
import {findChromiumPath} from './dev/testing/findChromiumPath';

export default defineConfig({
    forbidOnly: true,
    workers: 1,
    timeout: 180_000,
    expect: {timeout: 20_000},
    reporter: 'list',
    use: {
        locale: 'en-GB',
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
        // MapLibre needs WebGL, which a machine without a GPU only has through SwiftShader.
        launchOptions: {executablePath: findChromiumPath(), args: ['--enable-unsafe-swiftshader']},
    },
    projects: [
        {name: 'admin-build', testDir: 'e2e/admin', testMatch: 'build.setup.ts'},
        {
            name: 'admin',
            testDir: 'e2e/admin',
            dependencies: ['admin-build'],
            use: {viewport: {width: 1440, height: 900}},
        },
        {name: 'preview', testDir: 'e2e/preview'},
    ],
});

import {test as base} from '@playwright/test';
import {CleanupStack} from '../../dev/CleanupStack';
import {CustomerDriver} from '../../dev/screenshots/CustomerDriver';
import {PhoneDriver} from '../../dev/screenshots/PhoneDriver';
import {startDevEnvironment, type DevEnvironment} from '../../dev/startDevEnvironment';
import {createTemporaryServerOptions} from '../../dev/testing/createTemporaryServerOptions';

const FREE_PORTS = {api: 0, preview: 0, backOffice: 0, inbox: 0};

export const test = base.extend<{phone: PhoneDriver; customer: CustomerDriver}, {environment: DevEnvironment}>({
    /** What `npm run dev` starts, on its own database and ports. */
    environment: [
        async ({}, runTest) => {
            const cleanups = new CleanupStack();
            try {
                const serverOptions = await createTemporaryServerOptions(cleanups);
                await runTest(await startDevEnvironment(cleanups, FREE_PORTS, serverOptions));
            } finally {
                await cleanups.runCleanups();
            }
        },
        {scope: 'worker'},
    ],
    /** The phone's page alone, without the controls. */
    phone: async ({environment, page}, runTest) => {
        const phone = new PhoneDriver(page);
        await page.goto(`${environment.previewUrl}phone.html`);
        await phone.waitForLaunch();
        await runTest(phone);
    },
    customer: ({environment, phone}, runTest) => runTest(new CustomerDriver(phone, environment.server)),
});

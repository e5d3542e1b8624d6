import {AppProcess} from './AppProcess';
import type {FakePhone} from './FakePhone';

const processesByPhone = new Map<FakePhone, AppProcess>();

afterEach(() => {
    const reportedErrors = [...processesByPhone.keys()].flatMap(phone => phone.reportedErrors);
    processesByPhone.forEach(appProcess => appProcess.killProcess());
    processesByPhone.clear();
    if (reportedErrors.length > 0) {
        throw reportedErrors[0];
    }
});

export function killServices(phone: FakePhone) {
    processesByPhone.get(phone)?.killProcess();
}

/**
 * Runs the app's services on `phone` without screens, and waits for their launch work unless the network is
 * `unresponsive`. A second call kills the first process, so it is a restart.
 */
export async function launchServices(phone: FakePhone) {
    killServices(phone);
    const appProcess = new AppProcess(phone);
    processesByPhone.set(phone, appProcess);
    await appProcess.startProcess();
    if (phone.network.mode !== 'unresponsive') {
        await appProcess.services.backgroundTasks.waitUntilIdle();
    }
    return appProcess.services;
}

import {addDays, getInstant, getLocalDate, type Coordinates} from '@miette/domain';
import type {Locator, Page} from '@playwright/test';
import type {ModalOptions} from '../../src/adapters/Navigator';
import {TAB_IDS, type ScreenId, type ScreenParams, type TabId} from '../../src/definitions/screens';
import {NO_FAULTS, type ApiFaults} from '../fake-api/faults';
import type {DeviceState} from '../preview/device/deviceStore';
import {PHONE_TIMEZONE, type PreviewPhone} from '../preview/PreviewPhone';
import {swipeRight} from '../testing/swipeRight';

type Role = Parameters<Page['getByRole']>[0];
/** A string matches the whole text or accessible name. */
type TextMatcher = string | RegExp;

/** Operates the phone's page as a user and their surroundings would. */
export class PhoneDriver {
    /** The visible screen with its bars. Covered screens stay in the page. */
    readonly screen: Locator;

    constructor(readonly page: Page) {
        this.screen = page.locator('.screen:not([inert])');
    }

    /** `callback` is serialised: it can use only its parameters, and `argument` must be plain data. */
    async runInApp<Result, Argument = undefined>(
        callback: (phone: PreviewPhone, argument: Argument) => Result | Promise<Result>,
        argument?: Argument,
    ): Promise<Result> {
        // tsx wraps named functions in its `__name` helper.
        return this.page.evaluate(
            `(__name => (${callback})(window.previewPhone, ${JSON.stringify(argument)}))(target => target)`,
        );
    }

    async waitForLaunch(): Promise<void> {
        await this.screen.waitFor();
    }

    async restartApp(): Promise<void> {
        await this.page.reload();
        await this.waitForLaunch();
    }

    waitForScreen(screenId: ScreenId): Promise<void> {
        return this.screen.and(this.page.locator(`[data-screen-id="${screenId}"]`)).waitFor();
    }

    waitForText(text: TextMatcher): Promise<void> {
        return this.page.getByText(text, {exact: true}).filter({visible: true}).first().waitFor();
    }

    /** Waits for downloads and syncs, which never end on an unresponsive network. */
    waitForBackgroundTasks(): Promise<void> {
        return this.runInApp(({services}) => services.backgroundTasks.waitUntilIdle());
    }

    pressControl(role: Role, name: TextMatcher): Promise<void> {
        return this.page.getByRole(role, {name, exact: true}).first().click();
    }

    pressButton(name: TextMatcher): Promise<void> {
        return this.pressControl('button', name);
    }

    /** Presses a button of a confirmation dialog, the passkey prompt or the payment sheet. */
    pressDialogButton(name: TextMatcher): Promise<void> {
        return this.page.getByRole('alertdialog').getByRole('button', {name, exact: true}).click();
    }

    typeText(label: TextMatcher, text: string): Promise<void> {
        return this.page.getByRole('textbox', {name: label, exact: true}).fill(text);
    }

    swipeRight(control: Locator): Promise<void> {
        return swipeRight(control, this.page.viewportSize()!.width);
    }

    selectTab(tabId: TabId): Promise<void> {
        return this.screen.locator('.tab-bar').getByRole('tab').nth(TAB_IDS.indexOf(tabId)).click();
    }

    /** Pushes the screen onto the visible stack. */
    openScreen<Id extends ScreenId>(screenId: Id, params: ScreenParams[Id]): Promise<void> {
        return this.runInApp(
            ({adapters: {navigator}}, screen) =>
                navigator.pushScreen(navigator.getVisibleScreen()!.componentId, screen.screenId, screen.params),
            {screenId, params},
        );
    }

    openModal<Id extends ScreenId>(screenId: Id, params: ScreenParams[Id], options?: ModalOptions): Promise<void> {
        return this.runInApp(
            ({adapters}, modal) => adapters.navigator.showModal(modal.screenId, modal.params, modal.options),
            {screenId, params, options},
        );
    }

    /** Sets permissions, NFC, the payment sheet's answer, full storage, stubbed responses and so on. */
    setDevice(changes: Partial<DeviceState>): Promise<void> {
        return this.runInApp(({deviceStore}, state) => deviceStore.setState(state), changes);
    }

    setNetworkMode(networkMode: DeviceState['networkMode']): Promise<void> {
        return this.setDevice({networkMode});
    }

    /** Replaces the active faults; `{}` clears them. */
    setFaults(faults: Partial<ApiFaults>): Promise<void> {
        return this.setDevice({faults: {...NO_FAULTS, ...faults}});
    }

    setPosition({lat, lng}: Coordinates): Promise<void> {
        return this.setDevice({position: {lat, lng}});
    }

    /** Waits until the app scans. */
    async tapSticker(stickerId: string | null): Promise<void> {
        await this.page.waitForFunction(() => window.previewPhone?.adapters.nfcReader.isScanning);
        await this.runInApp(
            ({adapters}, id) => adapters.nfcReader.finishScan({status: 'read', stickerId: id}),
            stickerId,
        );
    }

    getNow(): Promise<Date> {
        return this.runInApp(({adapters}) => adapters.clock.getNow());
    }

    /** Moves only this phone's clock, because concurrent scenarios share the server's. */
    advanceClock(durationMs: number): Promise<void> {
        return this.runInApp(
            ({deviceStore}, addedMs) => deviceStore.setState(({clockSkewMs}) => ({clockSkewMs: clockSkewMs + addedMs})),
            durationMs,
        );
    }

    /** `time` is `HH:mm` in Paris, `dayOffset` days after the phone's present date. */
    async advanceClockTo(time: string, dayOffset = 0): Promise<void> {
        const now = await this.getNow();
        const date = addDays(getLocalDate(now, PHONE_TIMEZONE), dayOffset);
        await this.advanceClock(getInstant(date, time, PHONE_TIMEZONE).getTime() - now.getTime());
    }
}

import type {Locator} from '@playwright/test';

const MOVE_EVENT_COUNT = 12;
/** Where a slider's handle is, from the left edge of its track. */
const HANDLE_OFFSET = 28;

/** Presses near the left edge of `control`, drags it `distance` pixels to the right and releases it. */
export async function swipeRight(control: Locator, distance: number): Promise<void> {
    await control.hover();
    const {x, y, height} = (await control.boundingBox())!;
    const {mouse} = control.page();
    await mouse.move(x + HANDLE_OFFSET, y + height / 2);
    await mouse.down();
    await mouse.move(x + HANDLE_OFFSET + distance, y + height / 2, {steps: MOVE_EVENT_COUNT});
    await mouse.up();
}

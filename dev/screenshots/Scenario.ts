import type {Locale} from '@miette/domain';
import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {DevServer} from '../server';
import type {CustomerDriver} from './CustomerDriver';
import type {PhoneDriver} from './PhoneDriver';

export interface ScenarioContext {
    page: Page;
    locale: Locale;
    t: TFunction;
    phone: PhoneDriver;
    customer: CustomerDriver;
    /** Concurrent scenarios share it, so change only this customer's rows. */
    server: DevServer;
    /** Waits until requests, images and maps have settled, then writes `<name>.png`. */
    captureScreen(name: string): Promise<void>;
    /** Like `captureScreen`, on a phone made tall enough for all that the screen scrolls. */
    captureFullLength(name: string): Promise<void>;
}

/** Starts on Explore, signed out, on a phone with nothing stored. */
export type Scenario = (context: ScenarioContext) => Promise<void>;

export type ScenariosByName = Record<string, Scenario>;

import type {Allergen, Locale} from '@miette/domain';
import type {i18n as I18n} from 'i18next';
import {createStore} from 'zustand/vanilla';
import type {DeviceLocale} from '../adapters/DeviceLocale';
import type {KeyValueStore} from '../adapters/KeyValueStore';

const SETTINGS_KEY = 'settings';

export interface Settings {
    language: Locale | 'system';
    reminderEnabled: boolean;
    /** The customer's allergies. They never leave the phone. */
    allergens: Allergen[];
}

export class SettingsService {
    readonly state = createStore<Settings>(() => ({language: 'system', reminderEnabled: true, allergens: []}));

    constructor(
        private readonly deviceLocale: DeviceLocale,
        private readonly i18n: I18n,
        private readonly keyValueStore: KeyValueStore,
    ) {}

    getLocale(): Locale {
        const {language} = this.state.getState();
        return language === 'system' ? this.deviceLocale.getLocale() : language;
    }

    async restoreSettings(): Promise<void> {
        this.state.setState(JSON.parse((await this.keyValueStore.getItem(SETTINGS_KEY)) ?? '{}'));
        await this.applyLocale();
    }

    async updateSettings(changes: Partial<Settings>): Promise<void> {
        this.state.setState(changes);
        await this.applyLocale();
        await this.keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(this.state.getState()));
    }

    async applyLocale(): Promise<void> {
        if (this.i18n.language !== this.getLocale()) {
            await this.i18n.changeLanguage(this.getLocale());
        }
    }
}

import {getBookingStatus, getEpochMs, getLocalTime, MS_PER_MINUTE} from '@miette/domain';
import {Mutex} from 'async-mutex';
import type {i18n as I18n} from 'i18next';
import type {Clock} from '../adapters/Clock';
import type {LocalNotification, NotificationScheduler} from '../adapters/NotificationScheduler';
import type {LocalBooking} from '../entities/LocalBooking';
import type {BookingStore} from './BookingStore';
import type {SettingsService} from './SettingsService';

export const REMINDER_LEAD_MIN = 30;

/** Keeps one notification scheduled for each started booking. Its id is the booking's. */
export class ReminderService {
    private readonly mutex = new Mutex();

    constructor(
        private readonly bookingStore: BookingStore,
        private readonly clock: Clock,
        private readonly i18n: I18n,
        private readonly scheduler: NotificationScheduler,
        private readonly settings: SettingsService,
    ) {}

    /** Returns whether reminders are both enabled and allowed by the system. */
    async requestPermissionIfEnabled(): Promise<boolean> {
        const isAllowed = this.settings.state.getState().reminderEnabled && (await this.scheduler.requestPermission());
        await this.updateReminders();
        return isAllowed;
    }

    updateReminders(): Promise<void> {
        return this.mutex.runExclusive(async () => {
            await this.bookingStore.loadBookings();
            const notifications = this.listNotifications(this.clock.getNow());
            for (const scheduledId of await this.scheduler.listScheduledIds()) {
                if (!notifications.some(({id}) => id === scheduledId)) {
                    await this.scheduler.cancelNotification(scheduledId);
                }
            }
            // One whose time has passed is neither scheduled nor cancelled: Android may deliver an inexact alarm late.
            for (const notification of notifications.filter(({delayMs}) => delayMs > 0)) {
                await this.scheduler.scheduleNotification(notification);
            }
        });
    }

    private listNotifications(now: Date): LocalNotification[] {
        if (!this.settings.state.getState().reminderEnabled) {
            return [];
        }
        return this.bookingStore
            .listBookings()
            .filter(booking => getBookingStatus(booking, now) === 'started')
            .map(booking => this.createNotification(booking, now));
    }

    private createNotification({id, closesAt, tour}: LocalBooking, now: Date): LocalNotification {
        const {t} = this.i18n;
        return {
            id,
            title: t('common.reminder.title'),
            body: t('common.reminder.body', {
                tourTitle: tour.title[this.settings.getLocale()],
                time: getLocalTime(closesAt, tour.timezone),
                city: tour.city,
            }),
            channelName: t('common.reminder.channelName'),
            delayMs: getEpochMs(closesAt) - REMINDER_LEAD_MIN * MS_PER_MINUTE - now.getTime(),
        };
    }
}

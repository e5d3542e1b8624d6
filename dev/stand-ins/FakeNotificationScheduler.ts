import type {Clock} from '../../src/adapters/Clock';
import type {LocalNotification, NotificationScheduler} from '../../src/adapters/NotificationScheduler';

export interface ScheduledNotification extends LocalNotification {
    firesAt: Date;
}

/** Delivers a notification when `clock` reaches its time. */
export class FakeNotificationScheduler implements NotificationScheduler {
    isAllowed = true;
    settingsOpenCount = 0;
    private readonly notificationsById = new Map<string, ScheduledNotification>();

    constructor(private readonly clock: Clock) {}

    async requestPermission(): Promise<boolean> {
        return this.isAllowed;
    }

    async scheduleNotification(notification: LocalNotification): Promise<void> {
        const firesAt = new Date(this.clock.getNow().getTime() + notification.delayMs);
        this.notificationsById.set(notification.id, {...notification, firesAt});
    }

    async cancelNotification(id: string): Promise<void> {
        this.notificationsById.delete(id);
    }

    async listScheduledIds(): Promise<string[]> {
        return this.listScheduled().map(({id}) => id);
    }

    async openSettings(): Promise<void> {
        this.settingsOpenCount++;
    }

    listScheduled(): ScheduledNotification[] {
        return [...this.notificationsById.values()].filter(({firesAt}) => firesAt > this.clock.getNow());
    }

    listDelivered(): ScheduledNotification[] {
        return [...this.notificationsById.values()].filter(
            ({firesAt}) => this.isAllowed && firesAt <= this.clock.getNow(),
        );
    }
}

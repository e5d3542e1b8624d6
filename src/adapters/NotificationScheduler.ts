export interface LocalNotification {
    id: string;
    title: string;
    body: string;
    /** The name under which Android's settings list these notifications. */
    channelName: string;
    delayMs: number;
}

export interface NotificationScheduler {
    /** Shows the prompt if the system still allows it, and returns whether notifications are allowed. */
    requestPermission(): Promise<boolean>;
    /** Replaces a scheduled notification with the same `id`. */
    scheduleNotification(notification: LocalNotification): Promise<void>;
    cancelNotification(id: string): Promise<void>;
    listScheduledIds(): Promise<string[]>;
    openSettings(): Promise<void>;
}

import notifee, {
    AlarmType,
    AndroidImportance,
    AndroidNotificationSetting,
    AuthorizationStatus,
    type TimestampTrigger,
    TriggerType,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {colors} from '../../styles/theme';
import type {NotificationScheduler} from '../NotificationScheduler';
import {permissionMutex} from './permissionMutex';

const CHANNEL_ID = 'reminders';
/** Notifee throws for a timestamp that is not in the future, and iOS triggers have a resolution of one second. */
const MIN_DELAY_MS = 2000;

async function createTrigger(delayMs: number): Promise<TimestampTrigger> {
    const {android} = await notifee.getNotificationSettings();
    // Android 14 denies exact alarms by default. Without `alarmManager`, Notifee uses WorkManager.
    const canUseExactAlarm = android.alarm === AndroidNotificationSetting.ENABLED;
    return {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.now() + Math.max(delayMs, MIN_DELAY_MS),
        alarmManager: canUseExactAlarm && {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE},
    };
}

export const notificationScheduler: NotificationScheduler = {
    async requestPermission() {
        const {authorizationStatus} = await permissionMutex.runExclusive(() =>
            notifee.requestPermission({badge: false, carPlay: false}),
        );
        return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },

    async scheduleNotification({id, title, body, channelName, delayMs}) {
        await notifee.createChannel({
            id: CHANNEL_ID,
            name: channelName,
            importance: AndroidImportance.HIGH,
            sound: 'default',
        });
        const android = {
            channelId: CHANNEL_ID,
            smallIcon: 'ic_notification',
            color: colors.primary,
            pressAction: {id: 'default'},
        };
        const trigger = await createTrigger(delayMs);
        await notifee.createTriggerNotification({id, title, body, android, ios: {sound: 'default'}}, trigger);
    },

    cancelNotification: id => notifee.cancelNotification(id),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    openSettings: () => (Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings()),
};

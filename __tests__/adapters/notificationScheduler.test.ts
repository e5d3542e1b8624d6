import {Linking, NativeModules, Platform} from 'react-native';
import {notificationScheduler} from '../../src/adapters/native/notificationScheduler';

// Only the native module is replaced, so Notifee's own validation of each argument runs.
jest.mock('@notifee/react-native', () => {
    require('react-native').NativeModules.NotifeeApiModule = {
        ANDROID_API_LEVEL: 34,
        addListener: jest.fn(),
        removeListeners: jest.fn(),
        requestPermission: jest.fn(),
        getNotificationSettings: jest.fn(async () => ({android: {alarm: 1}})),
        createChannel: jest.fn(async () => {}),
        createTriggerNotification: jest.fn(async () => {}),
        cancelNotification: jest.fn(),
        cancelAllNotificationsWithIds: jest.fn(),
        getTriggerNotificationIds: async () => ['booking-1'],
        openNotificationSettings: jest.fn(),
    };
    return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;
const REMINDER = {id: 'booking-1', title: 'Le Marais', body: 'Closes soon', channelName: 'Reminders', delayMs: 60_000};

async function scheduleReminder(overrides) {
    await notificationScheduler.scheduleNotification({...REMINDER, ...overrides});
    const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
    return {notification, trigger};
}

beforeEach(() => {
    jest.useFakeTimers({now: 1_800_000_000_000});
});

describe('notificationScheduler', () => {
    it.each([
        [-1, false],
        [0, false],
        [1, true],
        [2, true],
    ])('maps authorizationStatus %i to %s', async (authorizationStatus, expected) => {
        nativeModule.requestPermission.mockResolvedValue({authorizationStatus});

        expect(await notificationScheduler.requestPermission()).toBe(expected);
    });

    it('schedules the notification delayMs from now', async () => {
        expect(await scheduleReminder()).toMatchObject({
            notification: {id: 'booking-1', title: 'Le Marais', body: 'Closes soon'},
            trigger: {timestamp: 1_800_000_060_000},
        });
    });

    it('keeps the timestamp in the future when delayMs is 0', async () => {
        const {trigger} = await scheduleReminder({delayMs: 0});

        expect(trigger.timestamp).toBe(1_800_000_002_000);
    });

    it('cancels by id', async () => {
        await notificationScheduler.cancelNotification('booking-1');

        const methodName = Platform.select({ios: 'cancelNotification', android: 'cancelAllNotificationsWithIds'});
        expect(nativeModule[methodName].mock.lastCall.flat()).toContain('booking-1');
    });

    it('lists the scheduled ids', async () => {
        expect(await notificationScheduler.listScheduledIds()).toEqual(['booking-1']);
    });

    it('opens the notification settings', async () => {
        await notificationScheduler.openSettings();

        expect(
            Platform.select({ios: Linking.openSettings, android: nativeModule.openNotificationSettings}),
        ).toHaveBeenCalledTimes(1);
    });

    if (Platform.OS === 'android') {
        it('names the channel that the notification uses', async () => {
            const {notification} = await scheduleReminder({channelName: 'Rappels'});

            const [channel] = nativeModule.createChannel.mock.lastCall;
            expect(channel).toMatchObject({id: notification.android.channelId, name: 'Rappels'});
        });

        it.each([
            [1, {type: 3}],
            [0, undefined],
        ])('uses an exact alarm only when the system allows it (alarm setting %i)', async (alarm, expected) => {
            nativeModule.getNotificationSettings.mockResolvedValueOnce({android: {alarm}});

            const {trigger} = await scheduleReminder();

            expect(trigger.alarmManager).toEqual(expected);
        });
    }
});

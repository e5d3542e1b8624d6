import {focusManager, onlineManager} from '@tanstack/react-query';
import {persistQueryClientRestore, persistQueryClientSubscribe} from '@tanstack/react-query-persist-client';
import type {Unsubscribe} from '../adapters/Unsubscribe';
import type {Services} from './createServices';
import {createPersistOptions, USER_QUERY} from './queryCache';

async function refreshAccount({account, auth, bookings, bookingStore, downloads}: Services): Promise<void> {
    await bookingStore.loadBookings();
    await bookings.refreshBookings();
    await Promise.all([downloads.updateDownloads(), auth.renewTokenIfDue(), account.syncProfile()]);
}

function syncWithServer(services: Services): void {
    if (services.session.getUserId() !== null) {
        services.backgroundTasks.trackTask(refreshAccount(services));
        services.sync.requestSync();
    }
}

function handleUserChange({backgroundTasks, bookingStore, narration, queryClient, sync}: Services): void {
    bookingStore.unloadBookings();
    sync.requestSync();
    backgroundTasks.trackTask(narration.stopNarration());
    backgroundTasks.trackTask(queryClient.resetQueries({queryKey: [USER_QUERY]}));
}

/** Reads what the first screen needs. It touches neither SQLite nor the network, and never rejects. */
export async function restoreServices({adapters, queryClient, session, settings}: Services): Promise<void> {
    const restorations = [
        settings.restoreSettings(),
        session.restoreSession(),
        persistQueryClientRestore(createPersistOptions(queryClient, adapters)),
    ];
    await Promise.all(
        restorations.map(restoration => restoration.catch(error => adapters.crashReporter.reportError(error))),
    );
}

/** Connects the restored services to the device's events and to each other. Returns a function that stops them. */
export function startServices(services: Services): Unsubscribe {
    const {account, adapters, backgroundTasks, bookingStore, i18n, queryClient, reminders, session, settings, sync} =
        services;
    const updateReminders = (): void => backgroundTasks.trackTask(reminders.updateReminders());

    i18n.on('languageChanged', updateReminders);
    const subscriptions = [
        persistQueryClientSubscribe(createPersistOptions(queryClient, adapters)),
        bookingStore.state.subscribe(updateReminders),
        settings.state.subscribe(() => {
            updateReminders();
            backgroundTasks.trackTask(account.syncProfile());
        }),
        session.state.subscribe((current, previous) => {
            if (current.user?.id !== previous.user?.id) {
                handleUserChange(services);
            }
            if (current.token !== previous.token) {
                syncWithServer(services);
            }
        }),
        adapters.networkStatus.subscribeToConnection(isConnected => {
            const hasReconnected = isConnected && !onlineManager.isOnline();
            onlineManager.setOnline(isConnected);
            if (hasReconnected) {
                syncWithServer(services);
            }
        }),
        adapters.appLifecycle.subscribeToForeground(isForeground => {
            focusManager.setFocused(isForeground);
            if (isForeground) {
                backgroundTasks.trackTask(settings.applyLocale());
                syncWithServer(services);
            }
        }),
    ];
    syncWithServer(services);

    return () => {
        subscriptions.forEach(unsubscribe => unsubscribe());
        i18n.off('languageChanged', updateReminders);
        sync.cancelRetry();
    };
}

import {canEditProgress} from '@miette/domain';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {persistQueryClientRestore, persistQueryClientSubscribe} from '@tanstack/react-query-persist-client';
import type {Unsubscribe} from '../adapters/Unsubscribe';
import type {Services} from './createServices';
import {createPersistOptions, USER_QUERY} from './queryCache';

async function refreshAccount(services: Services): Promise<void> {
    const {account, adapters, auth, backgroundTasks, bookings, bookingStore, downloads, sync} = services;
    await bookingStore.loadBookings();
    await bookings.refreshBookings();
    downloads.updateDownloads();
    for (const {id} of bookingStore
        .listBookings()
        .filter(booking => canEditProgress(booking, adapters.clock.getNow()))) {
        backgroundTasks.trackTask(sync.fetchProgress(id));
    }
    backgroundTasks.trackTask(auth.renewTokenIfDue());
    backgroundTasks.trackTask(account.syncProfile());
}

function syncWithServer(services: Services): void {
    services.sync.requestSync();
    if (services.session.state.getState().token !== null) {
        services.backgroundTasks.trackTask(refreshAccount(services));
    }
}

function handleReconnection(services: Services): void {
    // The first request on a new connection often fails, and must not inherit the delay that grew while offline.
    services.downloads.retryTimer.resetBackoff();
    services.sync.retryTimer.resetBackoff();
    syncWithServer(services);
}

async function loadUserData({bookingStore, downloads}: Services): Promise<void> {
    await bookingStore.loadBookings();
    await downloads.detectMissingFiles();
}

function handleUserChange(services: Services): void {
    const {backgroundTasks, bookingStore, downloads, narration, queryClient} = services;
    bookingStore.unloadBookings();
    downloads.resetDownloads();
    backgroundTasks.trackTask(loadUserData(services));
    backgroundTasks.trackTask(narration.stopNarration());
    backgroundTasks.trackTask(queryClient.resetQueries({queryKey: [USER_QUERY]}));
}

/** Reads what the first screen needs. It touches neither SQLite nor the network, and never rejects. */
export async function restoreServices({adapters, queryClient, session, settings, sync}: Services): Promise<void> {
    const restorations = [
        settings.restoreSettings(),
        session.restoreSession(),
        sync.restoreBackoff(),
        persistQueryClientRestore(createPersistOptions(queryClient, adapters)),
    ];
    await Promise.all(
        restorations.map(restoration => restoration.catch(error => adapters.crashReporter.reportError(error))),
    );
}

/** Connects the restored services to the device's events and to each other. Returns a function that stops them. */
export function startServices(services: Services): Unsubscribe {
    const {account, adapters, backgroundTasks, bookingStore, downloads, i18n, reminders, session, settings} = services;
    let wasConnected = true;
    const updateReminders = (): void => backgroundTasks.trackTask(reminders.updateReminders());

    const handleLanguageChange = (): void => {
        updateReminders();
        // The stop's player switches to the other language's file, and could no longer pause this one.
        backgroundTasks.trackTask(services.narration.stopNarration());
    };
    i18n.on('languageChanged', handleLanguageChange);
    const subscriptions = [
        persistQueryClientSubscribe(createPersistOptions(services.queryClient, adapters)),
        bookingStore.state.subscribe((_current, previous) => {
            updateReminders();
            downloads.handleBookingsChange(previous);
        }),
        settings.state.subscribe(() => {
            updateReminders();
            backgroundTasks.trackTask(account.syncProfile());
        }),
        session.state.subscribe((current, previous) => {
            const hasUserChanged = current.user?.id !== previous.user?.id;
            if (hasUserChanged) {
                handleUserChange(services);
            }
            // A renewal is no trigger: on a phone whose clock is weeks ahead, every new token is due for renewal.
            if (hasUserChanged || (current.token === null) !== (previous.token === null)) {
                syncWithServer(services);
            }
        }),
        adapters.networkStatus.subscribeToConnection(isConnected => {
            onlineManager.setOnline(isConnected);
            if (isConnected && !wasConnected) {
                handleReconnection(services);
            }
            wasConnected = isConnected;
        }),
        adapters.appLifecycle.subscribeToForeground(isForeground => {
            focusManager.setFocused(isForeground);
            if (isForeground) {
                backgroundTasks.trackTask(settings.applyLocale());
                syncWithServer(services);
            }
        }),
    ];
    backgroundTasks.trackTask(loadUserData(services));
    syncWithServer(services);

    return () => {
        subscriptions.forEach(unsubscribe => unsubscribe());
        i18n.off('languageChanged', handleLanguageChange);
        downloads.retryTimer.stopTimer();
        services.sync.retryTimer.stopTimer();
    };
}

import type {QueryClient} from '@tanstack/react-query';
import type {i18n as I18n} from 'i18next';
import type {Adapters} from '../adapters/Adapters';
import {createI18n} from '../locales/createI18n';
import {AccountService} from './AccountService';
import {ApiClient} from './ApiClient';
import {AuthService} from './AuthService';
import {BackgroundTasks} from './BackgroundTasks';
import {BookingService} from './BookingService';
import {BookingStore} from './BookingStore';
import {Database} from './Database';
import {DownloadService} from './DownloadService';
import {DraftStore} from './DraftStore';
import {HttpClient} from './HttpClient';
import {LocationService} from './LocationService';
import {NarrationService} from './NarrationService';
import {PaymentService} from './PaymentService';
import {ProgressService} from './ProgressService';
import {ProgressUploader} from './ProgressUploader';
import {createQueryClient} from './queryCache';
import {ReminderService} from './ReminderService';
import {SessionStore} from './SessionStore';
import {SettingsService} from './SettingsService';
import {SignInPrompt} from './SignInPrompt';
import {SubmissionQueue} from './SubmissionQueue';
import {SyncService} from './SyncService';
import {TourFileStore} from './TourFileStore';

export interface Services {
    account: AccountService;
    adapters: Adapters;
    api: ApiClient;
    auth: AuthService;
    backgroundTasks: BackgroundTasks;
    bookings: BookingService;
    bookingStore: BookingStore;
    downloads: DownloadService;
    drafts: DraftStore;
    i18n: I18n;
    location: LocationService;
    narration: NarrationService;
    payments: PaymentService;
    progress: ProgressService;
    queryClient: QueryClient;
    reminders: ReminderService;
    session: SessionStore;
    settings: SettingsService;
    signInPrompt: SignInPrompt;
    sync: SyncService;
    tourFiles: TourFileStore;
}

/** Only constructs. `startServices` restores their state and connects them to the device's events. */
export function createServices(adapters: Adapters): Services {
    const {clock, config, keyValueStore} = adapters;
    const backgroundTasks = new BackgroundTasks(adapters.crashReporter);
    const i18n = createI18n(adapters.deviceLocale.getLocale());
    const settings = new SettingsService(adapters.deviceLocale, i18n, keyValueStore);
    const session = new SessionStore(keyValueStore, adapters.tokenStore);
    const api = new ApiClient(new HttpClient(adapters.httpTransport, config.apiUrl), session);
    const database = new Database(adapters.sqliteDriver);
    const bookingStore = new BookingStore(database, session);
    const bookings = new BookingService(api, bookingStore, session);
    const progressUploader = new ProgressUploader(api, bookingStore, database);
    const submissionQueue = new SubmissionQueue(api, bookings, bookingStore, clock, database);
    const sync = new SyncService(backgroundTasks, keyValueStore, progressUploader, session, submissionQueue);
    const tourFiles = new TourFileStore(api, config.apiUrl, adapters.fileStore);
    const downloads = new DownloadService(api, backgroundTasks, bookingStore, clock, sync, tourFiles);
    const reminders = new ReminderService(bookingStore, clock, i18n, adapters.notificationScheduler, settings);
    const drafts = new DraftStore(keyValueStore);
    const account = new AccountService(
        api,
        backgroundTasks,
        bookings,
        bookingStore,
        clock,
        database,
        downloads,
        drafts,
        session,
        settings,
        sync,
    );
    return {
        account,
        adapters,
        api,
        auth: new AuthService(account, api, adapters.passkeyAuthenticator, session, settings),
        backgroundTasks,
        bookings,
        bookingStore,
        downloads,
        drafts,
        i18n,
        location: new LocationService(adapters.appLifecycle, adapters.locationProvider),
        narration: new NarrationService(adapters.audioPlayer),
        payments: new PaymentService(api, bookingStore),
        progress: new ProgressService(backgroundTasks, bookingStore, clock, downloads, reminders, sync),
        queryClient: createQueryClient(),
        reminders,
        session,
        settings,
        signInPrompt: new SignInPrompt(adapters.navigator, session),
        sync,
        tourFiles,
    };
}

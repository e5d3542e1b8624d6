import {mkdir} from 'node:fs/promises';
import {join} from 'node:path';
import type {Environment} from '../server/src/config';
import type {Services} from '../server/src/createServices';
import {seedDatabase} from './seed/seedDatabase';
import {advanceToTourHours, OffsetClock, setClock} from './server/clocks';
import {createDevApi, type DevApi} from './server/createDevApi';
import {createDatabase, getDevDatabaseUrl} from './server/database';
import {seedIfEmpty, type Seeder} from './server/seeding';
import {startMailDev} from './server/startMailDev';
import {TEST_LOGINS} from './server/testLogins';

/** The server's variables that a developer may set for `npm run dev`. */
const FORWARDED_VARIABLES = [
    'LOG_LEVEL',
    'STRIPE_SECRET_KEY',
    'STRIPE_WEBHOOK_SECRET',
    'PASSKEY_RP_ID',
    'IOS_APP_IDS',
    'ANDROID_PACKAGE_NAME',
    'ANDROID_CERT_FINGERPRINTS',
    'MAP_DIR',
];

export interface DevServerOptions {
    /** Defaults to `DATABASE_URL`, or else to the local `miette_dev` database. */
    databaseUrl?: string;
    /** Holds the media, the map, the e-mails, the clock's offset and the Stripe fake's state. */
    dataDirectory?: string;
    /** The API's address. Defaults to `DEV_HOST`, or else to 127.0.0.1. */
    host?: string;
    /** 0 selects a free port. */
    apiPort?: number;
    /** 0 selects a free port. */
    inboxPort?: number;
    /** Sets the clock, in place of advancing it into the tours' hours. */
    now?: Date | string;
    /** Fills a database without tours. Defaults to the sample content. */
    seed?: Seeder;
}

export interface DevServer extends Pick<DevApi, 'services' | 'clock' | 'inbox' | 'stripeFake' | 'stopServer'> {
    apiUrl: string;
    inboxUrl: string;
    testLogins: typeof TEST_LOGINS;
}

function readForwardedVariables(): Environment {
    if (process.env.STRIPE_SECRET_KEY && !process.env.STRIPE_SECRET_KEY.includes('_test_')) {
        throw new Error('STRIPE_SECRET_KEY must be a test mode key for the dev server');
    }
    return Object.fromEntries(
        FORWARDED_VARIABLES.flatMap(name => (process.env[name] ? [[name, process.env[name]]] : [])),
    );
}

function seedSampleContent(services: Services): Promise<unknown> {
    return seedDatabase(services, {photoDirectory: process.env.SEED_PHOTO_DIR});
}

function createClock(statePath: string, now: DevServerOptions['now']): OffsetClock {
    const clock = new OffsetClock(statePath);
    if (now) {
        setClock(clock, now);
    } else {
        advanceToTourHours(clock);
    }
    return clock;
}

/** Starts the API, its jobs, the Stripe fake and MailDev. On a failure, it stops what it started and rejects. */
export async function startDevServer({
    databaseUrl = getDevDatabaseUrl(),
    dataDirectory = join(__dirname, '../.dev-data'),
    host = process.env.DEV_HOST,
    apiPort = 3000,
    inboxPort = 1080,
    now,
    seed = seedSampleContent,
}: DevServerOptions = {}): Promise<DevServer> {
    const environment = {...readForwardedVariables(), HOST: host, PORT: String(apiPort)};
    // Comes first, so that an unreachable database is reported before anything starts.
    await createDatabase(databaseUrl);
    await mkdir(dataDirectory, {recursive: true});
    const clock = createClock(join(dataDirectory, 'clock-offset-ms'), now);
    const inbox = await startMailDev(inboxPort, join(dataDirectory, 'mail'));

    let api: DevApi | undefined;
    const stopServer = async (): Promise<void> => {
        await api?.stopServer();
        await inbox.stopServer();
    };
    try {
        const stripeStatePath = join(dataDirectory, 'stripe.json');
        api = await createDevApi({databaseUrl, dataDirectory, clock, inbox, environment, stripeStatePath});
        await seedIfEmpty(api.services, seed, process.env.DEV_RESET === '1');
        const apiUrl = await api.startListening();
        await api.jobRunner.startJobs();
        return {...api, apiUrl, inboxUrl: inbox.url, testLogins: TEST_LOGINS, stopServer};
    } catch (error) {
        await stopServer();
        throw error;
    }
}

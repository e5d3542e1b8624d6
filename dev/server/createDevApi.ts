import {mkdir} from 'node:fs/promises';
import type {DestinationStream} from 'pino';
import Stripe from 'stripe';
import {buildServer} from '../../server/src/buildServer';
import {parseConfig, type Environment} from '../../server/src/config';
import {createServices, type Services} from '../../server/src/createServices';
import {connectDatabase} from '../../server/src/database/dataSource';
import type {ApiServer} from '../../server/src/http/ApiServer';
import {createJobs} from '../../server/src/jobs/createJobs';
import {JobRunner} from '../../server/src/jobs/JobRunner';
import {createLogger} from '../../server/src/logger';
import {STRIPE_CLIENT_OPTIONS} from '../../server/src/modules/payments/StripeGateway';
import {createFakeStripeClient, FAKE_SECRET_KEY, StripeFake} from '../stripe-fake/StripeFake';
import type {AdjustableClock} from './clocks';
import {createDatabase} from './database';
import {createDevEnvironment} from './devConfig';
import {registerDevRoutes} from './devRoutes';
import type {Inbox} from './Inbox';

export interface DevApiOptions {
    databaseUrl: string;
    /** Holds `MEDIA_DIR` and `MAP_DIR`. */
    dataDirectory: string;
    clock: AdjustableClock;
    inbox: Inbox;
    /** Overrides the server's dev configuration. With its own `STRIPE_SECRET_KEY`, the server calls the real Stripe. */
    environment?: Environment;
    /** The file in which the Stripe fake keeps its state. */
    stripeStatePath?: string;
    /** The Stripe fake that the server calls in place of its own, so that several processes can share one. */
    stripeUrl?: string;
    logDestination?: DestinationStream;
}

/** The real server on a migrated database, with stand-ins for Stripe, SMTP and the clock. */
export interface DevApi {
    server: ApiServer;
    services: Services;
    jobRunner: JobRunner;
    clock: AdjustableClock;
    inbox: Inbox;
    stripeFake: StripeFake;
    /** Listens without starting the jobs, and returns the API's URL. */
    startListening(): Promise<string>;
    stopServer(): Promise<void>;
}

export async function createDevApi(options: DevApiOptions): Promise<DevApi> {
    const {databaseUrl, dataDirectory, clock, inbox} = options;
    const config = parseConfig({...createDevEnvironment(databaseUrl, dataDirectory), ...options.environment});
    await createDatabase(databaseUrl);
    const dataSource = await connectDatabase(databaseUrl);
    await dataSource.runMigrations();
    await mkdir(config.MEDIA_DIR, {recursive: true});
    await mkdir(config.MAP_DIR, {recursive: true});

    const stripeFake = new StripeFake(options.stripeStatePath);
    await stripeFake.startServer();
    const stripe =
        config.STRIPE_SECRET_KEY === FAKE_SECRET_KEY
            ? createFakeStripeClient(options.stripeUrl ?? stripeFake.url)
            : new Stripe(config.STRIPE_SECRET_KEY, STRIPE_CLIENT_OPTIONS);

    const logger = createLogger(config.LOG_LEVEL, options.logDestination);
    const services = createServices({config, dataSource, stripe, mailTransport: inbox.transport, clock, logger});
    const server = buildServer(services);
    const jobRunner = new JobRunner(dataSource, logger, createJobs(services));
    const devApi: DevApi = {
        server,
        services,
        jobRunner,
        clock,
        inbox,
        stripeFake,
        startListening: async () => {
            const apiUrl = await server.listen({host: config.HOST, port: config.PORT});
            stripeFake.webhooks.endpointUrls.push(`${apiUrl}/webhooks/stripe`);
            return apiUrl;
        },
        stopServer: async () => {
            await Promise.all([server.close(), jobRunner.stopJobs()]);
            await stripeFake.stopServer();
            await dataSource.destroy();
        },
    };
    registerDevRoutes(devApi);
    return devApi;
}

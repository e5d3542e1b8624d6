import closeWithGrace from 'close-with-grace';
import {mkdir} from 'node:fs/promises';
import Stripe from 'stripe';
import {buildServer} from './buildServer';
import {systemClock} from './Clock';
import {parseConfig} from './config';
import {createServices} from './createServices';
import {connectDatabase} from './database/dataSource';
import {exitWithError} from './exitWithError';
import {createJobs} from './jobs/createJobs';
import {JobRunner} from './jobs/JobRunner';
import {createLogger} from './logger';
import {createSmtpTransport} from './modules/email/Mailer';
import {STRIPE_CLIENT_OPTIONS} from './modules/payments/StripeGateway';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function startServer(): Promise<void> {
    const config = parseConfig(process.env);
    const logger = createLogger(config.LOG_LEVEL);
    const dataSource = await connectDatabase(config.DATABASE_URL);
    if (await dataSource.showMigrations()) {
        throw new Error('The database at DATABASE_URL has pending migrations. Run `npm run migrate -w server`.');
    }
    await mkdir(config.MEDIA_DIR, {recursive: true});

    const services = createServices({
        config,
        dataSource,
        stripe: new Stripe(config.STRIPE_SECRET_KEY, STRIPE_CLIENT_OPTIONS),
        mailTransport: createSmtpTransport(config.SMTP_URL),
        clock: systemClock,
        logger,
    });
    const server = buildServer(services);
    const jobRunner = new JobRunner(dataSource, logger, createJobs(services));

    closeWithGrace({delay: SHUTDOWN_TIMEOUT_MS, logger}, async ({signal, err}) => {
        if (err) {
            logger.error({err}, 'uncaught error');
        }
        logger.info({signal}, 'shutting down');
        await Promise.all([server.close(), jobRunner.stopJobs()]);
        await dataSource.destroy();
    });
    await jobRunner.startJobs();
    await server.listen({host: config.HOST, port: config.PORT});
}

startServer().catch(exitWithError);

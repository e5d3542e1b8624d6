import {emailSchema} from '@miette/domain';
import {z} from 'zod';
import {createJobs} from '../../server/src/jobs/createJobs';
import {STRIPE_OUTAGES} from '../stripe-fake/StripeFake';
import type {TemporaryApi} from './createTemporaryApi';

const faultsSchema = z.object({
    stripeOutage: z.enum(STRIPE_OUTAGES).default('none'),
    refundOutcome: z.enum(['succeeded', 'pending', 'failed', 'refused']).default('succeeded'),
    areWebhooksDropped: z.boolean().default(false),
    isSmtpDown: z.boolean().default(false),
});
export type Faults = z.input<typeof faultsSchema>;

/** The routes through which `spawnServer` controls its child process. */
export function registerTestRoutes({server, services, inbox, stripeFake}: TemporaryApi): void {
    server.post(
        '/dev/sessions',
        {schema: {body: z.object({email: emailSchema, kind: z.enum(['app', 'operator'])})}},
        async ({body}) =>
            services.sessions.createSession(await services.accounts.findOrCreateUser(body.email, 'en'), body.kind),
    );

    server.get('/dev/emails', async () => {
        await services.outbox.sendPendingEmails();
        return inbox.listEmails();
    });

    server.post('/dev/jobs', async () => {
        // The outbox job is the first, and must run after the jobs that queue e-mail.
        for (const job of createJobs(services).reverse()) {
            await job.run();
        }
        return {};
    });

    server.post('/dev/faults', {schema: {body: faultsSchema}}, ({body}) => {
        stripeFake.outage = body.stripeOutage;
        stripeFake.account.refundOutcome = body.refundOutcome;
        stripeFake.webhooks.isHolding = body.areWebhooksDropped;
        inbox.isAvailable = !body.isSmtpDown;
        return body;
    });
}

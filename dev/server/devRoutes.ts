import {emailSchema} from '@miette/domain';
import {z} from 'zod';
import {requireRecord} from '../../server/src/ApiError';
import {PAYMENT_OUTCOMES} from '../stripe-fake/StripeAccount';
import type {DevApi} from './createDevApi';
import {findSignInCode} from './Inbox';

export function registerDevRoutes({server, services, clock, inbox, stripeFake}: DevApi): void {
    server.get('/dev/clock', () => ({offsetMs: clock.getOffsetMs()}));

    server.post('/dev/clock', {schema: {body: z.object({advanceMs: z.number().min(0)})}}, ({body}) => {
        clock.advanceClock(Math.round(body.advanceMs));
        services.catalogueCache.clearEntries();
        return {offsetMs: clock.getOffsetMs()};
    });

    server.post(
        '/dev/payments',
        {schema: {body: z.object({paymentClientSecret: z.string(), outcome: z.enum(PAYMENT_OUTCOMES)})}},
        ({body}) => ({status: stripeFake.account.attemptPayment(body.paymentClientSecret, body.outcome).status}),
    );

    server.get('/dev/sign-in-code', {schema: {querystring: z.object({email: emailSchema})}}, async ({query}) => ({
        code: requireRecord(await findSignInCode(inbox, query.email), `a sign-in code for ${query.email}`),
    }));
}

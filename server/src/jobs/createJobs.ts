import type {Services} from '../createServices';
import {MS_PER_HOUR} from '../durations';
import {createOperatorJobs} from '../modules/operator';
import type {Job} from './JobRunner';

export function createJobs(services: Services): Job[] {
    const {outbox, passkeys, payments, refunds, sessions, signInCodes} = services;
    return [
        {name: 'sendPendingEmails', intervalMs: 1000, run: () => outbox.sendPendingEmails()},
        {name: 'submitPendingRefunds', intervalMs: 2000, run: () => refunds.submitPendingRefunds()},
        {name: 'cancelUnpaidBookings', intervalMs: 2000, run: () => payments.cancelUnpaidBookings()},
        {
            name: 'deleteExpiredRecords',
            intervalMs: MS_PER_HOUR,
            run: async () => {
                await sessions.deleteExpiredSessions();
                await signInCodes.deleteExpiredStates();
                await passkeys.deleteExpiredChallenges();
                await outbox.deleteOldEmails();
            },
        },
        ...createOperatorJobs(services),
    ];
}

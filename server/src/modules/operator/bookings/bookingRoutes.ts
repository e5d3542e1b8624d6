import {idParamsSchema} from '@miette/domain';
import {
    bookingDetailSchema,
    bookingListQuerySchema,
    bookingSummarySchema,
    createListSchema,
    dateChangeRequestSchema,
    refundRequestSchema,
    refundSchema,
} from '@miette/domain/operator';
import {ApiError} from '../../../ApiError';
import type {Services} from '../../../createServices';
import {runTransaction} from '../../../database/queries';
import {NO_CONTENT, type ApiServer} from '../../../http/ApiServer';
import {serializeCreatedAt} from '../timestamps';
import {BookingFinder} from './BookingFinder';
import {DateChangeService} from './DateChangeService';

export function registerOperatorBookingRoutes(scope: ApiServer, {dataSource, clock, outbox, refunds}: Services): void {
    const finder = new BookingFinder(dataSource, clock);
    const dateChanges = new DateChangeService(dataSource, clock, outbox);

    scope.get(
        '/bookings',
        {
            schema: {
                summary: 'Search bookings',
                querystring: bookingListQuerySchema,
                response: {200: createListSchema(bookingSummarySchema)},
            },
        },
        ({query}) => finder.listBookings(query),
    );

    scope.get(
        '/bookings/:id',
        {
            schema: {
                summary: 'Get a booking with its progress and history',
                params: idParamsSchema,
                response: {200: bookingDetailSchema},
            },
        },
        ({params}) => finder.getBooking(params.id),
    );

    scope.post(
        '/bookings/:id/date-changes',
        {
            schema: {
                summary: 'Move a booking to another date',
                params: idParamsSchema,
                body: dateChangeRequestSchema,
                response: NO_CONTENT,
            },
        },
        async ({params, body, caller}, reply) => {
            await dateChanges.changeDate(params.id, body.date, caller.user.email);
            return reply.code(204).send();
        },
    );

    scope.post(
        '/bookings/:id/refunds',
        {
            schema: {
                summary: 'Refund a booking fully or partly',
                params: idParamsSchema,
                body: refundRequestSchema,
                response: {201: refundSchema},
            },
        },
        async ({params, body, caller}, reply) => {
            const refund = await runTransaction(dataSource, manager =>
                refunds.requestRefund(manager, {...body, bookingId: params.id, requestedBy: caller.user.email}),
            );
            if (refund.amountCents !== body.amountCents) {
                throw new ApiError('idempotency_key_reused', `idempotencyKey has refunded ${refund.amountCents} cents`);
            }
            return reply.code(201).send(serializeCreatedAt(refund));
        },
    );
}

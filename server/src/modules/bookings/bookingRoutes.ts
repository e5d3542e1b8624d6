import {
    bookingPageSchema,
    bookingPaymentSchema,
    bookingRequestSchema,
    bookingSchema,
    idempotencyKeySchema,
    idParamsSchema,
    pageQuerySchema,
    tourContentSchema,
} from '@miette/domain';
import {z} from 'zod';
import type {Services} from '../../createServices';
import type {ApiServer} from '../../http/ApiServer';
import type {Caller} from '../auth/SessionService';
import type {OwnBookingKey} from './bookingQueries';

function getBookingKey({params, caller}: {params: {id: string}; caller: Caller}): OwnBookingKey {
    return {id: params.id, userId: caller.user.id};
}

export function registerBookingRoutes(scope: ApiServer, {bookings, checkout, content}: Services): void {
    const params = idParamsSchema;

    scope.post(
        '/bookings',
        {
            schema: {
                summary: 'Create a booking and its PaymentIntent',
                headers: z.object({'idempotency-key': idempotencyKeySchema}),
                body: bookingRequestSchema,
                response: {201: bookingPaymentSchema},
            },
        },
        async ({caller, headers, body}, reply) => {
            const key = {userId: caller.user.id, idempotencyKey: headers['idempotency-key']};
            const payment = await checkout.createBooking(key, body);
            return reply.code(201).send(payment);
        },
    );

    scope.get(
        '/bookings',
        {
            schema: {
                summary: "List the caller's bookings",
                querystring: pageQuerySchema,
                response: {200: bookingPageSchema},
            },
        },
        ({caller, query}) => bookings.listBookings(caller.user.id, query.cursor),
    );

    scope.get('/bookings/:id', {schema: {summary: 'Get a booking', params, response: {200: bookingSchema}}}, request =>
        bookings.getBooking(getBookingKey(request)),
    );

    scope.post(
        '/bookings/:id/payment',
        {schema: {summary: "Resume a pending booking's payment", params, response: {200: bookingPaymentSchema}}},
        request => checkout.resumePayment(getBookingKey(request)),
    );

    scope.get(
        '/bookings/:id/content',
        {schema: {summary: "Get a paid booking's stops, route and files", params, response: {200: tourContentSchema}}},
        request => content.getContent(getBookingKey(request)),
    );

    scope.post(
        '/bookings/:id/start',
        {schema: {summary: 'Start a booked tour', params, response: {200: bookingSchema}}},
        request => bookings.startBooking(getBookingKey(request)),
    );
}

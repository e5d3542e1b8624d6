import * as domain from '@miette/domain';
import type {z} from 'zod';
import type {JsonResponse} from './faults';
import type {Fixtures} from './fixtures';
import {createPasskeyCreationOptions, PASSKEY_REQUEST_OPTIONS} from './passkeyFixtures';
import {createFixtureId} from './stopFixtures';

const TOKEN_LIFETIME_SEC = 30 * 24 * 3600;
const NO_CONTENT: JsonResponse = {status: 204};

export interface RouteRequest {
    /** The UUID that the route's `:id` matched. */
    id: string | undefined;
    query: Partial<Record<string, string | string[]>>;
    body: Record<string, unknown>;
}

type RouteHandler = (fixtures: Fixtures, request: RouteRequest) => JsonResponse;

export function createErrorResponse(code: domain.ErrorCode, message: string): JsonResponse {
    return {status: domain.ERROR_STATUS[code], body: {code, message}};
}

/** Throws when `body` does not match `schema`, and drops the fields that the real API does not send. */
function createResponse(schema: z.ZodType, body: unknown, status = 200): JsonResponse {
    return body === undefined
        ? createErrorResponse('not_found', 'No fixture matches the request')
        : {status, body: schema.parse(body)};
}

function createPageResponse(schema: z.ZodType, items: unknown[]): JsonResponse {
    return createResponse(schema, {items, nextCursor: null});
}

function findById<Item extends {id: string}>(items: Item[], id: unknown): Item | undefined {
    return items.find(item => item.id === id);
}

function createSessionResponse({user}: Fixtures): JsonResponse {
    const iat = Date.now() / 1000;
    const segments = [{alg: 'none'}, {sub: user.id, iat, exp: iat + TOKEN_LIFETIME_SEC}].map(segment =>
        Buffer.from(JSON.stringify(segment)).toString('base64url'),
    );
    return createResponse(domain.sessionSchema, {token: `${segments.join('.')}.`, user});
}

function createPaymentResponse(booking: domain.Booking | undefined, status: number): JsonResponse {
    const payment = booking && {
        booking: {...booking, status: 'pending_payment', paidAt: null},
        paymentClientSecret: 'pi_fixture_secret',
    };
    return createResponse(domain.bookingPaymentSchema, payment, status);
}

function createBookingResponse({bookings}: Fixtures, {id}: RouteRequest): JsonResponse {
    return createResponse(domain.bookingSchema, findById(bookings, id));
}

/** Stores what it is sent, because the app replaces its synced progress with the response. */
function createSyncResponse({bookings, progressByBookingId}: Fixtures, {body}: RouteRequest): JsonResponse {
    const request = domain.syncRequestSchema.parse(body);
    const booking = findById(bookings, request.bookingId);
    const progress = (progressByBookingId[request.bookingId] ??= []);
    progress.push(...request.progress.filter(row => !progress.some(({stopId}) => stopId === row.stopId)));
    if (booking) {
        booking.startedAt ??= request.startedAt;
        booking.lastStopOpenedAt ??= request.lastStopOpenedAt;
    }
    return createResponse(domain.syncResponseSchema, booking && {booking, progress});
}

function createReviewResponse({bookings}: Fixtures, {body}: RouteRequest): JsonResponse {
    const booking = findById(bookings, body.bookingId);
    const review = booking && {
        ...body,
        id: createFixtureId(4),
        tourId: booking.tourId,
        status: 'pending',
        rejectionReason: null,
        createdAt: booking.createdAt,
    };
    return createResponse(domain.ownReviewSchema, review, 201);
}

/** A read returns fixtures. Only `POST /progress/sync` changes them. */
export const ROUTES: Partial<Record<string, RouteHandler>> = {
    'GET /tours': ({tours}) => createResponse(domain.tourListSchema, tours),
    'GET /tours/:id': ({tours}, {id}) => createResponse(domain.tourDetailSchema, findById(tours, id)),
    'GET /tours/:id/availability': ({availability}) => createResponse(domain.availabilityListSchema, availability),
    'GET /tours/:id/reviews': ({reviews}) => createPageResponse(domain.reviewPageSchema, reviews),
    'GET /posts': ({posts}, {query}) =>
        createPageResponse(
            domain.blogPageSchema,
            posts.filter(post => post.locale === query.locale),
        ),
    'GET /posts/:id': ({posts}, {id}) => createResponse(domain.blogPostSchema, findById(posts, id)),
    'GET /credits': ({credits}) => createResponse(domain.creditListSchema, credits),
    'POST /auth/code/request': () => NO_CONTENT,
    'POST /auth/code/verify': createSessionResponse,
    'POST /auth/token/renew': createSessionResponse,
    'POST /auth/sign-out': () => NO_CONTENT,
    'POST /auth/passkey/register/options': ({user}) =>
        createResponse(domain.passkeyCreationOptionsSchema, createPasskeyCreationOptions(user)),
    'POST /auth/passkey/register/verify': ({user}) =>
        createResponse(domain.passkeySchema, {id: createFixtureId(5), createdAt: user.createdAt, lastUsedAt: null}),
    'POST /auth/passkey/sign-in/options': () =>
        createResponse(domain.passkeyRequestOptionsSchema, PASSKEY_REQUEST_OPTIONS),
    'POST /auth/passkey/sign-in/verify': createSessionResponse,
    'PATCH /me': ({user}, {body}) => createResponse(domain.userSchema, {...user, ...body}),
    'DELETE /me': () => NO_CONTENT,
    'GET /me/passkeys': ({passkeys}) => createResponse(domain.passkeyListSchema, passkeys),
    'DELETE /me/passkeys/:id': () => NO_CONTENT,
    'POST /bookings': ({bookings}) => createPaymentResponse(bookings.at(0), 201),
    'POST /bookings/:id/payment': ({bookings}, {id}) => createPaymentResponse(findById(bookings, id), 200),
    'GET /bookings': ({bookings}) => createPageResponse(domain.bookingPageSchema, bookings),
    'GET /bookings/:id': createBookingResponse,
    'POST /bookings/:id/start': createBookingResponse,
    'GET /bookings/:id/content': ({content}) => createResponse(domain.tourContentSchema, content),
    'POST /progress/sync': createSyncResponse,
    'POST /reviews': createReviewResponse,
    'POST /contact': () => NO_CONTENT,
    'POST /dev/payments': () => NO_CONTENT,
};

import type {Booking} from '@miette/domain';
import type {EditableTour} from '@miette/domain/operator';
import {createConnection, type RowDataPacket} from 'mysql2/promise';
import {randomUUID} from 'node:crypto';
import type {TestServer} from './testServer';

export async function sendOperatorRequest(server: TestServer, method: string, path: string, body?: object) {
    const {token} = await server.process.signInOperator();
    const response = await fetch(`${server.apiUrl}/operator${path}`, {
        method,
        headers: {Authorization: `Bearer ${token}`, ...(body && {'Content-Type': 'application/json'})},
        body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
        throw new Error(`${method} /operator${path} returned ${response.status}: ${text}`);
    }
    return text === '' ? null : JSON.parse(text);
}

/** Returns the id of a copy of the fixture tour, which a test may change without affecting the others. */
export async function copyTour(server: TestServer): Promise<string> {
    const tour: EditableTour = await sendOperatorRequest(server, 'GET', `/tours/${server.tourId}`);
    const stops = tour.stops.map(stop => ({...stop, id: null}));
    return (await sendOperatorRequest(server, 'POST', '/tours', {...tour, stops})).id;
}

/** Saving increments the tour's `contentVersion`. */
export async function editTour(server: TestServer, tourId: string, changeTour?: (tour: EditableTour) => void) {
    const tour: EditableTour = await sendOperatorRequest(server, 'GET', `/tours/${tourId}`);
    changeTour?.(tour);
    await sendOperatorRequest(server, 'PUT', `/tours/${tourId}`, tour);
}

/** Moves the tour's second stop to a new shop, whose id it returns. */
export async function replaceShop(server: TestServer, tourId: string, name: string): Promise<string> {
    const shopInput = {name, email: 'shop@example.com', ratePerPortionCents: 300};
    const shop = await sendOperatorRequest(server, 'POST', '/shops', shopInput);
    await editTour(server, tourId, tour => {
        Object.assign(tour.stops[1], {shopId: shop.id, name: {en: name, fr: name}, photoIds: []});
    });
    return shop.id;
}

export function refundBooking(server: TestServer, {id, totalCents}: Booking, amountCents = totalCents) {
    return sendOperatorRequest(server, 'POST', `/bookings/${id}/refunds`, {idempotencyKey: randomUUID(), amountCents});
}

export function moveBooking(server: TestServer, bookingId: string, date: string) {
    return sendOperatorRequest(server, 'POST', `/bookings/${bookingId}/date-changes`, {date});
}

export async function queryServerRows(server: TestServer, sql: string, parameters: string[]) {
    const connection = await createConnection({uri: server.process.databaseUrl, timezone: 'Z'});
    try {
        return (await connection.query<RowDataPacket[]>(sql, parameters))[0];
    } finally {
        await connection.end();
    }
}

/** Returns the rows from which shops are paid, oldest first. */
export async function listRedemptions(server: TestServer, bookingId: string) {
    const sql = 'SELECT stopId, redeemedAt, anomalyReason FROM redemptions WHERE bookingId = ? ORDER BY redeemedAt';
    const rows = await queryServerRows(server, sql, [bookingId]);
    return rows.map(({stopId, redeemedAt, anomalyReason}) => ({
        stopId,
        redeemedAt: redeemedAt.toISOString(),
        anomalyReason,
    }));
}

import {calculateTotalCents, type Session} from '@miette/domain';
import {randomUUID} from 'node:crypto';
import {FakePaymentSheet} from '../../dev/stand-ins/FakePaymentSheet';
import {createServices} from '../../src/services/createServices';
import {SessionStore} from '../../src/services/SessionStore';
import {createMockNavigator} from './AppProcess';
import {FakePhone} from './FakePhone';
import {killServices, launchServices} from './launchServices';
import type {TestServer} from './testServer';

export type Customer = Awaited<ReturnType<typeof createCustomer>>;

export interface BookingOptions {
    /** Defaults to a new customer. */
    customer?: Customer;
    /** Defaults to today. */
    date?: string;
    partySize?: number;
    tourId?: string;
}

/** Returns a signed-out phone on the server's clock. */
export function createPhone(server: TestServer) {
    return new FakePhone(server.apiUrl, server.clock);
}

async function createApiClient(server: TestServer, session: Session) {
    const services = createServices(createPhone(server).createAdapters(createMockNavigator()));
    await services.session.saveSession(session);
    return services.api;
}

/**
 * Returns a signed-in `phone` on which the app is not running, and an `api` client with the same session that is
 * always online. An existing customer's `email` gives that customer's second phone.
 */
export async function createCustomer(server: TestServer, email = `${randomUUID()}@example.com`) {
    const session = await server.process.signInCustomer(email);
    const phone = createPhone(server);
    await new SessionStore(phone.keyValueStore, phone.tokenStore).saveSession(session);
    return {api: await createApiClient(server, session), email, phone, user: session.user};
}

/** The booking exists only on the server. */
export async function createPendingBooking(server: TestServer, options: BookingOptions = {}) {
    const {date = server.getDate(), partySize = 2, tourId = server.tourId} = options;
    const customer = options.customer ?? (await createCustomer(server));
    const tour = await customer.api.getTour(tourId);
    const expectedTotalCents = calculateTotalCents(tour.priceTiers, partySize);
    const {booking, paymentClientSecret} = await customer.api.createBooking(
        {tourId, date, partySize, expectedTotalCents, acknowledgedAllergens: tour.allergens},
        randomUUID(),
    );
    return {...customer, bookingId: booking.id, booking, paymentClientSecret: paymentClientSecret!};
}

/** The booking exists only on the server; the app downloads it when it next launches online. */
export async function createPaidBooking(server: TestServer, options?: BookingOptions) {
    const pending = await createPendingBooking(server, options);
    const {api, bookingId, paymentClientSecret} = pending;
    await new FakePaymentSheet(server.apiUrl, async () => 'succeeded').presentPayment(paymentClientSecret);
    const booking = await api.getBooking(bookingId);
    const {stops} = await api.getContent(bookingId);
    return {...pending, booking, stops, foodStops: stops.filter(stop => stop.type === 'food')};
}

export async function createDownloadedBooking(server: TestServer, options?: BookingOptions) {
    const paid = await createPaidBooking(server, options);
    const {bookingStore} = await launchServices(paid.phone);
    expect(bookingStore.getBooking(paid.bookingId).fileState).toBe('verified');
    killServices(paid.phone);
    return paid;
}

/** The booking is downloaded, and its start is synced. */
export async function createStartedBooking(server: TestServer, options?: BookingOptions) {
    const paid = await createPaidBooking(server, options);
    const {backgroundTasks, progress} = await launchServices(paid.phone);
    await progress.startTour(paid.bookingId);
    await backgroundTasks.waitUntilIdle();
    killServices(paid.phone);
    return paid;
}

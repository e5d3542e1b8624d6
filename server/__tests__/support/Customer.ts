import type {Booking, BookingRequest, Session, StopProgress, SyncRequest, User} from '@miette/domain';
import {randomUUID} from 'node:crypto';
import {ApiClient} from './ApiClient';
import type {TestServer} from './TestServer';

export class Customer extends ApiClient {
    readonly user: User;

    constructor(
        private readonly server: TestServer,
        session: Session,
    ) {
        super(server.api.server, session.token);
        this.user = session.user;
    }

    /** Requests the fixture's tour for two people on 14 June 2027, unless `changes` says otherwise. */
    requestBooking(
        changes: Partial<Record<keyof BookingRequest, unknown>> = {},
        idempotencyKey: string = randomUUID(),
    ) {
        const request = {
            tourId: this.server.tour.id,
            date: '2027-06-14',
            partySize: 2,
            expectedTotalCents: 7000,
            acknowledgedAllergens: ['gluten', 'milk', 'nuts'],
            ...changes,
        };
        return this.post('/bookings', request, {'idempotency-key': idempotencyKey});
    }

    async createPendingBooking(
        changes: Partial<BookingRequest> = {},
    ): Promise<{booking: Booking; paymentClientSecret: string}> {
        const response = await this.requestBooking(changes);
        expect(response.body).toHaveProperty('booking.status', 'pending_payment');
        return response.body;
    }

    async createPaidBooking(changes: Partial<BookingRequest> = {}): Promise<Booking> {
        const {booking, paymentClientSecret} = await this.createPendingBooking(changes);
        this.server.stripeFake.account.attemptPayment(paymentClientSecret, 'succeeded');
        await this.server.deliverWebhooks();
        return this.getBooking(booking.id);
    }

    async getBooking(bookingId: string): Promise<Booking> {
        return (await this.get(`/bookings/${bookingId}`)).body;
    }

    syncProgress(bookingId: string, progress: StopProgress[], fields: Partial<SyncRequest> = {}) {
        return this.post('/progress/sync', {bookingId, progress, ...fields});
    }
}

import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import type {SpawnedServer} from '../../dev/testing/spawnServer';

/** Opens the back office in a page, and arranges data through the API. */
export class BackOffice {
    constructor(readonly server: SpawnedServer) {}

    /** Starts from a stored session, because an address gets only five sign-in codes an hour. */
    async openScreen(page: Page, path: string, operatorEmail?: string) {
        const session = await this.server.signInOperator(operatorEmail);
        const storedState = JSON.stringify({state: {session}, version: 0});
        await page.addInitScript(value => localStorage.setItem('miette.session', value), storedState);
        await page.clock.setSystemTime(this.server.getNow());
        await page.goto(`${this.server.apiUrl}/admin/#${path}`);
        return session;
    }

    async sendRequest(token: string, path: string, body?: object, method = body ? 'POST' : 'GET') {
        const response = await fetch(this.server.apiUrl + path, {
            method,
            headers: {
                authorization: `Bearer ${token}`,
                'content-type': 'application/json',
                'idempotency-key': randomUUID(),
            },
            body: JSON.stringify(body),
        });
        if (!response.ok) {
            throw new Error(`${path} returned ${response.status}: ${await response.text()}`);
        }
        return response.status === 204 ? null : response.json();
    }

    async sendOperatorRequest(path: string, body?: object, method?: string) {
        return this.sendRequest((await this.server.signInOperator()).token, `/operator${path}`, body, method);
    }

    async getPublicJson(path: string) {
        return (await fetch(this.server.apiUrl + path)).json();
    }

    /** Saves a copy of the fixture's tour. */
    async createTour(changes = {}) {
        const tour = await this.sendOperatorRequest(`/tours/${this.server.tourId}`);
        return this.sendOperatorRequest('/tours', {
            ...tour,
            ...changes,
            stops: tour.stops.map(stop => ({...stop, id: null})),
        });
    }

    /** Books for two people at €70.00 as a new customer, whose `token` is returned with the booking. */
    async createPaidBooking(changes = {}) {
        const {token, user} = await this.server.signInCustomer(`${randomUUID()}@miette.test`);
        const {booking, paymentClientSecret} = await this.sendRequest(token, '/bookings', {
            tourId: this.server.tourId,
            date: '2027-06-14',
            partySize: 2,
            expectedTotalCents: 7000,
            acknowledgedAllergens: ['gluten', 'milk', 'nuts'],
            ...changes,
        });
        await this.sendRequest(token, '/dev/payments', {paymentClientSecret, outcome: 'succeeded'});
        return {...(await this.getBooking({id: booking.id, token})), token, email: user.email};
    }

    getBooking({id, token}) {
        return this.sendRequest(token, `/bookings/${id}`);
    }

    async listEmailSubjects(recipient: string) {
        return (await this.server.listEmails()).filter(email => email.to === recipient).map(email => email.subject);
    }
}

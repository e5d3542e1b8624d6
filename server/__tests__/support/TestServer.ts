import type {TourInput} from '@miette/domain/operator';
import {randomUUID} from 'node:crypto';
import {FrozenClock, setClock} from '../../../dev/server/clocks';
import {findSignInCode, type ReceivedEmail} from '../../../dev/server/Inbox';
import {TEST_LOGINS} from '../../../dev/server/testLogins';
import {createTemporaryApi, DEFAULT_TEST_NOW, type TemporaryApi} from '../../../dev/testing/createTemporaryApi';
import {seedFixture} from '../../../dev/testing/seedFixture';
import type {Environment} from '../../src/config';
import {createJobs} from '../../src/jobs/createJobs';
import type {EditableTour} from '../../src/modules/tours/TourEditor';
import {ApiClient} from './ApiClient';
import {Customer} from './Customer';

/** The real server in this process. Jobs run and webhooks arrive only when a test asks for them. */
export class TestServer {
    api!: TemporaryApi;
    apiUrl!: string;
    /** The fixture: open 10:00–18:00 in Paris, with a heritage stop, two food stops and a quiz. */
    tour!: EditableTour;
    /** A client without a token. */
    visitor!: ApiClient;
    readonly logLines: string[] = [];

    get services() {
        return this.api.services;
    }

    get stripeFake() {
        return this.api.stripeFake;
    }

    async startServer(environment: Environment): Promise<void> {
        this.api = await createTemporaryApi({
            clock: new FrozenClock(),
            environment: {LOG_LEVEL: 'info', ...environment},
            logDestination: {write: line => this.logLines.push(line)},
        });
        this.resetStandIns();
        this.tour = await seedFixture(this.services);
        this.apiUrl = await this.api.startListening();
        this.visitor = new ApiClient(this.api.server);
    }

    resetStandIns(): void {
        this.setClock(DEFAULT_TEST_NOW);
        this.api.inbox.isAvailable = true;
        this.stripeFake.outage = 'none';
        this.stripeFake.account.refundOutcome = 'succeeded';
        this.stripeFake.webhooks.isHolding = true;
        this.stripeFake.webhooks.takeHeldEvents();
    }

    setClock(now: string): void {
        setClock(this.api.clock, now);
        this.services.catalogueCache.clearEntries();
    }

    advanceClock(durationMs: number): void {
        this.api.clock.advanceClock(durationMs);
        this.services.catalogueCache.clearEntries();
    }

    async signInCustomer(email = createEmailAddress()): Promise<Customer> {
        const user = await this.services.accounts.findOrCreateUser(email, 'en');
        return new Customer(this, await this.services.sessions.createSession(user, 'app'));
    }

    async signInOperator(email = TEST_LOGINS.operatorEmail): Promise<ApiClient> {
        const user = await this.services.accounts.findOrCreateUser(email, 'en');
        const {token} = await this.services.sessions.createSession(user, 'operator');
        return this.createClient(token);
    }

    createClient(token: string): ApiClient {
        return new ApiClient(this.api.server, token);
    }

    /** Saves a copy of the fixture, for a test that changes its tour. */
    async createTour(changes: Partial<TourInput> = {}): Promise<EditableTour> {
        const input = {...this.tour, ...changes};
        const tour = await this.services.tourEditor.createTour({
            ...input,
            stops: input.stops.map(stop => ({...stop, id: null})),
        });
        this.services.catalogueCache.clearEntries();
        return tour;
    }

    async updateTour(tour: EditableTour, changes: Partial<TourInput>): Promise<EditableTour> {
        const updatedTour = await this.services.tourEditor.updateTour(tour.id, {...tour, ...changes}, tour.revision);
        this.services.catalogueCache.clearEntries();
        return updatedTour;
    }

    refundBooking(bookingId: string, amountCents: number | null = null, idempotencyKey: string | null = null) {
        const request = {bookingId, amountCents, idempotencyKey, requestedBy: TEST_LOGINS.operatorEmail};
        return this.services.dataSource.transaction(manager => this.services.refunds.requestRefund(manager, request));
    }

    approveReview(reviewId: string) {
        const moderatedBy = TEST_LOGINS.operatorEmail;
        return this.services.reviews.moderateReview(reviewId, {status: 'approved', rejectionReason: null, moderatedBy});
    }

    /** Delivers `events` in order; by default, those that Stripe has emitted since the last call. */
    async deliverWebhooks(events = this.stripeFake.webhooks.takeHeldEvents()): Promise<void> {
        for (const event of events) {
            expect(await this.stripeFake.webhooks.deliverEvent(event)).toBe(204);
        }
    }

    runJob(name: string): Promise<void> {
        return createJobs(this.services)
            .find(job => job.name === name)!
            .run();
    }

    /** Sends the queued e-mails, and returns those that `recipient` has received with `subjectPart` in the subject. */
    async listEmails(recipient: string, subjectPart = ''): Promise<ReceivedEmail[]> {
        let emails = await this.api.inbox.listEmails();
        for (let previousCount = -1; emails.length > previousCount; emails = await this.api.inbox.listEmails()) {
            previousCount = emails.length;
            await this.runJob('sendPendingEmails');
        }
        return emails.filter(({to, subject}) => to === recipient && subject.includes(subjectPart));
    }

    /** Reads the stored status without the check of the PaymentIntent that the API's reads make. */
    async readStoredStatus(bookingId: string): Promise<string> {
        const [{status}] = await this.queryRows('SELECT status FROM bookings WHERE id = ?', [bookingId]);
        return status;
    }

    /** Requests a sign-in code and returns it from the inbox. */
    async requestCode(email: string, locale = 'en'): Promise<string | undefined> {
        expect((await this.visitor.post('/auth/code/request', {email, locale})).status).toBe(204);
        return findSignInCode(this.api.inbox, email);
    }

    queryRows(sql: string, parameters: unknown[] = []) {
        return this.services.dataSource.query(sql, parameters);
    }
}

export function createEmailAddress(): string {
    return `${randomUUID()}@miette.test`;
}

/** Shares one server and database between the tests of a file, and resets the clock and the faults before each. */
export function setUpTestServer(environment: Environment = {}): TestServer {
    const server = new TestServer();
    beforeAll(() => server.startServer(environment));
    beforeEach(() => server.resetStandIns());
    afterEach(() => jest.restoreAllMocks());
    afterAll(() => server.api.stopServer());
    return server;
}

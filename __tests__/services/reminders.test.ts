import type {Services} from '../../src/services/createServices';
import {refundBooking} from '../support/backOffice';
import {createCustomer, createPhone} from '../support/customers';
import type {FakePhone} from '../support/FakePhone';
import {launchServices} from '../support/launchServices';
import {completeStops, launchWithBooking, launchWithStartedBooking, signInWithCode} from '../support/serviceActions';
import {setUpTestServer} from '../support/testServer';

const server = setUpTestServer();

async function listReminders(phone: FakePhone, {backgroundTasks}: Services) {
    await backgroundTasks.waitUntilIdle();
    return phone.notificationScheduler.listScheduled();
}

it('is not scheduled before Start', async () => {
    const {app, phone} = await launchWithBooking(server);

    expect(await listReminders(phone, app)).toEqual([]);
});

it('is scheduled by an offline Start for 30 minutes before closesAt', async () => {
    const {app, phone, bookingId} = await launchWithBooking(server);
    phone.network.setMode('offline');

    await app.progress.startTour(bookingId);

    expect(await listReminders(phone, app)).toMatchObject([
        {firesAt: new Date(server.getTimestamp('17:30')), body: expect.stringContaining('18:00, Paris time')},
    ]);
});

it('is skipped when Start comes after its time', async () => {
    const {app, phone, bookingId} = await launchWithBooking(server);
    await server.advanceClockTo('17:45');

    await app.progress.startTour(bookingId);

    expect(await listReminders(phone, app)).toEqual([]);
    expect(phone.notificationScheduler.listDelivered()).toEqual([]);
});

it.each([
    [true, 1],
    [false, 0],
])('with reminderEnabled %s, Start makes %d permission requests', async (reminderEnabled, expectedCount) => {
    const {app, phone, bookingId} = await launchWithBooking(server);
    await app.settings.updateSettings({reminderEnabled});
    const requestPermission = jest.spyOn(phone.notificationScheduler, 'requestPermission');

    await app.progress.startTour(bookingId);
    await app.backgroundTasks.waitUntilIdle();

    expect(requestPermission).toHaveBeenCalledTimes(expectedCount);
});

it('is cancelled when the toggle is switched off', async () => {
    const {app, phone} = await launchWithStartedBooking(server);

    await app.settings.updateSettings({reminderEnabled: false});

    expect(await listReminders(phone, app)).toEqual([]);
});

it('is scheduled again when the toggle is switched back on', async () => {
    const {app, phone} = await launchWithStartedBooking(server);
    await app.settings.updateSettings({reminderEnabled: false});
    await app.backgroundTasks.waitUntilIdle();

    await app.settings.updateSettings({reminderEnabled: true});

    expect(await listReminders(phone, app)).toHaveLength(1);
});

it('stays off on a new phone when the account has switched it off', async () => {
    const {api, email} = await createCustomer(server);
    await api.updateUser({reminderEnabled: false});
    const app = await launchServices(createPhone(server));

    await signInWithCode(server, app, email);

    expect(app.settings.state.getState().reminderEnabled).toBe(false);
});

it('follows the language', async () => {
    const {app, phone} = await launchWithStartedBooking(server);

    await app.settings.updateSettings({language: 'fr'});

    expect(await listReminders(phone, app)).toMatchObject([
        {body: expect.stringMatching(/Saveurs du Marais.*heure de Paris/)},
    ]);
});

it('stays scheduled after a restart', async () => {
    const {phone} = await launchWithStartedBooking(server);

    const app = await launchServices(phone);

    expect(await listReminders(phone, app)).toHaveLength(1);
});

it('is cancelled on completion, also offline', async () => {
    const {app, phone, bookingId, stops} = await launchWithStartedBooking(server);
    phone.network.setMode('offline');

    await completeStops(app, bookingId, stops);

    expect(await listReminders(phone, app)).toEqual([]);
});

it('is cancelled on sign-out', async () => {
    const {app, phone} = await launchWithStartedBooking(server);

    await app.account.signOut();

    expect(await listReminders(phone, app)).toEqual([]);
});

it('is cancelled when the booking is refunded', async () => {
    const {app, phone, booking} = await launchWithStartedBooking(server);
    await refundBooking(server, booking);

    await app.bookings.refreshBookings();

    expect(await listReminders(phone, app)).toEqual([]);
});

import {MS_PER_MINUTE} from '@miette/domain';
import type {ScenarioContext, ScenariosByName} from '../Scenario';

async function openBooking({phone}: ScenarioContext, bookingId: string): Promise<void> {
    await phone.restartApp();
    await phone.selectTab('myTours');
    await phone.openScreen('MyTours/BookingDetail', {bookingId});
}

export const myToursScenarios: ScenariosByName = {
    'my-tours-states': async ({t, phone, customer, captureScreen}) => {
        await phone.selectTab('myTours');
        await captureScreen('my-tours-signed-out');
        await customer.signIn();
        await phone.waitForText(t('myTours.empty.title'));
        await captureScreen('my-tours-empty');
        await phone.setNetworkMode('offline');
        await phone.restartApp();
        await phone.selectTab('myTours');
        await phone.waitForText(t('common.offlineTitle'));
        await captureScreen('my-tours-error');
        await phone.setFaults({delayMs: MS_PER_MINUTE});
        await phone.setNetworkMode('online');
        await captureScreen('my-tours-loading');
    },
    'my-tours-list': async ({t, phone, customer, captureScreen, captureFullLength}) => {
        await phone.setDevice({areNotificationsAllowed: false});
        const {bookingId, stops} = await customer.createStartedBooking({partySize: 4});
        await customer.completeStops(bookingId, stops.slice(0, 3));
        await customer.createPaidBooking({neighbourhood: 'Montmartre', dayOffset: 2});
        await phone.selectTab('myTours');
        await captureScreen('my-tours');
        await phone.setFaults({errorStatus: 401});
        await phone.restartApp();
        await phone.selectTab('myTours');
        await phone.waitForText(t('myTours.sync.signInRequired'));
        await captureScreen('my-tours-sign-in-required');
        await phone.setNetworkMode('offline');
        await phone.advanceClockTo('09:00', 1);
        await phone.waitForText(t('myTours.sections.past'));
        await captureFullLength('my-tours-past-offline');
    },
    'booking-detail-upcoming': async context => {
        const {t, phone, customer, captureScreen, captureFullLength} = context;
        const {booking} = await customer.createPendingBooking();
        await openBooking(context, booking.id);
        await captureScreen('booking-detail-pending');
        await phone.setDevice({isStorageFull: true});
        const {bookingId} = await customer.createPaidBooking({dayOffset: 1});
        await openBooking(context, bookingId);
        await phone.waitForText(t('common.errors.storage_full'));
        await captureFullLength('booking-detail-storage-full');
        await phone.setDevice({isStorageFull: false});
        await phone.pressButton(t('myTours.download.retry'));
        await phone.waitForText(t('myTours.download.ready'));
        await openBooking(context, bookingId);
        await captureScreen('booking-detail-tomorrow');
        await phone.advanceClockTo('18:10', 1);
        await phone.screen.getByRole('button', {name: t('myTours.detail.start'), disabled: false}).waitFor();
        await captureScreen('booking-detail-late-start');
    },
    'booking-detail-unavailable': async context => {
        const {t, phone, customer, server, captureScreen, captureFullLength} = context;
        const {booking, paymentClientSecret} = await customer.createPendingBooking();
        // A Wi-Fi login page in place of the content leaves the phone with a paid booking and no download.
        await phone.setDevice({stubbedResponses: {[`GET /bookings/${booking.id}/content`]: {status: 200, body: ''}}});
        server.stripeFake.account.attemptPayment(paymentClientSecret!, 'succeeded');
        await openBooking(context, booking.id);
        await phone.pressButton(t('myTours.detail.start'));
        await phone.waitForText(t('myTours.detail.downloadRequired'));
        await captureFullLength('booking-detail-not-downloaded');
        await phone.setFaults({delayMs: MS_PER_MINUTE});
        await phone.runInApp(
            ({services}, id) => services.backgroundTasks.trackTask(services.downloads.downloadTour(id)),
            booking.id,
        );
        await captureFullLength('booking-detail-downloading');
        await phone.setFaults({});
        const refund = {
            bookingId: booking.id,
            amountCents: null,
            requestedBy: server.testLogins.operatorEmail,
            idempotencyKey: booking.id,
        };
        await server.services.dataSource.transaction(manager => server.services.refunds.requestRefund(manager, refund));
        await openBooking(context, booking.id);
        await phone.waitForText(t('myTours.detail.cancelledRefunded'));
        await captureScreen('booking-detail-refunded');
        await phone.runInApp(({services}) => services.account.signOut());
        await captureScreen('booking-detail-signed-out');
    },
    'booking-detail-review': async context => {
        const {t, locale, phone, customer, server, captureScreen, captureFullLength} = context;
        const {bookingId, stops} = await customer.createStartedBooking();
        await customer.completeStops(bookingId, stops);
        await openBooking(context, bookingId);
        await captureScreen('booking-detail-completed');
        await phone.pressButton(t('tour.review.write'));
        await captureScreen('tour-complete');
        await phone.pressButton(t('tour.review.submit'));
        await captureFullLength('tour-complete-errors');
        await phone.pressControl('radio', t('common.stars', {count: 5}));
        await phone.typeText(
            t('tour.review.text'),
            {en: 'The children loved it.', fr: 'Les enfants ont adoré.'}[locale],
        );
        await phone.typeText(t('tour.review.author'), 'Camille');
        await phone.pressButton(t('tour.review.submit'));
        await phone.waitForText(t('tour.review.statuses.pending'));
        await captureFullLength('tour-complete-pending');
        const {review} = await phone.runInApp(({services}, id) => services.bookingStore.getBooking(id), bookingId);
        await server.services.reviews.moderateReview(review!.id, {
            status: 'rejected',
            rejectionReason: {en: 'It is about another tour.', fr: 'Il concerne une autre balade.'}[locale],
            moderatedBy: server.testLogins.operatorEmail,
        });
        await openBooking(context, bookingId);
        await phone.waitForText(t('tour.review.statuses.rejected'));
        await captureFullLength('booking-detail-review-rejected');
    },
};

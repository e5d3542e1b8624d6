import fc from 'fast-check';
import {
    BOOKING_STATUSES,
    canAccessContent,
    canEditProgress,
    canReviewBooking,
    canStartBooking,
    getBookingSection,
    getBookingStatus,
} from '../../src';

const TOUR = {openTime: '10:00', closeTime: '18:00', timezone: 'Europe/Paris'};
const NOON = new Date('2027-01-08T11:00:00Z');
const CLOSES_AT = new Date('2027-01-08T17:00:00Z');

function createBooking(status, overrides = {}) {
    const paidAt = status === 'pending_payment' ? null : '2027-01-01T00:00:00.000Z';
    return {status, date: '2027-01-08', paidAt, closesAt: CLOSES_AT, lastStopOpenedAt: null, ...overrides};
}

describe('getBookingStatus', () => {
    it.each(['confirmed', 'started'])('expires a %s booking at closesAt', status => {
        expect(getBookingStatus(createBooking(status), CLOSES_AT)).toBe('expired');
    });

    it.each(['pending_payment', 'completed', 'cancelled'])('does not expire a %s booking', status => {
        expect(getBookingStatus(createBooking(status), CLOSES_AT)).toBe(status);
    });

    it('changes no status before closesAt', () => {
        const instants = fc.date({max: new Date(CLOSES_AT.getTime() - 1), noInvalidDate: true});
        const property = fc.property(fc.constantFrom(...BOOKING_STATUSES), instants, (status, now) => {
            expect(getBookingStatus(createBooking(status), now)).toBe(status);
        });
        fc.assert(property, {seed: 1});
    });
});

describe('canStartBooking', () => {
    it.each([
        ['2027-01-07T11:00:00Z', false],
        ['2027-01-08T08:59:59Z', false],
        ['2027-01-08T09:00:00Z', true],
        ['2027-01-08T16:59:59Z', true],
        ['2027-01-08T17:00:00Z', false],
    ])('at %s returns %s', (now, expected) => {
        expect(canStartBooking(createBooking('confirmed'), TOUR, new Date(now))).toBe(expected);
    });

    it.each(['pending_payment', 'cancelled'])('refuses a %s booking', status => {
        expect(canStartBooking(createBooking(status), TOUR, NOON)).toBe(false);
    });
});

describe('canAccessContent', () => {
    it.each(BOOKING_STATUSES)('refuses a %s booking without paidAt', status => {
        expect(canAccessContent({status, paidAt: null})).toBe(false);
    });

    it('refuses a refunded booking', () => {
        expect(canAccessContent(createBooking('cancelled'))).toBe(false);
    });

    it('allows a paid booking that has expired', () => {
        expect(canAccessContent(createBooking('expired'))).toBe(true);
    });
});

describe('canEditProgress', () => {
    it('allows a started booking before closesAt', () => {
        expect(canEditProgress(createBooking('started'), NOON)).toBe(true);
    });

    it('refuses a started booking at closesAt', () => {
        expect(canEditProgress(createBooking('started'), CLOSES_AT)).toBe(false);
    });

    it('refuses a booking that has not started', () => {
        expect(canEditProgress(createBooking('confirmed'), NOON)).toBe(false);
    });
});

describe('canReviewBooking', () => {
    it('allows a completed booking', () => {
        expect(canReviewBooking(createBooking('completed'))).toBe(true);
    });

    it('allows an expired booking whose last stop was opened', () => {
        expect(canReviewBooking(createBooking('expired', {lastStopOpenedAt: NOON}))).toBe(true);
    });

    it('refuses a booking whose last stop was not opened', () => {
        expect(canReviewBooking(createBooking('started'))).toBe(false);
    });
});

describe('getBookingSection', () => {
    it.each([
        ['pending_payment', 'upcoming'],
        ['confirmed', 'upcoming'],
        ['started', 'current'],
        ['completed', 'current'],
        ['cancelled', 'past'],
    ])('before closesAt lists a %s booking in %s', (status, expectedSection) => {
        expect(getBookingSection(createBooking(status), NOON)).toBe(expectedSection);
    });

    it.each(['confirmed', 'started', 'completed'])('at closesAt lists a %s booking in past', status => {
        expect(getBookingSection(createBooking(status), CLOSES_AT)).toBe('past');
    });

    it('hides a booking cancelled without payment', () => {
        expect(getBookingSection(createBooking('cancelled', {paidAt: null}), NOON)).toBeNull();
    });
});

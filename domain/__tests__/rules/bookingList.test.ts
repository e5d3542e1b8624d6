import {groupBookings, type BookingStatus} from '../../src';

const NOW = new Date('2027-06-14T10:00:00Z');

function createBooking(date: string, status: BookingStatus) {
    return {date, status, paidAt: '2027-06-01T10:00:00Z', closesAt: `${date}T16:00:00Z`};
}

describe('groupBookings', () => {
    it('lists the booking nearest to now first in each section', () => {
        const bookings = [
            createBooking('2027-06-02', 'completed'),
            createBooking('2027-06-20', 'confirmed'),
            createBooking('2027-06-14', 'started'),
            createBooking('2027-06-10', 'confirmed'),
            createBooking('2027-06-15', 'confirmed'),
        ];

        const groups = groupBookings(bookings, NOW);

        expect(groups.map(group => [group.section, ...group.bookings.map(({date}) => date)])).toEqual([
            ['current', '2027-06-14'],
            ['upcoming', '2027-06-15', '2027-06-20'],
            ['past', '2027-06-10', '2027-06-02'],
        ]);
    });

    it('returns no section for a booking cancelled without payment', () => {
        expect(groupBookings([{...createBooking('2027-06-15', 'cancelled'), paidAt: null}], NOW)).toEqual([]);
    });
});

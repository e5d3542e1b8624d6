import {getBookingSection, type BookingSection, type BookingState} from './bookingStatus';
import {getEpochMs} from './time';

const SECTIONS: BookingSection[] = ['current', 'upcoming', 'past'];

export interface BookingGroup<Item> {
    section: BookingSection;
    bookings: Item[];
}

/** Returns the sections of My Tours that have a booking. In each, the booking nearest to `now` comes first. */
export function groupBookings<Item extends BookingState>(bookings: Item[], now: Date): BookingGroup<Item>[] {
    const earliestFirst = [...bookings].sort(
        (first, second) => getEpochMs(first.closesAt) - getEpochMs(second.closesAt),
    );
    return SECTIONS.map(section => {
        const members = earliestFirst.filter(booking => getBookingSection(booking, now) === section);
        return {section, bookings: section === 'past' ? members.reverse() : members};
    }).filter(group => group.bookings.length > 0);
}

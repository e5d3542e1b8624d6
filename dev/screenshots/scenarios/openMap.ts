import type {PaidBooking} from '../CustomerDriver';
import type {ScenarioContext} from '../Scenario';

/** Starts the Marais tour for four, completes its first `doneStopCount` stops and opens the map. */
export async function openMap({phone, customer}: ScenarioContext, doneStopCount: number): Promise<PaidBooking> {
    const booking = await customer.createStartedBooking({partySize: 4});
    await customer.completeStops(booking.bookingId, booking.stops.slice(0, doneStopCount));
    await phone.selectTab('myTours');
    await phone.openScreen('Tour/Map', {bookingId: booking.bookingId});
    return booking;
}

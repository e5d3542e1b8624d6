import type {BookingSummary} from '@miette/domain/operator';
import {useNotify, useRefresh} from 'react-admin';
import type {MessageKey} from '../../locales/i18nProvider';

type BookingRequest = (booking: BookingSummary) => Promise<unknown>;

/** Returns a function that sends one request per booking. After a failure, the screen shows those that remain. */
export function useBookingChange(
    bookings: BookingSummary[],
    successKey: MessageKey,
): (sendRequest: BookingRequest) => Promise<void> {
    const notify = useNotify();
    const refresh = useRefresh();
    return async sendRequest => {
        try {
            for (const booking of bookings) {
                await sendRequest(booking);
            }
            notify(successKey, {type: 'success'});
        } finally {
            refresh();
        }
    };
}

/** The time of bookings and tours. Tokens, sign-in codes, rate limits and webhook signatures use `Date` directly. */
export interface Clock {
    getNow(): Date;
}

export const systemClock: Clock = {getNow: () => new Date()};

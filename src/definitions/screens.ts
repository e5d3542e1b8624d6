import type {BookingRequest, Stop} from '@miette/domain';

type NoParams = Record<never, never>;

interface BookingParams {
    bookingId: string;
}

interface StopParams extends BookingParams {
    stopId: string;
}

/** The props that each screen is opened with, by screen id. */
export interface ScreenParams {
    'Explore/Tours': NoParams;
    'Explore/TourDetail': {tourId: string};
    'Explore/Reviews': {tourId: string};
    'Booking/Form': {tourId: string};
    /** Pays for a new booking, or resumes a pending one. */
    'Booking/Payment': {request: BookingRequest; idempotencyKey: string} | BookingParams;
    'Booking/Confirmation': BookingParams;
    'SignIn/Form': NoParams;
    'MyTours/Bookings': NoParams;
    'MyTours/BookingDetail': BookingParams;
    'Tour/Map': BookingParams;
    'Tour/Stops': BookingParams;
    /** Always the root of a modal, where iOS has no back gesture to compete with the redeem swipe. */
    'Tour/StopDetail': StopParams;
    'Tour/Quiz': StopParams;
    /** `stop` and `redeemedAt` are passed by value, because a sync can change both before the screen mounts. */
    'Tour/Voucher': BookingParams & {
        stop: Stop;
        redeemedAt: string;
        isReopened: boolean;
        /** Called after the voucher has closed. */
        onDone(): void;
    };
    'Tour/Help': BookingParams;
    'Tour/AllergyCard': NoParams;
    'Tour/Complete': BookingParams;
    'Blog/Posts': NoParams;
    'Blog/Post': {postId: string};
    'Profile/Settings': NoParams;
    'Profile/Language': NoParams;
    'Profile/Allergies': NoParams;
    'Profile/Passkeys': NoParams;
    'Profile/Downloads': NoParams;
    'Profile/Contact': Partial<BookingParams>;
    'Profile/About': NoParams;
}

export type ScreenId = keyof ScreenParams;

export const TAB_IDS = ['explore', 'myTours', 'blog', 'profile'] as const;
export type TabId = (typeof TAB_IDS)[number];

export const TAB_ROOT_SCREENS = {
    explore: 'Explore/Tours',
    myTours: 'MyTours/Bookings',
    blog: 'Blog/Posts',
    profile: 'Profile/Settings',
} as const satisfies Record<TabId, ScreenId>;

import * as domain from '@miette/domain';
import {createManifestFile, MAP_BASE_URL, MAP_STYLE_URL, PHOTO_URL} from './fixtureFiles';
import {createFixtureId, STOPS, TOUR_ID} from './stopFixtures';

const TIMEZONE = 'Europe/Paris';
const AVAILABLE_DAY_COUNT = 60;

export interface Fixtures {
    tours: domain.TourDetail[];
    availability: domain.Availability[];
    reviews: domain.PublicReview[];
    posts: domain.BlogPost[];
    credits: string[];
    user: domain.User;
    passkeys: domain.Passkey[];
    /** `POST /bookings` returns the first. */
    bookings: domain.Booking[];
    progressByBookingId: Partial<Record<string, domain.StopProgress[]>>;
    content: domain.TourContent;
}

const TOUR: domain.TourDetail = {
    id: TOUR_ID,
    city: 'Paris',
    neighbourhood: 'Le Marais',
    title: {en: 'A short taste of the Marais', fr: 'Un avant-goût du Marais'},
    description: {
        en: 'A croissant, a mansion and a quiz, a few minutes apart.',
        fr: 'Un croissant, un hôtel particulier et un quiz, à quelques minutes les uns des autres.',
    },
    durationMin: 45,
    distanceM: 360,
    stopCount: 3,
    tastingCount: 1,
    openTime: '00:00',
    closeTime: '24:00',
    timezone: TIMEZONE,
    coverUrl: PHOTO_URL,
    allergens: domain.listAllergens(STOPS),
    priceTiers: [
        {minParty: 1, pricePerPersonCents: 4000, currency: 'EUR'},
        {minParty: 2, pricePerPersonCents: 3500, currency: 'EUR'},
    ],
    status: 'published',
    ratingAvg: 5,
    ratingCount: 1,
    contentVersion: 1,
    gallery: [{url: PHOTO_URL, credit: null}],
    stops: STOPS.map(({teaserLabel, type}) => ({teaserLabel, type})),
    allergenOccurrences: domain.listAllergenOccurrences(STOPS),
};

const CONTENT: domain.TourContent = {
    tourId: TOUR_ID,
    contentVersion: 1,
    stops: STOPS,
    route: {
        tourId: TOUR_ID,
        polyline: [
            [48.85467, 2.36276],
            [48.85397, 2.36487],
            [48.8556, 2.36552],
        ],
    },
    media: [createManifestFile(PHOTO_URL)],
    map: {
        version: 'fixture-1',
        baseUrl: MAP_BASE_URL,
        files: [{...createManifestFile(MAP_STYLE_URL), path: domain.MAP_STYLE_FILE_NAME}],
    },
};

const POST_TEXTS = [
    {locale: 'en', title: 'What to bring', bodyMarkdown: '## Travel light\n\nBring **water** and flat shoes.'},
    {locale: 'fr', title: 'Quoi emporter', bodyMarkdown: '## Voyagez léger\n\nPrenez de l’**eau** et des baskets.'},
] as const;

/** Returns one tour that is open all day, and a paid booking of it for the date of `now`. */
export function createFixtures(now: Date): Fixtures {
    const today = domain.getLocalDate(now, TIMEZONE);
    const timestamp = now.toISOString();
    const userId = createFixtureId(2);
    return {
        tours: [TOUR],
        availability: Array.from({length: AVAILABLE_DAY_COUNT}, (_value, dayIndex) => ({
            date: domain.addDays(today, dayIndex),
            bookable: true,
        })),
        reviews: [
            {
                id: createFixtureId(3),
                authorDisplay: 'Hannah',
                rating: 5,
                text: 'Short, sweet and easy to follow.',
                tourDate: domain.addDays(today, -7),
                publishedAt: timestamp,
            },
        ],
        posts: POST_TEXTS.map((texts, postIndex) => ({
            ...texts,
            id: createFixtureId(21 + postIndex),
            coverUrl: PHOTO_URL,
            coverCredit: null,
            publishedAt: timestamp,
        })),
        credits: [],
        passkeys: [],
        user: {id: userId, email: 'camille@example.com', locale: 'en', reminderEnabled: true, createdAt: timestamp},
        bookings: [
            {
                // A new id each day, so that a phone's stored progress does not carry over.
                id: createFixtureId(Number(today.replaceAll('-', ''))),
                bookingReference: 'K7M2QX',
                userId,
                tourId: TOUR_ID,
                date: today,
                partySize: 2,
                totalCents: 7000,
                refundedCents: 0,
                paymentRef: 'pi_fixture',
                status: 'confirmed',
                acknowledgedAllergens: TOUR.allergens,
                createdAt: timestamp,
                paidAt: timestamp,
                startedAt: null,
                lastStopOpenedAt: null,
                closesAt: domain.getInstant(today, TOUR.closeTime, TIMEZONE).toISOString(),
                tour: TOUR,
                review: null,
            },
        ],
        progressByBookingId: {},
        content: CONTENT,
    };
}

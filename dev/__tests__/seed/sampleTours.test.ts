import {
    addDays,
    canStartBooking,
    calculateClosesAt,
    createRouteIndex,
    getInstant,
    isDateBookable,
    LOCALES,
    measureDistanceFromRouteM,
} from '@miette/domain';
import {readPostBody, samplePosts} from '../../seed/posts';
import type {SampleTour} from '../../seed/sampleContent';
import {sampleTours} from '../../seed/tours';

const [marais, montorgueil, montmartre, latinQuarter] = sampleTours;
const allStops = sampleTours.flatMap(tour => tour.stops);
const MONDAY = '2027-06-14';
const SUNDAY = '2027-06-20';
const WEEK_DATES = [0, 1, 2, 3, 4, 5, 6].map(dayCount => addDays(MONDAY, dayCount));

function isBookableAt(tour: SampleTour, date: string, time: string) {
    const shops = tour.stops.filter(stop => stop.type === 'food').map(stop => ({...stop, closedDates: []}));
    return isDateBookable({...tour, timezone: 'Europe/Paris'}, shops, date, getInstant(date, time, 'Europe/Paris'));
}

async function readPublicContent() {
    const postBodies = await Promise.all(
        samplePosts.flatMap(post => LOCALES.map(locale => readPostBody(post, locale))),
    );
    const tours = sampleTours.map(tour => ({...tour, stops: tour.stops.map(stop => stop.teaserLabel)}));
    return JSON.stringify([tours, samplePosts, postBodies]).toLowerCase();
}

describe.each(sampleTours)('the $neighbourhood tour', tour => {
    it('has stops of all three types', () => {
        expect(new Set(tour.stops.map(stop => stop.type))).toEqual(new Set(['food', 'heritage', 'quiz']));
    });

    it('has every stop within 10 m of its route', () => {
        const distancesM = tour.stops.map(stop => measureDistanceFromRouteM(tour.polyline, stop));

        expect(Math.max(...distancesM)).toBeLessThan(10);
    });

    it('reaches its stops in order, at least 100 m apart', () => {
        const {stopOffsetsM} = createRouteIndex(tour.polyline, tour.stops);

        const legLengthsM = stopOffsetsM.slice(1).map((offsetM, index) => offsetM - stopOffsetsM[index]);

        expect(Math.min(...legLengthsM)).toBeGreaterThan(100);
    });
});

describe('the Le Marais tour', () => {
    const dateTimes = WEEK_DATES.flatMap(date => ['10:00', '13:45', '15:00'].map(time => [date, time]));

    it('is bookable for the same day from 10:00 to 15:00 on all seven days', () => {
        expect(dateTimes.filter(([date, time]) => !isBookableAt(marais, date, time))).toEqual([]);
    });

    it('can be started from 10:00 to 15:00 on all seven days', () => {
        const tour = {...marais, timezone: 'Europe/Paris'};

        const refusedDateTimes = dateTimes.filter(([date, time]) => {
            const booking = {
                status: 'confirmed' as const,
                date,
                paidAt: new Date(0),
                closesAt: calculateClosesAt(tour, date),
            };
            return !canStartBooking(booking, tour, getInstant(date, time, 'Europe/Paris'));
        });

        expect(refusedDateTimes).toEqual([]);
    });
});

describe('sampleTours', () => {
    it.each([
        {tour: montorgueil, closedDate: SUNDAY},
        {tour: montmartre, closedDate: MONDAY},
        {tour: latinQuarter, closedDate: MONDAY},
    ])('closes $tour.neighbourhood only on the day that its description excludes', ({tour, closedDate}) => {
        expect(WEEK_DATES.filter(date => !isBookableAt(tour, date, '10:00'))).toEqual([closedDate]);
    });

    it('ends the Montmartre route at its start', () => {
        expect(montmartre.polyline.at(-1)).toEqual(montmartre.polyline[0]);
    });

    it('gives each stop a unique slug', () => {
        expect(new Set(allStops.map(stop => stop.slug)).size).toBe(allStops.length);
    });
});

describe('the public content', () => {
    it('has the name of no stop', async () => {
        const content = await readPublicContent();

        const names = allStops.flatMap(({name}) => [name.en, name.fr]);

        expect(names.filter(name => content.includes(name.toLowerCase()))).toEqual([]);
    });

    it('has the street of no stop', async () => {
        const content = await readPublicContent();

        const streets = allStops.map(({address}) => address.split(',')[0].replace(/^\d+ /, ''));

        expect(streets.filter(street => content.includes(street.toLowerCase()))).toEqual([]);
    });

    it('has the image of no heritage stop', async () => {
        const content = await readPublicContent();

        const imageNames = allStops.filter(stop => stop.type === 'heritage').flatMap(stop => stop.imageNames);

        expect(imageNames.filter(name => content.includes(name))).toEqual([]);
    });
});

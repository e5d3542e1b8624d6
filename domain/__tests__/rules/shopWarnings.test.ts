import {findEarlyClosing, getInstant, getStopOpeningState, isShopClosed, needsShopWarning} from '../../src';
import {createRanges, createSchedule, EVERY_DAY} from '../support/schedules';

const DATE = '2027-06-14';
const TOUR = {openTime: '10:00', closeTime: '18:00', timezone: 'Europe/Paris'};

const getParisInstant = (time: string) => getInstant(DATE, time, TOUR.timezone);
const createShop = (...ranges: string[]) => ({
    type: 'food' as const,
    ...createSchedule(createRanges(EVERY_DAY, ...ranges)),
});

describe('a shop open 09:00-13:00 and 15:00-19:00', () => {
    const shop = createShop('09:00-13:00', '15:00-19:00');

    it.each([
        {time: '08:59', status: 'not_yet_open', isClosed: true, hasWarning: true},
        {time: '12:29', status: 'open', isClosed: false, hasWarning: false},
        {time: '12:30', status: 'closing_soon', isClosed: false, hasWarning: true},
        {time: '13:00', status: 'on_break', isClosed: true, hasWarning: true},
        {time: '19:00', status: 'closed_for_the_day', isClosed: true, hasWarning: true},
    ])('is $status at $time', ({time, ...expected}) => {
        const state = getStopOpeningState(shop, TOUR.timezone, getParisInstant(time));

        expect({
            status: state.status,
            isClosed: isShopClosed(state),
            hasWarning: needsShopWarning(shop, state),
        }).toEqual(expected);
    });
});

describe('needsShopWarning', () => {
    it('returns false for a closed heritage stop', () => {
        expect(needsShopWarning({type: 'heritage'}, {status: 'closed_today'})).toBe(false);
    });
});

describe('findEarlyClosing', () => {
    it.each([
        ['09:00-18:00', '10:00', null],
        ['09:00-14:00', '13:59', {status: 'closes_early', closeTime: '14:00'}],
        ['09:00-14:00', '14:00', {status: 'already_closed', closeTime: '14:00'}],
        ['19:00-23:00', '10:00', {status: 'closed_all_day'}],
    ])('for a shop open %s, at %s returns %j', (range, time, expected) => {
        expect(findEarlyClosing(createShop(range), TOUR, DATE, getParisInstant(time))).toEqual(expected);
    });

    it('reports a dated closure as closed_all_day', () => {
        const shop = {...createShop('09:00-19:00'), closedDates: [DATE]};

        expect(findEarlyClosing(shop, TOUR, DATE, getParisInstant('10:00'))).toEqual({status: 'closed_all_day'});
    });

    it('ignores a heritage stop', () => {
        const museum = {...createShop('09:00-14:00'), type: 'heritage' as const};

        expect(findEarlyClosing(museum, TOUR, DATE, getParisInstant('10:00'))).toBeNull();
    });
});

import {isDateBookable} from '../../src';
import {createRanges, createSchedule, EVERY_DAY} from '../support/schedules';

const TOUR = {openTime: '10:00', closeTime: '18:00', timezone: 'Europe/Paris', durationMin: 120};
const FRIDAY_MORNING = new Date('2027-01-08T08:00+01:00');
const createShop = (range: string, days = EVERY_DAY) => createSchedule(createRanges(days, range));

describe('isDateBookable', () => {
    it.each([
        ['2027-01-07', false],
        ['2027-01-08', true],
        ['2027-07-07', true],
        ['2027-07-08', false],
    ])('applies the 180-day horizon to %s', (date, expected) => {
        expect(isDateBookable(TOUR, [createShop('07:00-20:00')], date, FRIDAY_MORNING)).toBe(expected);
    });

    it('refuses a day on which one shop is closed', () => {
        const shops = [createShop('07:00-20:00'), createShop('07:00-20:00', [2, 3, 4, 5, 6])];

        expect(isDateBookable(TOUR, shops, '2027-01-11', FRIDAY_MORNING)).toBe(false);
    });

    it('refuses a day with a dated closure', () => {
        const shop = {...createShop('07:00-20:00'), closedDates: ['2027-01-12']};

        expect(isDateBookable(TOUR, [shop], '2027-01-12', FRIDAY_MORNING)).toBe(false);
    });

    it('refuses a day on which a shop opens only after the tour has closed', () => {
        expect(isDateBookable(TOUR, [createShop('18:00-02:00')], '2027-01-12', FRIDAY_MORNING)).toBe(false);
    });

    it.each([
        ['16:00', true],
        ['16:01', false],
    ])('requires durationMin to remain today at %s', (time, expected) => {
        expect(
            isDateBookable(TOUR, [createShop('07:00-20:00')], '2027-01-08', new Date(`2027-01-08T${time}+01:00`)),
        ).toBe(expected);
    });

    it('refuses today once a shop has closed', () => {
        expect(
            isDateBookable(TOUR, [createShop('07:00-13:00')], '2027-01-08', new Date('2027-01-08T13:00+01:00')),
        ).toBe(false);
    });
});

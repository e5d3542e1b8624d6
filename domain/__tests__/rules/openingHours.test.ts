import fc from 'fast-check';
import {findEarlyClosingTime, formatTime, getOpeningState, listOpeningIntervals, listRangesOnDate} from '../../src';
import {createRanges, createSchedule, EVERY_DAY} from '../support/schedules';

const getState = (schedule, now: string) => getOpeningState(schedule, 'Europe/Paris', new Date(now));

// 8 January 2027 is a Friday.
const lunchBreakShop = createSchedule(createRanges([2, 3, 4, 5], '15:30-19:30', '09:30-13:00'));
const lateBar = createSchedule(createRanges([5, 6], '18:00-04:00'));

describe('getOpeningState', () => {
    it.each([
        ['09:29', {status: 'not_yet_open', opensAt: new Date('2027-01-08T09:30+01:00')}],
        ['09:30', {status: 'open', closesAt: new Date('2027-01-08T13:00+01:00')}],
        ['13:00', {status: 'on_break', opensAt: new Date('2027-01-08T15:30+01:00')}],
        ['19:29', {status: 'open', closesAt: new Date('2027-01-08T19:30+01:00')}],
        ['19:30', {status: 'closed_for_the_day'}],
    ])('evaluates a shop with a lunch break at %s', (time, expectedState) => {
        expect(getState(lunchBreakShop, `2027-01-08T${time}+01:00`)).toEqual(expectedState);
    });

    it('reports a weekday without ranges as closed today', () => {
        expect(getState(lunchBreakShop, '2027-01-11T11:00+01:00')).toEqual({status: 'closed_today'});
    });

    it('reports a dated closure as closed today', () => {
        expect(getState({...lunchBreakShop, closedDates: ['2027-01-08']}, '2027-01-08T11:00+01:00')).toEqual({
            status: 'closed_today',
        });
    });

    it('reports a place without hours as always open', () => {
        expect(getState(createSchedule(), '2027-01-08T03:00+01:00')).toEqual({status: 'always_open'});
    });

    it('ends a range with close before open on the next day', () => {
        expect(getState(lateBar, '2027-01-08T23:00+01:00')).toEqual({
            status: 'open',
            closesAt: new Date('2027-01-09T04:00+01:00'),
        });
    });

    it('keeps a range from Saturday open into a closed Sunday', () => {
        expect(getState(lateBar, '2027-01-10T01:00+01:00')).toEqual({
            status: 'open',
            closesAt: new Date('2027-01-10T04:00+01:00'),
        });
    });

    it('does not report the morning after a late range as a break', () => {
        expect(getState(lateBar, '2027-01-09T10:00+01:00').status).toBe('not_yet_open');
    });

    it.each(['12:00-24:00', '12:00-00:00'])('closes %s at midnight', range => {
        expect(getState(createSchedule(createRanges([5], range)), '2027-01-08T23:59+01:00')).toEqual({
            status: 'open',
            closesAt: new Date('2027-01-09T00:00+01:00'),
        });
    });

    it('merges overlapping ranges', () => {
        const schedule = createSchedule(createRanges([5], '08:00-19:00', '15:00-17:00'));

        expect(getState(schedule, '2027-01-08T16:45+01:00')).toEqual({
            status: 'open',
            closesAt: new Date('2027-01-08T19:00+01:00'),
        });
    });

    it('closes at the wall-clock time on the night when clocks go forward', () => {
        expect(getState(lateBar, '2027-03-28T01:30+01:00')).toEqual({
            status: 'open',
            closesAt: new Date('2027-03-28T04:00+02:00'),
        });
    });

    it('closes at the wall-clock time on the night when clocks go back', () => {
        expect(getState(lateBar, '2027-10-31T01:30+02:00')).toEqual({
            status: 'open',
            closesAt: new Date('2027-10-31T04:00+01:00'),
        });
    });
});

describe('listRangesOnDate', () => {
    it('sorts the ranges of the day by opening time', () => {
        expect(listRangesOnDate(lunchBreakShop, '2027-01-08').map(range => range.open)).toEqual(['09:30', '15:30']);
    });
});

describe('listOpeningIntervals', () => {
    it('returns sorted intervals that neither overlap nor touch', () => {
        const times = fc.integer({min: 0, max: 47}).map(halfHourIndex => formatTime(halfHourIndex * 30));
        const ranges = fc.array(fc.record({day: fc.integer({min: 4, max: 6}), open: times, close: times}));
        const property = fc.property(ranges, weeklyHours => {
            const bounds = listOpeningIntervals(createSchedule(weeklyHours), '2027-01-08').flatMap(interval => [
                interval.startMinute,
                interval.endMinute,
            ]);
            expect(bounds).toEqual([...new Set(bounds)].sort((first, second) => first - second));
        });
        fc.assert(property, {seed: 1});
    });
});

describe('findEarlyClosingTime', () => {
    it('returns the closing time of a shop that closes before the tour', () => {
        expect(
            findEarlyClosingTime(createSchedule(createRanges(EVERY_DAY, '08:00-13:30')), '2027-01-08', '18:00'),
        ).toBe('13:30');
    });

    it('ignores a reopening after the tour has closed', () => {
        expect(findEarlyClosingTime(lunchBreakShop, '2027-01-08', '15:00')).toBe('13:00');
    });

    it('returns null for a shop that is open when the tour closes', () => {
        expect(findEarlyClosingTime(lunchBreakShop, '2027-01-08', '18:00')).toBeNull();
    });
});

import {advanceToTourHours, FrozenClock, setClock} from '../server/clocks';

describe('advanceToTourHours', () => {
    it.each([
        ['2027-06-14T03:00:00+02:00', '2027-06-14T10:30:00+02:00'],
        ['2027-06-14T10:00:00+02:00', '2027-06-14T10:00:00+02:00'],
        ['2027-06-14T13:59:00+02:00', '2027-06-14T13:59:00+02:00'],
        ['2027-06-14T14:00:00+02:00', '2027-06-15T10:30:00+02:00'],
        ['2027-10-30T23:00:00+02:00', '2027-10-31T10:30:00+01:00'],
    ])('moves %s to %s', (now, expected) => {
        const clock = new FrozenClock();
        setClock(clock, now);

        advanceToTourHours(clock);

        expect(clock.getNow()).toEqual(new Date(expected));
    });
});

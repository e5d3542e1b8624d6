import {getInstant, getLocalTime, isKnownTimezone} from '../../src';

describe('time', () => {
    it('reads 24:00 as the next midnight', () => {
        expect(getInstant('2027-01-08', '24:00', 'Europe/Paris')).toEqual(new Date('2027-01-08T23:00:00Z'));
    });

    it('does not know a misspelt time zone', () => {
        expect(isKnownTimezone('Europe/Pariss')).toBe(false);
    });

    // When this fails, update moment-timezone: its 10-year build has no transitions left.
    it('has daylight-saving data for next year', () => {
        const nextYear = new Date().getUTCFullYear() + 1;

        expect(getLocalTime(`${nextYear}-07-01T12:00:00Z`, 'Europe/Paris')).toBe('14:00');
    });
});

import {execFileSync} from 'node:child_process';

describe.each([
    ['America/Los_Angeles', 480],
    ['Asia/Tokyo', -540],
])('a device in %s', (timezone, deviceOffsetMin) => {
    const output = execFileSync(process.execPath, ['--import', 'tsx', require.resolve('../support/printTimeResults')], {
        env: {...process.env, TZ: timezone},
    });
    const results = JSON.parse(output.toString());

    it('runs in that time zone', () => {
        expect(results.deviceOffsetMin).toBe(deviceOffsetMin);
    });

    it('computes today in the time zone of the tour', () => {
        expect(results.dates).toEqual(['2027-01-08', '2027-01-08']);
    });

    it('reads 10 January 2027 as a Sunday', () => {
        expect(results.weekday).toBe(0);
    });

    it('adds a day across the American daylight-saving change', () => {
        expect(results.nextDate).toBe('2027-03-15');
    });

    it('closes the tour at 18:00 Paris time on both daylight-saving days', () => {
        expect(results.closingInstants).toEqual(['2027-03-28T16:00:00.000Z', '2027-10-31T17:00:00.000Z']);
    });

    it('evaluates a lunch break, a range past midnight and a closed day in Paris time', () => {
        expect(results.openingStates).toEqual([
            {status: 'on_break', opensAt: '2027-03-28T14:00:00.000Z'},
            {status: 'open', closesAt: '2027-10-31T12:00:00.000Z'},
            {status: 'open', closesAt: '2027-11-01T01:00:00.000Z'},
            {status: 'closed_today'},
        ]);
    });
});

import {calculateVoucherAgeMin, canReopenVoucher, matchSticker} from '../../src';

describe('matchSticker', () => {
    const stops = [
        {id: 'square', stickerId: null},
        {id: 'bakery', stickerId: 'sticker-2'},
        {id: 'cheese', stickerId: 'sticker-3'},
    ];

    it.each([
        ['sticker-2', 'current_stop'],
        ['sticker-3', 'other_stop'],
        ['sticker-9', 'unknown'],
        [null, 'unknown'],
    ])('matches stickerId %s as %s', (stickerId, expectedMatch) => {
        expect(matchSticker(stops, 'bakery', stickerId)).toBe(expectedMatch);
    });
});

describe('canReopenVoucher', () => {
    it.each([
        ['2027-06-14T09:09:59.999Z', true],
        ['2027-06-14T09:10:00.000Z', false],
    ])('at %s returns %s for a redemption at 09:00', (now, expected) => {
        expect(canReopenVoucher('2027-06-14T09:00:00Z', new Date(now))).toBe(expected);
    });
});

describe('calculateVoucherAgeMin', () => {
    it('returns 0 when redeemedAt is later than now', () => {
        expect(calculateVoucherAgeMin('2027-06-14T09:02:00Z', new Date('2027-06-14T09:00:00Z'))).toBe(0);
    });
});

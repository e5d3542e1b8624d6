import fc from 'fast-check';
import {calculateTotalCents, getLowestPriceCents, type PriceTier} from '../../src';

const createTier = (minParty: number, pricePerPersonCents: number): PriceTier => ({
    minParty,
    pricePerPersonCents,
    currency: 'EUR',
});
const TIERS = [createTier(1, 4000), createTier(2, 3500), createTier(5, 3000)];

describe('calculateTotalCents', () => {
    it.each([
        [1, 4000],
        [2, 7000],
        [4, 14_000],
        [5, 15_000],
        [6, 18_000],
    ])('charges a party of %i a total of %i cents', (partySize, expectedCents) => {
        expect(calculateTotalCents(TIERS, partySize)).toBe(expectedCents);
    });

    it.each([0, 7, 1.5])('rejects partySize %d', partySize => {
        expect(() => calculateTotalCents(TIERS, partySize)).toThrow(
            `partySize must be an integer from 1 to 6, received ${partySize}`,
        );
    });

    it('rejects a party smaller than every tier', () => {
        expect(() => calculateTotalCents([createTier(2, 3500)], 1)).toThrow('priceTiers has no tier for partySize 1');
    });

    it('does not depend on the order of the tiers', () => {
        const property = fc.property(
            fc.shuffledSubarray(TIERS, {minLength: 3}),
            fc.integer({min: 1, max: 6}),
            (tiers, partySize) => {
                expect(calculateTotalCents(tiers, partySize)).toBe(calculateTotalCents(TIERS, partySize));
            },
        );
        fc.assert(property, {seed: 1});
    });
});

describe('getLowestPriceCents', () => {
    it('returns the lowest price per person', () => {
        expect(getLowestPriceCents(TIERS)).toBe(3000);
    });
});

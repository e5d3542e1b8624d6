import {MAX_PARTY_SIZE, selectPriceTier, type PriceTier} from '@miette/domain';

export interface PriceRange extends PriceTier {
    maxParty: number;
}

/** Returns the tiers by ascending party size, each with the largest party that it applies to. */
export function listPriceRanges(priceTiers: PriceTier[]): PriceRange[] {
    return [...priceTiers]
        .sort((first, second) => first.minParty - second.minParty)
        .map((tier, index, tiers) => ({
            ...tier,
            maxParty: index + 1 < tiers.length ? tiers[index + 1].minParty - 1 : MAX_PARTY_SIZE,
        }));
}

/** Returns the tier of the smallest larger party that pays less for each person. */
export function findCheaperTier(priceTiers: PriceTier[], partySize: number): PriceTier | undefined {
    const {pricePerPersonCents} = selectPriceTier(priceTiers, partySize);
    return listPriceRanges(priceTiers).find(
        tier => tier.minParty > partySize && tier.pricePerPersonCents < pricePerPersonCents,
    );
}

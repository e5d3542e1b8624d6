import {partySizeSchema, type PriceTier} from '../schemas/tour';

/** Returns the tier with the highest `minParty` that is at most `partySize`. */
export function selectPriceTier(priceTiers: PriceTier[], partySize: number): PriceTier {
    const validation = partySizeSchema.safeParse(partySize);
    if (!validation.success) {
        throw new RangeError(`partySize ${validation.error.issues[0].message}`);
    }
    const [tier] = priceTiers
        .filter(({minParty}) => minParty <= partySize)
        .sort((first, second) => second.minParty - first.minParty);
    if (!tier) {
        throw new RangeError(`priceTiers has no tier for partySize ${partySize}`);
    }
    return tier;
}

export function calculateTotalCents(priceTiers: PriceTier[], partySize: number): number {
    return selectPriceTier(priceTiers, partySize).pricePerPersonCents * partySize;
}

export function getLowestPriceCents(priceTiers: PriceTier[]): number {
    return Math.min(...priceTiers.map(tier => tier.pricePerPersonCents));
}

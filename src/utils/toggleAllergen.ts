import {ALLERGENS, type Allergen} from '@miette/domain';

/** Keeps the regulation's order. */
export function toggleAllergen(allergens: Allergen[], toggled: Allergen): Allergen[] {
    return ALLERGENS.filter(allergen =>
        allergen === toggled ? !allergens.includes(allergen) : allergens.includes(allergen),
    );
}

import {ALLERGENS, type Allergen, type AllergenDeclaration} from '../schemas/allergen';
import type {Stop} from '../schemas/stop';
import type {AllergenOccurrence} from '../schemas/tour';

export interface AllergenLists {
    contains: Allergen[];
    mayContain: Allergen[];
}

export function getAllergenLists(declaration: AllergenDeclaration | null): AllergenLists {
    return declaration === null || declaration === 'none' ? {contains: [], mayContain: []} : declaration;
}

/** Returns every allergen that one of `stops` contains or may contain, in the regulation's order. */
export function listAllergens(stops: Pick<Stop, 'allergens'>[]): Allergen[] {
    const declared = stops
        .map(stop => getAllergenLists(stop.allergens))
        .flatMap(lists => [...lists.contains, ...lists.mayContain]);
    return ALLERGENS.filter(allergen => declared.includes(allergen));
}

export function listAllergenOccurrences(stops: Pick<Stop, 'allergens' | 'teaserLabel'>[]): AllergenOccurrence[] {
    return listAllergens(stops).map(allergen => {
        const listLabels = (listName: keyof AllergenLists): Stop['teaserLabel'][] =>
            stops
                .filter(stop => getAllergenLists(stop.allergens)[listName].includes(allergen))
                .map(stop => stop.teaserLabel);
        return {allergen, contains: listLabels('contains'), mayContain: listLabels('mayContain')};
    });
}

export function listUnacknowledgedAllergens(tourAllergens: Allergen[], acknowledgedAllergens: Allergen[]): Allergen[] {
    return tourAllergens.filter(allergen => !acknowledgedAllergens.includes(allergen));
}

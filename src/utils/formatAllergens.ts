import type {Allergen} from '@miette/domain';
import type {TFunction} from 'i18next';

/** `Gluten, Milk` */
export function formatAllergens(t: TFunction, allergens: Allergen[]): string {
    return allergens.map(allergen => t(`common.allergens.${allergen}`)).join(', ');
}

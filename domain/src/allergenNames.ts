import type {Allergen} from './schemas/allergen';
import type {Locale} from './schemas/common';

/** The back office, the app and the e-mails must name an allergen identically. */
export const ALLERGEN_NAMES: Record<Locale, Record<Allergen, string>> = {
    en: {
        gluten: 'Gluten',
        crustaceans: 'Crustaceans',
        eggs: 'Eggs',
        fish: 'Fish',
        peanuts: 'Peanuts',
        soybeans: 'Soya',
        milk: 'Milk',
        nuts: 'Tree nuts',
        celery: 'Celery',
        mustard: 'Mustard',
        sesame: 'Sesame',
        sulphites: 'Sulphites',
        lupin: 'Lupin',
        molluscs: 'Molluscs',
    },
    fr: {
        gluten: 'Gluten',
        crustaceans: 'Crustacés',
        eggs: 'Œufs',
        fish: 'Poisson',
        peanuts: 'Arachides',
        soybeans: 'Soja',
        milk: 'Lait',
        nuts: 'Fruits à coque',
        celery: 'Céleri',
        mustard: 'Moutarde',
        sesame: 'Sésame',
        sulphites: 'Sulfites',
        lupin: 'Lupin',
        molluscs: 'Mollusques',
    },
};

import type {Allergen, LocalizedText} from '@miette/domain';

export const ALLERGEN_NAMES: Record<Allergen, LocalizedText> = {
    gluten: {en: 'gluten', fr: 'gluten'},
    crustaceans: {en: 'crustaceans', fr: 'crustacés'},
    eggs: {en: 'eggs', fr: 'œufs'},
    fish: {en: 'fish', fr: 'poisson'},
    peanuts: {en: 'peanuts', fr: 'arachides'},
    soybeans: {en: 'soya', fr: 'soja'},
    milk: {en: 'milk', fr: 'lait'},
    nuts: {en: 'tree nuts', fr: 'fruits à coque'},
    celery: {en: 'celery', fr: 'céleri'},
    mustard: {en: 'mustard', fr: 'moutarde'},
    sesame: {en: 'sesame', fr: 'sésame'},
    sulphites: {en: 'sulphites', fr: 'sulfites'},
    lupin: {en: 'lupin', fr: 'lupin'},
    molluscs: {en: 'molluscs', fr: 'mollusques'},
};

import {listAllergenOccurrences, listAllergens, listUnacknowledgedAllergens} from '../../src';

const BAKERY = {en: 'Bakery tasting', fr: 'Dégustation en boulangerie'};
const CHEESE = {en: 'Cheese tasting', fr: 'Dégustation de fromages'};
const STOPS = [
    {teaserLabel: CHEESE, allergens: {contains: ['milk'], mayContain: ['nuts']}},
    {teaserLabel: BAKERY, allergens: {contains: ['gluten'], mayContain: ['milk']}},
    {teaserLabel: {en: 'Fruit', fr: 'Fruits'}, allergens: 'none'},
    {teaserLabel: {en: 'Square', fr: 'Place'}, allergens: null},
];

describe('allergens', () => {
    it('lists the union of contained and possible allergens in the order of the regulation', () => {
        expect(listAllergens(STOPS)).toEqual(['gluten', 'milk', 'nuts']);
    });

    it('lists the teaser labels in which each allergen occurs', () => {
        expect(listAllergenOccurrences(STOPS)).toEqual([
            {allergen: 'gluten', contains: [BAKERY], mayContain: []},
            {allergen: 'milk', contains: [CHEESE], mayContain: [BAKERY]},
            {allergen: 'nuts', contains: [], mayContain: [CHEESE]},
        ]);
    });

    it('lists the allergens added since an acknowledgement', () => {
        expect(listUnacknowledgedAllergens(['gluten', 'sesame'], ['gluten', 'milk'])).toEqual(['sesame']);
    });
});

import {z} from 'zod';

/** Annex II of Regulation (EU) No 1169/2011, in its order. */
export const ALLERGENS = [
    'gluten',
    'crustaceans',
    'eggs',
    'fish',
    'peanuts',
    'soybeans',
    'milk',
    'nuts',
    'celery',
    'mustard',
    'sesame',
    'sulphites',
    'lupin',
    'molluscs',
] as const;
export const allergenSchema = z.enum(ALLERGENS);
export type Allergen = z.infer<typeof allergenSchema>;

export const allergenListSchema = z.array(allergenSchema).max(ALLERGENS.length);

/** A tasting either lists at least one allergen or is explicitly declared free of all 14. */
export const allergenDeclarationSchema = z.union([
    z.literal('none'),
    z
        .object({contains: allergenListSchema, mayContain: allergenListSchema})
        .refine(
            ({contains, mayContain}) => contains.length + mayContain.length > 0,
            'must list an allergen or be "none"',
        ),
]);
export type AllergenDeclaration = z.infer<typeof allergenDeclarationSchema>;

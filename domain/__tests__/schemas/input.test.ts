import {allergenDeclarationSchema, dateSchema, emailSchema, reviewRequestSchema, signInCodeSchema} from '../../src';
import {dateRangeSchema} from '../../src/operator';

describe('emailSchema', () => {
    it('trims and lower-cases an address', () => {
        expect(emailSchema.parse(' Ada@Example.COM\n')).toBe('ada@example.com');
    });
});

describe('signInCodeSchema', () => {
    it.each([' 012 345 ', '012\u00a0345'])('reads %j as 012345', code => {
        expect(signInCodeSchema.parse(code)).toBe('012345');
    });
});

describe('dateSchema', () => {
    it.each(['2027-02-30', '08/01/2027', '2027-01-08T00:00:00Z'])('rejects %s', date => {
        expect(dateSchema.safeParse(date).success).toBe(false);
    });
});

describe('review text', () => {
    it('accepts 1,000 emoji', () => {
        expect(reviewRequestSchema.shape.text.safeParse('🥐'.repeat(1000)).success).toBe(true);
    });

    it('rejects 1,001 characters', () => {
        expect(reviewRequestSchema.shape.text.safeParse('a'.repeat(1001)).success).toBe(false);
    });
});

describe('allergenDeclarationSchema', () => {
    it('rejects empty lists in place of "none"', () => {
        expect(allergenDeclarationSchema.safeParse({contains: [], mayContain: []}).success).toBe(false);
    });
});

describe('dateRangeSchema', () => {
    it('names an empty startDate', () => {
        const {error} = dateRangeSchema.safeParse({startDate: '', endDate: '2027-08-01'});

        expect(error.issues).toMatchObject([{path: ['startDate']}]);
    });
});

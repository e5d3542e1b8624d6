import {parseEuros} from '../src/utils/euros';

describe('parseEuros', () => {
    it.each([
        ['39', 3900],
        ['39.9', 3990],
        ['39,90', 3990],
        ['19.99', 1999],
        ['0,05', 5],
        [' 39,90\u00a0€ ', 3990],
        ['€39.90', 3990],
        ['39€90', 3990],
    ])('converts "%s" to %i cents', (text, expectedCents) => {
        expect(parseEuros(text)).toBe(expectedCents);
    });

    it.each(['', 'free', '-5', '1e3', '1.234', '1,234.50', '3 9'])('returns NaN for "%s"', text => {
        expect(parseEuros(text)).toBeNaN();
    });
});

import {randomInt} from 'node:crypto';

/** Has no vowels, which could spell a word, and no characters that look alike, such as 0 and O or 5 and S. */
const ALPHABET = '2346789CDFGHJKMNPQRTVWXY';
const REFERENCE_LENGTH = 6;

export function createBookingReference(): string {
    return Array.from({length: REFERENCE_LENGTH}, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

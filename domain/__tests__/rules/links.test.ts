import {isAllowedLink} from '../../src';

describe('isAllowedLink', () => {
    it.each(['https://example.com', 'HTTPS://example.com', 'mailto:team@example.com'])('allows %s', url => {
        expect(isAllowedLink(url)).toBe(true);
    });

    it.each(['http://example.com', 'tel:123', 'file:///a', 'intent://a#https://'])('refuses %s', url => {
        expect(isAllowedLink(url)).toBe(false);
    });
});

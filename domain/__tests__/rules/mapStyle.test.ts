import {getMapDirectoryName, resolveMapStyle} from '../../src';

describe('resolveMapStyle', () => {
    it.each([
        ['./fonts/{fontstack}/{range}.pbf', 'file:///maps/1/fonts/{fontstack}/{range}.pbf'],
        ['pmtiles://./paris.pmtiles', 'pmtiles://file:///maps/1/paris.pmtiles'],
        ['Noto Sans Regular', 'Noto Sans Regular'],
    ])('resolves %s to %s', (value, expectedValue) => {
        expect(JSON.parse(resolveMapStyle(JSON.stringify({value}), 'file:///maps/1'))).toEqual({value: expectedValue});
    });
});

describe('getMapDirectoryName', () => {
    it('removes accents, capitals and spaces', () => {
        expect(getMapDirectoryName('Saint Étienne')).toBe('saint-etienne');
    });
});

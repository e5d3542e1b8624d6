import {findUntranslatedText} from '../../screenshots/findUntranslatedText';

describe('findUntranslatedText', () => {
    it('finds a raw key inside a text', () => {
        expect(findUntranslatedText(['2 · myTours.status.started'])).toEqual(['myTours.status.started']);
    });

    it('finds an unfilled placeholder', () => {
        expect(findUntranslatedText(['Redeemed at {{time}}'])).toEqual(['{{time}}']);
    });

    it.each(['Enjoy your tour. Bon appétit', 'A short detour.Then left', 'hello@tour.example', 'https://blog.example'])(
        'accepts "%s"',
        text => {
            expect(findUntranslatedText([text])).toEqual([]);
        },
    );
});

import {resolvePostImages} from '../../seed/seedPosts';

const MARKDOWN = '![Croissants](../illustrations/croissants.svg)';

const createImageStore = (credit: string | null) => ({
    storeImage: async name => ({url: `/media/${name}.webp`, credit}),
});

describe('resolvePostImages', () => {
    it('replaces the path of an illustration with its media URL', async () => {
        expect(await resolvePostImages(MARKDOWN, createImageStore(null))).toBe('![Croissants](/media/croissants.webp)');
    });

    it('adds the credit below a photo', async () => {
        const markdown = await resolvePostImages(MARKDOWN, createImageStore('Ada Example, CC BY 4.0'));

        expect(markdown).toBe('![Croissants](/media/croissants.webp)\n\n_Ada Example, CC BY 4.0_');
    });
});

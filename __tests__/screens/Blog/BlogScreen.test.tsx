import {randomUUID} from 'node:crypto';
import {waitUntilCached} from '../../support/bookingActions';
import {createFakeApiPhone, setUpFakeApi} from '../../support/fakeApi';
import {
    findRole,
    findText,
    getVisibleScreen,
    pressButton,
    pressControl,
    pressElement,
    renderApp,
    scrollToListEnd,
    selectTab,
} from '../../support/renderApp';

const POST_TITLE = 'What to bring';

const api = setUpFakeApi();

async function openBlog(phone = createFakeApiPhone(api)) {
    await renderApp(phone);
    await selectTab('blog');
    return phone;
}

async function openPost(bodyMarkdown: string) {
    api.setFixtures({posts: [{...api.fixtures.posts[0], bodyMarkdown}]});
    const phone = await openBlog();
    await pressButton(POST_TITLE);
    await findRole('heading', POST_TITLE);
    return phone;
}

describe('Blog', () => {
    it('shows an empty state when the language has no posts', async () => {
        api.setFixtures({posts: api.fixtures.posts.filter(post => post.locale === 'fr')});

        await openBlog();

        expect(await findRole('heading', 'No posts yet')).toBeOnTheScreen();
    });

    it('appends the next page at the end of the list', async () => {
        const items = [{...api.fixtures.posts[0], id: randomUUID(), title: 'Newest post'}];
        api.stubResponse('GET /posts', {status: 200, body: {items, nextCursor: 'second'}});
        await openBlog();
        await findText('Newest post');
        api.stubResponse('GET /posts', null);

        await scrollToListEnd();

        expect(await findText(POST_TITLE)).toBeOnTheScreen();
        expect(await findText('Newest post')).toBeOnTheScreen();
    });

    it('offers a retry after a 500', async () => {
        api.setFaults({errorStatus: 500});

        await openBlog();

        expect(await findRole('button', 'Try again')).toBeOnTheScreen();
    });
});

describe('Post', () => {
    it('renders a Markdown heading as a heading', async () => {
        await openPost('## Travel light');

        expect(await findRole('heading', 'Travel light')).toBeOnTheScreen();
    });

    it('loads an image from the API, with its description', async () => {
        await openPost('![A croissant](/media/croissant.webp)');

        expect(await findRole('img', 'A croissant')).toHaveProp('source', {uri: `${api.apiUrl}/media/croissant.webp`});
    });

    it('loads no image from another host', async () => {
        await openPost('![Tracker](https://example.com/pixel.png)');

        expect(getVisibleScreen().queryByRole('img')).toBeNull();
    });

    it('shows raw HTML as text', async () => {
        await openPost('<b>bold</b> <script>run()</script>');

        expect(await findText('<b>bold</b> <script>run()</script>')).toBeOnTheScreen();
    });

    it.each(['https://example.com/metro', 'mailto:team@example.com'])('opens a link to %s', async url => {
        const phone = await openPost(`[Read more](${url})`);

        await pressControl('link', 'Read more');

        expect(phone.openedUrls).toEqual([url]);
    });

    it.each(['http://example.com', 'tel:+33199001234', 'fr.miette.app://pay', '/tours'])(
        'shows a link to %s as plain text',
        async url => {
            const phone = await openPost(`[Read more](${url}) [![Map](/media/map.webp)](${url})`);

            await pressElement(await findText('Read more'));

            expect(getVisibleScreen().queryByRole('link')).toBeNull();
            expect(phone.openedUrls).toEqual([]);
        },
    );

    it('shows a post that was read before, offline after a restart', async () => {
        const phone = await openPost('Bring water');
        await waitUntilCached(phone, 'Bring water');
        phone.network.setMode('offline');

        await openBlog(phone);
        await pressButton(POST_TITLE);

        expect(await findText('Bring water')).toBeOnTheScreen();
    });
});

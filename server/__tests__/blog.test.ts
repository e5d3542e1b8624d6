import {randomUUID} from 'node:crypto';
import {BlogPostEntity} from '../src/entities';
import {runInParallel} from './support/builders';
import {setUpTestServer} from './support/TestServer';

const server = setUpTestServer();

afterEach(() => server.queryRows('DELETE FROM blog_posts WHERE coverId IS NULL'));

async function insertPost(publishedAt) {
    const post = {
        id: randomUUID(),
        locale: 'en',
        title: 'Picnics',
        bodyMarkdown: 'Bring a knife.',
        publishedAt,
        createdAt: new Date(),
    };
    await server.services.dataSource.manager.insert(BlogPostEntity, post);
    return post;
}

async function listTitles(query) {
    return (await server.visitor.get(`/posts?${query}`)).body.items.map(post => post.title);
}

describe('GET /posts', () => {
    it.each([
        ['en', 'How to order at a bakery'],
        ['fr', 'Bien choisir sa baguette'],
    ])('lists only the posts in %s', async (locale, title) => {
        expect(await listTitles(`locale=${locale}`)).toEqual([title]);
    });

    it('omits drafts and scheduled posts', async () => {
        await insertPost(null);
        await insertPost(new Date('2027-06-15'));

        expect(await listTitles('locale=en')).toEqual(['How to order at a bakery']);
    });

    it('puts the oldest of 21 posts on the second page', async () => {
        await runInParallel(20, () => insertPost(new Date('2027-06-01')));

        const {nextCursor} = (await server.visitor.get('/posts?locale=en')).body;

        expect(await listTitles(`locale=en&cursor=${nextCursor}`)).toEqual(['How to order at a bakery']);
    });

    it('returns 400 for an unknown locale', async () => {
        expect((await server.visitor.get('/posts?locale=de')).body.message).toMatch(/^locale/);
    });
});

describe('GET /posts/:id', () => {
    it('returns the Markdown and the cover with its credit', async () => {
        const [{id}] = (await server.visitor.get('/posts?locale=en')).body.items;

        expect((await server.visitor.get(`/posts/${id}`)).body).toMatchObject({
            bodyMarkdown: 'Say **bonjour**.',
            coverUrl: server.tour.coverUrl,
            coverCredit: 'Camille Martin',
        });
    });

    it('returns 404 for a draft', async () => {
        const {id} = await insertPost(null);

        expect((await server.visitor.get(`/posts/${id}`)).status).toBe(404);
    });
});

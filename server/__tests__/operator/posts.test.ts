import {setUpOperatorTest} from './operatorSupport';

const {server, clients} = setUpOperatorTest();

const POST = {locale: 'fr', title: 'Le marché', bodyMarkdown: '**Tôt** le matin', coverId: null, isPublished: true};

const createPost = async (changes = {}) => (await clients.operator.post('/operator/posts', {...POST, ...changes})).body;
const getPublicPost = post => server.visitor.get(`/posts/${post.id}`);

describe('/operator/posts', () => {
    it('shows a published post to customers', async () => {
        const post = await createPost();

        expect((await getPublicPost(post)).body).toMatchObject({title: 'Le marché', bodyMarkdown: '**Tôt** le matin'});
    });

    it('hides a post that is unpublished', async () => {
        const post = await createPost();

        await clients.operator.put(`/operator/posts/${post.id}`, {...post, isPublished: false});

        expect((await getPublicPost(post)).status).toBe(404);
    });

    it('keeps the publication date of an edited post', async () => {
        const post = await createPost();
        server.setClock('2027-07-01T08:00:00.000Z');

        await clients.operator.put(`/operator/posts/${post.id}`, {...post, title: 'Les marchés'});

        expect((await getPublicPost(post)).body).toMatchObject({
            title: 'Les marchés',
            publishedAt: '2027-06-14T08:30:00.000Z',
        });
    });

    it('returns edit_conflict and keeps the first save when revision is stale', async () => {
        const post = await createPost();
        await clients.operator.put(`/operator/posts/${post.id}`, {...post, title: 'Premier'});

        const response = await clients.operator.put(`/operator/posts/${post.id}`, {...post, title: 'Second'});

        expect(response).toMatchObject({status: 409, body: {code: 'edit_conflict'}});
        expect((await getPublicPost(post)).body.title).toBe('Premier');
    });

    it('deletes a post', async () => {
        const post = await createPost();

        await clients.operator.delete(`/operator/posts/${post.id}`);

        expect((await getPublicPost(post)).status).toBe(404);
    });

    it('refuses an audio file as the cover', async () => {
        expect((await createPost({coverId: server.tour.stops[0].audioIds.en})).code).toBe('invalid_input');
    });
});

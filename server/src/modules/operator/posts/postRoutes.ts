import {idParamsSchema} from '@miette/domain';
import {
    createListSchema,
    editablePostSchema,
    listQuerySchema,
    postInputSchema,
    postUpdateSchema,
} from '@miette/domain/operator';
import type {Services} from '../../../createServices';
import {NO_CONTENT, type ApiServer} from '../../../http/ApiServer';
import {PostEditor} from './PostEditor';

export function registerPostRoutes(scope: ApiServer, {dataSource, clock}: Services): void {
    const editor = new PostEditor(dataSource, clock);

    scope.get(
        '/posts',
        {
            schema: {
                summary: 'List all posts, drafts included',
                querystring: listQuerySchema,
                response: {200: createListSchema(editablePostSchema)},
            },
        },
        ({query}) => editor.listPosts(query),
    );

    scope.post(
        '/posts',
        {schema: {summary: 'Create a post', body: postInputSchema, response: {201: editablePostSchema}}},
        async ({body}, reply) => reply.code(201).send(await editor.createPost(body)),
    );

    scope.get(
        '/posts/:id',
        {schema: {summary: 'Get a post', params: idParamsSchema, response: {200: editablePostSchema}}},
        ({params}) => editor.getPost(params.id),
    );

    scope.put(
        '/posts/:id',
        {
            schema: {
                summary: 'Replace a post',
                params: idParamsSchema,
                body: postUpdateSchema,
                response: {200: editablePostSchema},
            },
        },
        ({params, body: {revision, ...input}}) => editor.updatePost(params.id, input, revision),
    );

    scope.delete(
        '/posts/:id',
        {schema: {summary: 'Delete a post', params: idParamsSchema, response: NO_CONTENT}},
        async ({params}, reply) => {
            await editor.deletePost(params.id);
            return reply.code(204).send();
        },
    );
}

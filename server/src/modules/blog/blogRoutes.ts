import {blogPageSchema, blogPostSchema, blogQuerySchema, idParamsSchema} from '@miette/domain';
import type {Services} from '../../createServices';
import type {ApiServer} from '../../http/ApiServer';

export function registerBlogRoutes(scope: ApiServer, {blog}: Services): void {
    scope.get(
        '/posts',
        {
            schema: {
                summary: 'List the posts in a language',
                querystring: blogQuerySchema,
                response: {200: blogPageSchema},
            },
        },
        ({query}) => blog.listPosts(query.locale, query.cursor),
    );

    scope.get(
        '/posts/:id',
        {schema: {summary: 'Get a post', params: idParamsSchema, response: {200: blogPostSchema}}},
        ({params}) => blog.getPost(params.id),
    );
}

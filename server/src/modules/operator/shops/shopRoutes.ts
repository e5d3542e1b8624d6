import {idParamsSchema} from '@miette/domain';
import {
    createListSchema,
    listQuerySchema,
    shopInputSchema,
    shopSchema,
    shopUpdateSchema,
} from '@miette/domain/operator';
import type {Services} from '../../../createServices';
import {ShopEntity} from '../../../entities';
import {NO_CONTENT, type ApiServer} from '../../../http/ApiServer';
import {findListPage} from '../listQueries';
import {ShopEditor} from './ShopEditor';
import {getShop} from './shopQueries';

export function registerShopRoutes(scope: ApiServer, {dataSource, clock}: Services): void {
    const editor = new ShopEditor(dataSource, clock);

    scope.get(
        '/shops',
        {
            schema: {
                summary: 'List shops by name',
                querystring: listQuerySchema,
                response: {200: createListSchema(shopSchema)},
            },
        },
        ({query}) => findListPage(dataSource.getRepository(ShopEntity), query, {order: {name: 'ASC', id: 'ASC'}}),
    );

    scope.post(
        '/shops',
        {schema: {summary: 'Create a shop', body: shopInputSchema, response: {201: shopSchema}}},
        async ({body}, reply) => reply.code(201).send(await editor.createShop(body)),
    );

    scope.get(
        '/shops/:id',
        {schema: {summary: 'Get a shop', params: idParamsSchema, response: {200: shopSchema}}},
        ({params}) => getShop(dataSource.manager, params.id),
    );

    scope.put(
        '/shops/:id',
        {
            schema: {
                summary: 'Replace a shop',
                params: idParamsSchema,
                body: shopUpdateSchema,
                response: {200: shopSchema},
            },
        },
        ({params, body: {revision, ...input}}) => editor.updateShop(params.id, input, revision),
    );

    scope.delete(
        '/shops/:id',
        {schema: {summary: 'Delete a shop that belongs to no stop', params: idParamsSchema, response: NO_CONTENT}},
        async ({params}, reply) => {
            await editor.deleteShop(params.id);
            return reply.code(204).send();
        },
    );
}

import {
    createListSchema,
    listQuerySchema,
    monthParamsSchema,
    statementCsvQuerySchema,
    statementLineSchema,
    statementSchema,
} from '@miette/domain/operator';
import type {Services} from '../../../createServices';
import type {ApiServer} from '../../../http/ApiServer';
import {createStatementCsv, listStatementLines, loadStatement} from './statement';

export function registerStatementRoutes(scope: ApiServer, {dataSource}: Services): void {
    scope.get(
        '/shops/:id/statements/:month',
        {schema: {summary: 'Get a monthly statement', params: monthParamsSchema, response: {200: statementSchema}}},
        ({params}) => loadStatement(dataSource.manager, params.id, params.month),
    );

    scope.get(
        '/shops/:id/statements/:month/lines',
        {
            schema: {
                summary: 'List the redemptions of a monthly statement',
                params: monthParamsSchema,
                querystring: listQuerySchema,
                response: {200: createListSchema(statementLineSchema)},
            },
        },
        ({params, query}) => listStatementLines(dataSource.manager, params.id, params.month, query),
    );

    scope.get(
        '/shops/:id/statements/:month/csv',
        {
            schema: {
                summary: 'Get a monthly statement as CSV',
                params: monthParamsSchema,
                querystring: statementCsvQuerySchema,
                produces: ['text/csv'],
            },
        },
        async ({params, query}, reply) => {
            // One snapshot, so that the total matches the lines while phones sync.
            const csv = await dataSource.transaction('REPEATABLE READ', manager =>
                createStatementCsv(manager, params.id, params.month, query.locale),
            );
            return reply.type('text/csv; charset=utf-8').send(csv);
        },
    );
}

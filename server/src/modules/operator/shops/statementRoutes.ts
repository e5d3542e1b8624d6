import {monthParamsSchema, statementCsvQuerySchema, statementSchema} from '@miette/domain/operator';
import type {Services} from '../../../createServices';
import type {ApiServer} from '../../../http/ApiServer';
import {formatStatementCsv, loadStatement} from './statement';

export function registerStatementRoutes(scope: ApiServer, {dataSource}: Services): void {
    scope.get(
        '/shops/:id/statements/:month',
        {schema: {summary: 'Get a monthly statement', params: monthParamsSchema, response: {200: statementSchema}}},
        ({params}) => loadStatement(dataSource.manager, params.id, params.month),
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
            const statement = await loadStatement(dataSource.manager, params.id, params.month);
            return reply.type('text/csv; charset=utf-8').send(formatStatementCsv(statement, query.locale));
        },
    );
}

import {errorResponseSchema} from '@miette/domain';
import {z} from 'zod';
import type {Services} from '../../createServices';
import type {ApiServer} from '../../http/ApiServer';

const healthSchema = z.object({status: z.literal('ok')});
const HEALTHY = {status: 'ok'} as const;

export function registerHealthRoutes(scope: ApiServer, {dataSource}: Services): void {
    scope.get(
        '/health',
        {logLevel: 'warn', schema: {summary: 'Check that the process answers', response: {200: healthSchema}}},
        () => HEALTHY,
    );

    scope.get(
        '/ready',
        {
            logLevel: 'warn',
            schema: {summary: 'Check that MySQL answers', response: {200: healthSchema, 503: errorResponseSchema}},
        },
        async (request, reply) => {
            try {
                await dataSource.query('SELECT 1');
                return HEALTHY;
            } catch (error) {
                request.log.error({err: error}, 'readiness check failed');
                return reply.code(503).send({code: 'database_unavailable', message: 'MySQL did not answer'});
            }
        },
    );
}

import {idParamsSchema} from '@miette/domain';
import {
    anomalySchema,
    createListSchema,
    failedEmailSchema,
    failedRefundSchema,
    listQuerySchema,
} from '@miette/domain/operator';
import type {Services} from '../../../createServices';
import {NO_CONTENT, type ApiServer} from '../../../http/ApiServer';
import {AlertService} from './AlertService';

export function registerAlertRoutes(scope: ApiServer, {dataSource, clock}: Services): void {
    const alerts = new AlertService(dataSource, clock);

    function registerAction(path: string, summary: string, runAction: (id: string) => Promise<void>): void {
        scope.post(path, {schema: {summary, params: idParamsSchema, response: NO_CONTENT}}, async ({params}, reply) => {
            await runAction(params.id);
            return reply.code(204).send();
        });
    }

    scope.get(
        '/anomalies',
        {
            schema: {
                summary: 'List unresolved redemption anomalies',
                querystring: listQuerySchema,
                response: {200: createListSchema(anomalySchema)},
            },
        },
        ({query}) => alerts.listAnomalies(query),
    );
    registerAction('/anomalies/:id/resolution', 'Resolve an anomaly', id => alerts.resolveAnomaly(id));

    scope.get(
        '/failed-refunds',
        {
            schema: {
                summary: 'List unresolved failed refunds',
                querystring: listQuerySchema,
                response: {200: createListSchema(failedRefundSchema)},
            },
        },
        ({query}) => alerts.listFailedRefunds(query),
    );
    registerAction('/failed-refunds/:id/resolution', 'Resolve a failed refund', id => alerts.resolveFailedRefund(id));

    scope.get(
        '/failed-emails',
        {
            schema: {
                summary: 'List e-mails that could not be sent',
                querystring: listQuerySchema,
                response: {200: createListSchema(failedEmailSchema)},
            },
        },
        ({query}) => alerts.listFailedEmails(query),
    );
    registerAction('/failed-emails/:id/resolution', 'Discard a failed e-mail', id => alerts.discardFailedEmail(id));
    registerAction('/failed-emails/:id/retry', 'Queue a failed e-mail again', id => alerts.retryFailedEmail(id));
}

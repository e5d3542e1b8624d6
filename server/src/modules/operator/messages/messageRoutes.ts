import {idParamsSchema} from '@miette/domain';
import {
    createListSchema,
    messageListQuerySchema,
    messageReplySchema,
    messageStatusChangeSchema,
    operatorMessageSchema,
} from '@miette/domain/operator';
import type {Services} from '../../../createServices';
import {NO_CONTENT, type ApiServer} from '../../../http/ApiServer';
import {MessageService} from './MessageService';

export function registerMessageRoutes(scope: ApiServer, {dataSource, clock, outbox}: Services): void {
    const messages = new MessageService(dataSource, clock, outbox);

    scope.get(
        '/messages',
        {
            schema: {
                summary: 'List the messages of one status',
                querystring: messageListQuerySchema,
                response: {200: createListSchema(operatorMessageSchema)},
            },
        },
        ({query}) => messages.listMessages(query),
    );

    scope.post(
        '/messages/:id/replies',
        {
            schema: {
                summary: 'Reply to a message by e-mail',
                params: idParamsSchema,
                body: messageReplySchema,
                response: NO_CONTENT,
            },
        },
        async ({params, body, caller}, reply) => {
            await messages.sendReply(params.id, body.body, caller.user.email);
            return reply.code(204).send();
        },
    );

    scope.put(
        '/messages/:id/status',
        {
            schema: {
                summary: 'Close or reopen a message',
                params: idParamsSchema,
                body: messageStatusChangeSchema,
                response: NO_CONTENT,
            },
        },
        async ({params, body}, reply) => {
            await messages.changeStatus(params.id, body.status);
            return reply.code(204).send();
        },
    );
}

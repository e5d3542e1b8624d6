import {contactRequestSchema, idempotencyKeySchema} from '@miette/domain';
import {z} from 'zod';
import type {Services} from '../../createServices';
import {NO_CONTENT, type ApiServer} from '../../http/ApiServer';

export function registerContactRoutes(scope: ApiServer, {contact}: Services): void {
    scope.post(
        '/contact',
        {
            schema: {
                summary: 'Send a message to the team',
                headers: z.object({'idempotency-key': idempotencyKeySchema.optional()}),
                body: contactRequestSchema,
                response: NO_CONTENT,
            },
        },
        async ({caller, headers, body}, reply) => {
            await contact.storeMessage(caller.user.id, body, headers['idempotency-key'] ?? null);
            return reply.code(204).send();
        },
    );
}

import {syncConflictSchema, syncRequestSchema, syncResponseSchema} from '@miette/domain';
import type {Services} from '../../createServices';
import type {ApiServer} from '../../http/ApiServer';

export function registerProgressRoutes(scope: ApiServer, {progress}: Services): void {
    scope.post(
        '/progress/sync',
        {
            schema: {
                summary: "Merge a phone's progress and get the booking's canonical progress",
                body: syncRequestSchema,
                response: {200: syncResponseSchema, 409: syncConflictSchema},
            },
        },
        async ({caller, body}, reply) => {
            const {conflictingStopIds, ...response} = await progress.syncProgress(caller.user.id, body);
            if (conflictingStopIds.length === 0) {
                return response;
            }
            const message = `a different redemption is already stored for stopId ${conflictingStopIds.join(', ')}`;
            return reply.code(409).send({...response, code: 'redemption_conflict', message});
        },
    );
}

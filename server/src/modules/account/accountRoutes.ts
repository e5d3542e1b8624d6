import {userSchema, userUpdateSchema} from '@miette/domain';
import type {Services} from '../../createServices';
import {NO_CONTENT, type ApiServer} from '../../http/ApiServer';
import {createUserResponse} from './userResponse';

export function registerAccountRoutes(scope: ApiServer, {accounts}: Services): void {
    scope.get('/me', {schema: {summary: "Get the caller's profile", response: {200: userSchema}}}, ({caller}) =>
        createUserResponse(caller.user),
    );

    scope.patch(
        '/me',
        {schema: {summary: "Update the caller's settings", body: userUpdateSchema, response: {200: userSchema}}},
        async ({caller, body}) => createUserResponse(await accounts.updateUser(caller.user, body)),
    );

    scope.delete(
        '/me',
        {schema: {summary: "Delete the caller's account", response: NO_CONTENT}},
        async ({caller}, reply) => {
            await accounts.deleteUser(caller.user.id);
            return reply.code(204).send();
        },
    );
}

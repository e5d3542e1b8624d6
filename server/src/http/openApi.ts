import fastifySwagger from '@fastify/swagger';
import {errorResponseSchema} from '@miette/domain';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {version} from '../../package.json';
import type {ApiServer} from './ApiServer';

/** Describes every route that is registered afterwards at `GET /openapi.json`. */
export async function serveOpenApi(server: ApiServer): Promise<void> {
    await server.register(fastifySwagger, {
        openapi: {
            openapi: '3.1.0',
            info: {title: 'Miette API', version},
            components: {securitySchemes: {bearerToken: {type: 'http', scheme: 'bearer', bearerFormat: 'JWT'}}},
        },
        transform: route =>
            jsonSchemaTransform({
                ...route,
                schema: {...route.schema, response: {...(route.schema?.response ?? {}), default: errorResponseSchema}},
            }),
    });
    server.get('/openapi.json', {schema: {summary: 'This document'}}, () => server.swagger());
}

import type {HTTPMethods} from 'fastify';
import {buildServer} from '../../src/buildServer';
import type {Services} from '../../src/createServices';

/** Returns every route that the production server registers, except the automatic HEAD routes. */
export async function listRoutes(services: Services) {
    const routes: {method: HTTPMethods; url: string}[] = [];
    const server = buildServer(services);
    server.addHook('onRoute', route => {
        routes.push(...[route.method].flat().map(method => ({method, url: route.url})));
    });
    await server.ready();
    await server.close();
    return routes.filter(({method}) => method !== 'HEAD');
}

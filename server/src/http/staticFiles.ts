import fastifyStatic from '@fastify/static';
import type {Config} from '../config';
import {MAP_URL_PREFIX} from '../modules/maps/MapService';
import {MEDIA_URL_PREFIX} from '../modules/media/MediaService';
import type {ApiServer} from './ApiServer';
import {addPageSecurityHeaders} from './securityHeaders';

export async function serveMediaAndMaps(scope: ApiServer, config: Config): Promise<void> {
    const options = {decorateReply: false, index: false, dotfiles: 'ignore', logLevel: 'warn'} as const;
    await scope.register(fastifyStatic, {
        ...options,
        root: config.MEDIA_DIR,
        prefix: MEDIA_URL_PREFIX,
        maxAge: '1y',
        immutable: true,
    });
    await scope.register(fastifyStatic, {...options, root: config.MAP_DIR, prefix: MAP_URL_PREFIX});
}

export async function serveBackOffice(scope: ApiServer, config: Config): Promise<void> {
    addPageSecurityHeaders(scope);
    await scope.register(fastifyStatic, {root: config.ADMIN_DIR, prefix: '/admin', redirect: true});
}

import {idParamsSchema} from '@miette/domain';
import {MAX_AUDIO_BYTES, MAX_PHOTO_BYTES, mediaSchema, mediaUpdateSchema} from '@miette/domain/operator';
import {requireRecord} from '../../../ApiError';
import type {Services} from '../../../createServices';
import {MediaFileEntity, type MediaFileRecord} from '../../../entities';
import type {ApiServer} from '../../../http/ApiServer';
import {readUpload} from './readUpload';

export function registerMediaRoutes(scope: ApiServer, {dataSource, media}: Services): void {
    const files = dataSource.getRepository(MediaFileEntity);
    const uploadSchema = {consumes: ['multipart/form-data'], response: {201: mediaSchema}};
    const getFile = async (id: string): Promise<MediaFileRecord> =>
        requireRecord(await files.findOneBy({id}), `media file ${id}`);

    scope.post('/photos', {schema: {summary: 'Upload a photo', ...uploadSchema}}, async (request, reply) => {
        const data = await readUpload(request, MAX_PHOTO_BYTES);
        return reply.code(201).send(await media.storePhoto(data, null));
    });

    scope.post('/audio', {schema: {summary: 'Upload an audio file', ...uploadSchema}}, async (request, reply) => {
        const data = await readUpload(request, MAX_AUDIO_BYTES);
        return reply.code(201).send(await media.storeAudio(data));
    });

    scope.get(
        '/media/:id',
        {schema: {summary: 'Get a media file', params: idParamsSchema, response: {200: mediaSchema}}},
        ({params}) => getFile(params.id),
    );

    scope.put(
        '/media/:id',
        {
            schema: {
                summary: 'Set the credit of a photo',
                params: idParamsSchema,
                body: mediaUpdateSchema,
                response: {200: mediaSchema},
            },
        },
        async ({params, body}) => {
            await files.update(params.id, {credit: body.credit || null});
            return getFile(params.id);
        },
    );
}

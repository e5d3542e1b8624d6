import type {FastifyRequest} from 'fastify';
import {ApiError} from '../../../ApiError';

/** Returns the content of the one file of a `multipart/form-data` request. */
export async function readUpload(request: FastifyRequest, maxSizeBytes: number): Promise<Buffer> {
    try {
        const file = await request.file({limits: {fileSize: maxSizeBytes, files: 1, fields: 0}});
        if (file) {
            return await file.toBuffer();
        }
    } catch (error) {
        if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
            throw new ApiError('payload_too_large', `file must have at most ${maxSizeBytes} bytes`);
        }
    }
    throw new ApiError('invalid_input', 'body must be multipart/form-data with one file and no other field');
}

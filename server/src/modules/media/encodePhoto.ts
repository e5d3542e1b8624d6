import sharp from 'sharp';
import {ApiError} from '../../ApiError';

/** 24 photos of this size, 4 MB of audio and a 4.4 MB map make a 12 MB download. */
const MAX_ENCODED_BYTES = 150_000;
const MAX_EDGE_PX = 1280;
const EDGE_REDUCTION_FACTOR = 0.85;
/** The default effort of 4 takes twice as long and saves 4% of the size. */
const WEBP_OPTIONS = {quality: 72, effort: 2};
const MAX_INPUT_PIXEL_COUNT = 110_000_000;

// No image is read twice, so libvips' operation cache would only hold memory.
sharp.cache(false);

async function encodeWebp(data: Buffer, edgePx: number): Promise<Buffer> {
    try {
        return await sharp(data, {limitInputPixels: MAX_INPUT_PIXEL_COUNT})
            .autoOrient()
            .resize(edgePx, edgePx, {fit: 'inside', withoutEnlargement: true})
            .webp(WEBP_OPTIONS)
            .toBuffer();
    } catch (error) {
        throw new ApiError('invalid_input', `file is not a readable image (${error})`);
    }
}

/** Returns an upright WebP image without metadata, scaled down until it has at most `MAX_ENCODED_BYTES`. */
export async function encodePhoto(data: Buffer, edgePx: number = MAX_EDGE_PX): Promise<Buffer> {
    const photo = await encodeWebp(data, edgePx);
    return photo.length <= MAX_ENCODED_BYTES ? photo : encodePhoto(data, Math.floor(edgePx * EDGE_REDUCTION_FACTOR));
}

import type {TourInput} from '@miette/domain/operator';
import {In, type EntityManager} from 'typeorm';
import {ApiError} from '../../ApiError';
import {MediaFileEntity, ShopEntity} from '../../entities';
import {listAudioIds} from './stopQueries';

/** Throws `invalid_input` for the first id in `tour` that names no stored photo, audio file or shop. */
export async function validateReferences(
    manager: EntityManager,
    tour: Pick<TourInput, 'galleryIds' | 'stops'>,
): Promise<void> {
    const references = [
        {field: 'galleryIds', kind: 'photo', ids: tour.galleryIds},
        ...tour.stops.flatMap((stop, index) => [
            {field: `stops.${index}.photoIds`, kind: 'photo', ids: stop.photoIds},
            {field: `stops.${index}.audioIds`, kind: 'audio', ids: listAudioIds(stop)},
            {field: `stops.${index}.shopId`, kind: 'shop', ids: stop.shopId ? [stop.shopId] : []},
        ]),
    ];
    const filter = {id: In(references.flatMap(reference => reference.ids))};
    const files = await manager.findBy(MediaFileEntity, filter);
    const shops = await manager.findBy(ShopEntity, filter);
    const kindById = new Map<string, string>([
        ...files.map(file => [file.id, file.kind] as const),
        ...shops.map(shop => [shop.id, 'shop'] as const),
    ]);
    for (const {field, kind, ids} of references) {
        const unknownId = ids.find(id => kindById.get(id) !== kind);
        if (unknownId) {
            throw new ApiError('invalid_input', `${field} must name a stored ${kind}, received ${unknownId}`);
        }
    }
}

import type {ShopInput} from '@miette/domain/operator';
import type {DataSource} from 'typeorm';
import {v7 as createUuid} from 'uuid';
import {ApiError} from '../../../ApiError';
import type {Clock} from '../../../Clock';
import {lockRevision} from '../../../database/lockRevision';
import {runTransaction} from '../../../database/queries';
import {ShopEntity, ShopNoticeEntity, StopEntity, type ShopRecord} from '../../../entities';
import {getShop} from './shopQueries';

export class ShopEditor {
    constructor(
        private readonly dataSource: DataSource,
        private readonly clock: Clock,
    ) {}

    createShop(input: ShopInput): Promise<ShopRecord> {
        return this.dataSource.manager.save(ShopEntity, {
            ...input,
            id: createUuid(),
            revision: 1,
            createdAt: this.clock.getNow(),
        });
    }

    updateShop(id: string, input: ShopInput, expectedRevision: number): Promise<ShopRecord> {
        return runTransaction(this.dataSource, async manager => {
            const shop = await lockRevision(manager, ShopEntity, id, expectedRevision);
            if (input.email !== shop.email) {
                // Without the record of what was sent, the job sends the current lists to the new address.
                await manager.delete(ShopNoticeEntity, {shopId: id});
            }
            return manager.save(ShopEntity, {...shop, ...input, revision: shop.revision + 1});
        });
    }

    /** An archived stop also keeps its shop, which a phone with an older download may still visit. */
    async deleteShop(id: string): Promise<void> {
        const {manager} = this.dataSource;
        const shop = await getShop(manager, id);
        if (await manager.existsBy(StopEntity, {shopId: id})) {
            throw new ApiError('shop_in_use', `shop ${id} belongs to a stop`);
        }
        await manager.remove(ShopEntity, shop);
    }
}

import type {Locale, UserUpdate} from '@miette/domain';
import type {DataSource} from 'typeorm';
import {v7 as createUuid} from 'uuid';
import type {Clock} from '../../Clock';
import {insertIfAbsent, runTransaction} from '../../database/queries';
import {BookingEntity, UserEntity, type UserRecord} from '../../entities';
import type {ReviewService} from '../reviews/ReviewService';

export class AccountService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly clock: Clock,
        private readonly reviews: ReviewService,
    ) {}

    async findOrCreateUser(email: string, locale: Locale): Promise<UserRecord> {
        const {manager} = this.dataSource;
        const user = {id: createUuid(), email, locale, reminderEnabled: true, createdAt: this.clock.getNow()};
        return (await insertIfAbsent(manager, UserEntity, user)) ? user : manager.findOneByOrFail(UserEntity, {email});
    }

    async updateUser(user: UserRecord, update: UserUpdate): Promise<UserRecord> {
        if (Object.keys(update).length > 0) {
            await this.dataSource.manager.update(UserEntity, user.id, update);
        }
        return {...user, ...update};
    }

    /** Foreign keys delete the passkeys, sessions, messages and e-mails, and set each booking's `userId` to null. */
    async deleteUser(userId: string): Promise<void> {
        await runTransaction(this.dataSource, async manager => {
            await this.reviews.deleteUserReviews(manager, userId);
            await manager.update(BookingEntity, {userId}, {idempotencyKey: null});
            await manager.delete(UserEntity, userId);
        });
    }
}

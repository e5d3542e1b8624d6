import type {Locale} from '@miette/domain';
import type {Logger} from 'pino';
import {LessThan, LessThanOrEqual, type DataSource, type EntityManager} from 'typeorm';
import {v7 as createUuid} from 'uuid';
import type {Clock} from '../../Clock';
import {findWithSharedLock} from '../../database/queries';
import {MS_PER_DAY} from '../../durations';
import {OutboxEmailEntity, UserEntity, type OutboxEmailRecord} from '../../entities';
import {claimAttempt} from '../../jobs/claimAttempt';
import type {Mailer} from './Mailer';
import {renderEmail, type EmailContent} from './renderEmail';

const BATCH_SIZE = 10;
/** With the backoff, the attempts span about a day. */
const MAX_ATTEMPT_COUNT = 30;
const RETENTION_MS = 30 * MS_PER_DAY;

/** Stores e-mails in the transaction of the change that they announce, and sends them with retries. */
export class Outbox {
    constructor(
        private readonly dataSource: DataSource,
        private readonly clock: Clock,
        private readonly mailer: Mailer,
        private readonly logger: Logger,
    ) {}

    /** Queues an e-mail in the customer's language. Does nothing when the account is deleted. */
    async enqueueCustomerEmail(
        manager: EntityManager,
        userId: string | null,
        createContent: (locale: Locale) => EmailContent,
    ): Promise<void> {
        const user = userId === null ? null : await findWithSharedLock(manager, UserEntity, userId);
        if (user) {
            await this.insertEmail(manager, user.email, createContent(user.locale), user.id);
        }
    }

    /** Queues an e-mail to a recipient without an account, such as a shop. */
    async enqueueEmail(manager: EntityManager, recipient: string, content: EmailContent): Promise<void> {
        await this.insertEmail(manager, recipient, content, null);
    }

    async sendPendingEmails(): Promise<void> {
        const emails = await this.dataSource.manager.find(OutboxEmailEntity, {
            where: {status: 'pending', nextAttemptAt: LessThanOrEqual(this.clock.getNow())},
            order: {nextAttemptAt: 'ASC'},
            take: BATCH_SIZE,
        });
        await Promise.all(emails.map(email => this.attemptDelivery(email)));
    }

    async deleteOldEmails(): Promise<void> {
        const cutoff = new Date(this.clock.getNow().getTime() - RETENTION_MS);
        await this.dataSource.manager.delete(OutboxEmailEntity, {sentAt: LessThan(cutoff)});
    }

    private async insertEmail(
        manager: EntityManager,
        recipient: string,
        content: EmailContent,
        userId: string | null,
    ): Promise<void> {
        const now = this.clock.getNow();
        await manager.insert(OutboxEmailEntity, {
            id: createUuid(),
            userId,
            recipient,
            ...renderEmail(content),
            status: 'pending',
            attemptCount: 0,
            nextAttemptAt: now,
            createdAt: now,
        });
    }

    private async attemptDelivery(email: OutboxEmailRecord): Promise<void> {
        const emails = this.dataSource.getRepository(OutboxEmailEntity);
        if (!(await claimAttempt(emails.manager, OutboxEmailEntity, email, this.clock.getNow()))) {
            return;
        }
        try {
            await this.mailer.sendEmail(email.recipient, email);
        } catch (error) {
            this.logger.warn({err: error, emailId: email.id}, 'e-mail delivery failed');
            const status = email.attemptCount + 1 < MAX_ATTEMPT_COUNT ? 'pending' : 'failed';
            await emails.update(email.id, {status, failureReason: String(error)});
            return;
        }
        await emails.update(email.id, {status: 'sent', sentAt: this.clock.getNow(), failureReason: null});
    }
}

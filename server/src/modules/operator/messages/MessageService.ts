import type {Locale} from '@miette/domain';
import type {ListPage, MessageListQuery, MessageStatus, OperatorMessage} from '@miette/domain/operator';
import {In, type DataSource} from 'typeorm';
import {v7 as createUuid} from 'uuid';
import {requireRecord} from '../../../ApiError';
import type {Clock} from '../../../Clock';
import {FOR_UPDATE, runTransaction} from '../../../database/queries';
import {ContactMessageEntity, MessageReplyEntity, UserEntity, type ContactMessageRecord} from '../../../entities';
import type {Outbox} from '../../email/Outbox';
import type {EmailContent} from '../../email/renderEmail';
import {findListPage, loadRowsById, mapListPage} from '../listQueries';
import {serializeCreatedAt} from '../timestamps';

function createReplyEmail(locale: Locale, message: ContactMessageRecord, replyBody: string): EmailContent {
    const translations = {
        en: {heading: 'Our answer to your message', notes: [`You wrote:\n${message.body}`]},
        fr: {heading: 'Notre réponse à votre message', notes: [`Vous nous avez écrit\u00a0:\n${message.body}`]},
    };
    return {...translations[locale], locale, subject: `Re: ${message.subject}`, paragraphs: [replyBody]};
}

export class MessageService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly clock: Clock,
        private readonly outbox: Outbox,
    ) {}

    /** Open messages are a queue, oldest first. Closed ones are newest first. */
    async listMessages(query: MessageListQuery): Promise<ListPage<OperatorMessage>> {
        const page = await findListPage(this.dataSource.getRepository(ContactMessageEntity), query, {
            where: {status: query.status},
            order: {id: query.status === 'open' ? 'ASC' : 'DESC'},
        });
        const userIds = page.items.map(message => message.userId);
        const users = await loadRowsById(this.dataSource.getRepository(UserEntity), userIds);
        const replies = await this.dataSource.manager.find(MessageReplyEntity, {
            where: {messageId: In(page.items.map(message => message.id))},
            order: {id: 'ASC'},
        });
        return mapListPage(page, message => ({
            ...serializeCreatedAt(message),
            email: users[message.userId].email,
            locale: users[message.userId].locale,
            replies: replies.filter(reply => reply.messageId === message.id).map(serializeCreatedAt),
        }));
    }

    /** E-mails `body` to the customer and closes the message. A repeated request sends no second e-mail. */
    async sendReply(messageId: string, body: string, repliedBy: string): Promise<void> {
        await runTransaction(this.dataSource, async manager => {
            const message = requireRecord(
                await manager.findOne(ContactMessageEntity, {where: {id: messageId}, lock: FOR_UPDATE}),
                `message ${messageId}`,
            );
            await manager.update(ContactMessageEntity, messageId, {status: 'closed'});
            const earlierReplies = await manager.findBy(MessageReplyEntity, {messageId});
            if (earlierReplies.some(reply => reply.body === body)) {
                return;
            }
            const createdAt = this.clock.getNow();
            await manager.insert(MessageReplyEntity, {id: createUuid(), messageId, body, repliedBy, createdAt});
            await this.outbox.enqueueCustomerEmail(manager, message.userId, locale =>
                createReplyEmail(locale, message, body),
            );
        });
    }

    async changeStatus(id: string, status: MessageStatus): Promise<void> {
        const messages = this.dataSource.getRepository(ContactMessageEntity);
        requireRecord(await messages.findOneBy({id}), `message ${id}`);
        await messages.update(id, {status});
    }
}

import {createTransport} from 'nodemailer';
import type {Inbox, ReceivedEmail} from './Inbox';

export class InMemoryInbox implements Inbox {
    /** While false, every delivery fails as it does when the SMTP server is down. */
    isAvailable = true;

    private readonly emails: ReceivedEmail[] = [];

    readonly transport = createTransport({
        name: 'InMemoryInbox',
        version: '1.0.0',
        send: ({message, data}, callback) => {
            if (!this.isAvailable) {
                callback(new Error('connect ECONNREFUSED'));
                return;
            }
            const envelope = message.getEnvelope();
            const {subject, text, html} = data;
            this.emails.push({
                to: envelope.to.join(),
                subject: String(subject),
                text: String(text),
                html: String(html),
            });
            callback(null, {envelope, messageId: message.messageId()});
        },
    });

    async listEmails(): Promise<ReceivedEmail[]> {
        return [...this.emails];
    }
}

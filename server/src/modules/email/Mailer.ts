import {createTransport, type Transporter} from 'nodemailer';
import type {RenderedEmail} from './renderEmail';

/** Short enough that a failed code request is answered before the app's 15-second timeout. */
const SMTP_TIMEOUTS_MS = {dnsTimeout: 4000, connectionTimeout: 4000, greetingTimeout: 4000, socketTimeout: 10_000};

export function createSmtpTransport(smtpUrl: string): Transporter {
    const url = new URL(smtpUrl);
    for (const [name, timeoutMs] of Object.entries(SMTP_TIMEOUTS_MS)) {
        url.searchParams.set(name, String(timeoutMs));
    }
    return createTransport(url.href);
}

export class Mailer {
    constructor(
        private readonly transport: Transporter,
        private readonly senderAddress: string,
    ) {}

    async sendEmail(recipient: string, {subject, text, html}: RenderedEmail): Promise<void> {
        await this.transport.sendMail({
            from: {name: 'Miette', address: this.senderAddress},
            to: {name: '', address: recipient},
            subject,
            text,
            html,
        });
    }
}

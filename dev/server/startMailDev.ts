import {createSmtpTransport} from '../../server/src/modules/email/Mailer';
import type {Inbox} from './Inbox';

const HOST = '127.0.0.1';
const MAX_EMAIL_COUNT = 500;

export interface MailDevInbox extends Inbox {
    url: string;
    stopServer(): Promise<void>;
}

/** Receives real SMTP on a free port, and serves its web interface on `webPort`. */
export async function startMailDev(webPort: number, mailDirectory: string): Promise<MailDevInbox> {
    // MailDev is published only as an ES module.
    const {MailDev} = await import('maildev');
    const mailDev = new MailDev({
        ip: HOST,
        smtp: 0,
        webIp: HOST,
        web: webPort,
        mailDirectory,
        maxEmails: MAX_EMAIL_COUNT,
        silent: true,
    });
    const {smtp, api, storage} = await mailDev.start();
    return {
        url: `http://${HOST}:${api?.getAddress()?.port}`,
        transport: createSmtpTransport(`smtp://${HOST}:${smtp.getAddress().port}?ignoreTLS=true`),
        listEmails: async () =>
            (await storage.getAll())
                .toSorted((first, second) => first.time.getTime() - second.time.getTime())
                .map(({to, subject, text = '', html = ''}) => ({to: to[0].address, subject, text, html})),
        stopServer: () => mailDev.stop(),
    };
}

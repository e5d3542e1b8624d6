import type {Transporter} from 'nodemailer';

export interface ReceivedEmail {
    to: string;
    subject: string;
    text: string;
    html: string;
}

export interface Inbox {
    /** Delivers to this inbox. */
    transport: Transporter;
    /** Returns the e-mails oldest first. */
    listEmails(): Promise<ReceivedEmail[]>;
}

/** Returns the newest sign-in code sent to `email`. */
export async function findSignInCode(inbox: Inbox, email: string): Promise<string | undefined> {
    return (await inbox.listEmails())
        .filter(({to}) => to === email)
        .flatMap(({subject}) => /^\d{6}\b/.exec(subject) ?? [])
        .at(-1);
}

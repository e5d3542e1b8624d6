import type {Locale} from '@miette/domain';
import {EntitySchema} from 'typeorm';
import {DATETIME, INTEGER, JSON_VALUE, PRIMARY_STRING} from './columns';

export interface SignInCode {
    /** HMAC of the code, or null once the code is consumed or invalidated. */
    codeHash: string | null;
    locale: Locale;
    requestedAtMs: number;
}

/** The codes and attempts of one e-mail address, in one row so that one lock serialises them. */
export interface SignInStateRecord {
    /** HMAC of the address, so that the limits outlive an account without storing its address. */
    emailHash: string;
    /** The requests of the last hour, oldest first. */
    codes: SignInCode[];
    /** Wrong attempts against the codes that are valid now. */
    wrongAttemptCount: number;
    /** The wrong attempts of the last day. */
    wrongAttemptTimesMs: number[];
    expiresAt: Date;
}

export const SignInStateEntity = new EntitySchema<SignInStateRecord>({
    name: 'sign_in_states',
    columns: {
        emailHash: PRIMARY_STRING,
        codes: JSON_VALUE,
        wrongAttemptCount: INTEGER,
        wrongAttemptTimesMs: JSON_VALUE,
        expiresAt: DATETIME,
    },
});

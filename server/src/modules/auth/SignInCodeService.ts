import {MS_PER_MINUTE, SIGN_IN_CODE_LENGTH, type CodeRequest, type CodeVerification, type Locale} from '@miette/domain';
import {createHmac, randomInt} from 'node:crypto';
import {LessThan, type DataSource} from 'typeorm';
import {ApiError} from '../../ApiError';
import {runTransaction} from '../../database/queries';
import {MS_PER_DAY, MS_PER_HOUR} from '../../durations';
import {SignInStateEntity, type SignInCode, type SignInStateRecord} from '../../entities';
import type {Mailer} from '../email/Mailer';
import {renderEmail} from '../email/renderEmail';
import {createSignInCodeEmail} from '../email/signInCodeEmail';

const CODE_LIFETIME_MIN = 10;
const VALID_CODE_COUNT = 2;
const MAX_WRONG_ATTEMPTS_PER_CODE = 5;
const MAX_WRONG_ATTEMPTS_PER_DAY = 10;
const MAX_REQUESTS_PER_HOUR = 5;

function isRecent(timeMs: number, windowMs: number): boolean {
    return Date.now() - timeMs < windowMs;
}

function listValidCodes(state: SignInStateRecord): SignInCode[] {
    return state.codes
        .slice(-VALID_CODE_COUNT)
        .filter(code => code.codeHash !== null && isRecent(code.requestedAtMs, CODE_LIFETIME_MIN * MS_PER_MINUTE));
}

function invalidateCodes(state: SignInStateRecord): void {
    state.codes = state.codes.map(code => ({...code, codeHash: null}));
}

function enforceDailyAttemptLimit(state: SignInStateRecord): void {
    if (state.wrongAttemptTimesMs.length >= MAX_WRONG_ATTEMPTS_PER_DAY) {
        throw new ApiError('too_many_attempts', `email had ${MAX_WRONG_ATTEMPTS_PER_DAY} wrong codes within a day`);
    }
}

/** Sends and checks e-mail codes. It never reads the accounts, so no response can reveal whether one exists. */
export class SignInCodeService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly mailer: Mailer,
        private readonly secret: string,
    ) {}

    /** Bypasses the outbox, which would store the code in clear and hide a failure from the waiting user. */
    async sendCode({email, locale}: CodeRequest): Promise<void> {
        const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
        const codeHash = this.calculateHmac(email, code);
        await this.updateState(email, state => {
            enforceDailyAttemptLimit(state);
            if (state.codes.length >= MAX_REQUESTS_PER_HOUR) {
                throw new ApiError('rate_limited', `email was sent ${MAX_REQUESTS_PER_HOUR} codes within an hour`);
            }
            if (listValidCodes(state).length === 0) {
                state.wrongAttemptCount = 0;
            }
            state.codes.push({codeHash, locale, requestedAtMs: Date.now()});
        });
        try {
            await this.mailer.sendEmail(email, renderEmail(createSignInCodeEmail(locale, code, CODE_LIFETIME_MIN)));
        } catch (error) {
            // An unsent code neither counts towards the hourly limit nor displaces a code that was sent.
            await this.updateState(email, state => {
                state.codes = state.codes.filter(storedCode => storedCode.codeHash !== codeHash);
            });
            throw new ApiError('email_unavailable', 'the SMTP server did not accept the e-mail', {cause: error});
        }
    }

    /** Consumes every code of the address, and returns the locale with which the matching one was requested. */
    async consumeCode({email, code}: CodeVerification): Promise<Locale> {
        const codeHash = this.calculateHmac(email, code);
        const matchingCode = await this.updateState(email, state => {
            enforceDailyAttemptLimit(state);
            const validCodes = listValidCodes(state);
            const match = validCodes.find(validCode => validCode.codeHash === codeHash);
            if (!match) {
                state.wrongAttemptCount += 1;
                state.wrongAttemptTimesMs.push(Date.now());
            }
            if (match || state.wrongAttemptCount >= MAX_WRONG_ATTEMPTS_PER_CODE) {
                invalidateCodes(state);
            }
            return match;
        });
        // Thrown after the transaction, which must commit the wrong attempt.
        if (!matchingCode) {
            throw new ApiError('invalid_code', 'code is wrong, expired or already used');
        }
        return matchingCode.locale;
    }

    async deleteExpiredStates(): Promise<void> {
        await this.dataSource.manager.delete(SignInStateEntity, {expiresAt: LessThan(new Date())});
    }

    /** Runs `mutateState` on the address's row while holding its lock, and stores the result. */
    private updateState<Result>(email: string, mutateState: (state: SignInStateRecord) => Result): Promise<Result> {
        const emailHash = this.calculateHmac(email);
        const expiresAt = new Date(Date.now() + MS_PER_DAY);
        return runTransaction(this.dataSource, async manager => {
            // INSERT ... ON DUPLICATE KEY UPDATE locks the row whether or not it existed.
            await manager
                .createQueryBuilder()
                .insert()
                .into(SignInStateEntity)
                .values({emailHash, codes: [], wrongAttemptCount: 0, wrongAttemptTimesMs: [], expiresAt})
                .orUpdate(['expiresAt'])
                .execute();
            const state = await manager.findOneByOrFail(SignInStateEntity, {emailHash});
            state.codes = state.codes.filter(code => isRecent(code.requestedAtMs, MS_PER_HOUR));
            state.wrongAttemptTimesMs = state.wrongAttemptTimesMs.filter(timeMs => isRecent(timeMs, MS_PER_DAY));
            const result = mutateState(state);
            await manager.update(SignInStateEntity, {emailHash}, state);
            return result;
        });
    }

    private calculateHmac(...values: string[]): string {
        return createHmac('sha256', this.secret).update(values.join('\n')).digest('hex');
    }
}

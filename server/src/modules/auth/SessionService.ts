import type {Session} from '@miette/domain';
import {createSigner, createVerifier} from 'fast-jwt';
import {LessThan, type DataSource} from 'typeorm';
import {v7 as createUuid} from 'uuid';
import {ApiError} from '../../ApiError';
import type {Config} from '../../config';
import {MS_PER_DAY, MS_PER_HOUR} from '../../durations';
import {SessionEntity, UserEntity, type SessionKind, type UserRecord} from '../../entities';
import {createUserResponse} from '../account/userResponse';

const LIFETIME_MS: Record<SessionKind, number> = {app: 30 * MS_PER_DAY, operator: 12 * MS_PER_HOUR};

export interface Caller {
    user: UserRecord;
    sessionId: string;
    sessionKind: SessionKind;
}

interface TokenClaims {
    /** The user's id. */
    sub: string;
    /** The session's id. */
    sid: string;
    kind: SessionKind;
    exp: number;
}

/** Issues JWTs that each name a session row, so that deleting the row revokes the token. */
export class SessionService {
    private readonly signClaims: (claims: TokenClaims) => string;
    private readonly verifyToken: (token: string) => TokenClaims;

    constructor(
        private readonly dataSource: DataSource,
        private readonly config: Pick<Config, 'JWT_SECRET' | 'OPERATOR_EMAILS'>,
    ) {
        this.signClaims = createSigner({key: config.JWT_SECRET, algorithm: 'HS256'});
        this.verifyToken = createVerifier({key: config.JWT_SECRET, algorithms: ['HS256']});
    }

    isOperatorEmail(email: string): boolean {
        return this.config.OPERATOR_EMAILS.includes(email);
    }

    async createSession(user: UserRecord, kind: SessionKind): Promise<Session> {
        const id = createUuid();
        const expiresAt = new Date(Date.now() + LIFETIME_MS[kind]);
        await this.dataSource.manager.insert(SessionEntity, {
            id,
            userId: user.id,
            kind,
            createdAt: new Date(),
            expiresAt,
        });
        return this.issueToken({user, sessionId: id, sessionKind: kind}, expiresAt);
    }

    /** Keeps the session row, so that the old token survives a lost response and sign-out revokes both tokens. */
    async renewSession(caller: Caller): Promise<Session> {
        if (caller.sessionKind === 'operator') {
            throw new ApiError('forbidden', 'an operator session cannot be renewed');
        }
        const expiresAt = new Date(Date.now() + LIFETIME_MS.app);
        await this.dataSource.manager.update(SessionEntity, caller.sessionId, {expiresAt});
        return this.issueToken(caller, expiresAt);
    }

    async authenticateToken(token: string): Promise<Caller> {
        const {sid: sessionId, kind: sessionKind} = this.readClaims(token);
        const user = await this.dataSource
            .createQueryBuilder(UserEntity, 'user')
            .where('user.id = (SELECT userId FROM sessions WHERE id = :sessionId)', {sessionId})
            .getOne();
        if (!user || (sessionKind === 'operator' && !this.isOperatorEmail(user.email))) {
            throw new ApiError('unauthorized', 'token names a revoked session');
        }
        return {user, sessionId, sessionKind};
    }

    async revokeSession(sessionId: string): Promise<void> {
        await this.dataSource.manager.delete(SessionEntity, sessionId);
    }

    async deleteExpiredSessions(): Promise<void> {
        await this.dataSource.manager.delete(SessionEntity, {expiresAt: LessThan(new Date())});
    }

    private issueToken({user, sessionId, sessionKind}: Caller, expiresAt: Date): Session {
        const claims = {sub: user.id, sid: sessionId, kind: sessionKind, exp: Math.floor(expiresAt.getTime() / 1000)};
        return {token: this.signClaims(claims), user: createUserResponse(user)};
    }

    private readClaims(token: string): TokenClaims {
        try {
            return this.verifyToken(token);
        } catch {
            throw new ApiError('unauthorized', 'token is malformed, expired or wrongly signed');
        }
    }
}

import {
    MS_PER_MINUTE,
    passkeyCreationOptionsSchema,
    passkeyRequestOptionsSchema,
    type Passkey,
    type PasskeyAssertion,
    type PasskeyCreationOptions,
    type PasskeyRegistration,
    type PasskeyRequestOptions,
} from '@miette/domain';
import {
    generateAuthenticationOptions,
    generateRegistrationOptions,
    verifyAuthenticationResponse,
    verifyRegistrationResponse,
} from '@simplewebauthn/server';
import {IsNull, LessThan, MoreThan, type DataSource} from 'typeorm';
import {v7 as createUuid} from 'uuid';
import {ApiError, requireRecord} from '../../ApiError';
import type {Clock} from '../../Clock';
import {insertIfAbsent} from '../../database/queries';
import {PasskeyChallengeEntity, PasskeyEntity, UserEntity, type PasskeyRecord, type UserRecord} from '../../entities';
import type {RelyingParty} from './relyingParty';

const CHALLENGE_LIFETIME_MS = 5 * MS_PER_MINUTE;
const MAX_PASSKEY_COUNT = 20;
/** ES256 and RS256. */
const SUPPORTED_ALGORITHM_IDS = [-7, -257];

function createPasskeyResponse({id, createdAt, lastUsedAt}: PasskeyRecord): Passkey {
    return {id, createdAt: createdAt.toISOString(), lastUsedAt: lastUsedAt?.toISOString() ?? null};
}

function rejectCredential(reason: unknown): never {
    throw new ApiError('invalid_passkey', `credential was rejected (${reason})`);
}

export class PasskeyService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly clock: Clock,
        private readonly relyingParty: RelyingParty,
    ) {}

    async createRegistrationOptions(user: UserRecord): Promise<PasskeyCreationOptions> {
        const passkeys = await this.dataSource.manager.findBy(PasskeyEntity, {userId: user.id});
        if (passkeys.length >= MAX_PASSKEY_COUNT) {
            throw new ApiError('invalid_input', `an account must have at most ${MAX_PASSKEY_COUNT} passkeys`);
        }
        const options = await generateRegistrationOptions({
            rpName: 'Miette',
            rpID: this.relyingParty.id,
            userID: new TextEncoder().encode(user.id),
            userName: user.email,
            userDisplayName: user.email,
            timeout: CHALLENGE_LIFETIME_MS,
            excludeCredentials: passkeys.map(passkey => ({id: passkey.credentialId.toString('base64url')})),
            authenticatorSelection: {residentKey: 'required', userVerification: 'required'},
            supportedAlgorithmIDs: SUPPORTED_ALGORITHM_IDS,
        });
        await this.storeChallenge(options.challenge, user.id);
        return passkeyCreationOptionsSchema.parse(options);
    }

    async registerPasskey(userId: string, registration: PasskeyRegistration): Promise<Passkey> {
        const {registrationInfo} = await verifyRegistrationResponse({
            response: {...registration, clientExtensionResults: {}},
            expectedChallenge: challenge => this.consumeChallenge(challenge, userId),
            expectedOrigin: this.relyingParty.origins,
            expectedRPID: this.relyingParty.id,
            supportedAlgorithmIDs: SUPPORTED_ALGORITHM_IDS,
        }).catch(rejectCredential);
        if (!registrationInfo) {
            rejectCredential('attestation is invalid');
        }
        const passkey: PasskeyRecord = {
            id: createUuid(),
            userId,
            credentialId: Buffer.from(registration.id, 'base64url'),
            publicKey: Buffer.from(registrationInfo.credential.publicKey),
            signatureCount: registrationInfo.credential.counter,
            createdAt: this.clock.getNow(),
            lastUsedAt: null,
        };
        if (!(await insertIfAbsent(this.dataSource.manager, PasskeyEntity, passkey))) {
            rejectCredential('id is already registered');
        }
        return createPasskeyResponse(passkey);
    }

    async createSignInOptions(): Promise<PasskeyRequestOptions> {
        const options = await generateAuthenticationOptions({
            rpID: this.relyingParty.id,
            timeout: CHALLENGE_LIFETIME_MS,
            userVerification: 'required',
        });
        await this.storeChallenge(options.challenge, null);
        return passkeyRequestOptionsSchema.parse(options);
    }

    /** Returns the owner of the passkey that signed `assertion`. */
    async verifyAssertion(assertion: PasskeyAssertion): Promise<UserRecord> {
        const {manager} = this.dataSource;
        const passkey = await manager.findOneBy(PasskeyEntity, {credentialId: Buffer.from(assertion.id, 'base64url')});
        if (!passkey) {
            rejectCredential('id is not registered');
        }
        const {verified, authenticationInfo} = await verifyAuthenticationResponse({
            response: {...assertion, clientExtensionResults: {}},
            expectedChallenge: challenge => this.consumeChallenge(challenge, null),
            expectedOrigin: this.relyingParty.origins,
            expectedRPID: this.relyingParty.id,
            credential: {
                id: assertion.id,
                publicKey: new Uint8Array(passkey.publicKey),
                counter: passkey.signatureCount,
            },
        }).catch(rejectCredential);
        if (!verified) {
            rejectCredential('signature is invalid');
        }
        await manager.update(PasskeyEntity, passkey.id, {
            signatureCount: authenticationInfo.newCounter,
            lastUsedAt: this.clock.getNow(),
        });
        return manager.findOneByOrFail(UserEntity, {id: passkey.userId});
    }

    async listPasskeys(userId: string): Promise<Passkey[]> {
        const passkeys = await this.dataSource.manager.find(PasskeyEntity, {where: {userId}, order: {id: 'ASC'}});
        return passkeys.map(createPasskeyResponse);
    }

    async deletePasskey(userId: string, passkeyId: string): Promise<void> {
        const passkeys = this.dataSource.getRepository(PasskeyEntity);
        const passkey = requireRecord(await passkeys.findOneBy({id: passkeyId, userId}), `passkey ${passkeyId}`);
        await passkeys.delete(passkey.id);
    }

    async deleteExpiredChallenges(): Promise<void> {
        await this.dataSource.manager.delete(PasskeyChallengeEntity, {expiresAt: LessThan(new Date())});
    }

    private async storeChallenge(challenge: string, userId: string | null): Promise<void> {
        const expiresAt = new Date(Date.now() + CHALLENGE_LIFETIME_MS);
        await this.dataSource.manager.insert(PasskeyChallengeEntity, {challenge, userId, expiresAt});
    }

    /** One DELETE both checks and consumes the challenge, so that of two parallel replays only one succeeds. */
    private async consumeChallenge(challenge: string, userId: string | null): Promise<boolean> {
        const {affected} = await this.dataSource.manager.delete(PasskeyChallengeEntity, {
            // The library passes the value from clientDataJSON without checking its type.
            challenge: String(challenge),
            userId: userId ?? IsNull(),
            expiresAt: MoreThan(new Date()),
        });
        return affected === 1;
    }
}

import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {createDevEnvironment} from '../../dev/server/devConfig';
import {parseConfig} from '../src/config';

const ENVIRONMENT = createDevEnvironment('mysql://miette@db.invalid/miette', '/srv/miette');

describe('parseConfig', () => {
    it.each([
        'DATABASE_URL',
        'JWT_SECRET',
        'SIGN_IN_CODE_SECRET',
        'OPERATOR_EMAILS',
        'SMTP_URL',
        'MAIL_FROM',
        'STRIPE_SECRET_KEY',
        'STRIPE_WEBHOOK_SECRET',
        'PASSKEY_RP_ID',
        'MEDIA_DIR',
        'MAP_DIR',
    ])('names %s when it is empty', name => {
        expect(() => parseConfig({...ENVIRONMENT, [name]: ''})).toThrow(`Invalid configuration: ${name} is not set`);
    });

    it('names every missing variable at once', () => {
        expect(() => parseConfig({})).toThrow(/DATABASE_URL is not set;.*MAP_DIR is not set/);
    });

    it('refuses a short secret without printing it', () => {
        expect(() => parseConfig({...ENVIRONMENT, JWT_SECRET: 'hunter2'})).toThrow(
            /^Invalid configuration: JWT_SECRET: must have at least 32 characters$/,
        );
    });

    it.each([
        ['DATABASE_URL', 'postgres://db.invalid/miette'],
        ['DATABASE_URL', 'mysql://db.invalid'],
        ['PORT', 'http'],
        ['TRUSTED_PROXIES', 'true'],
        ['PASSKEY_RP_ID', 'https://miette.example'],
        ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
    ])('names %s when it is %s', (name, value) => {
        expect(() => parseConfig({...ENVIRONMENT, [name]: value})).toThrow(`${name}: must`);
    });

    it('requires ANDROID_PACKAGE_NAME with a fingerprint', () => {
        const environment = {...ENVIRONMENT, ANDROID_CERT_FINGERPRINTS: Array(32).fill('AB').join(':')};

        expect(() => parseConfig(environment)).toThrow('ANDROID_PACKAGE_NAME is not set');
    });

    it('normalises OPERATOR_EMAILS', () => {
        const config = parseConfig({...ENVIRONMENT, OPERATOR_EMAILS: 'Anne@Miette.test , luc@miette.test'});

        expect(config.OPERATOR_EMAILS).toEqual(['anne@miette.test', 'luc@miette.test']);
    });

    it('leaves room for 60 sign-ins a minute from one address by default', () => {
        expect(parseConfig({...ENVIRONMENT, SIGN_IN_RATE_LIMIT_PER_MINUTE: ''}).SIGN_IN_RATE_LIMIT_PER_MINUTE).toBe(
            120,
        );
    });

    it('reads no variable that .env.dist omits', () => {
        const template = readFileSync(join(__dirname, '../.env.dist'), 'utf8');

        expect(Object.keys(parseConfig(ENVIRONMENT)).filter(name => !template.includes(`${name}=`))).toEqual([]);
    });
});

import {join} from 'node:path';
import type {Environment} from '../../server/src/config';
import {FAKE_SECRET_KEY} from '../stripe-fake/StripeFake';
import {FAKE_WEBHOOK_SECRET} from '../stripe-fake/WebhookSender';
import {TEST_LOGINS} from './testLogins';

/** Every request comes from one address, and tests send thousands. */
const RATE_LIMIT_PER_MINUTE = '10000000';

export function createDevEnvironment(databaseUrl: string, dataDirectory: string): Environment {
    return {
        DATABASE_URL: databaseUrl,
        PORT: '0',
        LOG_LEVEL: 'error',
        RATE_LIMIT_PER_MINUTE,
        SIGN_IN_RATE_LIMIT_PER_MINUTE: RATE_LIMIT_PER_MINUTE,
        JWT_SECRET: 'development-only-jwt-secret-0123456789',
        SIGN_IN_CODE_SECRET: 'development-only-code-secret-0123456789',
        OPERATOR_EMAILS: `${TEST_LOGINS.operatorEmail},${TEST_LOGINS.secondOperatorEmail}`,
        // Never used: the server is handed the inbox's transport.
        SMTP_URL: 'smtp://smtp.invalid',
        MAIL_FROM: 'bonjour@miette.test',
        STRIPE_SECRET_KEY: FAKE_SECRET_KEY,
        STRIPE_WEBHOOK_SECRET: FAKE_WEBHOOK_SECRET,
        PASSKEY_RP_ID: 'miette.example',
        MEDIA_DIR: join(dataDirectory, 'media'),
        MAP_DIR: join(dataDirectory, 'maps'),
        ADMIN_DIR: join(__dirname, '../../admin/dist'),
    };
}

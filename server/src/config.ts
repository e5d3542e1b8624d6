import {emailSchema} from '@miette/domain';
import {resolve} from 'node:path';
import {z} from 'zod';

const MIN_SECRET_LENGTH = 32;
const DATABASE_URL_MESSAGE = 'must have the form mysql://user:password@host:port/database';

const secretSchema = z.string().min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`);
const directorySchema = z.string().transform(path => resolve(path));
const countSchema = z.coerce.number('must be a number').int().min(1);

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[], string | undefined> {
    return z
        .string()
        .optional()
        .transform(list => list?.split(',').map(item => item.trim()) ?? [])
        .pipe(z.array(itemSchema));
}

const databaseConfigSchema = z.object({
    DATABASE_URL: z
        .url({error: DATABASE_URL_MESSAGE, abort: true})
        .regex(/^mysql:\/\/[^/]+\/[^?]/, DATABASE_URL_MESSAGE),
});

const configSchema = databaseConfigSchema.extend({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(3000),
    TRUSTED_PROXIES: createListSchema(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges'),
    ),
    RATE_LIMIT_PER_MINUTE: countSchema.default(3000),
    SIGN_IN_RATE_LIMIT_PER_MINUTE: countSchema.default(120),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    JWT_SECRET: secretSchema,
    SIGN_IN_CODE_SECRET: secretSchema,
    OPERATOR_EMAILS: createListSchema(emailSchema).refine(emails => emails.length > 0),
    SMTP_URL: z.url({protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL'}),
    MAIL_FROM: emailSchema,
    STRIPE_SECRET_KEY: z.string().regex(/^[sr]k_/, 'must start with sk_ or rk_'),
    STRIPE_WEBHOOK_SECRET: z.string().startsWith('whsec_', 'must start with whsec_'),
    PASSKEY_RP_ID: z.hostname('must be a host name without a scheme'),
    IOS_APP_IDS: createListSchema(z.string().regex(/^\w{10}\.[\w.-]+$/, 'must list <team id>.<bundle id> values')),
    ANDROID_PACKAGE_NAME: z.string().optional(),
    ANDROID_CERT_FINGERPRINTS: createListSchema(
        z
            .string()
            .toUpperCase()
            .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must list colon-separated SHA-256 fingerprints'),
    ),
    MEDIA_DIR: directorySchema,
    MAP_DIR: directorySchema,
    ADMIN_DIR: directorySchema.prefault('../admin/dist'),
});

export type Config = z.infer<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** The error names every invalid variable and never a value, which may be a secret. */
function parseEnvironment<Values>(schema: z.ZodType<Values>, environment: Environment): Values {
    const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
    const result = schema.safeParse(variables);
    if (result.success) {
        return result.data;
    }
    const problems = result.error.issues.map(({path, message}) => {
        const name = String(path[0]);
        return name in variables ? `${name}: ${message}` : `${name} is not set`;
    });
    throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}

export function parseConfig(environment: Environment): Config {
    return parseEnvironment(
        configSchema.refine(config => config.ANDROID_PACKAGE_NAME || config.ANDROID_CERT_FINGERPRINTS.length === 0, {
            path: ['ANDROID_PACKAGE_NAME'],
        }),
        environment,
    );
}

export function parseDatabaseUrl(environment: Environment): string {
    return parseEnvironment(databaseConfigSchema, environment).DATABASE_URL;
}

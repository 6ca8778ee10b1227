import { z } from 'zod';

const LOOPBACK_HOST = /^(localhost|127(\.\d{1,3}){3}|\[?::1\]?)$/;
const MIN_DISTINCT_KEY_DIGITS = 8;

export class SettingsError extends Error {}

export function isLoopbackHost(host) {
    return LOOPBACK_HOST.test(host);
}

const secretKeySchema = z
    .string('is missing')
    .regex(/^[0-9a-f]{64}$/i, { error: 'must be 64 hex digits', abort: true })
    .refine(
        (key) => new Set(key).size >= MIN_DISTINCT_KEY_DIGITS,
        'is not random; generate one with `openssl rand -hex 32`',
    );

function createUrlSchema(protocol, message) {
    return z.string('is missing').pipe(z.url({ protocol, error: message }));
}

function listSchema(itemSchema) {
    return z
        .string()
        .default('')
        .transform((items) => items.split(/[\s,]+/).filter(Boolean))
        .pipe(z.array(itemSchema));
}

const proxyAddressSchema = z.union([
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
]);

// Express also accepts `true`, with which any caller could choose the address that is rate-limited.
const trustProxySchema = z.union(
    [z.coerce.number().int().min(1), listSchema(proxyAddressSchema)],
    'must be the proxies’ addresses or subnets, or the number of proxies',
);

const databaseEnvironmentSchema = z.object({
    DATABASE_URL: z.string('is missing').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
    SECRET_KEY: secretKeySchema,
    PREVIOUS_SECRET_KEYS: listSchema(secretKeySchema),
});

const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
    PUBLIC_URL: createUrlSchema(/^https?$/, 'must be an https:// URL'),
    SMTP_URL: createUrlSchema(/^smtps?$/, 'must be an smtp:// or smtps:// URL'),
    MAIL_FROM: z.string('is missing').includes('@', 'must be an e-mail address'),
    PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUST_PROXY: z.string().pipe(trustProxySchema).optional(),
    APP_ID: z.string().default('com.mohar.app'),
    IOS_TEAM_ID: z
        .string()
        .regex(/^[A-Z\d]{10}$/, 'must be 10 capital letters or digits')
        .optional(),
    ANDROID_CERT_FINGERPRINTS: listSchema(
        z
            .string()
            .toUpperCase()
            .regex(
                /^[\dA-F]{2}(:[\dA-F]{2}){31}$/,
                'must be SHA-256 fingerprints, such as AB:CD:…',
            ),
    ),
});

function parseEnvironment(schema, environment) {
    const setEntries = Object.entries(environment).filter(([, value]) => value !== '');
    const result = schema.safeParse(Object.fromEntries(setEntries));
    if (!result.success) {
        const problems = result.error.issues.map(({ path, message }) => `${path[0]} ${message}`);
        throw new SettingsError(problems.join('; '));
    }
    return result.data;
}

function assertEncryptedTransport(values) {
    const publicUrl = new URL(values.PUBLIC_URL);
    if (publicUrl.protocol === 'http:' && !isLoopbackHost(publicUrl.hostname)) {
        throw new SettingsError('PUBLIC_URL must use https:// unless its host is loopback');
    }
    if (Boolean(values.TLS_CERT_FILE) !== Boolean(values.TLS_KEY_FILE)) {
        throw new SettingsError('TLS_CERT_FILE and TLS_KEY_FILE must be set together');
    }
    if (!isLoopbackHost(values.HOST) && !values.TLS_CERT_FILE && !values.TRUST_PROXY) {
        throw new SettingsError(
            `HOST ${values.HOST} is not loopback: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY`,
        );
    }
}

/** Reads the settings that the operator's commands need. */
export function readDatabaseSettings(environment) {
    const values = parseEnvironment(databaseEnvironmentSchema, environment);
    return {
        databaseUrl: values.DATABASE_URL,
        secretKeys: [values.SECRET_KEY, ...values.PREVIOUS_SECRET_KEYS],
    };
}

export function readServerSettings(environment) {
    const values = parseEnvironment(serverEnvironmentSchema, environment);
    assertEncryptedTransport(values);
    return {
        ...readDatabaseSettings(environment),
        publicUrl: values.PUBLIC_URL,
        smtpUrl: values.SMTP_URL,
        mailFrom: values.MAIL_FROM,
        port: values.PORT,
        host: values.HOST,
        tlsCertFile: values.TLS_CERT_FILE,
        tlsKeyFile: values.TLS_KEY_FILE,
        trustProxy: values.TRUST_PROXY,
        appId: values.APP_ID,
        iosTeamId: values.IOS_TEAM_ID,
        androidCertFingerprints: values.ANDROID_CERT_FINGERPRINTS,
    };
}

import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { readServerSettings } from './settings.js';

const REQUIRED_SETTINGS = {
    DATABASE_URL: 'postgres://mohar@127.0.0.1/mohar',
    SECRET_KEY: randomBytes(32).toString('hex'),
    PUBLIC_URL: 'https://hr.kaverilooms.example',
    SMTP_URL: 'smtps://mail.kaverilooms.example',
    MAIL_FROM: 'hr@kaverilooms.example',
};

const readSettings = (overrides) => readServerSettings({ ...REQUIRED_SETTINGS, ...overrides });

test('every missing setting is named at once', () => {
    const problems = Object.keys(REQUIRED_SETTINGS).map((name) => `${name} is missing`);
    expect(() => readServerSettings({})).toThrow(problems.join('; '));
});

test.each([
    ['DATABASE_URL', 'mysql://127.0.0.1/mohar'],
    ['SECRET_KEY', 'secret'],
    ['SECRET_KEY', '0'.repeat(64)],
    ['PREVIOUS_SECRET_KEYS', 'secret'],
    ['PUBLIC_URL', 'http://hr.kaverilooms.example'],
    ['SMTP_URL', 'https://mail.kaverilooms.example'],
    ['MAIL_FROM', 'Mohar'],
    ['PORT', '70000'],
    ['HOST', '0.0.0.0'],
    ['TLS_CERT_FILE', 'certificate-without-key.pem'],
    ['TRUST_PROXY', 'true'],
])('%s=%s is refused by name', (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} `));
});

test('an empty optional setting takes its default', () => {
    expect(readSettings({ HOST: '', PORT: '' })).toMatchObject({ host: '127.0.0.1', port: 3000 });
});

test.each([
    ['2', 2],
    ['loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
])('TRUST_PROXY=%s allows a HOST off loopback', (value, trustProxy) => {
    expect(readSettings({ HOST: '0.0.0.0', TRUST_PROXY: value })).toMatchObject({ trustProxy });
});

const MESSAGES_BY_CODE = {
    CredentialAlreadyExists: 'This phone already has a passkey for your account.',
    NoCredentials: 'This phone has no passkey for Mohar yet. Sign in with a code instead.',
    NoCreateOption: 'Turn on a screen lock and a password manager first.',
    TimedOut: 'That took too long. Try again.',
};

/** `code` is one of react-native-passkey's. A failure that users cannot correct keeps `message`. */
export function createPasskeyError(code, message) {
    return new Error(MESSAGES_BY_CODE[code] ?? message);
}

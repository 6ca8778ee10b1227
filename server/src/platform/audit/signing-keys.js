import { SettingsError } from '../settings.js';

/**
 * Throws if a company's first or latest log entry was signed with a key that the keyring lacks.
 * Data written under a wrong key would be unreadable once the right one is restored.
 */
export async function assertSigningKeysPresent({ db, keyring }) {
    const { rows } = await db.raw(
        `select distinct split_part(signature, '-', 1) as key_id
         from audit_heads
         join audit_entries first_entries using (company_id),
         unnest(array[first_entries.mac, audit_heads.mac]) signature
         where first_entries.sequence = 1`,
    );
    const missing = rows.find(({ keyId }) => !keyring.keyIds.includes(keyId));
    if (missing) {
        throw new SettingsError(
            `SECRET_KEY and PREVIOUS_SECRET_KEYS lack the key with id ${missing.keyId}, ` +
                'which this database was written with',
        );
    }
}

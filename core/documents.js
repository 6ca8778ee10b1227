import { shiftDate } from './dates.js';

export const RENEWAL_NOTICE_DAYS = 30;

/** Company-wide counts stop here, so that their cost does not grow with the company. */
export const MAX_RENEWAL_COUNT = 1000;

/** Returns the latest expiry date that needs renewal as of `today`. */
export function getRenewalCutoff(today) {
    return shiftDate(today, RENEWAL_NOTICE_DAYS);
}

/** Returns 'expired', 'expiring', 'valid' or null. A document is still valid on `expiresOn`. */
export function getExpiryStatus(expiresOn, today) {
    if (!expiresOn) {
        return null;
    }
    if (expiresOn < today) {
        return 'expired';
    }
    return expiresOn <= getRenewalCutoff(today) ? 'expiring' : 'valid';
}

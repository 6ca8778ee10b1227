import { MAX_RENEWAL_COUNT } from '@mohar/core/documents.js';
import { toCompanyDate } from '@mohar/core/dates.js';
import { EXTENSIONS_BY_MIME, formatFileSize } from '@mohar/core/files.js';
import { formatFullDate, formatNumber } from '@mohar/core/format.js';

export function describeFile({ mime, sizeBytes, expiresOn, createdAt }) {
    const fileType = EXTENSIONS_BY_MIME[mime].toUpperCase();
    return expiresOn
        ? `${fileType} · until ${formatFullDate(expiresOn)}`
        : `${fileType} · ${formatFileSize(sizeBytes)} · ${formatFullDate(toCompanyDate(createdAt))}`;
}

export function describeAudience({ ownerType, isEmployeeFacing, isSharedWithManager }) {
    const readers = [
        isSharedWithManager && 'managers',
        isEmployeeFacing && (ownerType === 'company' ? 'all employees' : 'the employee'),
    ].filter(Boolean);
    return readers.length > 0 ? `Shared with ${readers.join(' and ')}` : 'HR only';
}

export function describeRenewals({ renewalCount, expiredCount }) {
    if (renewalCount >= MAX_RENEWAL_COUNT) {
        return `${formatNumber(MAX_RENEWAL_COUNT)} or more to renew`;
    }
    const expiringCount = renewalCount - expiredCount;
    return [
        expiredCount && `${expiredCount} expired`,
        expiringCount && `${expiringCount} expiring soon`,
    ]
        .filter(Boolean)
        .join(' · ');
}

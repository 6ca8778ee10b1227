import { shiftDate, toCompanyDate } from '@mohar/core/dates.js';
import { describeFiling } from '@mohar/core/filings/kinds.js';
import { formatFullDate, formatPaise } from '@mohar/core/format.js';
import { MAX_PAGE_SIZE } from '@mohar/core/schemas/fields.js';
import { loadSchedule } from '#areas/filings/schedule.service.js';
import { checkCommittee } from '#areas/harassment/seats.service.js';
import { listPolicies } from '#areas/policies/policies.service.js';
import { loadRateUpdates } from '#areas/rates/rates.service.js';
import { WAGE_RULES } from './wages.js';

// Lateness cannot be mended, so its finding closes after this long.
const LATE_FILING_REPORT_DAYS = 90;
const MIN_ACKNOWLEDGEMENT_PCT = 80;
const ACKNOWLEDGEMENT_GRACE_DAYS = 14;

/** `checkFiling(filing, today)` returns a message for a filing that breaks the rule. */
function defineFilingRule(id, title, checkFiling, linkOptions) {
    async function listFindings(context) {
        const { filings } = await loadSchedule(context);
        return filings
            .map((filing) => ({
                recordRef: filing.id,
                subject: describeFiling(filing),
                message: checkFiling(filing, context.today),
                link: { screen: 'Filing', params: { id: filing.id }, ...linkOptions },
            }))
            .filter(({ message }) => message);
    }
    return { id, title, listFindings };
}

function defineRateUpdateRule(id, title, status, message) {
    async function listFindings(context) {
        const updates = await loadRateUpdates(context);
        return updates
            .filter(
                (update) => update.status === status && update.table.effectiveFrom <= context.today,
            )
            .map((update) => ({
                recordRef: update.key,
                subject: update.title,
                message,
                link: { screen: 'RateUpdates' },
            }));
    }
    return { id, title, listFindings };
}

const overdueFiling = defineFilingRule(
    'overdueFiling',
    'Overdue filing',
    ({ status, dueDate, ownerName }) =>
        status === 'overdue' && `Overdue since ${formatFullDate(dueDate)}, with ${ownerName}`,
);

const lateFiling = defineFilingRule(
    'lateFiling',
    `Filed late in the last ${LATE_FILING_REPORT_DAYS} days`,
    ({ filedOn, dueDate }, today) =>
        filedOn > dueDate &&
        filedOn >= shiftDate(today, -LATE_FILING_REPORT_DAYS) &&
        `Due ${formatFullDate(dueDate)}, and filed late on ${formatFullDate(filedOn)}`,
    { label: 'Open filing' },
);

const shortPaidFiling = defineFilingRule(
    'shortPaidFiling',
    'Short-paid filing',
    ({ amountPaise, amountPaidPaise }) =>
        amountPaidPaise !== null &&
        amountPaidPaise < amountPaise &&
        `Paid ${formatPaise(amountPaise - amountPaidPaise)} short`,
);

const committee = {
    id: 'committee',
    title: 'Committee missing or wrongly made up',
    async listFindings(context) {
        const { memberCount, checks } = await checkCommittee(context);
        const finding = { subject: 'Internal committee', link: { screen: 'Committee' } };
        if (memberCount === 0) {
            return [{ ...finding, recordRef: 'missing', message: 'There is no committee' }];
        }
        return checks
            .filter((check) => !check.isMet)
            .map(({ key, label }) => ({
                ...finding,
                recordRef: key,
                message: `Not met: ${label.toLowerCase()}`,
            }));
    },
};

const lowAcknowledgement = {
    id: 'lowAcknowledgement',
    title: 'Policy with low acknowledgement',
    async listFindings(context) {
        const cutoff = shiftDate(context.today, -ACKNOWLEDGEMENT_GRACE_DAYS);
        const policies = [];
        let cursor;
        do {
            const page = await listPolicies(context, {
                status: 'published',
                limit: MAX_PAGE_SIZE,
                cursor,
            });
            policies.push(...page.items);
            cursor = page.nextCursor;
        } while (cursor);
        return policies
            .filter(({ publishedAt }) => toCompanyDate(publishedAt) < cutoff)
            .filter(({ staffCount, ackPct }) => staffCount > 0 && ackPct < MIN_ACKNOWLEDGEMENT_PCT)
            .map(({ id, title, ackPct }) => ({
                recordRef: id,
                subject: title,
                message: `${ackPct}% have acknowledged it; ${MIN_ACKNOWLEDGEMENT_PCT}% are expected`,
                link: { screen: 'Policy', params: { id, tab: 'unacknowledged' } },
            }));
    },
};

export const COMPLIANCE_RULES = [
    overdueFiling,
    lateFiling,
    shortPaidFiling,
    defineRateUpdateRule(
        'openRateUpdate',
        'Undecided rate update',
        'open',
        'In force, and neither applied nor declined',
    ),
    defineRateUpdateRule(
        'declinedRateUpdate',
        'Declined rate update',
        'declined',
        'In force, but payroll doesn’t follow it',
    ),
    ...WAGE_RULES,
    committee,
    lowAcknowledgement,
];

import { pickFields } from '@mohar/core/collections.js';
import { getMonthEnd, getMonthStart, shiftMonth } from '@mohar/core/dates.js';
import { deriveDueRule, needsConfirmedDueRule } from '@mohar/core/filings/deadlines.js';
import { describeFiling, isPaymentKind } from '@mohar/core/filings/kinds.js';
import { formatFullDate } from '@mohar/core/format.js';
import { toPaise } from '@mohar/core/money.js';
import { attachFile } from '#areas/files/files.service.js';
import { assertVersion, lockRecord, updateRecord } from '#platform/database/records.js';
import { FieldError, RuleError } from '#platform/errors.js';
import { getFiling } from './filings.service.js';
import { getFilingId } from './schedule.service.js';
import { assertCanOwnFilings, savePtDueRule } from './settings.service.js';

export const FILING = {
    table: 'filings',
    name: 'filing',
    describe: describeFiling,
    jsonFields: ['parts'],
};

const DEADLINE_FIELDS = [
    'kind',
    'state',
    'recurringDeadlineId',
    'title',
    'period',
    'firstMonth',
    'month',
];
const FILED_FIELDS = [
    'filedOn',
    'filedBy',
    'reference',
    'amountPaidPaise',
    'bsrCode',
    'challanSerial',
    'fileKey',
    'correctionReason',
];

/** Locks the row of `deadline`, and first stores it if it has none. */
export async function lockFilingRow(context, deadline) {
    const id = getFilingId(context, deadline);
    const { companyId, now } = context;
    const deadlineValues = pickFields(deadline, DEADLINE_FIELDS);
    await context
        .db('filings')
        .insert({ ...deadlineValues, companyId, id, createdAt: now, updatedAt: now })
        .onConflict(['companyId', 'id'])
        .merge(deadlineValues);
    return lockRecord(context, FILING, id);
}

/** `planChange(filing)` returns `{ changes, ...audit }` for the filing at `version`. */
async function changeFiling(context, { id, version }, planChange) {
    const filing = await getFiling(context, id);
    const row = await lockFilingRow(context, filing);
    assertVersion(row, version);
    const { changes, ...audit } = await planChange(filing);
    await updateRecord(context, FILING, row, changes, audit);
    return getFiling(context, id);
}

function assertOpen(filing) {
    if (filing.filedOn) {
        throw new RuleError('already_filed', 'This is already marked as filed');
    }
}

function assertFiled(filing) {
    if (!filing.filedOn) {
        throw new RuleError('not_filed', 'This isn’t marked as filed yet');
    }
}

async function prepareFiledDetails(context, filing, { amountPaid, ...details }) {
    if (details.filedOn > context.today) {
        throw new FieldError({ filedOn: 'The date can’t be in the future' });
    }
    if (details.fileKey && details.fileKey !== filing.fileKey) {
        await attachFile(context, details.fileKey, { recordType: 'filing', recordId: filing.id });
    }
    if (!isPaymentKind(filing.kind)) {
        return details;
    }
    const defaultPaidPaise = filing.amountPaidPaise ?? filing.amountPaise;
    return {
        ...details,
        amountPaidPaise: amountPaid == null ? defaultPaidPaise : toPaise(amountPaid),
    };
}

export function markFiled(context, { id, version, ...details }) {
    return changeFiling(context, { id, version }, async (filing) => {
        assertOpen(filing);
        return {
            action: 'markFiled',
            summary: `marked ${describeFiling(filing)} as filed`,
            changes: {
                ...(await prepareFiledDetails(context, filing, details)),
                filedBy: context.actor.id,
                // Later changes to the defaults must not rewrite history.
                ownerId: filing.ownerId,
                dueDate: filing.dueDate,
            },
        };
    });
}

export function correctFiling(context, { id, version, reason, ...details }) {
    return changeFiling(context, { id, version }, async (filing) => {
        assertFiled(filing);
        return {
            action: 'correct',
            summary: `corrected the filing of ${describeFiling(filing)}`,
            note: reason,
            changes: {
                ...(await prepareFiledDetails(context, filing, details)),
                correctionReason: reason,
            },
        };
    });
}

export function reopenFiling(context, { id, version, reason }) {
    return changeFiling(context, { id, version }, (filing) => {
        assertFiled(filing);
        return {
            action: 'reopen',
            summary: `marked ${describeFiling(filing)} as not filed`,
            note: reason,
            changes: Object.fromEntries(FILED_FIELDS.map((field) => [field, null])),
        };
    });
}

export function assignFiling(context, { id, version, ownerId }) {
    return changeFiling(context, { id, version }, async (filing) => {
        assertOpen(filing);
        const owner = await assertCanOwnFilings(context, ownerId);
        return {
            action: 'assign',
            summary: `made ${owner.name} the owner of ${describeFiling(filing)}`,
            changes: { ownerId },
        };
    });
}

/**
 * Where a state's PT due date is not on file, the first date becomes the rule for its other filings.
 * A later change is a one-off extension, unless `isStateRule` is true.
 */
export function changeDueDate(context, { id, version, dueDate, reason, isStateRule }) {
    return changeFiling(context, { id, version }, async (filing) => {
        assertOpen(filing);
        const earliestDate = getMonthStart(filing.firstMonth);
        const latestDate = getMonthEnd(shiftMonth(filing.month, 12));
        if (dueDate < earliestDate || dueDate > latestDate) {
            throw new FieldError({
                dueDate: `Choose a date from ${formatFullDate(earliestDate)} to ${formatFullDate(latestDate)}`,
            });
        }
        if (filing.dueDate && !reason) {
            throw new FieldError({ reason: 'Give a reason' });
        }
        if (needsConfirmedDueRule(filing) && (isStateRule || !filing.dueDate)) {
            await savePtDueRule(context, filing.state, deriveDueRule(filing.month, dueDate));
        }
        return {
            action: 'changeDueDate',
            summary: `set the due date of ${describeFiling(filing)} to ${formatFullDate(dueDate)}`,
            note: reason ?? undefined,
            changes: { dueDate, dueDateReason: reason ?? null },
        };
    });
}

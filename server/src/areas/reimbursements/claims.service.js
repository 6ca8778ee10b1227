import { toPaise } from '@mohar/core/money.js';
import { assertTeamDecider, describeDecision } from '#areas/approvals/approvals.service.js';
import {
    getAccessibleEmployee,
    getReferencedEmployee,
} from '#areas/employees/directory.service.js';
import { attachFile, loadFileBytes, storeFile } from '#areas/files/files.service.js';
import { hasRows, selectFrom } from '#platform/database/queries.js';
import {
    assertVersion,
    createId,
    insertRecord,
    lockRecord,
    updateRecord,
} from '#platform/database/records.js';
import { FieldError, RuleError } from '#platform/errors.js';
import { getClaim } from './claims.queries.js';
import { CLAIM } from './payouts.service.js';

/** Another claim's receipt is copied, because a file has the readers of exactly one record. */
async function attachReceipt(context, fileKey, claimId) {
    const isInUse = await hasRows(
        selectFrom(context, 'files').where({ id: fileKey, recordType: CLAIM.name }),
    );
    const copy = isInUse ? await storeFile(context, await loadFileBytes(context, fileKey)) : null;
    const { id, mime, contentHash } = await attachFile(context, copy?.fileKey ?? fileKey, {
        recordType: CLAIM.name,
        recordId: claimId,
        fieldName: 'receiptKey',
    });
    return { receiptKey: id, receiptMime: mime, receiptHash: contentHash };
}

async function insertClaim(context, employee, { amount, receiptKey, ...details }) {
    if (employee.status === 'draft') {
        throw new FieldError({ employeeId: 'Make this employee active first' });
    }
    if (details.spentOn > context.today) {
        throw new FieldError({ spentOn: 'The date can’t be in the future' });
    }
    const id = createId();
    await insertRecord(
        context,
        CLAIM,
        {
            ...details,
            id,
            employeeId: employee.id,
            amountPaise: toPaise(amount),
            ...(await attachReceipt(context, receiptKey, id)),
        },
        {
            summary:
                context.actor.kind === 'employee'
                    ? 'submitted a claim'
                    : `submitted a claim for ${employee.name}`,
        },
    );
    return id;
}

export async function createClaim(context, { employeeId, ...values }) {
    const employee = await getReferencedEmployee(context, employeeId);
    return getClaim(context, await insertClaim(context, employee, values));
}

/** Handles the employee app's request, and returns the new claim's id. */
export async function receiveClaim(context, { employee, payload, attachment }) {
    if (!attachment) {
        throw new RuleError('receipt_missing', 'Attach the receipt');
    }
    const { fileKey } = await storeFile(context, attachment);
    return insertClaim(context, employee, { ...payload, receiptKey: fileKey });
}

async function decideClaim(context, { id, version, reason }, { action, status }) {
    const claim = await lockRecord(context, CLAIM, id);
    const employee = await getAccessibleEmployee(context, claim.employeeId);
    await assertTeamDecider(context, employee.id);
    assertVersion(claim, version);
    if (claim.status !== 'pending') {
        throw new RuleError('wrong_status', 'This claim has already been decided');
    }
    const summary = describeDecision(context, employee.id, `${status} ${employee.name}’s claim`);
    await updateRecord(
        context,
        CLAIM,
        claim,
        { status, reason, decidedBy: context.actor.id, decidedAt: context.now },
        { action, summary, note: reason },
    );
    return getClaim(context, id);
}

export function approveClaim(context, decision) {
    return decideClaim(context, decision, { action: 'approve', status: 'approved' });
}

export function rejectClaim(context, decision) {
    return decideClaim(context, decision, { action: 'reject', status: 'rejected' });
}

export async function authorizeReceiptView(context, id) {
    const { employeeId, employeeName } = await getClaim(context, id);
    return { employeeId, summary: `viewed the receipt of ${employeeName}’s claim` };
}

/** The amounts and receipts stay, because they are payroll records. */
export function eraseClaimNotes(context, { employeeId }) {
    return selectFrom(context, CLAIM.table)
        .where({ employeeId })
        .update({ note: null, reason: null });
}

import { formatMonth } from '@mohar/core/format.js';
import { toPaise } from '@mohar/core/money.js';
import { assertTeamDecider, describeDecision } from '#areas/approvals/approvals.service.js';
import {
    getAccessibleEmployee,
    getReferencedEmployee,
} from '#areas/employees/directory.service.js';
import { attachFile, deleteFile, loadFileBytes, storeFile } from '#areas/files/files.service.js';
import { findFrozenLine, lockPayroll } from '#areas/payroll/run-records.service.js';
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

const WRONG_STATUS_MESSAGES = {
    pending: 'This claim has already been decided',
    approved: 'This claim isn’t waiting to be paid',
};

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

async function decideClaim(
    context,
    { id, version, reason },
    { action, status, expectedStatus = 'pending', verb = status },
) {
    const claim = await lockRecord(context, CLAIM, id);
    const employee = await getAccessibleEmployee(context, claim.employeeId);
    await assertTeamDecider(context, employee.id);
    assertVersion(claim, version);
    if (claim.status !== expectedStatus) {
        throw new RuleError('wrong_status', WRONG_STATUS_MESSAGES[expectedStatus]);
    }
    const summary = describeDecision(context, employee.id, `${verb} ${employee.name}’s claim`);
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

/** Stops an approved claim from being paid. */
export async function cancelClaim(context, decision) {
    await lockPayroll(context);
    const { employeeId } = await getClaim(context, decision.id);
    const line = await findFrozenLine(context, employeeId);
    if (line?.details.claims?.some((claim) => claim.id === decision.id)) {
        throw new RuleError(
            'run_frozen',
            `The run for ${formatMonth(line.month)} pays this claim. Send it back first.`,
        );
    }
    return decideClaim(context, decision, {
        action: 'cancel',
        status: 'rejected',
        expectedStatus: 'approved',
        verb: 'cancelled',
    });
}

export async function authorizeReceiptView(context, id) {
    const { employeeId, employeeName } = await getClaim(context, id);
    return { employeeId, summary: `viewed the receipt of ${employeeName}’s claim` };
}

/** A paid claim's amount and receipt stay, because they are payroll records. */
export async function eraseClaimDetails(context, { employeeId }) {
    const rejectedClaims = await selectFrom(context, CLAIM.table)
        .where({ employeeId, status: 'rejected' })
        .delete()
        .returning('receiptKey');
    for (const { receiptKey } of rejectedClaims) {
        await deleteFile(context, receiptKey);
    }
    await selectFrom(context, CLAIM.table)
        .where({ employeeId })
        .update({ note: null, reason: null });
}

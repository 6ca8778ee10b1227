import { toMonth } from '@mohar/core/dates.js';
import { getDatedStatus } from '@mohar/core/employees.js';
import { formatMonth } from '@mohar/core/format.js';
import { describeErasedData, describeRetention, getRetentionEnd } from '@mohar/core/retention.js';
import { HR_AND_LEADERS } from '@mohar/core/roles.js';
import { EMPLOYEE, getReferencedEmployee } from '#areas/employees/directory.service.js';
import { USER } from '#areas/users/users.service.js';
import {
    countRows,
    fetchPage,
    hasRows,
    buildJoin,
    selectFrom,
    whereDefined,
} from '#platform/database/queries.js';
import {
    assertFound,
    deleteRecord,
    insertRecord,
    lockRecord,
    lockRecordAtVersion,
    updateRecord,
} from '#platform/database/records.js';
import { ForbiddenError, RuleError } from '#platform/errors.js';
import { enqueueMail } from '#platform/mail.js';
import { eraseEmployee, eraseUser } from './erasure.js';

// Its log sentences name nobody, because they outlive the erasure.
const DELETION_REQUEST = { table: 'deletionRequests', name: 'deletionRequest' };

function selectRequests(context) {
    const query = selectFrom(context, 'deletionRequests')
        .leftJoin(...buildJoin('users', 'deletionRequests.userId'))
        .leftJoin(...buildJoin('employees', 'deletionRequests.employeeId'))
        .select(
            'deletionRequests.*',
            context.db.raw('coalesce(users.name, employees.name) as subject_name'),
        );
    return HR_AND_LEADERS.includes(context.actor.role)
        ? query
        : query.where('deletionRequests.userId', context.actor.id);
}

function assertHasLeft(context, employee) {
    if (getDatedStatus(employee, context.today) !== 'left') {
        throw new RuleError(
            'still_employed',
            `${employee.name}’s data can be erased only after their last day`,
        );
    }
}

/** Pay that is still to be made needs the bank account and the birth date. */
async function assertFullyPaid(context, employee) {
    const lastMonth = toMonth(employee.lastDay);
    const lastLine = await selectFrom(context, 'payslipLines')
        .join(...buildJoin('payrollRuns', 'payslipLines.runId'))
        .where('payslipLines.employeeId', employee.id)
        .orderBy('payslipLines.month', 'desc')
        .first('payslipLines.month', 'payslipLines.heldBalancePaise', 'payrollRuns.status');
    const isPayrollPending = lastLine
        ? lastLine.status !== 'locked' || lastLine.month < lastMonth
        : lastMonth === toMonth(context.today);
    if (isPayrollPending) {
        throw new RuleError(
            'pay_pending',
            `${employee.name} is still to be paid for ${formatMonth(lastMonth)}. Lock that payroll first.`,
        );
    }
    if (lastLine?.heldBalancePaise > 0) {
        throw new RuleError('pay_pending', `${employee.name} has pay on hold. Release it first.`);
    }
    const openClaims = selectFrom(context, 'reimbursements')
        .where({ employeeId: employee.id })
        .whereIn('status', ['pending', 'approved']);
    if (await hasRows(openClaims)) {
        throw new RuleError(
            'pay_pending',
            `${employee.name} has an unpaid claim. Pay or reject it first.`,
        );
    }
}

function assertReceived(request) {
    if (request.status !== 'received') {
        throw new RuleError('wrong_status', 'This request is already done');
    }
}

export function listRequests(context, { userId, status, ...page }) {
    const query = selectRequests(context).modify(whereDefined, {
        'deletionRequests.userId': userId,
        'deletionRequests.status': status,
    });
    // Descending order puts 'received' before 'done'.
    return fetchPage(query, page, ['deletionRequests.status', 'deletionRequests.id'], 'desc');
}

export async function getRequest(context, id) {
    return assertFound(await selectRequests(context).where('deletionRequests.id', id).first());
}

async function insertRequest(context, subject, { lastPayDate, summary }) {
    if (
        await hasRows(
            selectFrom(context, 'deletionRequests').where({ ...subject, status: 'received' }),
        )
    ) {
        throw new RuleError('duplicate', 'This deletion has already been requested');
    }
    const retainedUntil = lastPayDate && getRetentionEnd(lastPayDate);
    const values = { ...subject, retainedUntil, requestedAt: context.now };
    const { id } = await insertRecord(context, DELETION_REQUEST, values, { summary });
    return getRequest(context, id);
}

export async function createRequest(context, { employeeId }) {
    const { actor } = context;
    if (!employeeId) {
        const lastPayDate = actor.employeeId ? context.today : null;
        return insertRequest(
            context,
            { userId: actor.id },
            { lastPayDate, summary: 'asked to erase their own personal data' },
        );
    }
    if (actor.role !== 'hr') {
        throw new ForbiddenError();
    }
    const employee = await getReferencedEmployee(context, employeeId);
    assertHasLeft(context, employee);
    return insertRequest(
        context,
        { employeeId },
        { lastPayDate: employee.lastDay, summary: 'asked to erase a former employee’s data' },
    );
}

/** A user withdraws their own request, and HR one that it entered for a former employee. */
export async function withdrawRequest(context, id) {
    await getRequest(context, id);
    const request = await lockRecord(context, DELETION_REQUEST, id);
    const canWithdraw = request.userId
        ? request.userId === context.actor.id
        : context.actor.role === 'hr';
    if (!canWithdraw) {
        throw new ForbiddenError();
    }
    assertReceived(request);
    await deleteRecord(context, DELETION_REQUEST, request, {
        summary: 'withdrew a deletion request',
    });
}

/** Returns the user or employee as they were before the erasure. */
async function eraseSubject(context, { userId, employeeId }) {
    if (userId) {
        const user = await lockRecord(context, USER, userId);
        await eraseUser(context, user);
        return user;
    }
    const employee = await lockRecord(context, EMPLOYEE, employeeId);
    assertHasLeft(context, employee);
    await assertFullyPaid(context, employee);
    await eraseEmployee(context, employee);
    return employee;
}

export async function completeRequest(context, { id, version }) {
    const request = await lockRecordAtVersion(context, DELETION_REQUEST, { id, version });
    assertReceived(request);
    const person = await eraseSubject(context, request);
    await updateRecord(
        context,
        DELETION_REQUEST,
        request,
        { status: 'done', doneAt: context.now },
        { action: 'complete', summary: 'completed a deletion request' },
    );
    if (person.email && !person.erasedAt) {
        await enqueueMail(context, {
            to: person.email,
            subject: `${context.company.name} has erased your personal data`,
            text:
                `Hello ${person.name},\n\nAs you asked, ${context.company.name} has erased your ` +
                `${describeErasedData(request)}.\n\n${describeRetention(request.retainedUntil)}`,
        });
    }
    return getRequest(context, id);
}

export async function getPrivacySummary(context) {
    if (context.actor.role !== 'hr') {
        return undefined;
    }
    const received = selectFrom(context, 'deletionRequests').where({ status: 'received' });
    return { deletionRequests: { receivedCount: await countRows(received) } };
}

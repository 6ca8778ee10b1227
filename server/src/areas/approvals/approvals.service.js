// Who may decide a request. The rules are SQL conditions, so that lists, counts and decisions
// agree. Each condition needs `employees` and `departments` in the query; see selectWithEmployee.
import { HR_AND_LEADERS } from '@mohar/core/roles.js';
import { buildJoin, selectFrom } from '#platform/database/queries.js';
import { ForbiddenError } from '#platform/errors.js';

const ACTOR_IS_NOT_SUBJECT = 'employees.id is distinct from cast(:actorEmployeeId as uuid)';

/** True when an active user other than the request's subject meets `condition` on `approver`. */
function buildApproverExists(condition) {
    return `exists (
        select from users approver
        where approver.company_id = employees.company_id and approver.status = 'active'
            and approver.employee_id is distinct from employees.id and (${condition})
    )`;
}

const IS_MANAGER_OR_HEAD = `approver.role <> 'external'
    and approver.department_id = employees.department_id
    and (approver.employee_id = employees.manager_id or approver.id = departments.head_user_id)`;
const IS_DEPARTMENT_MANAGER = `approver.role = 'manager'
    and approver.department_id = employees.department_id`;
const IS_HR_OR_LEADER = "approver.role in ('hr', 'leader')";
const ACTOR_IS_MANAGER_OR_HEAD = buildApproverExists(
    `approver.id = :actorId and ${IS_MANAGER_OR_HEAD}`,
);
const SUBJECT_IS_HR = `exists (
    select from users subject
    where subject.company_id = employees.company_id and subject.employee_id = employees.id
        and subject.role = 'hr'
)`;

const TEAM_REQUEST_CONDITIONS = {
    hr: `${ACTOR_IS_NOT_SUBJECT} or not ${buildApproverExists(`${IS_HR_OR_LEADER} or ${IS_DEPARTMENT_MANAGER}`)}`,
    manager: `${ACTOR_IS_MANAGER_OR_HEAD} or (
        ${buildApproverExists(`approver.id = :actorId and ${IS_DEPARTMENT_MANAGER}`)}
        and not ${buildApproverExists(IS_MANAGER_OR_HEAD)}
    )`,
    leader: `${ACTOR_IS_MANAGER_OR_HEAD} or ${SUBJECT_IS_HR}`,
};

const LOAN_CONDITIONS = {
    hr: `:amountColumn: <= :thresholdPaise
        and (${ACTOR_IS_NOT_SUBJECT} or not ${buildApproverExists(IS_HR_OR_LEADER)})`,
    leader: ACTOR_IS_NOT_SUBJECT,
};

function buildCondition({ db, actor }, conditionsByRole, bindings) {
    return db.raw(`(${conditionsByRole[actor.role] ?? 'false'})`, {
        actorId: actor.id,
        actorEmployeeId: actor.employeeId ?? null,
        ...bindings,
    });
}

/**
 * Leave and claims: the direct manager or the department's head; failing those, any manager of the
 * department; HR always; a leader for HR's own. HR decides their own only when nobody else can.
 */
export function buildTeamDeciderCondition(context) {
    return buildCondition(context, TEAM_REQUEST_CONDITIONS);
}

/** Loans: HR or a leader up to the company's threshold, only a leader above it. */
export function buildLoanDeciderCondition(context, amountColumn) {
    const thresholdPaise = context.company.approvalThresholdPaise;
    return buildCondition(context, LOAN_CONDITIONS, { amountColumn, thresholdPaise });
}

/** For HR or a leader. */
export function getApprovalLimitPaise({ actor, company }) {
    return actor.role === 'leader' ? Number.MAX_SAFE_INTEGER : company.approvalThresholdPaise;
}

/** Payroll runs: HR or a leader up to the company's threshold, only a leader above it. */
export function canApproveAmount(context, amountPaise) {
    return (
        HR_AND_LEADERS.includes(context.actor.role) && amountPaise <= getApprovalLimitPaise(context)
    );
}

export async function assertTeamDecider(context, employeeId) {
    const employee = await selectFrom(context, 'employees')
        .join(...buildJoin('departments', 'employees.departmentId'))
        .where('employees.id', employeeId)
        .where(buildTeamDeciderCondition(context))
        .first('employees.id');
    if (!employee) {
        throw new ForbiddenError();
    }
}

/** Completes a decision's log sentence, which must say when HR decided their own request. */
export function describeDecision(context, employeeId, summary) {
    return context.actor.employeeId === employeeId
        ? `${summary} (their own request: no one else could decide it)`
        : summary;
}

import { indexBy } from '@mohar/core/collections.js';
import { isCurrentEmployee } from '@mohar/core/employees.js';
import { whereMatchesEveryTerm } from '#areas/employees/directory.service.js';
import { limitToDepartment } from '#platform/access.js';
import { recordAudit } from '#platform/audit/record.js';
import { acquireLock, fetchPage, buildJoin, selectFrom } from '#platform/database/queries.js';
import { RuleError } from '#platform/errors.js';
import { getPolicy } from './policies.service.js';

// Without it, an acknowledgement that arrives during a transfer or an exit would be miscounted.
const EMPLOYEE_FIELDS_LOCK = 'policyAckEmployeeFields';

function findRefusal({ employee, payload }, policy, today) {
    if (!isCurrentEmployee(employee, today)) {
        return new RuleError('not_active', 'Only current employees can acknowledge a policy');
    }
    if (!policy) {
        return new RuleError('not_published', 'This policy isn’t published');
    }
    if (payload.version && payload.version !== policy.edition) {
        return new RuleError(
            'outdated_version',
            'This policy has changed. Read the new version first.',
        );
    }
    return null;
}

/** Returns only the rows that are new. */
function insertAcks(context, acks) {
    if (acks.length === 0) {
        return [];
    }
    return context.db('policyAcks').insert(acks).onConflict().ignore().returning('*');
}

export async function acknowledgePolicies(context, requests) {
    await acquireLock(context, EMPLOYEE_FIELDS_LOCK);
    const published = await selectFrom(context, 'policies')
        .where({ status: 'published' })
        .select('id', 'title', 'edition');
    const policiesById = indexBy(published, (policy) => policy.id);
    const getRefusal = (request) =>
        findRefusal(request, policiesById.get(request.payload.policyId), context.today);
    const acks = requests
        .filter((request) => !getRefusal(request))
        .map(({ employee, payload }) => ({
            companyId: context.companyId,
            policyId: payload.policyId,
            edition: policiesById.get(payload.policyId).edition,
            employeeId: employee.id,
            acknowledgedAt: context.now,
            departmentId: employee.departmentId,
            isActive: employee.status === 'active',
        }));
    const requestsByEmployeeId = indexBy(requests, ({ employee }) => employee.id);
    for (const { employeeId, policyId, edition } of await insertAcks(context, acks)) {
        recordAudit(context, {
            actor: requestsByEmployeeId.get(employeeId).actor,
            action: 'acknowledge',
            entity: 'policy',
            entityId: policyId,
            employeeId,
            teamFields: [],
            summary: `acknowledged version ${edition} of “${policiesById.get(policyId).title}”`,
        });
    }
    // The requests' employees were read before the lock was taken.
    await copyEmployeeFields(context, { employeeIds: [...requestsByEmployeeId.keys()] });
    return requests.map(getRefusal);
}

export async function listUnacknowledged(context, policyId, { q, ...page }) {
    const { edition, ackCount, staffCount } = await getPolicy(context, policyId);
    if (ackCount === staffCount) {
        return { items: [], nextCursor: null };
    }
    const ownAck = selectFrom(context, 'policyAcks').where({
        policyId,
        edition,
        employeeId: context.db.ref('employees.id'),
    });
    const query = selectFrom(context, 'employees')
        .join(...buildJoin('departments', 'employees.departmentId'))
        .where('employees.status', 'active')
        .whereNotExists(ownAck)
        .modify(limitToDepartment, context)
        .modify(whereMatchesEveryTerm, q)
        .select(
            'employees.id',
            'employees.name',
            'employees.code',
            'departments.name as departmentName',
        );
    return fetchPage(query, page, ['employees.name', 'employees.id']);
}

export async function copyEmployeeFields(context, { employeeIds }) {
    await acquireLock(context, EMPLOYEE_FIELDS_LOCK, { isShared: true });
    await context.db.raw(
        `update policy_acks acks
         set department_id = employees.department_id, is_active = (employees.status = 'active')
         from employees
         where employees.company_id = :companyId and employees.id = any(:employeeIds)
             and (acks.company_id, acks.employee_id) = (employees.company_id, employees.id)
             and (acks.department_id, acks.is_active)
                 <> (employees.department_id, employees.status = 'active')`,
        { companyId: context.companyId, employeeIds },
    );
}

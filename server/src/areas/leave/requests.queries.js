import { countShortDays, getBalanceImpact } from '@mohar/core/leave/requests.js';
import { groupBy } from '@mohar/core/collections.js';
import { buildTeamDeciderCondition } from '#areas/approvals/approvals.service.js';
import { selectWithEmployee } from '#areas/employees/directory.service.js';
import { buildJoin } from '#platform/database/queries.js';
import { getRecord } from '#platform/database/records.js';
import { ForbiddenError } from '#platform/errors.js';
import { loadAccounts } from './ledger.service.js';

const MAX_ALSO_AWAY_COUNT = 3;

/** The statuses in which a request reserves its dates. */
export const ACTIVE_STATUSES = ['pending', 'approved'];

export const LEAVE_REQUEST = {
    table: 'leaveRequests',
    name: 'leaveRequest',
    jsonFields: ['workingDates', 'paidLimits'],
    teamFields: [
        'from',
        'to',
        'halfDay',
        'days',
        'unpaidDays',
        'status',
        'note',
        'reason',
        'overrideReason',
    ],
};

export function selectRequests(context) {
    return selectWithEmployee(context, 'leaveRequests')
        .join(...buildJoin('leaveTypes', 'leaveRequests.leaveTypeId'))
        .select('leaveTypes.name as leaveTypeName', 'leaveTypes.paid', 'employees.officeId', {
            canDecide: buildTeamDeciderCondition(context),
        });
}

/** Returns the request `id` from `query`. Throws a 403 if it exists outside the actor's department. */
export async function getVisibleRequest(context, id, query = selectRequests(context)) {
    const request = await query.where('leaveRequests.id', id).first();
    if (!request) {
        await getRecord(context, LEAVE_REQUEST, id);
        throw new ForbiddenError();
    }
    return request;
}

/** Adds `impact` and `shortDays` to each request. Only a pending, paid one has any. */
export async function addBalanceImpact(context, requests) {
    const drawsOnBalance = (request) => request.status === 'pending' && request.paid;
    const employeeIds = requests.filter(drawsOnBalance).map((request) => request.employeeId);
    const accounts = employeeIds.length > 0 ? await loadAccounts(context, employeeIds) : null;
    return requests.map((request) => {
        const impact = drawsOnBalance(request)
            ? getBalanceImpact(
                  accounts.getAccount(request.employeeId, request.leaveTypeId),
                  request,
              )
            : [];
        return { ...request, impact, shortDays: countShortDays(impact) };
    });
}

/** Adds `alsoAway`, the first few colleagues in the department whose leave overlaps, and `isMoreAway`. */
export async function addAlsoAway(context, requests) {
    const periods = requests.map(({ employeeId, departmentId, from, to }, index) => ({
        index,
        employee_id: employeeId,
        department_id: departmentId,
        from,
        to,
    }));
    const { rows } = await context.db.raw(
        `select period.index, other.*
         from json_to_recordset(:periods)
             as period(index integer, employee_id uuid, department_id uuid, "from" date, "to" date)
         cross join lateral (
             select id, "from", "to", status, (
                 select name from employees
                 where employees.company_id = :companyId and employees.id = request.employee_id
             ) as employee_name
             from leave_requests request
             where company_id = :companyId and department_id = period.department_id
                 and employee_id <> period.employee_id and status in ('pending', 'approved')
                 and "to" >= period."from" and "from" <= period."to" and days > 0
             order by "to", "from"
             limit :limit
         ) other`,
        {
            periods: JSON.stringify(periods),
            companyId: context.companyId,
            limit: MAX_ALSO_AWAY_COUNT + 1,
        },
    );
    const rowsByIndex = groupBy(rows, (row) => row.index);
    return requests.map((request, requestIndex) => {
        const others = (rowsByIndex.get(requestIndex) ?? []).map(({ index, ...other }) => other);
        return {
            ...request,
            alsoAway: others.slice(0, MAX_ALSO_AWAY_COUNT),
            isMoreAway: others.length > MAX_ALSO_AWAY_COUNT,
        };
    });
}

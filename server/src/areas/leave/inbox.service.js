import { listDates } from '@mohar/core/dates.js';
import { buildTeamDeciderCondition } from '#areas/approvals/approvals.service.js';
import { countPendingTeamRequests } from '#areas/approvals/pending-counts.service.js';
import { loadWorkCalendar } from '#areas/calendar/calendar.service.js';
import { whereMatchesEveryTerm } from '#areas/employees/directory.service.js';
import { limitToDepartment } from '#platform/access.js';
import { countRows, fetchPage, buildJoin, whereDefined } from '#platform/database/queries.js';
import {
    ACTIVE_STATUSES,
    addAlsoAway,
    addBalanceImpact,
    getVisibleRequest,
    selectRequests,
} from './requests.queries.js';

function selectFilteredRequests(context, { q, status, date, canDecide, ...ids }) {
    const query = selectRequests(context)
        .modify(limitToDepartment, context, 'leaveRequests.departmentId')
        .modify(whereMatchesEveryTerm, q)
        .modify(whereDefined, {
            'leaveRequests.employeeId': ids.employeeId,
            'leaveRequests.departmentId': ids.departmentId,
            'leaveRequests.leaveTypeId': ids.leaveTypeId,
        });
    if (status === 'decided') {
        query.whereNot('leaveRequests.status', 'pending');
    } else if (status) {
        query.where('leaveRequests.status', status);
    }
    if (date) {
        query
            .whereIn('leaveRequests.status', ACTIVE_STATUSES)
            .where('from', '<=', date)
            .where('to', '>=', date)
            .whereJsonSupersetOf('workingDates', JSON.stringify([date]));
    }
    if (canDecide !== undefined) {
        query.where(buildTeamDeciderCondition(context), canDecide);
    }
    return query;
}

function countPending(context, query, { status, canDecide, ...otherFilters }) {
    const isWholeInbox = canDecide && !Object.values(otherFilters).some(Boolean);
    return isWholeInbox ? countPendingTeamRequests(context, 'leaveRequests') : countRows(query);
}

/** Pending requests come soonest first, and their first page has `totalCount`. Others come latest first. */
export async function listLeaveRequests(context, { limit, cursor, ...filters }) {
    const query = selectFilteredRequests(context, filters);
    const sortColumns = ['leaveRequests.from', 'leaveRequests.id'];
    if (filters.status !== 'pending') {
        return fetchPage(query, { limit, cursor }, sortColumns, 'desc');
    }
    async function fetchInboxPage() {
        const { items, nextCursor } = await fetchPage(
            query.clone(),
            { limit, cursor },
            sortColumns,
        );
        return {
            items: await addAlsoAway(context, await addBalanceImpact(context, items)),
            nextCursor,
        };
    }
    const [page, totalCount] = await Promise.all([
        fetchInboxPage(),
        cursor ? undefined : countPending(context, query, filters),
    ]);
    return { ...page, totalCount };
}

/** Adds all that a decision depends on: the balance impact, who else is away, and the holidays. */
export async function addRequestFacts(context, request) {
    const calendar = await loadWorkCalendar(context, request);
    const holidays = listDates(request.from, request.to)
        .map((date) => ({ date, name: calendar.getHolidayName(date, request.officeId) }))
        .filter((holiday) => holiday.name);
    const [withFacts] = await addAlsoAway(context, await addBalanceImpact(context, [request]));
    return { ...withFacts, holidays };
}

export async function getLeaveRequest(context, id) {
    const query = selectRequests(context)
        .leftJoin(...buildJoin('users as enterers', 'leaveRequests.enteredBy'))
        .leftJoin(...buildJoin('users as deciders', 'leaveRequests.decidedBy'))
        .leftJoin(...buildJoin('users as cancellers', 'leaveRequests.cancelledBy'))
        .select(
            'enterers.name as enteredByName',
            'deciders.name as decidedByName',
            'cancellers.name as cancelledByName',
        );
    return addRequestFacts(context, await getVisibleRequest(context, id, query));
}

export async function getLeaveSummary(context) {
    return { leave: { pendingCount: await countPendingTeamRequests(context, 'leaveRequests') } };
}

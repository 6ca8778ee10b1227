// The company's filings: the deadlines that the calendar implies, overlaid with their stored rows.
// Deriving them means that a month nobody ran still falls due, with no job that could be missed.
import { indexBy } from '@mohar/core/collections.js';
import { listMonths, shiftMonth, toCompanyDate, toMonth } from '@mohar/core/dates.js';
import {
    applyDueRule,
    getStatutoryDueRule,
    listCoveringDeadlines,
    listOccurrences,
} from '@mohar/core/filings/deadlines.js';
import { FILING_KINDS, getScheme } from '@mohar/core/filings/kinds.js';
import { getFilingStatus } from '@mohar/core/filings/status.js';
import { v5 as createNameUuid } from 'uuid';
import { selectFrom } from '#platform/database/queries.js';
import { listPtStates, loadStaffedStates } from './pt-states.queries.js';

const UNSTORED_FIELDS = {
    version: 1,
    amountPaise: null,
    parts: [],
    filedOn: null,
    reference: null,
    amountPaidPaise: null,
    fileKey: null,
};

/** A filing's id is a function of its deadline, so it is the same before and after it is stored. */
export function getFilingId(context, { kind, state, recurringDeadlineId, month }) {
    return createNameUuid([kind, state, recurringDeadlineId, month].join(), context.companyId);
}

// A locked run has stored its own filings, from the schemes and states that it really had.
function listPlannedDeadlines(context, unlockedMonths, staffedStates) {
    return unlockedMonths.flatMap((month) =>
        listCoveringDeadlines(month, {
            schemes: context.company.enabledSchemes,
            ptStates: listPtStates(staffedStates, month),
        }),
    );
}

function getScheduledDueDate(filing, settings) {
    if (filing.kind === 'CUSTOM') {
        return filing.period;
    }
    const dueRule = getStatutoryDueRule(filing) ?? settings.ptDueRules[filing.state];
    return dueRule ? applyDueRule(filing.month, dueRule) : null;
}

export function canOwnFilings(user) {
    return user?.role === 'hr' && user.status === 'active';
}

/** An open filing whose owner can no longer file it passes to the next person who can. */
function chooseOwner(filing, { settings, recurringDeadlinesById, usersById, fallbackOwner }) {
    if (filing.filedOn) {
        return usersById.get(filing.ownerId);
    }
    const defaultOwnerId =
        recurringDeadlinesById.get(filing.recurringDeadlineId)?.ownerId ??
        settings.defaultOwnerIds[getScheme(filing.kind)];
    const candidates = [filing.ownerId, defaultOwnerId].map((id) => usersById.get(id));
    return candidates.find(canOwnFilings) ?? fallbackOwner;
}

/** Orders filings by due date, with the undated last. It is also the list's cursor. */
export function getSortKey({ dueDate, kind, state, month, id }) {
    return [dueDate ?? '9999', FILING_KINDS.indexOf(kind), state, month, id].join('_');
}

function selectFilingUsers(context) {
    const selectFilingColumn = (column) => selectFrom(context, 'filings').select(column);
    return selectFrom(context, 'users')
        .select('id', 'name', 'email', 'role', 'status')
        .where((involved) =>
            involved
                .where({ role: 'hr' })
                .orWhereIn('id', selectFilingColumn('ownerId'))
                .orWhereIn('id', selectFilingColumn('filedBy')),
        )
        .orderBy(['createdAt', 'id']);
}

/**
 * Returns `{ filings, firstMonth, lastMonth, lockedMonths, usersById }`, for the payroll months up to
 * `horizonMonthCount` after this one. A horizon of 1 includes everything that is due or overdue.
 */
export async function loadSchedule(context, { horizonMonthCount = 12 } = {}) {
    const settings = await selectFrom(context, 'filingSettings').first();
    const rows = await selectFrom(context, 'filings');
    const recurringDeadlines = await selectFrom(context, 'recurringDeadlines');
    const runs = await selectFrom(context, 'payrollRuns').select('month', 'status');
    const staffedStates = await loadStaffedStates(context);
    const users = await selectFilingUsers(context);

    const createdMonth = toMonth(toCompanyDate(context.company.createdAt));
    const [firstMonth] = [createdMonth, ...runs.map((run) => run.month)].sort();
    const lastMonth = shiftMonth(toMonth(context.today), horizonMonthCount);
    const lockedMonths = new Set(
        runs.filter((run) => run.status === 'locked').map((run) => run.month),
    );
    const unlockedMonths = listMonths(firstMonth, lastMonth).filter(
        (month) => !lockedMonths.has(month),
    );
    const deadlines = [
        ...listPlannedDeadlines(context, unlockedMonths, staffedStates),
        ...recurringDeadlines.flatMap((deadline) => listOccurrences(deadline, lastMonth)),
    ];
    const filingsById = indexBy(deadlines, (deadline) => getFilingId(context, deadline));
    for (const row of rows) {
        if (row.filedOn || row.amountPaise !== null) {
            filingsById.set(row.id, row);
        } else if (filingsById.has(row.id)) {
            filingsById.set(row.id, { ...row, ...filingsById.get(row.id) });
        }
    }

    const usersById = indexBy(users, (user) => user.id);
    const ownerSources = {
        settings,
        usersById,
        recurringDeadlinesById: indexBy(recurringDeadlines, (deadline) => deadline.id),
        fallbackOwner: users.find(canOwnFilings),
    };
    const filings = [...filingsById].map(([id, fields]) => {
        const owner = chooseOwner(fields, ownerSources);
        const dueDate = fields.dueDate ?? getScheduledDueDate(fields, settings);
        return {
            ...UNSTORED_FIELDS,
            ...fields,
            id,
            dueDate,
            status: getFilingStatus({ ...fields, dueDate }, context.today),
            needsDueDate:
                !dueDate && !fields.filedOn && fields.firstMonth <= toMonth(context.today),
            isPeriodLocked: lockedMonths.has(fields.month),
            ownerId: owner?.id,
            ownerName: owner?.name,
            filedByName: usersById.get(fields.filedBy)?.name,
        };
    });
    filings.sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
    return { filings, firstMonth, lastMonth, lockedMonths, usersById };
}

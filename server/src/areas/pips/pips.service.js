import { countDaysBetween } from '@mohar/core/dates.js';
import { formatFullDate } from '@mohar/core/format.js';
import {
    isPipRunning,
    MAX_PIP_DAYS,
    PIP_PROGRESS_LABELS,
    RUNNING_PIP_STATUSES,
} from '@mohar/core/pips.js';
import {
    getAccessibleEmployee,
    getReferencedEmployee,
    selectWithEmployee,
    whereMatchesEveryTerm,
} from '#areas/employees/directory.service.js';
import {
    fetchPage,
    insertRows,
    buildJoin,
    selectFrom,
    whereDefined,
} from '#platform/database/queries.js';
import {
    assertVersion,
    createId,
    deleteRecord,
    getRecord,
    insertRecord,
    lockRecord,
    updateRecord,
} from '#platform/database/records.js';
import { FieldError, ForbiddenError, RuleError } from '#platform/errors.js';

const PIP = {
    table: 'pips',
    name: 'pip',
    teamFields: ['start', 'end', 'goals', 'status', 'progress'],
};

export function listPips(context, { q, employeeId, status, isRunning, ...page }) {
    const query = selectWithEmployee(context, 'pips')
        .modify(whereDefined, { 'pips.employeeId': employeeId, 'pips.status': status })
        .modify(whereMatchesEveryTerm, q);
    if (isRunning !== undefined) {
        query.where('pips.status', isRunning ? 'in' : 'not in', RUNNING_PIP_STATUSES);
    }
    return fetchPage(query, page, ['pips.start', 'pips.id'], 'desc');
}

function listEvents(context, pipId) {
    return selectFrom(context, 'pipEvents')
        .join(...buildJoin('users', 'pipEvents.userId'))
        .where({ pipId })
        .orderBy(['date', 'pipEvents.id'])
        .select('date', 'kind', 'newEnd', 'note', 'users.name as userName');
}

function addEvent(context, pip, event) {
    const defaults = {
        id: createId(),
        pipId: pip.id,
        date: context.today,
        userId: context.actor.id,
    };
    return insertRows(context, 'pipEvents', [{ ...defaults, ...event }]);
}

export async function getPip(context, id) {
    const { employeeId } = await getRecord(context, PIP, id);
    await getAccessibleEmployee(context, employeeId);
    const pip = await selectWithEmployee(context, 'pips').where('pips.id', id).first();
    return { ...pip, events: await listEvents(context, id) };
}

function assertNotOwnPlan(context, employee) {
    if (employee.id === context.actor.employeeId) {
        throw new ForbiddenError('You can’t manage your own improvement plan');
    }
}

function assertValidPeriod({ start, end }) {
    if (end <= start) {
        throw new FieldError({ end: 'Choose a date after the start' });
    }
    if (countDaysBetween(start, end) > MAX_PIP_DAYS) {
        throw new FieldError({ end: 'A plan runs for at most a year' });
    }
}

export async function createPip(context, values) {
    const employee = await getReferencedEmployee(context, values.employeeId);
    assertNotOwnPlan(context, employee);
    if (employee.status !== 'active') {
        throw new FieldError({ employeeId: 'Choose an active employee' });
    }
    assertValidPeriod(values);
    const summary = `started an improvement plan for ${employee.name}`;
    const { id } = await insertRecord(context, PIP, values, { summary });
    return getPip(context, id);
}

/** `description` is the object of a log sentence. */
async function lockPip(context, id) {
    const pip = await lockRecord(context, PIP, id);
    const employee = await getAccessibleEmployee(context, pip.employeeId);
    assertNotOwnPlan(context, employee);
    return { pip, description: `${employee.name}’s improvement plan` };
}

async function lockRunningPip(context, { id, version }) {
    const { pip, description } = await lockPip(context, id);
    assertVersion(pip, version);
    if (!isPipRunning(pip)) {
        throw new RuleError('wrong_status', 'This plan has ended');
    }
    return { pip, description };
}

export async function editPip(context, { id, version, ...changes }) {
    const { pip, description } = await lockRunningPip(context, { id, version });
    assertValidPeriod({ ...pip, ...changes });
    const [firstEvent] = await listEvents(context, id);
    if (firstEvent && changes.end > pip.end) {
        throw new FieldError({ end: 'To give more time, extend the plan with a reason' });
    }
    if (firstEvent && changes.start > pip.start) {
        throw new FieldError({ start: 'This plan is under way, so it can’t start later' });
    }
    await updateRecord(context, PIP, pip, changes, { summary: `changed ${description}` });
    return getPip(context, id);
}

export async function deletePip(context, id) {
    const { pip, description } = await lockPip(context, id);
    if ((await listEvents(context, id)).length > 0) {
        throw new RuleError(
            'wrong_status',
            'A plan with a check-in, extension or outcome can’t be deleted',
        );
    }
    await deleteRecord(context, PIP, pip, { summary: `deleted ${description}` });
}

export async function addCheckIn(context, { id, version, date, progress, note }) {
    const { pip, description } = await lockRunningPip(context, { id, version });
    if (date < pip.start || date > context.today) {
        throw new FieldError({ date: `Choose a date from ${formatFullDate(pip.start)} to today` });
    }
    await addEvent(context, pip, { date, kind: progress, note });
    const events = await listEvents(context, id);
    const latestCheckIn = events.findLast(({ kind }) => kind in PIP_PROGRESS_LABELS);
    const audit = { action: 'checkIn', summary: `added a check-in to ${description}`, note };
    await updateRecord(context, PIP, pip, { progress: latestCheckIn.kind }, audit);
    return getPip(context, id);
}

export async function extendPip(context, { id, version, end, reason }) {
    const { pip, description } = await lockRunningPip(context, { id, version });
    if (end <= pip.end) {
        throw new FieldError({ end: `Choose a date after ${formatFullDate(pip.end)}` });
    }
    assertValidPeriod({ start: pip.start, end });
    await addEvent(context, pip, { kind: 'extended', newEnd: end, note: reason });
    const audit = { action: 'extend', summary: `extended ${description}`, note: reason };
    await updateRecord(context, PIP, pip, { end, status: 'extended' }, audit);
    return getPip(context, id);
}

export async function concludePip(context, { id, version, outcome, reason }) {
    const { pip, description } = await lockRunningPip(context, { id, version });
    await addEvent(context, pip, { kind: outcome, note: reason });
    const audit = {
        action: 'conclude',
        summary: `ended ${description} as ${outcome}`,
        note: reason,
    };
    await updateRecord(context, PIP, pip, { status: outcome }, audit);
    return getPip(context, id);
}

export async function deleteEmployeePips(context, { employeeId }) {
    await selectFrom(context, 'pips').where({ employeeId }).delete();
}

import { randomInt } from 'node:crypto';
import { pickFields } from '@mohar/core/collections.js';
import { shiftDate, toYear } from '@mohar/core/dates.js';
import { getInquiryDueDate, listDeadlines } from '@mohar/core/harassment/cases.js';
import { loadWorkCalendar } from '#areas/calendar/calendar.service.js';
import { whereMatchesEveryTerm } from '#areas/employees/directory.service.js';
import { buildJoin, selectFrom } from '#platform/database/queries.js';
import { FieldError } from '#platform/errors.js';
import {
    getAccessibleCase,
    insertCase,
    listAccessibleCases,
    listEligibleSeats,
} from './case-access.js';
import { recordOpening } from './openings.service.js';
import { getActorSeat } from './seats.service.js';

const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CASE_CODE_LENGTH = 4;
const REFERENCE_CODE_LENGTH = 3;
const MAX_PARTY_MATCHES = 20;
// Ten working days end within this many days, even in a one-day work week.
const CALENDAR_HORIZON_DAYS = 90;
const PARTY_FIELDS = ['complainantEmployeeId', 'respondentEmployeeId'];
const SEARCHED_FIELDS = ['number', 'complainantRef', 'respondentRef', 'summary'];
const MEMBER_FIELDS = ['userId', 'name', 'email', 'roleInCommittee', 'isWithheld'];
// A list gives no case text, so that every reading of the text is recorded as an opening.
const LIST_FIELDS = [
    'id',
    'version',
    'number',
    'status',
    'filedOn',
    'dueBy',
    'complainantRef',
    'respondentRef',
    'inquiryEndedOn',
    'outcome',
];

/** Codes are random: a gap in a sequence would tell a member of a case that is hidden from them. */
function createCode(length) {
    return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export function buildNewCase(values) {
    return {
        number: `HC-${toYear(values.filedOn)}-${createCode(CASE_CODE_LENGTH)}`,
        status: 'received',
        dueBy: getInquiryDueDate(values.filedOn),
        hearings: [],
        evidence: [],
        reliefs: [],
        recusedUserIds: [],
        ...values,
        complainantRef: values.complainantRef ?? `C-${createCode(REFERENCE_CODE_LENGTH)}`,
        respondentRef: values.respondentRef ?? `R-${createCode(REFERENCE_CODE_LENGTH)}`,
    };
}

// Not limited to a department: any member must be able to name any employee as a party.
function selectParties(context) {
    return selectFrom(context, 'employees')
        .join(...buildJoin('departments', 'employees.departmentId'))
        .select('employees.id', 'employees.name', 'code', 'departments.name as departmentName');
}

async function findParty(context, employeeId) {
    const party =
        employeeId && (await selectParties(context).where('employees.id', employeeId).first());
    return party ?? null;
}

export async function searchParties(context, { q }) {
    await getActorSeat(context);
    if (!q) {
        return { items: [], nextCursor: null };
    }
    const items = await selectParties(context)
        .modify(whereMatchesEveryTerm, q)
        .orderBy('employees.name')
        .limit(MAX_PARTY_MATCHES);
    return { items, nextCursor: null };
}

export async function assertValidComplaint(context, values) {
    const seat = await getActorSeat(context);
    if (values.filedOn > context.today) {
        throw new FieldError({ filedOn: 'A complaint can’t be filed in the future' });
    }
    if (values.noticeSentOn && values.filedOn > values.noticeSentOn) {
        throw new FieldError({ filedOn: 'Choose a date on or before the start of the inquiry' });
    }
    if (values.occurredOn && values.occurredOn > values.filedOn) {
        throw new FieldError({ occurredOn: 'Choose a date on or before the day it was filed' });
    }
    for (const field of PARTY_FIELDS.filter((name) => values[name])) {
        if (!(await findParty(context, values[field]))) {
            throw new FieldError({ [field]: 'Choose an employee from the list' });
        }
        if (seat.ownEmployeeIds.includes(values[field])) {
            throw new FieldError({ [field]: 'You are a party, so another member must enter this' });
        }
    }
}

export async function presentCase(context, harassmentCase) {
    const { recusedUserIds, withheldUserIds, ...fields } = harassmentCase;
    const calendar = await loadWorkCalendar(context, {
        from: harassmentCase.filedOn,
        to: shiftDate(context.today, CALENDAR_HORIZON_DAYS),
    });
    const seats = await listEligibleSeats(context, harassmentCase);
    const listMembers = (isAdmitted) =>
        seats
            .filter((seat) => seat.userStatus === 'active' && seat.isAdmitted === isAdmitted)
            .map((seat) => pickFields(seat, MEMBER_FIELDS));
    return {
        ...fields,
        complainant: await findParty(context, harassmentCase.complainantEmployeeId),
        respondent: await findParty(context, harassmentCase.respondentEmployeeId),
        deadlines: listDeadlines(harassmentCase, (date) => calendar.isWorkingDay(date, null)),
        members: listMembers(true),
        admissibleMembers: listMembers(false),
    };
}

/** Open cases come first, then the newest. */
function compareCases(first, second) {
    return (
        Number(first.status === 'closed') - Number(second.status === 'closed') ||
        second.filedOn.localeCompare(first.filedOn) ||
        second.id.localeCompare(first.id)
    );
}

/** Filters and pages in memory, because the database cannot read a case. */
export async function listCases(context, { q = '', status, limit, cursor }) {
    const searchText = q.toLowerCase();
    const matches = (await listAccessibleCases(context))
        .filter((each) => !status || each.status === status)
        .filter((each) =>
            SEARCHED_FIELDS.some((field) => each[field].toLowerCase().includes(searchText)),
        )
        .sort(compareCases);
    const start = matches.findIndex(({ id }) => id === cursor) + 1;
    const items = matches.slice(start, start + limit).map((each) => pickFields(each, LIST_FIELDS));
    return { items, nextCursor: start + limit < matches.length ? items.at(-1).id : null };
}

export async function openCase(context, id) {
    const harassmentCase = await getAccessibleCase(context, id);
    await recordOpening(context, harassmentCase);
    return presentCase(context, harassmentCase);
}

export async function createCase(context, values) {
    await assertValidComplaint(context, values);
    const newCase = buildNewCase({ ...values, enteredByName: context.actor.name });
    return presentCase(context, await insertCase(context, newCase));
}

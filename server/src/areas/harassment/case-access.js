// The only module that reads or writes harassment_cases. To see a case, a user must hold a seat,
// have a row in case_members, and not be a party. Anyone else gets the 404 of an unknown id.
import { hasUnknownRespondent } from '@mohar/core/harassment/cases.js';
import { recordAudit } from '#platform/audit/record.js';
import { insertRows, selectFrom } from '#platform/database/queries.js';
import { assertFound, assertVersion, createId } from '#platform/database/records.js';
import { listWithheldUserIds } from './screening.service.js';
import { findActorSeat, listSeatsInTerm } from './seats.service.js';

export const CASE_RECORD_TYPE = 'harassmentCase';
const KEY_PURPOSE = 'cases';

function decryptCase(context, { id, version, ciphertext }) {
    return { ...context.keyring.decryptJson(KEY_PURPOSE, ciphertext), id, version };
}

function isParty(seat, { complainantEmployeeId, respondentEmployeeId }) {
    return seat.ownEmployeeIds.some(
        (employeeId) => employeeId === complainantEmployeeId || employeeId === respondentEmployeeId,
    );
}

/** False for a party, and for a member who was taken off the case. */
export function isEligible(seat, harassmentCase) {
    return !isParty(seat, harassmentCase) && !harassmentCase.recusedUserIds.includes(seat.userId);
}

function selectAdmittedCaseIds(context, { userId }) {
    return selectFrom(context, 'caseMembers').where({ userId }).select('caseId');
}

/** `narrowQuery` is a Knex modifier. */
export async function listAccessibleCases(context, narrowQuery = () => {}) {
    const seat = await findActorSeat(context);
    if (!seat) {
        return [];
    }
    const rows = await selectFrom(context, 'harassmentCases')
        .whereIn('id', selectAdmittedCaseIds(context, seat))
        .modify(narrowQuery);
    return rows
        .map((row) => decryptCase(context, row))
        .filter((harassmentCase) => isEligible(seat, harassmentCase));
}

export async function getAccessibleCase(context, id) {
    const [harassmentCase] = await listAccessibleCases(context, (query) => query.where({ id }));
    return assertFound(harassmentCase);
}

export async function lockAccessibleCase(context, { id, version }) {
    const [harassmentCase] = await listAccessibleCases(context, (query) =>
        query.where({ id }).forNoKeyUpdate(),
    );
    assertVersion(assertFound(harassmentCase), version);
    return harassmentCase;
}

/** Has no access check, so no route may return these cases. */
export async function listAllCases(context) {
    const rows = await selectFrom(context, 'harassmentCases').orderBy('createdAt');
    return rows.map((row) => decryptCase(context, row));
}

function canCountCase(seat, harassmentCase, wasAdmitted) {
    if (hasUnknownRespondent(harassmentCase)) {
        return wasAdmitted && isEligible(seat, harassmentCase);
    }
    // A member who stepped down is not eligible, but is no party.
    return wasAdmitted ? !isParty(seat, harassmentCase) : isEligible(seat, harassmentCase);
}

/** For counts only: adds to the accessible cases those that cannot alert `seat` as a party. */
export async function listCountableCases(context, seat) {
    const admissions = await selectAdmittedCaseIds(context, seat);
    const admittedIds = admissions.map(({ caseId }) => caseId);
    const cases = await listAllCases(context);
    return cases.filter((each) => canCountCase(seat, each, admittedIds.includes(each.id)));
}

/** Returns the eligible seats, each with `isAdmitted` and `isWithheld`, suspended ones included. */
export async function listEligibleSeats(context, harassmentCase) {
    const admissions = await selectFrom(context, 'caseMembers')
        .where({ caseId: harassmentCase.id })
        .select('userId');
    const seats = await listSeatsInTerm(context);
    return seats
        .filter((seat) => isEligible(seat, harassmentCase))
        .map((seat) => {
            const isAdmitted = admissions.some(({ userId }) => userId === seat.userId);
            const isWithheld = !isAdmitted && harassmentCase.withheldUserIds.includes(seat.userId);
            return { ...seat, isAdmitted, isWithheld };
        });
}

/** Returns the members who can open the case today. */
export async function listCaseMembers(context, harassmentCase) {
    const seats = await listEligibleSeats(context, harassmentCase);
    return seats.filter((seat) => seat.isAdmitted && seat.userStatus === 'active');
}

export function admitSeats(context, harassmentCase, seats) {
    const rows = seats.map(({ userId }) => ({ caseId: harassmentCase.id, userId }));
    return insertRows(context, 'caseMembers', rows);
}

/** `phrase` starts the log sentence, which ends with the case's number: 'added a hearing to'. */
export function recordCaseAudit(context, harassmentCase, { action, phrase }) {
    recordAudit(context, {
        actor: context.actor,
        action,
        entity: CASE_RECORD_TYPE,
        entityId: harassmentCase.id,
        summary: `${phrase} case ${harassmentCase.number}`,
        isRestricted: true,
    });
}

/** Returns those of the decrypted log `entries` that belong to a case that the actor may see. */
export async function filterRestrictedEntries(context, entries) {
    const cases = await listAccessibleCases(context);
    return entries.filter((entry) => cases.some(({ id }) => id === entry.entityId));
}

/** A complaint may give a party's name without choosing their employee record. */
function isNamedAsParty(seat, { respondentName, respondentRef, complainantName, complainantRef }) {
    const names = [respondentName, respondentRef, complainantName, complainantRef];
    return names.some((name) => name?.toLowerCase() === seat.name.toLowerCase());
}

/** Lists the members who are parties as recused, so that relinking an account cannot undo it. */
export async function listRecusedUserIds(context, harassmentCase) {
    const seats = await listSeatsInTerm(context);
    const partyUserIds = seats
        .filter((seat) => isParty(seat, harassmentCase) || isNamedAsParty(seat, harassmentCase))
        .map((seat) => seat.userId);
    return [...new Set([...harassmentCase.recusedUserIds, ...partyUserIds])];
}

/** Admits every eligible member who is not withheld. Suspending one does not keep them out. */
export async function insertCase(context, values) {
    const id = createId();
    const document = {
        ...values,
        recusedUserIds: await listRecusedUserIds(context, values),
        withheldUserIds: await listWithheldUserIds(context, values),
    };
    await context.db('harassmentCases').insert({
        companyId: context.companyId,
        id,
        ciphertext: context.keyring.encryptJson(KEY_PURPOSE, document),
        createdAt: context.now,
        updatedAt: context.now,
    });
    const harassmentCase = { ...document, id, version: 1 };
    const seats = await listEligibleSeats(context, harassmentCase);
    const admittedSeats = seats.filter((seat) => !seat.isWithheld);
    await admitSeats(context, harassmentCase, admittedSeats);
    recordCaseAudit(context, harassmentCase, { action: 'create', phrase: 'entered' });
    return harassmentCase;
}

/** `lockedCase` comes from lockAccessibleCase. `audit` goes to recordCaseAudit. */
export async function updateCase(context, lockedCase, changes, audit) {
    const { id, version, ...document } = { ...lockedCase, ...changes };
    await selectFrom(context, 'harassmentCases')
        .where({ id })
        .update({
            ciphertext: context.keyring.encryptJson(KEY_PURPOSE, document),
            version: version + 1,
            updatedAt: context.now,
        });
    recordCaseAudit(context, lockedCase, audit);
    return { ...document, id, version: version + 1 };
}

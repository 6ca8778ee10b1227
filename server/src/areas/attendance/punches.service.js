import { isDeepStrictEqual } from 'node:util';
import { countMinutesBetween, evaluateDay, groupPunchesByShift } from '@mohar/core/attendance.js';
import { splitIntoChunks } from '@mohar/core/collections.js';
import { shiftDate, toCompanyDate } from '@mohar/core/dates.js';
import { formatFullDate, formatInstant } from '@mohar/core/format.js';
import { isEmployedOn } from '@mohar/core/leave/entitlement.js';
import { recordAudit } from '#platform/audit/record.js';
import { selectFrom } from '#platform/database/queries.js';
import { RuleError } from '#platform/errors.js';
import { insertPunches, loadNearbyPunches } from './punches.queries.js';
import { toRecordId } from './record-ids.js';
import { lockRecords, saveRecords } from './records.queries.js';
import { loadOfficeRules } from './schedule.service.js';

const MAX_CLOCK_SKEW_MINUTES = 10;
const EVALUATION_CHUNK_SIZE = 500;

function toPunchKey({ employeeId, at, direction }) {
    return `${employeeId}:${at.getTime()}:${direction}`;
}

function toPunch({ employee, payload }) {
    return { ...payload, employeeId: employee.id, at: new Date(payload.at) };
}

function findRefusal(context, { employee, payload }) {
    if (countMinutesBetween(context.now, payload.at) > MAX_CLOCK_SKEW_MINUTES) {
        return new RuleError(
            'future_punch',
            'This punch is in the future. Check your phone’s clock.',
        );
    }
    const date = toCompanyDate(payload.at);
    const canEndNightShift =
        payload.direction === 'out' && isEmployedOn(employee, shiftDate(date, -1));
    return isEmployedOn(employee, date) || canEndNightShift
        ? null
        : new RuleError('not_employed', `${formatFullDate(date)} is outside your employment`);
}

function getShiftPunches(punchesByEmployeeId, { employeeId, date }) {
    return groupPunchesByShift(punchesByEmployeeId.get(employeeId) ?? []).get(date) ?? [];
}

export async function loadShiftPunches(context, key) {
    return getShiftPunches(await loadNearbyPunches(context, [key]), key);
}

/** Derives and saves the times and flags of the locked `records`. One without `rules` takes its office's. */
export async function evaluateRecords(context, records, punchesByEmployeeId) {
    const rulesByOfficeId = await loadOfficeRules(context);
    const evaluated = records.map((record) => {
        const { employeeId, date, corrections } = record;
        const rules = record.rules ?? rulesByOfficeId.get(record.officeId);
        const punches = getShiftPunches(punchesByEmployeeId, record);
        return {
            employeeId,
            date,
            corrections,
            rules,
            ...evaluateDay({ date, punches, corrections, rules }),
        };
    });
    await saveRecords(context, evaluated);
}

/** A new punch changes its own shift, and may move earlier arrivals between neighbouring shifts. */
function listChangedDates(punches, newPunchKeys) {
    const before = groupPunchesByShift(
        punches.filter((punch) => !newPunchKeys.has(toPunchKey(punch))),
    );
    const after = groupPunchesByShift(punches);
    const dates = new Set([...before.keys(), ...after.keys()]);
    return [...dates].filter((date) => !isDeepStrictEqual(before.get(date), after.get(date)));
}

function findRecordId(punchesByEmployeeId, punch) {
    const shifts = groupPunchesByShift(punchesByEmployeeId.get(punch.employeeId));
    const [date] = [...shifts].find(([, punches]) =>
        punches.map(toPunchKey).includes(toPunchKey(punch)),
    );
    return toRecordId(punch.employeeId, date);
}

/** Returns a Map from each request to the id of the record that holds its punch. */
async function storePunches(context, requests) {
    if (requests.length === 0) {
        return new Map();
    }
    const punches = requests.map(toPunch);
    const newPunchKeys = new Set((await insertPunches(context, punches)).map(toPunchKey));
    const punchesByEmployeeId = await loadNearbyPunches(
        context,
        punches.map(({ employeeId, at }) => ({ employeeId, date: toCompanyDate(at) })),
    );
    const changedKeys = [...punchesByEmployeeId].flatMap(([employeeId, ownPunches]) =>
        listChangedDates(ownPunches, newPunchKeys).map((date) => ({ employeeId, date })),
    );
    await evaluateRecords(context, await lockRecords(context, changedKeys), punchesByEmployeeId);

    const recordIds = new Map();
    for (const request of requests) {
        const punch = toPunch(request);
        recordIds.set(request, findRecordId(punchesByEmployeeId, punch));
        if (newPunchKeys.delete(toPunchKey(punch))) {
            recordAudit(context, {
                actor: request.actor,
                action: 'punch',
                entity: 'attendance',
                entityId: recordIds.get(request),
                employeeId: punch.employeeId,
                teamFields: [],
                summary: `punched ${punch.direction} on ${formatInstant(punch.at)}`,
            });
        }
    }
    return recordIds;
}

export async function recordPunches(context, requests) {
    const refusals = requests.map((request) => findRefusal(context, request));
    const recordIds = await storePunches(
        context,
        requests.filter((_, index) => !refusals[index]),
    );
    return requests.map((request, index) => refusals[index] ?? recordIds.get(request));
}

/** An office's new rules apply from today. Earlier records keep the rules that they were judged by. */
export async function applyOfficeRules(context, { officeId }) {
    const rules = (await loadOfficeRules(context)).get(officeId);
    const records = await selectFrom(context, 'attendanceRecords')
        .where({ officeId, date: context.today })
        .whereNot({ rules: JSON.stringify(rules) })
        .select('employeeId', 'date', 'officeId', 'corrections')
        .orderBy('employeeId')
        .forUpdate();
    for (const chunk of splitIntoChunks(records, EVALUATION_CHUNK_SIZE)) {
        await evaluateRecords(context, chunk, await loadNearbyPunches(context, chunk));
    }
}

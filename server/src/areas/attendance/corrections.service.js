import { countMinutesBetween } from '@mohar/core/attendance.js';
import { pickFields } from '@mohar/core/collections.js';
import { toCompanyDate } from '@mohar/core/dates.js';
import { formatFullDate } from '@mohar/core/format.js';
import { recordAudit } from '#platform/audit/record.js';
import { assertVersion } from '#platform/database/records.js';
import { FieldError } from '#platform/errors.js';
import { getDay } from './days.service.js';
import { loadNearbyPunches } from './punches.queries.js';
import { evaluateRecords } from './punches.service.js';
import { lockRecords } from './records.queries.js';

const TIME_FIELDS = ['inAt', 'outAt'];
const MINUTES_PER_DAY = 24 * 60;

function assertValidTimes(context, record, changes) {
    const { inAt, outAt } = { ...record, ...changes };
    if (Object.keys(changes).length === 0) {
        throw new FieldError({ inAt: 'Change the punch-in or the punch-out time' });
    }
    for (const [field, time] of Object.entries(changes)) {
        if (time && new Date(time) > context.now) {
            throw new FieldError({ [field]: 'This time hasn’t come yet' });
        }
    }
    const firstTime = inAt ?? outAt;
    if (firstTime && toCompanyDate(firstTime) !== record.date) {
        throw new FieldError({
            [inAt ? 'inAt' : 'outAt']: `Choose a time on ${formatFullDate(record.date)}`,
        });
    }
    const workedMinutes = inAt && outAt ? countMinutesBetween(inAt, outAt) : 0;
    if (workedMinutes < 0 || workedMinutes >= MINUTES_PER_DAY) {
        throw new FieldError({ outAt: 'Choose a time within 24 hours after the punch in' });
    }
}

export async function correctDay(context, { id, version, reason, ...times }) {
    const day = await getDay(context, id);
    const [record] = await lockRecords(context, [day]);
    assertVersion(record, version);
    const changes = pickFields(times, TIME_FIELDS);
    assertValidTimes(context, record, changes);
    const correction = {
        ...changes,
        reason,
        correctedBy: context.actor.id,
        correctedAt: context.now,
    };
    const corrected = { ...record, corrections: [...record.corrections, correction] };
    await evaluateRecords(context, [corrected], await loadNearbyPunches(context, [record]));
    recordAudit(context, {
        action: 'correct',
        entity: 'attendance',
        entityId: id,
        employeeId: day.employeeId,
        teamFields: TIME_FIELDS,
        summary: `corrected ${day.employeeName}’s attendance for ${formatFullDate(day.date)}`,
        note: reason,
        before: pickFields(record, Object.keys(changes)),
        after: changes,
    });
    return getDay(context, id);
}

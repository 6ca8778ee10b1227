import { formatFullDate } from '@mohar/core/format.js';
import { saveRecords } from '#platform/database/bulk-records.js';
import { fetchPage, buildJoin, selectFrom, whereContains } from '#platform/database/queries.js';
import {
    assertFound,
    deleteRecord,
    insertRecord,
    lockRecord,
    lockRecordAtVersion,
    updateRecord,
} from '#platform/database/records.js';
import { emitEvent } from '#platform/events.js';

const HOLIDAY = {
    table: 'holidays',
    name: 'holiday',
    describe: (holiday) => `the holiday ${holiday.name} on ${formatFullDate(holiday.date)}`,
};

function selectHolidays(context) {
    return selectFrom(context, 'holidays')
        .leftJoin(...buildJoin('offices', 'holidays.officeId'))
        .select('holidays.*', 'offices.name as officeName');
}

function emitHolidaysChanged(context, holidays) {
    return emitEvent(context, 'holidaysChanged', { dates: holidays.map(({ date }) => date) });
}

/** An office's list includes the company-wide holidays. */
export function listHolidays(context, { q, year, officeId, ...page }) {
    const query = selectHolidays(context).modify(whereContains, ['holidays.name'], q);
    if (year) {
        query.whereBetween('holidays.date', [`${year}-01-01`, `${year}-12-31`]);
    }
    if (officeId) {
        query.where((scope) => scope.where({ officeId }).orWhereNull('officeId'));
    }
    return fetchPage(query, page, ['holidays.date', 'holidays.id']);
}

export async function getHoliday(context, id) {
    return assertFound(await selectHolidays(context).where('holidays.id', id).first());
}

export async function createHoliday(context, values) {
    const holiday = await insertRecord(context, HOLIDAY, values);
    await emitHolidaysChanged(context, [holiday]);
    return getHoliday(context, holiday.id);
}

/** Bulk-adds `holidays`, each `{ date, name, officeId }`. */
export async function addHolidays(context, holidays) {
    const writes = holidays.map((values) => ({
        values,
        summary: `added ${HOLIDAY.describe(values)}`,
    }));
    await saveRecords(context, HOLIDAY, writes);
    await emitHolidaysChanged(context, holidays);
}

export async function editHoliday(context, { id, version, ...changes }) {
    const holiday = await lockRecordAtVersion(context, HOLIDAY, { id, version });
    const edited = await updateRecord(context, HOLIDAY, holiday, changes);
    if (edited.date !== holiday.date || edited.officeId !== holiday.officeId) {
        await emitHolidaysChanged(context, [holiday, edited]);
    }
    return getHoliday(context, id);
}

export async function deleteHoliday(context, id) {
    const holiday = await lockRecord(context, HOLIDAY, id);
    await deleteRecord(context, HOLIDAY, holiday);
    await emitHolidaysChanged(context, [holiday]);
}

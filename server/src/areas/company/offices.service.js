import { fetchPage, selectFrom, whereContains } from '#platform/database/queries.js';
import {
    deleteRecord,
    getRecord,
    insertRecord,
    lockRecord,
    lockRecordAtVersion,
    updateRecord,
} from '#platform/database/records.js';
import { emitEvent } from '#platform/events.js';

const OFFICE = {
    table: 'offices',
    name: 'office',
    describe: (office) => `the office ${office.name}`,
    jsonFields: ['workWeek'],
};

export function listOffices(context, { q, ...page }) {
    const query = selectFrom(context, 'offices').select('*').modify(whereContains, ['name'], q);
    return fetchPage(query, page, [context.db.raw('lower(name)'), 'id']);
}

export function getOffice(context, id) {
    return getRecord(context, OFFICE, id);
}

export function createOffice(context, values) {
    return insertRecord(context, OFFICE, values);
}

export async function editOffice(context, { id, version, ...changes }) {
    const office = await lockRecordAtVersion(context, OFFICE, { id, version });
    const edited = await updateRecord(context, OFFICE, office, changes);
    await emitEvent(context, 'officeChanged', { officeId: id });
    if (changes.workWeek !== undefined) {
        await emitEvent(context, 'workWeekChanged');
    }
    return edited;
}

export async function deleteOffice(context, id) {
    await deleteRecord(context, OFFICE, await lockRecord(context, OFFICE, id));
}

import { MAX_FILE_BYTES } from '@mohar/core/files.js';

const BATCH_SIZE = 100;
const MAX_PAYLOAD_BYTES = 200_000;

// An oversized payload or attachment is cut down to one that is refused, and never loaded whole.
function selectContent(query, db) {
    query.select(
        'key',
        'position',
        'employeeId',
        'kind',
        db.raw(
            `case when octet_length(cast(payload as text)) <= ? then payload end as payload,
             substring(attachment from 1 for cast(? as integer)) as attachment`,
            [MAX_PAYLOAD_BYTES, MAX_FILE_BYTES + 1],
        ),
    );
}

function selectPending(db) {
    return db('employeeApp.requests').where({ status: 'pending' }).orderBy('position');
}

/** Knex modifier that drops the requests of every company that has one of `employeeIds`. */
export function excludeCompaniesOf(query, employeeIds) {
    for (const employeeId of employeeIds) {
        query.whereRaw(
            `(select company_id from employees where id = requests.employee_id)
             is distinct from (select company_id from employees where id = ?)`,
            [employeeId],
        );
    }
}

/**
 * Locks and returns the next request to answer for the queue that `limitToQueue` selects. It is the
 * oldest pending request, of any kind, of the employee who is first in that queue. There is none
 * while another worker holds that request.
 */
export async function claimNextRequest(db, limitToQueue) {
    const firstInQueue = await selectPending(db)
        .modify(limitToQueue)
        .forUpdate()
        .skipLocked()
        .first('employeeId');
    if (!firstInQueue) {
        return undefined;
    }
    const oldestKey = selectPending(db).where(firstInQueue).select('key').limit(1);
    return selectPending(db)
        .modify(selectContent, db)
        .where({ key: oldestKey })
        .forUpdate()
        .skipLocked()
        .first();
}

/**
 * Locks and returns the requests that can be answered together with `first`: those of its kind and
 * company whose employee has no earlier pending request outside the batch.
 */
export async function claimBatch(db, first) {
    const selectCompanyId = (employeeId) =>
        db('employees').where({ id: employeeId }).whereNot({ status: 'draft' }).select('companyId');
    const followers = await selectPending(db)
        .modify(selectContent, db)
        .where({ kind: first.kind })
        .where('position', '>', first.position)
        .whereRaw('? = ?', [
            selectCompanyId(db.ref('requests.employeeId')),
            selectCompanyId(first.employeeId),
        ])
        .limit(BATCH_SIZE - 1)
        .forUpdate()
        .skipLocked();
    const claimed = [first, ...followers];
    const { rows: blocked } = await db.raw(
        `select claimed.key
         from employee_app.requests claimed
         where claimed.key = any(:keys) and claimed.position > (
             select min(other.position) filter (where other.key <> all(:keys))
             from employee_app.requests other
             where other.employee_id = claimed.employee_id and other.status = 'pending'
         )`,
        { keys: claimed.map(({ key }) => key) },
    );
    const blockedKeys = new Set(blocked.map(({ key }) => key));
    return [first, ...followers.filter(({ key }) => !blockedKeys.has(key))];
}

/** Stores each `{ key, status, message, recordId }`, and erases what the request contained. */
export function saveResults(db, results) {
    return db.raw(
        `update employee_app.requests
         set status = results.status, message = results.message, record_id = results."recordId",
             kind = null, payload = null, attachment = null
         from json_to_recordset(?) as results (key text, status text, message text, "recordId" uuid)
         where requests.key = results.key and requests.key = any(?)`,
        [JSON.stringify(results), results.map(({ key }) => key)],
    );
}

/** A refusal's message can quote the request. */
export function eraseResultMessages({ db }, { employeeId }) {
    return db('employeeApp.requests').where({ employeeId }).update({ message: null });
}

import { groupBy } from '@mohar/core/collections.js';
import { toYear } from '@mohar/core/dates.js';
import { countPaidDays } from '@mohar/core/leave/requests.js';
import { insertRows, selectFrom } from '#platform/database/queries.js';
import { emitEvent } from '#platform/events.js';
import { postEntries } from './ledger.service.js';

function selectLeaveDays(context, requests) {
    return selectFrom(context, 'leaveDays').whereRaw('request_id = any(?)', [
        requests.map(({ id }) => id),
    ]);
}

/**
 * Replaces the approved days of requests, and posts the difference in paid days to the ledger.
 * Each of `changes` is `{ request, leaveDays }`. `note` explains the ledger entries.
 */
export async function replaceLeaveDays(context, changes, note) {
    if (changes.length === 0) {
        return;
    }
    const requests = changes.map(({ request }) => request);
    const deletedRows = await selectLeaveDays(context, requests).delete().returning('*');
    const oldDaysByRequest = groupBy(deletedRows, (row) => row.requestId);
    const newRows = changes.flatMap(({ request, leaveDays }) =>
        leaveDays.map((day) => ({ ...day, requestId: request.id, employeeId: request.employeeId })),
    );
    await insertRows(context, 'leaveDays', newRows);
    const entries = changes.flatMap(({ request, leaveDays }) => {
        const { id: requestId, employeeId, leaveTypeId, from, to } = request;
        const oldDays = oldDaysByRequest.get(requestId) ?? [];
        return [...new Set([toYear(from), toYear(to)])].map((year) => {
            const days = countPaidDays(oldDays, year) - countPaidDays(leaveDays, year);
            return { employeeId, leaveTypeId, year, kind: 'taken', days, requestId, note };
        });
    });
    await postEntries(context, entries);
    await emitEvent(context, 'leaveDaysChanged', {
        employeeIds: [...new Set(requests.map(({ employeeId }) => employeeId))],
        from: requests.map(({ from }) => from).sort()[0],
        to: requests
            .map(({ to }) => to)
            .sort()
            .at(-1),
    });
}

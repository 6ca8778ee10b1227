// The bulk form of createEmployee and editEmployee. The caller checks each record.
import { splitIntoChunks } from '@mohar/core/collections.js';
import { moveLinkedUser } from '#areas/users/employee-links.service.js';
import { saveRecords } from '#platform/database/bulk-records.js';
import { selectFrom } from '#platform/database/queries.js';
import { emitEvent } from '#platform/events.js';
import { EMPLOYEE } from './directory.service.js';
import { lockReportingLines } from './reporting-lines.service.js';
import { moveOpeningSalary, pickSalaryAmounts, saveSalaryRows } from './salaries.service.js';

const EVENT_CHUNK_SIZE = 500;
const MIN_COUNT_TO_ANALYZE = 400;
const GROWTH_FACTOR_TO_ANALYZE = 5;

function toProfileWrite({ before, values, employee, salary }) {
    if (before) {
        return { before, values, summary: `changed ${EMPLOYEE.describe(employee)}` };
    }
    const partValues = pickSalaryAmounts(salary.values);
    return { values, partValues, summary: `added ${EMPLOYEE.describe(employee)}` };
}

async function followChanges(context, changedWrites) {
    if (changedWrites.length === 0) {
        return;
    }
    const linkedUsers = await selectFrom(context, 'users')
        .whereNotNull('employeeId')
        .select('employeeId');
    const linkedIds = new Set(linkedUsers.map(({ employeeId }) => employeeId));
    for (const { before, employee } of changedWrites) {
        if (employee.departmentId !== before.departmentId && linkedIds.has(employee.id)) {
            await moveLinkedUser(context, employee, before.departmentId);
        }
        if (employee.joinDate !== before.joinDate) {
            await moveOpeningSalary(context, employee, before.joinDate);
        }
    }
}

/**
 * Call `saveBatch(writes)` any number of times, and then `finishWrites()`. A write has:
 *   before    the locked record, unless the employee is new
 *   values    a new employee's whole row, or the fields that change
 *   employee  the record as it will be
 *   salary    optional `{ before?, values }`; see saveSalaryRows
 */
export async function startBulkWrites(context) {
    const employeeIds = [];
    let nextCountToAnalyze = MIN_COUNT_TO_ANALYZE;
    await lockReportingLines(context);
    await context.db.raw('set constraints employees_manager_exists deferred');

    async function saveBatch(writes) {
        const profileWrites = writes
            .filter(({ values }) => Object.keys(values).length > 0)
            .map(toProfileWrite);
        await saveRecords(context, EMPLOYEE, profileWrites);
        employeeIds.push(...writes.map(({ employee }) => employee.id));
        // On statistics that show few of its rows, each lookup or key check scans the whole company.
        if (employeeIds.length >= nextCountToAnalyze) {
            await context.db.raw('select analyze_employee_keys()');
            nextCountToAnalyze = employeeIds.length * GROWTH_FACTOR_TO_ANALYZE;
        }
        await saveSalaryRows(
            context,
            writes.flatMap(({ before, employee, salary }) =>
                salary ? [{ employee, isNewEmployee: !before, ...salary }] : [],
            ),
        );
        await followChanges(
            context,
            writes.filter(({ before }) => before),
        );
    }

    async function finishWrites() {
        await context.db.raw('set constraints employees_manager_exists immediate');
        for (const ids of splitIntoChunks(employeeIds, EVENT_CHUNK_SIZE)) {
            await emitEvent(context, 'employeesChanged', { employeeIds: ids });
        }
    }

    return { saveBatch, finishWrites };
}

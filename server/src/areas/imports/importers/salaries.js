import { splitIntoChunks } from '@mohar/core/collections.js';
import { formatFullDate } from '@mohar/core/format.js';
import { readSalaryChanges } from '@mohar/core/imports/salary-fields.js';
import { toRupees } from '@mohar/core/money.js';
import { planSalaryAmendment } from '@mohar/core/salary-structure.js';
import { getFirstUnlockedDate, saveSalaryRows } from '#areas/employees/salaries.service.js';
import { packAuditEntries } from '#platform/audit/pending-entries.js';
import { matchEmployeesByCode } from './people.queries.js';
import { loadSalaries, loadSalaryPlanner } from './salary-planner.js';

const WRITE_CHUNK_SIZE = 500;

export async function createSalaryImporter(context, run) {
    const planSalary = await loadSalaryPlanner(context);
    const firstUnlockedDate = await getFirstUnlockedDate(context);
    // Saved last, so that a person's second revision is planned on the same rows as in the preview.
    const writes = [];

    async function loadPlanner(codes) {
        const { employeeIds, getEmployee } = await matchEmployeesByCode(context, codes, run);
        const findSalaryOn = await loadSalaries(context, employeeIds);
        return (values) => {
            const { code, effectiveFrom, grossMonthly } = values;
            const employee = getEmployee(code);
            const inForce = findSalaryOn(employee, effectiveFrom);
            const changes = readSalaryChanges(values, inForce);
            if (
                inForce?.effectiveFrom === effectiveFrom &&
                !planSalaryAmendment(inForce, changes, null)
            ) {
                return { after: {} };
            }
            if (firstUnlockedDate && effectiveFrom < firstUnlockedDate) {
                run.notes.add(
                    `A revision from before ${formatFullDate(firstUnlockedDate)} raises arrears in the next payroll.`,
                );
            }
            const salary = {
                hraMonthly: toRupees(inForce?.hraMonthlyPaise ?? 0),
                ...changes,
                effectiveFrom,
            };
            return {
                title: employee.name,
                getDescription: () => employee.code,
                ...planSalary({ employee, salary, inForce, grossMonthly }),
            };
        };
    }

    return {
        getKey: ({ code, effectiveFrom }) => [code, effectiveFrom],
        keyField: 'code',
        keyLabel: 'code and date',
        loadPlanner,
        savePlans: (plans) =>
            writes.push(
                ...plans.map(({ title, write }) => ({ employee: { name: title }, ...write })),
            ),
        async finishRun() {
            for (const chunk of splitIntoChunks(writes, WRITE_CHUNK_SIZE)) {
                await saveSalaryRows(context, chunk);
                packAuditEntries(context);
            }
        },
    };
}

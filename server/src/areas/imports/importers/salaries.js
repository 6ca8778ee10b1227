import { splitIntoChunks } from '@mohar/core/collections.js';
import { formatFullDate } from '@mohar/core/format.js';
import { toRupees } from '@mohar/core/money.js';
import { planSalaryAmendment } from '@mohar/core/salary-structure.js';
import { getFirstUnlockedDate, saveSalaryRows } from '#areas/employees/salaries.service.js';
import { packAuditEntries } from '#platform/audit/pending-entries.js';
import { matchEmployeesByCode } from './people.queries.js';
import { loadSalaries, loadSalaryPlanner, parseSalaryChanges } from './salary-planner.js';

const WRITE_CHUNK_SIZE = 500;

export async function createSalaryImporter(context, run) {
    const planSalary = await loadSalaryPlanner(context);
    const firstUnlockedDate = await getFirstUnlockedDate(context);
    // Saved last, so that a person's second revision is planned on the same rows as in the preview.
    const writes = [];
    const lastPlannedByEmployeeId = new Map();

    /** Returns the employee's previous revision in the sheet, if it supersedes `stored` before `date`. */
    function findPlannedSalaryOn(employee, date, stored) {
        const planned = lastPlannedByEmployeeId.get(employee.id);
        const isInForce =
            planned?.effectiveFrom < date && planned.effectiveFrom >= stored?.effectiveFrom;
        return isInForce ? planned : undefined;
    }

    async function loadPlanner(codes) {
        const { employeeIds, getEmployee } = await matchEmployeesByCode(context, codes, run);
        const findSalaryOn = await loadSalaries(context, employeeIds);
        return (values) => {
            const { code, effectiveFrom, grossMonthly } = values;
            const employee = getEmployee(code);
            const stored = findSalaryOn(employee, effectiveFrom);
            const inForce = findPlannedSalaryOn(employee, effectiveFrom, stored) ?? stored;
            const changes = parseSalaryChanges(values, inForce);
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
            const plan = planSalary({ employee, salary, inForce, grossMonthly });
            lastPlannedByEmployeeId.set(employee.id, plan.write?.values);
            return { title: employee.name, getDescription: () => employee.code, ...plan };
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

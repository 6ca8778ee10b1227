import { splitIntoChunks } from '@mohar/core/collections.js';
import { formatFullDate } from '@mohar/core/format.js';
import { toRupees } from '@mohar/core/money.js';
import { planSalaryAmendment } from '@mohar/core/salary-structure.js';
import { getFirstUnlockedDate, saveSalaryRows } from '#areas/employees/salaries.service.js';
import { packAuditEntries } from '#platform/audit/pending-entries.js';
import { FieldError } from '#platform/errors.js';
import { matchEmployeesByCode } from './people.queries.js';
import { loadSalaries, loadSalaryPlanner, parseSalaryChanges } from './salary-planner.js';

const WRITE_CHUNK_SIZE = 500;
const MAX_REVISIONS_PER_EMPLOYEE = 500;

/** Returns the salary in force on `date`: `stored`, or a later one of the sheet's earlier `revisions`. */
function findInForce(date, stored, revisions) {
    let inForce = stored;
    for (const { salary } of revisions) {
        if (salary.effectiveFrom < date && salary.effectiveFrom >= inForce?.effectiveFrom) {
            inForce = salary;
        }
    }
    return inForce;
}

/** Refuses a `salary` that changes the HRA which a blank cell in one of `revisions` has already taken. */
function assertKeepsInheritedHra({ effectiveFrom, hraMonthlyPaise }, revisions) {
    const affected = revisions.find(
        ({ salary, hraSourceDate }) =>
            hraSourceDate <= effectiveFrom &&
            effectiveFrom < salary.effectiveFrom &&
            hraMonthlyPaise !== salary.hraMonthlyPaise,
    );
    if (affected) {
        throw new FieldError({
            hraMonthly: `Row ${affected.rowNumber} is a later revision with a blank HRA. Give its HRA, or list this person’s revisions oldest first.`,
        });
    }
}

export async function createSalaryImporter(context, run) {
    const planSalary = await loadSalaryPlanner(context);
    const firstUnlockedDate = await getFirstUnlockedDate(context);
    // Saved last, so that a person's second revision is planned on the same rows as in the preview.
    const writes = [];
    const revisionsByEmployeeId = new Map();

    async function loadPlanner(codes) {
        const { employeeIds, getEmployee } = await matchEmployeesByCode(context, codes, run);
        const findSalaryOn = await loadSalaries(context, employeeIds);
        return (values, rowNumber) => {
            const { code, effectiveFrom, grossMonthly } = values;
            const employee = getEmployee(code);
            const stored = findSalaryOn(employee, effectiveFrom);
            const revisions = revisionsByEmployeeId.get(employee.id) ?? [];
            if (revisions.length === MAX_REVISIONS_PER_EMPLOYEE) {
                throw new FieldError({
                    code: `One file can give a person at most ${MAX_REVISIONS_PER_EMPLOYEE} revisions`,
                });
            }
            const inForce = findInForce(effectiveFrom, stored, revisions);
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
            if (plan.write) {
                assertKeepsInheritedHra(plan.write.values, revisions);
                const hraSourceDate = 'hraMonthly' in changes ? undefined : inForce?.effectiveFrom;
                revisions.push({ rowNumber, salary: plan.write.values, hraSourceDate });
                revisionsByEmployeeId.set(employee.id, revisions);
            }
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

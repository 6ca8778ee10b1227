import { indexBy, pickFields } from '@mohar/core/collections.js';
import { clampToEmployment, findDateConflicts } from '@mohar/core/employees.js';
import { formatFullDate, formatPaise } from '@mohar/core/format.js';
import { NEW_EMPLOYEE_FIELDS } from '@mohar/core/imports/employee-fields.js';
import {
    buildNewEmployee,
    findRowConflicts,
    hasAllNameParts,
    joinNameParts,
    pickChanges,
    resolveStatus,
} from '@mohar/core/imports/employee-rows.js';
import { getGrossPaise, planSalaryAmendment } from '@mohar/core/salary-structure.js';
import { startBulkWrites } from '#areas/employees/bulk-writes.service.js';
import { getFirstUnlockedDate } from '#areas/employees/salaries.service.js';
import { selectFrom } from '#platform/database/queries.js';
import { FieldError } from '#platform/errors.js';
import { assertValuesGiven } from '../row-errors.js';
import { createCodeCheck } from './numeric-codes.js';
import { loadOrganisation } from './organisation.js';
import { matchEmployeesByCode } from './people.queries.js';
import { loadReportingLines } from './reporting-lines.js';
import { loadSalaries, loadSalaryPlanner, parseSalaryChanges } from './salary-planner.js';

/** Returns the row's name, or undefined if it leaves the stored record `before` as it is. */
function readName(cells, before) {
    if (before && !cells.name) {
        if (hasAllNameParts(before.name, cells)) {
            return undefined;
        }
        if (before.name.includes(' ')) {
            assertValuesGiven(cells, ['firstName', 'lastName'], 'To change a name, give all of it');
        }
    }
    return joinNameParts(cells);
}

function assertCanBeAdded(values) {
    const { code, department, joinDate } = values;
    if (!department && !joinDate) {
        throw new FieldError({
            code: `No employee has the code ${code}. To add them, give a name, department, date of joining, CTC and basic.`,
        });
    }
    assertValuesGiven(values, NEW_EMPLOYEE_FIELDS, `${code} is a new employee, so this is needed`);
}

/** Returns a function that gives the code of a stored employee's manager, or null. */
async function loadManagerCodes(context, employees) {
    const managerIds = employees.flatMap((employee) => employee?.managerId ?? []);
    const query = selectFrom(context, 'employees').whereRaw('id = any(?)', [managerIds]);
    const managers = managerIds.length > 0 ? await query.select('id', 'code') : [];
    const managersById = indexBy(managers, ({ id }) => id);
    return (employee) => managersById.get(employee?.managerId)?.code ?? null;
}

export async function createEmployeeImporter(context, run) {
    const writer = run.isCommit ? await startBulkWrites(context) : null;
    const { departments, offices, resolvePlacement } = await loadOrganisation(context, run);
    const lines = await loadReportingLines(context, run);
    const { loadStoredCodes, assertCodeIsNew } = createCodeCheck(context);
    const planSalary = await loadSalaryPlanner(context);
    const firstUnlockedDate = await getFirstUnlockedDate(context);

    function planProfile(cells, before, rowNumber) {
        cells.name = readName(cells, before);
        cells.status = resolveStatus(cells, context.today);
        if (!before) {
            assertCodeIsNew(cells.code);
            assertCanBeAdded(cells);
        }
        const id = before?.id ?? lines.getNewEmployeeId(cells.code);
        const manager = cells.manager && lines.assignManager(id, cells.manager, rowNumber);
        Object.assign(cells, resolvePlacement(cells, before), { managerId: manager?.id });
        const values = before ? pickChanges(before, cells) : buildNewEmployee(id, cells);
        const employee = before ? { ...before, ...values } : values;
        const conflicts = { ...findDateConflicts(employee), ...findRowConflicts(employee, before) };
        if (Object.keys(conflicts).length > 0) {
            throw new FieldError(conflicts);
        }
        return { values, employee, managerCode: manager?.code };
    }

    // A stored employee's salary is planned on their old join date; the writer then moves it.
    function planPay(cells, { employee, before, findSalaryOn }) {
        const { grossMonthly } = cells;
        if (!before) {
            const salary = { ...parseSalaryChanges(cells), effectiveFrom: employee.joinDate };
            return planSalary({ employee, salary, grossMonthly });
        }
        const current = findSalaryOn(before, clampToEmployment(before, context.today));
        const salary = planSalaryAmendment(
            current,
            parseSalaryChanges(cells, current),
            firstUnlockedDate,
        );
        if (!salary) {
            return {};
        }
        run.notes.add(
            salary.effectiveFrom === current.effectiveFrom
                ? 'A changed salary corrects the one in force. For a raise from a date, import salary revisions.'
                : `A changed salary starts on ${formatFullDate(salary.effectiveFrom)}, after the last locked payroll.`,
        );
        const inForce = findSalaryOn(before, salary.effectiveFrom);
        return planSalary({
            employee: { ...employee, joinDate: before.joinDate },
            salary,
            inForce,
            grossMonthly,
        });
    }

    // Names stand for ids, because a new record's id differs between the preview and the commit.
    function toImportFields(employee, { fieldNames, manager, salary }) {
        const department = departments.getName(employee.departmentId);
        const office = offices.getName(employee.officeId);
        return Object.assign(
            { department, office, manager },
            pickFields(employee, fieldNames),
            salary,
        );
    }

    function describeNewEmployee({ code, departmentId, joinDate }, salary) {
        const gross = `${formatPaise(getGrossPaise(salary))} gross a month`;
        return `${code} · ${departments.getName(departmentId)} · from ${formatFullDate(joinDate)}\n${gross}`;
    }

    async function loadPlanner(codes) {
        const { employeeIds, findEmployee } = await matchEmployeesByCode(context, codes, run);
        await loadStoredCodes(codes.filter((code) => !findEmployee(code)));
        const findSalaryOn = await loadSalaries(context, employeeIds);
        const getManagerCode = await loadManagerCodes(context, codes.map(findEmployee));
        return (cells, rowNumber) => {
            const before = findEmployee(cells.code);
            const { values, employee, managerCode } = planProfile(cells, before, rowNumber);
            const pay = planPay(cells, { employee, before, findSalaryOn });
            const fieldNames = before
                ? Object.keys(values).filter((name) => name in run.layout.fields)
                : ['state'];
            const storedManager = getManagerCode(before);
            return {
                title: employee.name,
                getDescription: () =>
                    before ? before.code : describeNewEmployee(employee, pay.write.values),
                before:
                    before &&
                    toImportFields(before, {
                        fieldNames,
                        manager: storedManager,
                        salary: pay.before,
                    }),
                after: toImportFields(employee, {
                    fieldNames,
                    manager: managerCode ?? storedManager,
                    salary: pay.after,
                }),
                write: { before, values, employee, salary: pay.write },
            };
        };
    }

    return {
        getKey: ({ code }) => [code],
        keyField: 'code',
        keyLabel: 'code',
        loadPlanner,
        async savePlans(plans) {
            await departments.saveNewRecords();
            await offices.saveNewRecords();
            await writer.saveBatch(plans.map(({ write }) => write));
        },
        async finishRun() {
            departments.addNote(run.notes);
            offices.addNote(run.notes);
            for (const rowNumber of lines.listLoopRowNumbers()) {
                run.report.addFieldErrors(rowNumber, {
                    manager: 'They can’t report to themselves or to someone under them',
                });
            }
            if (!run.report.hasErrors()) {
                await writer?.finishWrites();
            }
        },
    };
}

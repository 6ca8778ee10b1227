import { toYear } from '@mohar/core/dates.js';
import { getClosingBalance } from '@mohar/core/leave/account.js';
import { assertAdjustableYear, setBalances } from '#areas/leave/balances.service.js';
import { loadAccounts, lockLeave } from '#areas/leave/ledger.service.js';
import { FieldError } from '#platform/errors.js';
import { assertValuesGiven } from '../row-errors.js';
import { matchEmployeesByCode } from './people.queries.js';

/** Returns the row's balances by leave type id. */
function readBalances({ code, year, leaveType, balance, ...balancesByTypeId }) {
    if (balance === undefined) {
        return balancesByTypeId;
    }
    assertValuesGiven({ leaveType }, ['leaveType']);
    if (Object.keys(balancesByTypeId).length > 0) {
        throw new FieldError({
            balance: 'Give a column for each leave type, or a row for each, not both',
        });
    }
    return { [leaveType]: balance };
}

export async function createLeaveBalanceImporter(context, run) {
    // One year's balance changes what the next opens with, so a sheet holds one year.
    let sheetYear;

    async function loadPlanner(codes) {
        const { employeeIds, getEmployee } = await matchEmployeesByCode(context, codes, run);
        if (run.isCommit) {
            await lockLeave(context);
        }
        const { getAccount } = await loadAccounts(context, employeeIds);
        return (values) => {
            const employee = getEmployee(values.code);
            const year = values.year ?? toYear(context.today);
            assertAdjustableYear(context, year);
            sheetYear ??= year;
            if (year !== sheetYear) {
                throw new FieldError({
                    year: `Earlier rows are for ${sheetYear}. Import one year at a time.`,
                });
            }
            run.notes.add(`Each figure becomes the days left in ${year}.`);
            const after = readBalances(values);
            const before = Object.fromEntries(
                Object.keys(after).map((typeId) => [
                    typeId,
                    getClosingBalance(getAccount(employee.id, typeId, [year]), year),
                ]),
            );
            return {
                title: employee.name,
                getDescription: () => employee.code,
                before,
                after,
                employeeId: employee.id,
            };
        };
    }

    function savePlans(plans) {
        const balances = plans.flatMap(({ employeeId, before, after }) =>
            Object.entries(after)
                .filter(([leaveTypeId, balance]) => balance !== before[leaveTypeId])
                .map(([leaveTypeId, balance]) => ({
                    employeeId,
                    leaveTypeId,
                    year: sheetYear,
                    balance,
                })),
        );
        return setBalances(context, balances, 'Imported balance');
    }

    return {
        getKey: ({ code, leaveType = '' }) => [code, leaveType],
        keyField: 'code',
        keyLabel: 'code and leave type',
        loadPlanner,
        savePlans,
    };
}

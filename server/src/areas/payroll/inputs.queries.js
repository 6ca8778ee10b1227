// Loads computeLine's inputs in a fixed number of queries for each batch of employees.
import { groupBy, indexBy } from '@mohar/core/collections.js';
import { LOCKED_LINE_FIELDS } from '@mohar/core/payroll/arrears.js';
import { listDueEmis } from '#areas/loans/repayments.service.js';
import { listUnpaidClaims } from '#areas/reimbursements/payouts.service.js';
import { toTaxYear } from '#areas/tax/tax-years.service.js';
import { fetchAsJson, buildJoin, selectFrom } from '#platform/database/queries.js';

const EMPLOYEE_FIELDS = [
    'id',
    'code',
    'name',
    'departmentId',
    'state',
    'gender',
    'birthDate',
    'joinDate',
    'lastDay',
    'pastEmployments',
    'bankAccount',
    'ifsc',
    'isPfMember',
    'isEpsMember',
    'isPfOnFullBasic',
    'voluntaryPfPct',
    'hasDisability',
    'isPtExempt',
    'hasPan',
];
const PREVIOUS_LINE_FIELDS = [
    'employeeId',
    'month',
    'bankAccount',
    'ifsc',
    'basicPaise',
    'hraPaise',
    'allowancePaise',
    'unpaidLeavePaise',
    'arrearsPaise',
    'earningsPaise',
    'isEsiCovered',
    'excessContributions',
    'ptPaise',
    'tdsPaise',
    'deductionsPaise',
    'owedBalancePaise',
    'loanEmiPaise',
    'reimbursementPaise',
    'netPaise',
    'heldBalancePaise',
    'ytdBasicPaise',
    'ytdHraPaise',
    'ytdGrossPaise',
    'ytdTaxablePaise',
    'ytdPfEmpPaise',
    'ytdEsiEmpPaise',
    'ytdPtPaise',
    'ytdTdsPaise',
    'ytdNetPaise',
    'halfYearPayPaise',
    'halfYearPtPaise',
    'historyChecksum',
];
const NONE = [];

const getEmployeeId = (row) => row.employeeId;

export function selectPayableEmployees(context) {
    return selectFrom(context, 'employees').whereNot({ status: 'draft' }).orderBy('id');
}

/** `query` narrows selectPayableEmployees. */
export function loadEmployeeInputs({ db }, query) {
    const employees = query.select('*', db.raw('pan is not null as has_pan')).as('employees');
    return fetchAsJson(db.from(employees), EMPLOYEE_FIELDS);
}

/** Loads the inputs that few employees have, for everyone or only `employeeIds`. */
export async function loadSparseInputs(context, { month, runId }, employeeIds) {
    const selectRows = (table) =>
        selectFrom(context, table).modify(
            (query) => employeeIds && query.whereIn('employeeId', employeeIds),
        );
    const settlements = await selectRows('settlementStatements')
        .join(...buildJoin('settlements', 'settlementStatements.settlementId'))
        .where({ month })
        .whereIn('status', ['approved', 'paid'])
        .select(
            'employeeId',
            context.db.raw("line #> '{details,exitPay}' as exit_pay"),
            context.db.raw("case status when 'paid' then net_paise else 0 end as paid_ahead_paise"),
        );
    return {
        settlements: indexBy(settlements, getEmployeeId),
        repayments: indexBy(
            await selectRows('settlements')
                .where('repaidPaise', '>', 0)
                .select('employeeId', 'repaidPaise'),
            getEmployeeId,
        ),
        decisions: indexBy(
            runId ? await selectRows('payslipLineDecisions').where({ runId }) : NONE,
            getEmployeeId,
        ),
        emis: groupBy(await listDueEmis(context, { month, employeeIds }), getEmployeeId),
        claims: groupBy(await listUnpaidClaims(context, { employeeIds }), getEmployeeId),
    };
}

function fetchPreviousLines(context, idRange, lastLockedMonth) {
    const lastLine = selectFrom(context, 'payslipLines')
        .whereRaw('payslip_lines.employee_id = employees.id')
        .where('month', '<=', lastLockedMonth)
        .select(PREVIOUS_LINE_FIELDS)
        .orderBy('month', 'desc')
        .limit(1);
    const lines = selectFrom(context, 'employees')
        .whereBetween('employees.id', idRange)
        .joinRaw('cross join lateral ? as line', [lastLine])
        .select('line.*');
    return fetchAsJson(context.db.from(lines.as('lines')), PREVIOUS_LINE_FIELDS);
}

/** `employees` are ascending by id. Returns one input for each, without its arrears. */
export async function loadInputs(context, { period, lockedPeriods }, employees, sparseInputs) {
    const idRange = [employees[0].id, employees.at(-1).id];
    const selectRows = (table) => selectFrom(context, table).whereBetween('employeeId', idRange);
    const [earliestDate] = [period.yearPeriods[0].start, lockedPeriods[0]?.start].sort();
    const salaries = groupBy(
        await selectRows('salaries')
            .select(
                'employeeId',
                'effectiveFrom',
                'basicMonthlyPaise as basicPaise',
                'hraMonthlyPaise as hraPaise',
                'allowanceMonthlyPaise as allowancePaise',
            )
            .orderBy(['employeeId', 'effectiveFrom']),
        getEmployeeId,
    );
    const unpaidLeave = groupBy(
        await selectRows('leaveDays')
            .whereRaw('unpaid_days > 0')
            .where('date', '>=', earliestDate)
            .select('employeeId', 'date', 'unpaidDays as days')
            .orderBy(['employeeId', 'date']),
        getEmployeeId,
    );
    const items = groupBy(
        await selectRows('payItems')
            .whereRaw('(last_month is null or last_month >= ?)', [period.month])
            .select('employeeId', 'kind', 'amountPaise', 'reason', 'firstMonth', 'lastMonth')
            .orderBy('id'),
        getEmployeeId,
    );
    const taxYears = indexBy(
        (await selectRows('taxYears').where({ financialYear: period.financialYear })).map(
            toTaxYear,
        ),
        getEmployeeId,
    );
    const previousLines = indexBy(
        period.lastLockedMonth
            ? await fetchPreviousLines(context, idRange, period.lastLockedMonth)
            : NONE,
        getEmployeeId,
    );
    return employees.map((employee) => ({
        employee,
        history: {
            employments: [
                ...employee.pastEmployments,
                { joinDate: employee.joinDate, lastDay: employee.lastDay },
            ],
            salaries: salaries.get(employee.id) ?? NONE,
            unpaidLeave: unpaidLeave.get(employee.id) ?? NONE,
        },
        items: items.get(employee.id) ?? NONE,
        taxYear: taxYears.get(employee.id),
        previous: previousLines.get(employee.id),
        emis: sparseInputs.emis.get(employee.id) ?? NONE,
        claims: sparseInputs.claims.get(employee.id) ?? NONE,
        decision: sparseInputs.decisions.get(employee.id),
        settlement: sparseInputs.settlements.get(employee.id),
        repaidPaise: sparseInputs.repayments.get(employee.id)?.repaidPaise,
        arrears: NONE,
        historyChecksum: 0,
    }));
}

export async function loadLockedLines(context, employeeIds, lastLockedMonth) {
    const lines = await selectFrom(context, 'payslipLines')
        .whereRaw('employee_id = any(?)', [employeeIds])
        .where('month', '<=', lastLockedMonth)
        .select('employeeId', ...LOCKED_LINE_FIELDS);
    return groupBy(lines, getEmployeeId);
}

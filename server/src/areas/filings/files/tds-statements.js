import { indexBy, sumBy } from '@mohar/core/collections.js';
import { getFinancialYear, getMonthEnd } from '@mohar/core/dates.js';
import { findPanProblem, getReportedPan } from '@mohar/core/filings/file-checks.js';
import { formatFileDate } from '@mohar/core/filings/file-dates.js';
import { describeFiling, getTaxFormNames } from '@mohar/core/filings/kinds.js';
import { splitTds } from '@mohar/core/filings/tds.js';
import { formatMonth, formatPaise } from '@mohar/core/format.js';
import { loadRunLines } from '#areas/payroll-files/run-lines.service.js';
import { selectFrom } from '#platform/database/queries.js';
import { createMoneyColumn, EMPLOYEE_COLUMNS } from '#platform/spreadsheets/columns.js';
import { createStatement } from './statement.js';

const TAX_PART_LABELS = {
    incomeTaxPaise: 'Income tax',
    surchargePaise: 'Surcharge',
    cessPaise: 'Cess',
};

const CHALLAN_COLUMNS = [
    { heading: 'BSR code', getValue: (deposit) => deposit.bsrCode },
    { heading: 'Date deposited', getValue: (deposit) => formatFileDate(deposit.filedOn) },
    { heading: 'Challan serial', getValue: (deposit) => deposit.challanSerial.padStart(5, '0') },
];

const DEPOSIT_COLUMNS = [
    { heading: 'Month', width: 16, getValue: (deposit) => formatMonth(deposit.month) },
    ...CHALLAN_COLUMNS,
    { heading: 'Reference', width: 24, getValue: (deposit) => deposit.reference },
    createMoneyColumn('Tax deducted', 'amountPaise'),
    createMoneyColumn('Amount deposited', 'amountPaidPaise'),
];

async function loadDeductees(context, { runs }) {
    const lines = await loadRunLines(context, runs, (query) =>
        query.select('pan', 'month', 'taxablePaise', 'tdsPaise', 'tax').where('tdsPaise', '>', 0),
    );
    const payDates = new Map(runs.map(({ month }) => [month, formatFileDate(getMonthEnd(month))]));
    return lines.map(({ tax, ...line }) => ({
        ...line,
        ...splitTds(line.tdsPaise, tax),
        payDate: payDates.get(line.month),
    }));
}

function loadDeposits(context, { firstMonth, month }) {
    return selectFrom(context, 'filings')
        .where({ kind: 'TDS' })
        .where('amountPaise', '>', 0)
        .whereBetween('month', [firstMonth, month])
        .orderBy('month');
}

function createTdsStatement(source, { extraColumns = [], extraSheets = [] } = {}) {
    const { section, statement } = getTaxFormNames(getFinancialYear(source.filing.month));
    const taxParts = Object.entries(TAX_PART_LABELS);
    const columns = [
        ...EMPLOYEE_COLUMNS,
        { heading: 'PAN', width: 14, getValue: getReportedPan },
        { heading: 'Section', getValue: () => section },
        { heading: 'Date paid', getValue: (row) => row.payDate },
        { heading: 'Date deducted', getValue: (row) => row.payDate },
        createMoneyColumn('Amount paid', 'taxablePaise'),
        ...taxParts.map(([field, label]) => createMoneyColumn(label, field)),
        createMoneyColumn('Tax deducted', 'tdsPaise'),
        ...extraColumns,
    ];
    const partTotals = taxParts.map(([field, label]) => [
        label,
        formatPaise(sumBy(source.rows, (row) => row[field])),
    ]);
    return createStatement(
        source,
        [{ name: 'Deductees', columns, rowBatches: [source.rows] }, ...extraSheets],
        {
            TAN: source.registration,
            Section: section,
            'Reported in': statement,
            ...Object.fromEntries(partTotals),
        },
    );
}

export const tdsDepositStatement = {
    getRegistration: (registrations) => registrations.tan,
    loadRows: loadDeductees,
    createChecker: () => findPanProblem,
    createFile: (source) => createTdsStatement(source),
};

export const tdsQuarterlyStatement = {
    ...tdsDepositStatement,

    async findFilingProblems(context, filing) {
        return (await loadDeposits(context, filing))
            .filter((deposit) => !deposit.bsrCode || !deposit.challanSerial)
            .map((deposit) => ({
                filingId: deposit.id,
                name: describeFiling(deposit),
                message: deposit.filedOn
                    ? 'The challan needs its BSR code and serial number'
                    : 'Not marked as filed',
                isBlocking: true,
            }));
    },

    async createFile(source, context) {
        const deposits = await loadDeposits(context, source.filing);
        const depositsByMonth = indexBy(deposits, (deposit) => deposit.month);
        return createTdsStatement(source, {
            extraColumns: CHALLAN_COLUMNS.map((column) => ({
                ...column,
                getValue: (row) => column.getValue(depositsByMonth.get(row.month)),
            })),
            extraSheets: [{ name: 'Challans', columns: DEPOSIT_COLUMNS, rowBatches: [deposits] }],
        });
    },
};

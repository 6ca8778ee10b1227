import { groupBy, sumBy } from '@mohar/core/collections.js';
import { formatMonth, formatPaise } from '@mohar/core/format.js';
import { loadRunLines } from '#areas/payroll-files/run-lines.service.js';
import { createMoneyColumn, EMPLOYEE_COLUMNS } from '#platform/spreadsheets/columns.js';
import { createStatement } from './statement.js';

// A state that levies by the half-year or the year counts each person once, not in every month.
const IS_COLLECTION_MONTH = `details ->> 'ptExemption' is distinct from 'otherMonth'`;

function describeSlab({ ptSlabFromPaise, ptSlabToPaise }) {
    if (ptSlabFromPaise === null) {
        return 'Exempt or unpaid';
    }
    if (ptSlabToPaise === null) {
        return `Above ${formatPaise(ptSlabFromPaise)}`;
    }
    return ptSlabFromPaise === 0
        ? `Up to ${formatPaise(ptSlabToPaise)}`
        : `Above ${formatPaise(ptSlabFromPaise)}, up to ${formatPaise(ptSlabToPaise)}`;
}

function countBySlab(lines) {
    const groups = groupBy(lines, (line) =>
        [line.month, line.ptSlabFromPaise, line.ptSlabToPaise, line.ptPaise].join(),
    );
    return [...groups.values()]
        .map((group) => ({
            ...group[0],
            headCount: group.length,
            totalPaise: sumBy(group, (line) => line.ptPaise),
        }))
        .sort(
            (first, second) =>
                first.month.localeCompare(second.month) ||
                first.ptPaise - second.ptPaise ||
                first.ptSlabFromPaise - second.ptSlabFromPaise,
        );
}

const MONTH_COLUMN = { heading: 'Month', width: 16, getValue: (row) => formatMonth(row.month) };

const SLAB_COLUMNS = [
    MONTH_COLUMN,
    { heading: 'Slab', width: 34, getValue: describeSlab },
    { heading: 'People', getValue: (slab) => slab.headCount },
    createMoneyColumn('Tax for each', 'ptPaise'),
    createMoneyColumn('Tax', 'totalPaise'),
];

const PEOPLE_COLUMNS = [
    MONTH_COLUMN,
    ...EMPLOYEE_COLUMNS,
    createMoneyColumn('Gross', 'grossPaise'),
    createMoneyColumn('Slab judged on', 'ptBasisPaise'),
    createMoneyColumn('Tax', 'ptPaise'),
];

export const ptStatement = {
    getRegistration: (registrations, { state }) => registrations.ptRegistrations[state],

    loadRows: (context, { filing, runs }) =>
        loadRunLines(context, runs, (query) =>
            query
                .select('month', 'grossPaise', 'ptPaise', 'ptSlabFromPaise', 'ptSlabToPaise')
                .select(context.db.raw(`details -> 'ptBasisPaise' as pt_basis_paise`))
                .where('payslipLines.state', filing.state)
                .whereRaw(IS_COLLECTION_MONTH),
        ),

    createChecker: () => () => null,

    createFile: (source) =>
        createStatement(
            source,
            [
                { name: 'By slab', columns: SLAB_COLUMNS, rowBatches: [countBySlab(source.rows)] },
                { name: 'People', columns: PEOPLE_COLUMNS, rowBatches: [source.rows] },
            ],
            { 'Registration number': source.registration },
        ),
};

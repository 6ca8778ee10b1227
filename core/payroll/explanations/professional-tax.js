import { formatMonthName, formatPaise } from '../../format.js';
import { STATE_NAMES } from '../../states.js';
import { PT_BASIS_LABELS } from '../labels.js';
import { createRow, createStep, describeSource } from './steps.js';

function formatMonthNumber(monthNumber) {
    return formatMonthName(`2000-${String(monthNumber).padStart(2, '0')}`);
}

const EXEMPTION_DESCRIBERS = {
    schemeOff: () => 'Professional tax is switched off for the company',
    employee: () => 'Marked as exempt on their record',
    notLevied: () => 'This state collects none',
    age: (table) => `None is due from age ${table.exemptFromAge}`,
    otherMonth: (table) =>
        `It is taken only in ${table.collectionMonths.map(formatMonthNumber).join(' and ')}`,
    noPay: () => 'No salary was paid this month',
};

function describeSlab({ ptSlabFromPaise, ptSlabToPaise }) {
    const bounds = [
        (ptSlabFromPaise > 0 || ptSlabToPaise === null) && `above ${formatPaise(ptSlabFromPaise)}`,
        ptSlabToPaise !== null && `up to ${formatPaise(ptSlabToPaise)}`,
    ];
    return `Slab ${bounds.filter(Boolean).join(', ')}`;
}

export function explainPt(line, rates) {
    const { ptExemption, ptBasisPaise, ptSlabPaise } = line.details;
    const table = rates.pt[line.state];
    const heading = { subtitle: STATE_NAMES[line.state], source: table && describeSource(table) };
    if (ptSlabPaise === undefined) {
        const reason =
            EXEMPTION_DESCRIBERS[ptExemption]?.(table) ??
            'It can’t be worked out until this line’s blocker is fixed';
        return { ...heading, steps: [], result: createRow(reason, 0) };
    }
    const slabRow = createRow(
        `${describeSlab(line)}, in ${formatMonthName(line.month)}`,
        ptSlabPaise,
    );
    const isCapped = line.ptPaise < ptSlabPaise;
    const takenPaise = table.basis === 'halfYear' ? line.halfYearPtPaise - line.ptPaise : 0;
    const capLabel =
        line.ptPaise < ptSlabPaise - takenPaise
            ? 'Limited to ₹2,500 a year'
            : `Less ${formatPaise(takenPaise)} already taken for this half-year`;
    return {
        ...heading,
        steps: [
            { rows: [createRow(PT_BASIS_LABELS[table.basis], Math.max(0, ptBasisPaise))] },
            ...(isCapped ? [createStep([slabRow])] : []),
        ],
        result: isCapped ? createRow(capLabel, line.ptPaise) : slabRow,
    };
}

import { sumBy } from '../../collections.js';
import { getFinancialYear } from '../../dates.js';
import { formatCount, formatPaise } from '../../format.js';
import { splitIntoSlabs } from '../annual-tax.js';
import { TAX_DEDUCTION_LABELS } from '../old-regime.js';
import { computeTdsShare } from '../tds.js';
import { createRow, createStep, describeSource, explainSum } from './steps.js';

const PAISE_PER_LAKH = 10_000_000;
const PAISE_PER_THOUSAND = 100_000;

const isWholeThousands = (paise) => paise % PAISE_PER_THOUSAND === 0;

function formatIncome(paise) {
    return isWholeThousands(paise) ? `₹${paise / PAISE_PER_LAKH} lakh` : formatPaise(paise);
}

function describeSlab({ fromPaise, toPaise, ratePct }) {
    if (fromPaise === 0) {
        return `${ratePct === 0 ? 'Nil' : `${ratePct}%`} up to ${formatIncome(toPaise)}`;
    }
    return isWholeThousands(fromPaise) && isWholeThousands(toPaise)
        ? `${ratePct}% from ₹${fromPaise / PAISE_PER_LAKH} to ${toPaise / PAISE_PER_LAKH} lakh`
        : `${ratePct}% of the next ${formatPaise(toPaise - fromPaise)}`;
}

function createRoundedStep(fixedRows, optionalRows, total) {
    const roundingPaise =
        total.amountPaise - sumBy([...fixedRows, ...optionalRows], (row) => row.amountPaise);
    const { rows } = createStep([
        ...optionalRows,
        createRow('Rounded to the nearest ₹10', roundingPaise),
    ]);
    return { rows: [...fixedRows, ...rows], total };
}

/** Returns the two steps from the year's salary to its tax. `tax` is a line's `tax`. */
export function describeAnnualTax(table, tax) {
    const beforeCessPaise = tax.slabTaxPaise - tax.rebatePaise + tax.surchargePaise;
    return [
        createRoundedStep(
            [createRow('Salary for the year', tax.salaryPaise)],
            [
                createRow('Standard deduction', -tax.standardDeductionPaise),
                ...Object.entries(tax.deductions ?? {}).map(([key, paise]) =>
                    createRow(TAX_DEDUCTION_LABELS[key], -paise),
                ),
                createRow(
                    'Deductions beyond the salary',
                    Math.max(
                        0,
                        tax.standardDeductionPaise +
                            sumBy(Object.values(tax.deductions ?? {}), Number) -
                            tax.salaryPaise,
                    ),
                ),
            ],
            createRow('Taxable income', tax.incomePaise),
        ),
        createRoundedStep(
            splitIntoSlabs(table, tax, tax.incomePaise).map((slab) =>
                createRow(describeSlab(slab), slab.taxPaise),
            ),
            [
                createRow(
                    tax.rebatePaise < tax.slabTaxPaise ? 'Rebate, with marginal relief' : 'Rebate',
                    -tax.rebatePaise,
                ),
                createRow('Surcharge, after any marginal relief', tax.surchargePaise),
                createRow(
                    `Cess, ${table.cessPct}% of ${formatPaise(beforeCessPaise)}`,
                    tax.cessPaise,
                ),
                createRow(`No PAN: raised to ${table.noPanPct}% of taxable income`, tax.noPanPaise),
            ],
            createRow('Tax for the year', tax.taxPaise),
        ),
    ];
}

/** Shown only when the year's salary is not simply twelve of this month's. */
function listProjectionSteps({ tax, taxablePaise, ytdTaxablePaise }) {
    const { opening, previousEmployer } = tax;
    const isAssumed = opening?.isAssumed || opening?.isProjected;
    if (tax.salaryPaise === 12 * taxablePaise && !isAssumed) {
        return [];
    }
    const knownRows = [
        createRow('Previous employer', previousEmployer?.salaryPaise ?? 0),
        createRow(
            `Paid before the first run${isAssumed ? ' (assumed)' : ''}`,
            opening?.salaryPaise ?? 0,
        ),
        createRow('Paid in earlier runs', ytdTaxablePaise - taxablePaise),
        createRow('Taxable pay this month', taxablePaise),
    ];
    const futurePaise = tax.salaryPaise - sumBy(knownRows, (row) => row.amountPaise);
    return [
        createStep(
            [...knownRows, createRow('Still to be paid this year', futurePaise)],
            createRow('Salary for the year', tax.salaryPaise),
        ),
    ];
}

function describeShare({ tax, tdsPaise }) {
    const leftPaise = tax.taxPaise - tax.deductedPaise;
    if (leftPaise <= 0) {
        return createRow('Nothing left to deduct', 0);
    }
    const share = createRow(
        `${formatPaise(leftPaise)} ÷ ${formatCount(tax.monthCount, 'month')}`,
        computeTdsShare(tax),
    );
    return share.amountPaise > tdsPaise
        ? createRow(`${share.label}, limited to this month’s pay`, tdsPaise)
        : share;
}

export function explainTds(line, rates) {
    const { tax } = line;
    const financialYear = getFinancialYear(line.month).replace('-', '–');
    if (!tax) {
        const reason = rates.schemes.includes('TDS')
            ? `There is no tax table for ${financialYear}`
            : 'TDS is switched off for the company';
        return explainSum([], reason);
    }
    const leftPaise = tax.taxPaise - tax.deductedPaise;
    const deductedStep = {
        isContinued: true,
        rows: [createRow('Already deducted this year', -tax.deductedPaise)],
        total: createRow(
            leftPaise < 0 ? 'Deducted beyond the year’s tax' : 'Left to deduct',
            leftPaise,
        ),
    };
    return {
        subtitle: `${tax.regime} regime · ${financialYear}`,
        steps: [
            ...listProjectionSteps(line),
            ...describeAnnualTax(rates.tax, tax),
            ...(tax.deductedPaise > 0 ? [deductedStep] : []),
        ],
        result: describeShare(line),
        source: describeSource(rates.tax),
    };
}

import { sumBy } from '@mohar/core/collections.js';
import { getFinancialYear, getMonthEnd, getMonthNumber } from '@mohar/core/dates.js';
import { getTaxFormNames } from '@mohar/core/filings/kinds.js';
import { formatMonth, formatPaise } from '@mohar/core/format.js';
import { describeAnnualTax } from '@mohar/core/payroll/explanations/income-tax.js';
import { drawNotes, drawPerson, drawResult, drawTable, renderPdf } from './letterhead.js';
import { describePerson } from './payslip.js';

function drawStep(document, title, { rows, total }) {
    const toTableRow = ({ label, amountPaise }) => ({ label, amountsPaise: [amountPaise] });
    drawTable(
        document,
        [title, 'Amount'],
        [...rows.map(toTableRow), { ...toTableRow(total), isTotal: true }],
    );
}

function listPayments(lines) {
    const { opening, previousEmployer } = lines.at(-1).tax;
    return [
        previousEmployer && { label: 'Previous employer', ...previousEmployer },
        opening?.salaryPaise > 0 && {
            label: `Earlier months of the year${opening.isProjected ? ' (estimated)' : ''}`,
            ...opening,
        },
        ...lines.map(({ month, taxablePaise, tdsPaise }) => ({
            label: formatMonth(month),
            salaryPaise: taxablePaise,
            tdsPaise,
        })),
    ].filter(Boolean);
}

/** `lines` are one person's locked lines of one year, oldest first. `taxTable` is the last one's. */
export function renderTaxComputation({ taxTable, ...source }, lines) {
    const line = lines.at(-1);
    const { tax } = line;
    const financialYear = getFinancialYear(line.month);
    const { section, certificate } = getTaxFormNames(financialYear);
    const isFinal =
        getMonthNumber(line.month) === 3 ||
        (line.lastDay && line.lastDay <= getMonthEnd(line.month));
    const payments = listPayments(lines);
    const total = {
        label: 'Total',
        isTotal: true,
        salaryPaise: sumBy(payments, (payment) => payment.salaryPaise),
        tdsPaise: sumBy(payments, (payment) => payment.tdsPaise),
    };
    const balancePaise = tax.taxPaise - total.tdsPaise;
    const letterhead = {
        ...source,
        title: 'Tax computation',
        period: `Year ${financialYear}`,
        warning: !isFinal && `Projected from ${formatMonth(line.month)}`,
    };
    return renderPdf(letterhead, (document) => {
        const [incomeStep, taxStep] = describeAnnualTax(taxTable, tax);
        drawPerson(document, {
            ...describePerson(line),
            facts: {
                PAN: line.pan ?? 'Not given',
                'Tax regime': tax.regime === 'new' ? 'New' : 'Old',
                'Deducted under': `Section ${section}`,
                Certificate: certificate,
            },
        });
        drawStep(document, 'Income', incomeStep);
        drawStep(document, 'Tax', taxStep);
        drawResult(document, {
            label: balancePaise < 0 ? 'Deducted beyond the year’s tax' : 'Tax left to pay',
            note: `${formatPaise(tax.taxPaise)} for the year, less ${formatPaise(total.tdsPaise)} deducted so far`,
            amountPaise: Math.abs(balancePaise),
        });
        drawTable(
            document,
            ['Month by month', 'Tax deducted', 'Taxable pay'],
            [...payments, total].map((row) => ({
                ...row,
                amountsPaise: [row.tdsPaise, row.salaryPaise],
            })),
        );
        drawNotes(document, [
            `This is the employer’s working. ${certificate} itself comes from the tax department’s portal.`,
        ]);
    });
}

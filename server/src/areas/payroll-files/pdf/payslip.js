import { sumBy } from '@mohar/core/collections.js';
import { countDaysInMonth, getFinancialYear } from '@mohar/core/dates.js';
import { listPayslipTables } from '@mohar/core/filings/payslip-tables.js';
import { hasDraftFiles } from '@mohar/core/filings/run-files.js';
import { formatCount, formatFullDate, formatMonth, formatPaise } from '@mohar/core/format.js';
import { toRupees } from '@mohar/core/money.js';
import { STATE_NAMES } from '@mohar/core/states.js';
import { ToWords } from 'to-words/en-IN';
import { drawNotes, drawPerson, drawResult, drawTable, renderPdf } from './letterhead.js';

const rupeeSpeller = new ToWords({ converterOptions: { currency: true } });

export function describePerson(line) {
    return {
        name: line.employeeName,
        description: [line.employeeCode, line.designation, line.departmentName]
            .filter(Boolean)
            .join(' · '),
    };
}

function listFacts(line) {
    return {
        'Paid days': `${line.paidDays} of ${countDaysInMonth(line.month)}`,
        'Unpaid leave': line.unpaidDays > 0 && formatCount(line.unpaidDays, 'day'),
        Joined: formatFullDate(line.joinDate),
        'Work state': STATE_NAMES[line.state],
        PAN: line.pan,
        'Bank account': line.bankAccount && `•••• ${line.bankAccount.slice(-4)}`,
        IFSC: line.ifsc,
        UAN: line.uan,
        'ESI number': line.isEsiCovered && line.esicNo,
    };
}

function createTotalRow(label, rows) {
    const sumColumn = (index) => sumBy(rows, (row) => row.amountsPaise[index]);
    return { label, isTotal: true, amountsPaise: [sumColumn(0), sumColumn(1)] };
}

function drawFigures(document, line) {
    const { earnings, deductions, additions, payment, employer } = listPayslipTables(line, {
        ...line.yearTotals,
        details: { items: line.yearItems?.flat() },
    });

    function drawGroup(title, rows, totalLabel) {
        if (rows.length > 0) {
            const totalRows = totalLabel ? [createTotalRow(totalLabel, rows)] : [];
            drawTable(document, [title, 'This month', 'Year to date'], [...rows, ...totalRows]);
        }
    }

    drawGroup('Earnings', earnings, 'Gross pay');
    drawGroup('Deductions', deductions, 'Total deductions');
    drawGroup('Added to pay', additions);
    drawResult(document, {
        label: 'Net pay',
        note: rupeeSpeller.convert(toRupees(line.netPaise)),
        amountPaise: line.netPaise,
    });
    if (payment.length > 0) {
        const netRow = { label: 'Net pay', amountsPaise: [line.netPaise] };
        const totalRow = { label: 'Payable now', isTotal: true, amountsPaise: [line.payablePaise] };
        drawTable(document, ['Payment', 'This month', null], [netRow, ...payment, totalRow]);
    }
    drawGroup('Paid by the company, on top of your pay', employer);
}

function describeYearToDate({ month, ytdNetPaise, tax }) {
    return [
        `Net pay so far in ${getFinancialYear(month)}: ${formatPaise(ytdNetPaise)}.`,
        tax?.opening?.salaryPaise > 0 &&
            'Year-to-date figures leave out the months that were paid outside this payroll system.',
    ];
}

/** `source` is `{ company, registrations, run }`. */
export function renderPayslip({ run, ...source }, line) {
    const letterhead = {
        ...source,
        title: 'Payslip',
        period: formatMonth(line.month),
        warning: hasDraftFiles(run) && 'Draft, not yet approved',
    };
    return renderPdf(letterhead, (document) => {
        drawPerson(document, { ...describePerson(line), facts: listFacts(line) });
        drawFigures(document, line);
        drawNotes(document, [
            ...describeYearToDate(line),
            'This payslip was made by computer and needs no signature.',
        ]);
    });
}

import { sumBy } from '@mohar/core/collections.js';
import { countDaysInMonth, getFinancialYear } from '@mohar/core/dates.js';
import { hasDraftFiles } from '@mohar/core/filings/run-files.js';
import { formatFullDate, formatMonth, formatPaise } from '@mohar/core/format.js';
import { toRupees } from '@mohar/core/money.js';
import { listPayslipRows } from '@mohar/core/payroll/payslip-rows.js';
import { STATE_NAMES } from '@mohar/core/states.js';
import { camelCase } from 'change-case';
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
        Joined: formatFullDate(line.joinDate),
        'Work state': STATE_NAMES[line.state],
        PAN: line.pan,
        'Bank account': line.bankAccount && `•••• ${line.bankAccount.slice(-4)}`,
        IFSC: line.ifsc,
        UAN: line.uan,
        'ESI number': line.isEsiCovered && line.esicNo,
    };
}

function drawFigures(document, line) {
    const { earnings, deductions, additions, payment, employer } = listPayslipRows(line);
    const toTableRow = ({ key, label, amountPaise, isTotal }) => ({
        label,
        isTotal,
        amountsPaise: [amountPaise, key && line[camelCase(`ytd ${key} paise`)]],
    });

    function drawGroup(title, rows, total) {
        if (rows.length > 0) {
            const tableRows = [...rows, ...(total ? [{ ...total, isTotal: true }] : [])].map(
                toTableRow,
            );
            const hasYearFigures = tableRows.some(
                ({ amountsPaise }) => amountsPaise[1] !== undefined,
            );
            drawTable(document, [title, 'This month', hasYearFigures && 'Year to date'], tableRows);
        }
    }

    drawGroup('Earnings', earnings, {
        key: 'gross',
        label: 'Gross pay',
        amountPaise: line.grossPaise,
    });
    drawGroup(
        'Deductions',
        deductions.filter((row) => toTableRow(row).amountsPaise.some(Boolean)),
        { label: 'Total deductions', amountPaise: sumBy(deductions, (row) => row.amountPaise) },
    );
    drawGroup('Added to pay', additions);
    drawResult(document, {
        label: 'Net pay',
        note: rupeeSpeller.convert(toRupees(line.netPaise)),
        amountPaise: line.netPaise,
    });
    drawGroup('Payment', payment, { label: 'Payable now', amountPaise: line.payablePaise });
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

import { getFinancialYear, toYear } from '../dates.js';
import { formatMonth, formatShortMonth } from '../format.js';
import { STATE_NAMES } from '../states.js';
import { getReportedMonths } from './deadlines.js';

export const SCHEME_LABELS = {
    PF: 'Provident fund',
    ESI: 'ESI',
    PT: 'Professional tax',
    TDS: 'TDS on salaries',
};

export const SCHEMES = Object.keys(SCHEME_LABELS);

/** A scheme's own name is the kind of its payment. CUSTOM is one of the company's own deadlines. */
export const FILING_KINDS = [...SCHEMES, 'TDS_RETURN', 'TDS_CERTIFICATE', 'CUSTOM'];

export const FILING_STATUSES = ['overdue', 'due', 'upcoming', 'filed'];

export function isPaymentKind(kind) {
    return SCHEMES.includes(kind);
}

export function getScheme(kind) {
    return kind.startsWith('TDS') ? 'TDS' : kind;
}

/** The Income-tax Act, 2025 renumbered the section and the forms from April 2026. */
export function getTaxFormNames(financialYear) {
    return financialYear >= '2026-27'
        ? { section: '392', statement: 'Form 138', certificate: 'Form 130' }
        : { section: '192', statement: 'Form 24Q', certificate: 'Form 16' };
}

function formatMonthSpan({ firstMonth, month }) {
    return `${formatShortMonth(firstMonth)} to ${formatShortMonth(month)}`;
}

export function getFilingTitle(filing) {
    switch (filing.kind) {
        case 'PT':
            return `PT ${STATE_NAMES[filing.state]}`;
        case 'TDS_RETURN':
            return `TDS return, ${formatMonthSpan(filing)}`;
        case 'TDS_CERTIFICATE':
            return `${getTaxFormNames(getFinancialYear(filing.month)).certificate} for employees`;
        case 'CUSTOM':
            return filing.title;
        default:
            return SCHEME_LABELS[filing.kind];
    }
}

/** 'December 2026', 'Oct to Dec 2026' or 'Oct 2026 to Mar 2027' */
export function formatFilingPeriod(filing) {
    const { firstMonth, month } = getReportedMonths(filing);
    if (firstMonth === month) {
        return formatMonth(month);
    }
    const firstYear = toYear(firstMonth) === toYear(month) ? '' : ` ${toYear(firstMonth)}`;
    return `${formatShortMonth(firstMonth)}${firstYear} to ${formatShortMonth(month)} ${toYear(month)}`;
}

/** 'Provident fund for December 2026' */
export function describeFiling(filing) {
    const title = filing.kind === 'TDS_RETURN' ? 'TDS return' : getFilingTitle(filing);
    return `${title} for ${formatFilingPeriod(filing)}`;
}

// A deadline is `{ kind, state, period, firstMonth, month }`: it covers the payroll months from
// `firstMonth` to `month`. A due rule is `{ monthOffset, day }`, counted from `month`.
import {
    countDaysInMonth,
    countMonthsBetween,
    getFinancialYear,
    getMonthNumber,
    listMonths,
    shiftMonth,
    toMonth,
} from '../dates.js';

const LAST_DAY = 31;
const QUARTER_ENDS = [6, 9, 12, 3];

const createNextMonthRule = (day) => ({ monthOffset: 1, day });

// A state that is absent files monthly. Without a `dueRule`, HR is asked for the date.
// `advanceMonthCount` is how long before the end of its period the tax is collected.
const PT_SCHEDULES = {
    AP: { dueRule: createNextMonthRule(10) },
    TS: { dueRule: createNextMonthRule(10) },
    GJ: { dueRule: createNextMonthRule(15) },
    MH: { dueRule: createNextMonthRule(15) },
    KA: { dueRule: createNextMonthRule(20) },
    WB: { dueRule: createNextMonthRule(21) },
    JH: { closingMonths: QUARTER_ENDS },
    BR: { closingMonths: [9], advanceMonthCount: 6, dueRule: { monthOffset: 2, day: 15 } },
    KL: { closingMonths: [8, 2], advanceMonthCount: 1, dueRule: { monthOffset: 0, day: LAST_DAY } },
    TN: { closingMonths: [9, 3] },
};

function getClosingMonths(kind, state) {
    const closingMonthsByKind = {
        PT: PT_SCHEDULES[state]?.closingMonths,
        TDS_RETURN: QUARTER_ENDS,
        TDS_CERTIFICATE: [3],
    };
    return closingMonthsByKind[kind];
}

function getPeriodName(kind, month) {
    if (kind === 'TDS_RETURN') {
        return `${getFinancialYear(month)}-Q${QUARTER_ENDS.indexOf(getMonthNumber(month)) + 1}`;
    }
    return kind === 'TDS_CERTIFICATE' ? getFinancialYear(month) : month;
}

function findDeadline(kind, payrollMonth, state = null) {
    const closingMonths = getClosingMonths(kind, state);
    if (!closingMonths) {
        return { kind, state, period: payrollMonth, firstMonth: payrollMonth, month: payrollMonth };
    }
    const monthsToClosing = Math.min(
        ...closingMonths.map((closing) => (closing - getMonthNumber(payrollMonth) + 12) % 12),
    );
    const month = shiftMonth(payrollMonth, monthsToClosing);
    const firstMonth = shiftMonth(month, 1 - 12 / closingMonths.length);
    return { kind, state, period: getPeriodName(kind, month), firstMonth, month };
}

/** Returns the deadlines of `schemes` that cover `payrollMonth`, with PT for each of `ptStates`. */
export function listCoveringDeadlines(payrollMonth, { schemes, ptStates }) {
    return schemes.flatMap((scheme) => {
        if (scheme === 'PT') {
            return ptStates.map((state) => findDeadline('PT', payrollMonth, state));
        }
        const kinds = scheme === 'TDS' ? ['TDS', 'TDS_RETURN', 'TDS_CERTIFICATE'] : [scheme];
        return kinds.map((kind) => findDeadline(kind, payrollMonth));
    });
}

/** Returns the months that the authority names a deadline by: Kerala's August tax is for April to September. */
export function getReportedMonths({ state, firstMonth, month }) {
    const monthCount = PT_SCHEDULES[state]?.advanceMonthCount ?? 0;
    return { firstMonth: shiftMonth(firstMonth, monthCount), month: shiftMonth(month, monthCount) };
}

/** Returns undefined for a state whose PT due date is not on file. */
export function getStatutoryDueRule({ kind, state, month }) {
    const isMarch = getMonthNumber(month) === 3;
    const rulesByKind = {
        PF: createNextMonthRule(15),
        ESI: createNextMonthRule(15),
        PT: PT_SCHEDULES[state]?.dueRule,
        TDS: createNextMonthRule(isMarch ? 30 : 7),
        TDS_RETURN: { monthOffset: isMarch ? 2 : 1, day: LAST_DAY },
        TDS_CERTIFICATE: { monthOffset: 3, day: 15 },
    };
    return rulesByKind[kind];
}

export function needsConfirmedDueRule(deadline) {
    return deadline.kind === 'PT' && !getStatutoryDueRule(deadline);
}

/** A `day` that the due month lacks becomes its last day. */
export function applyDueRule(month, { monthOffset, day }) {
    const dueMonth = shiftMonth(month, monthOffset);
    return `${dueMonth}-${String(Math.min(day, countDaysInMonth(dueMonth))).padStart(2, '0')}`;
}

/** The inverse of applyDueRule. A month's last day stands for the last day of every month. */
export function deriveDueRule(month, dueDate) {
    const day = Number(dueDate.slice(8));
    return {
        monthOffset: countMonthsBetween(month, toMonth(dueDate)),
        day: day === countDaysInMonth(toMonth(dueDate)) ? LAST_DAY : day,
    };
}

/** Returns the occurrences of one of the company's own deadlines, up to `lastMonth`. */
export function listOccurrences({ id, title, firstDueDate, intervalMonths }, lastMonth) {
    const firstMonth = toMonth(firstDueDate);
    const dueRule = deriveDueRule(firstMonth, firstDueDate);
    return listMonths(firstMonth, lastMonth)
        .filter((_, index) => index % intervalMonths === 0)
        .map((month) => ({
            kind: 'CUSTOM',
            state: null,
            recurringDeadlineId: id,
            title,
            // The period of a company's own deadline is its scheduled date.
            period: applyDueRule(month, dueRule),
            firstMonth: month,
            month,
        }));
}

import { getMonthEnd, getMonthNumber, getMonthStart, shiftDate } from '../dates.js';
import { toRupees } from '../money.js';
import { toPortalName } from './file-checks.js';
import { formatFileDate } from './file-dates.js';

export const ESI_HEADINGS = [
    'IP Number',
    'IP Name',
    'No of Days for which wages paid/payable during the month',
    'Total Monthly Wages',
    'Reason Code for Zero workings days',
    'Last Working Day',
];

const REASON_CODES = {
    none: 0,
    onLeave: 1,
    left: 2,
    retired: 3,
    outOfCover: 4,
    died: 5,
    retrenched: 10,
};

/** Cover can end only when a contribution period starts. */
export function isContributionPeriodStart(month) {
    return [4, 10].includes(getMonthNumber(month));
}

function findExit(member, month) {
    return member.lastDay && member.lastDay <= getMonthEnd(month)
        ? member
        : member.pastEmployments.find(({ lastDay }) => lastDay.startsWith(month));
}

function findReason(member, month) {
    const exit = findExit(member, month);
    if (exit) {
        return { code: REASON_CODES[exit.exitKind] ?? REASON_CODES.left, lastDay: exit.lastDay };
    }
    if (!member.isEsiCovered && isContributionPeriodStart(month)) {
        return { code: REASON_CODES.outOfCover, lastDay: shiftDate(getMonthStart(month), -1) };
    }
    return { code: member.paidDays > 0 ? REASON_CODES.none : REASON_CODES.onLeave };
}

function countReportedDays(member) {
    return member.isEsiCovered && member.esiWagesPaise > 0 ? Math.ceil(member.paidDays) : 0;
}

function describeWageMismatch({ isEsiCovered, paidDays, esiWagesPaise }) {
    const hasCoveredDays = isEsiCovered && paidDays > 0;
    if (esiWagesPaise > 0 && !hasCoveredDays) {
        return 'In the file with arrears but no days. The portal may want a supplementary contribution.';
    }
    if (esiWagesPaise === 0 && hasCoveredDays) {
        return 'In the file with no days or wages, because a recovery took the month’s pay';
    }
    return null;
}

export function findEsiWageProblem(member) {
    const message = describeWageMismatch(member);
    return message && { message, isBlocking: false };
}

/** Returns the cells of one insured person's row. The portal takes text only, and whole days. */
export function listEsiCells(member, month) {
    const { code, lastDay } = findReason(member, month);
    return [
        member.esicNo,
        toPortalName(member.employeeName),
        countReportedDays(member),
        toRupees(member.esiWagesPaise),
        code,
        lastDay ? formatFileDate(lastDay) : '',
    ].map(String);
}

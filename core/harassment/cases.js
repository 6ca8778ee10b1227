import { shiftDate, toYear } from '../dates.js';

export const INQUIRY_DAYS = 90;
const NOTICE_WORKING_DAYS = 7;
const REPLY_WORKING_DAYS = 10;
const REPORT_DAYS = 10;
const EMPLOYER_ACTION_DAYS = 60;
const APPEAL_DAYS = 90;

export const REPORT_OUTCOME_LABELS = {
    proved: 'Allegation proved',
    notProved: 'Allegation not proved',
    malicious: 'Complaint found malicious',
};

export const EARLY_OUTCOME_LABELS = {
    conciliated: 'Settled by conciliation',
    withdrawn: 'Withdrawn',
};

export const OUTCOME_LABELS = { ...REPORT_OUTCOME_LABELS, ...EARLY_OUTCOME_LABELS };

export const RELIEF_LABELS = {
    transferComplainant: 'Transfer the complainant',
    transferRespondent: 'Transfer the respondent',
    leave: 'Leave for the complainant',
    noReporting: 'Respondent stops appraising the complainant',
    other: 'Other relief',
};

export const EMPLOYER_ACTION_LABELS = {
    none: 'No action needed',
    apology: 'Written apology',
    warning: 'Warning or reprimand',
    counselling: 'Counselling or community service',
    withheldRaise: 'Promotion or raise withheld',
    compensation: 'Compensation',
    termination: 'Termination',
    other: 'Other action',
};

/** True until the report is issued or the case is closed without one. */
function isUndecided({ status }) {
    return status === 'received' || status === 'inquiry';
}

function isInquiryRunning({ status, inquiryEndedOn }) {
    return status === 'inquiry' && !inquiryEndedOn;
}

function isHeard(harassmentCase) {
    return listHeldHearings(harassmentCase).length > 0;
}

/** Whether a case's state allows each step. The server enforces it and the screens follow it. */
export const CASE_STEP_CONDITIONS = {
    edit: isUndecided,
    startInquiry: ({ status }) => status === 'received',
    recordReply: ({ status, repliedOn }) => status === 'inquiry' && !repliedOn,
    holdHearing: isInquiryRunning,
    addEvidence: ({ status }) => status !== 'closed',
    addRelief: isUndecided,
    endInquiry: (harassmentCase) => isInquiryRunning(harassmentCase) && isHeard(harassmentCase),
    issueReport: (harassmentCase) => harassmentCase.status === 'inquiry' && isHeard(harassmentCase),
    closeEarly: isUndecided,
    close: ({ status }) => status === 'reportIssued',
};

/** True while the respondent has no employee id and may not know of the complaint. */
export function hasUnknownRespondent({ respondentEmployeeId, noticeSentOn, outcome }) {
    return !respondentEmployeeId && !noticeSentOn && outcome !== 'conciliated';
}

export function listHeldHearings({ hearings }) {
    return hearings.filter(({ status }) => status === 'held');
}

export function getInquiryDueDate(filedOn) {
    return shiftDate(filedOn, INQUIRY_DAYS);
}

function addWorkingDays(startDate, dayCount, isWorkingDay) {
    let date = startDate;
    let remainingCount = dayCount;
    while (remainingCount > 0) {
        date = shiftDate(date, 1);
        if (isWorkingDay(date)) {
            remainingCount -= 1;
        }
    }
    return date;
}

/** Returns the Act's time limits that have started to run: `[{ key, dueOn, doneOn }]`. */
export function listDeadlines(harassmentCase, isWorkingDay) {
    const { filedOn, noticeSentOn, repliedOn, inquiryEndedOn, reportIssuedOn, closedOn } =
        harassmentCase;
    return [
        {
            key: 'notice',
            dueOn: addWorkingDays(filedOn, NOTICE_WORKING_DAYS, isWorkingDay),
            doneOn: noticeSentOn,
        },
        noticeSentOn && {
            key: 'reply',
            dueOn: addWorkingDays(noticeSentOn, REPLY_WORKING_DAYS, isWorkingDay),
            doneOn: repliedOn,
        },
        { key: 'inquiry', dueOn: getInquiryDueDate(filedOn), doneOn: inquiryEndedOn },
        inquiryEndedOn && {
            key: 'report',
            dueOn: shiftDate(inquiryEndedOn, REPORT_DAYS),
            doneOn: reportIssuedOn,
        },
        reportIssuedOn && {
            key: 'employerAction',
            dueOn: shiftDate(reportIssuedOn, EMPLOYER_ACTION_DAYS),
            doneOn: closedOn,
        },
        reportIssuedOn && { key: 'appeal', dueOn: shiftDate(reportIssuedOn, APPEAL_DAYS) },
    ].filter(Boolean);
}

/** Returns the annual report's counts for a calendar `year`, as of its end or of `today`. */
export function countAnnualCases(cases, year, today) {
    const asOf = toYear(today) === year ? today : `${year}-12-31`;
    const isInYear = (date) => Boolean(date) && toYear(date) === year;
    const getDisposalDate = ({ reportIssuedOn, closedOn }) => reportIssuedOn ?? closedOn;
    const pendingCases = cases.filter((harassmentCase) => {
        const disposedOn = getDisposalDate(harassmentCase);
        return harassmentCase.filedOn <= asOf && (!disposedOn || disposedOn > asOf);
    });
    const actionCounts = {};
    for (const { closedOn, actionTaken } of cases) {
        if (isInYear(closedOn) && actionTaken) {
            actionCounts[actionTaken] = (actionCounts[actionTaken] ?? 0) + 1;
        }
    }
    return {
        asOf,
        receivedCount: cases.filter(({ filedOn }) => isInYear(filedOn)).length,
        disposedCount: cases.map(getDisposalDate).filter(isInYear).length,
        pendingCount: pendingCases.length,
        overdueCount: pendingCases.filter(({ filedOn }) => getInquiryDueDate(filedOn) < asOf)
            .length,
        actionCounts,
    };
}

import { sumBy } from '../collections.js';
import { listCauses } from './bridge.js';
import { listIssues, listReviewCodes } from './checks.js';
import { DEFAULT_CONTRIBUTION_OPTIONS } from './contributions.js';
import { LINE_STATUSES } from './labels.js';
import { computeEarnings, computeStatutoryDeductions } from './month-pay.js';
import { sumItems } from './pay-items.js';
import { computeUnpaidLeaveLoss } from './salary.js';

const OPTION_NAMES = Object.keys(DEFAULT_CONTRIBUTION_OPTIONS);

function omitIfEmpty(list) {
    return list.length > 0 ? list : undefined;
}

function hasAnythingToPay(period, input, { salary, items }) {
    const { history, previous, arrears, claims, settlement } = input;
    const claimCount = history.employments[0].joinDate <= period.end ? claims.length : 0;
    const entryCount = salary.segments.length + items.length + arrears.length + claimCount;
    return entryCount > 0 || Boolean(settlement) || previous?.heldBalancePaise > 0;
}

/** A shortfall becomes owed only once someone has accepted it; until then the line is blocked. */
function computePayment({ previous, decision, settlement, repaidPaise = 0 }, netBeforeOwedPaise) {
    const owedBeforePaise = (previous?.owedBalancePaise ?? 0) - repaidPaise;
    const heldBeforePaise = previous?.heldBalancePaise ?? 0;
    const paidAheadPaise = settlement?.paidAheadPaise ?? 0;
    const held = decision?.held ?? false;
    const isShortfallAccepted = held || Boolean(decision?.zeroNetReason) || Boolean(settlement);
    const balancePaise = netBeforeOwedPaise - owedBeforePaise + heldBeforePaise - paidAheadPaise;
    const owedBalancePaise = isShortfallAccepted ? Math.max(0, -balancePaise) : 0;
    const duePaise = balancePaise + owedBalancePaise;
    return {
        held,
        isShortfallAccepted,
        owedBeforePaise,
        owedBalancePaise,
        heldBeforePaise,
        paidAheadPaise,
        netPaise: netBeforeOwedPaise - owedBeforePaise + owedBalancePaise,
        heldBalancePaise: held ? duePaise : 0,
        payablePaise: held ? 0 : duePaise,
    };
}

/** What explanations need beyond the columns. An ordinary month needs almost nothing. */
function collectDetails(period, input, { salary, items }, { options, pf, pt, setOff }) {
    const isWholeMonth = salary.segments.length === 1 && salary.paidDays === period.dayCount;
    const hasDefaultOptions = OPTION_NAMES.every(
        (name) => options[name] === DEFAULT_CONTRIBUTION_OPTIONS[name],
    );
    return {
        segments: isWholeMonth ? undefined : salary.segments,
        items: omitIfEmpty(items),
        arrears: omitIfEmpty(input.arrears),
        setOff,
        loans: omitIfEmpty(input.emis),
        claims: omitIfEmpty(input.claims),
        exitPay: input.settlement?.exitPay,
        options: hasDefaultOptions ? undefined : options,
        codeWagesPaise: period.rates.wages ? pf.earnedWagesPaise : undefined,
        ptExemption: pt.exemption,
        ptBasisPaise: pt.basisPaise,
        ptSlabPaise: pt.slab?.amountPaise,
        holdReason: input.decision?.holdReason ?? undefined,
        zeroNetReason: input.decision?.zeroNetReason ?? undefined,
        previousNetPaise:
            input.previous?.month === period.lastLockedMonth ? input.previous.netPaise : undefined,
        issues: undefined,
        causes: undefined,
    };
}

function addChecks(line, issues, causes, reviewCodes) {
    const tags = [...causes.map(({ cause }) => cause), ...reviewCodes];
    if (sumBy(causes, ({ amountPaise }) => amountPaise) !== 0) {
        tags.push('changed');
    }
    const readyStatus = line.held ? 'held' : 'ready';
    line.issue = issues[0] ?? null;
    line.sortRank = LINE_STATUSES.indexOf(line.issue ? 'blocked' : readyStatus);
    line.tags = omitIfEmpty(tags) ?? null;
    line.details.issues = omitIfEmpty(issues);
    line.details.causes = omitIfEmpty(causes);
}

/**
 * Returns an employee's row of payslip_lines, or null when the run has nothing for them.
 * `period` is the result of createRunPeriod.
 *
 * @param {object} input.employee
 * @param {object} input.history see salary.js
 * @param {object[]} input.items pay items of this month and later ones
 * @param {object[]} input.arrears the result of computeArrears
 * @param {object[]} input.emis each with `amountPaise`
 * @param {object[]} input.claims each with `amountPaise`
 * @param {object} [input.previous] their last locked line
 * @param {object} [input.taxYear] see projectYearTax
 * @param {object} [input.decision] `{ held, holdReason, zeroNetReason, adjustments }`
 * @param {object} [input.settlement] `{ exitPay, paidAheadPaise }`
 * @param {number} [input.repaidPaise] repaid outside payroll, of what `previous` left owing
 * @param {boolean} [input.isLineRequired] gives a line of zeros in place of null
 */
export function computeLine(period, input) {
    const earnings = computeEarnings(period, input);
    if (!hasAnythingToPay(period, input, earnings) && !input.isLineRequired) {
        return null;
    }
    const { employee } = input;
    const { salary, exitPay, grossPaise } = earnings;
    const statutory = computeStatutoryDeductions(period, input, earnings);
    const { pf, esi, pt, tdsPaise, yearBefore, toDate } = statutory;
    const deductionsPaise = sumItems(earnings.items, 'deduction');
    const loanEmiPaise = exitPay.loanBalancePaise + sumBy(input.emis, (emi) => emi.amountPaise);
    const reimbursementPaise = sumBy(input.claims, (claim) => claim.amountPaise);
    const statutoryPaise = pf.pfEmpPaise + esi.esiEmpPaise + pt.ptPaise + tdsPaise;
    const recoveriesPaise = deductionsPaise + exitPay.noticeRecoveryPaise + loanEmiPaise;
    const payment = computePayment(
        input,
        grossPaise - statutoryPaise - recoveriesPaise + reimbursementPaise,
    );
    const line = {
        employeeId: employee.id,
        month: period.month,
        employeeCode: employee.code,
        employeeName: employee.name,
        departmentId: employee.departmentId,
        state: employee.state,
        bankAccount: employee.bankAccount,
        ifsc: employee.ifsc,
        paidDays: salary.paidDays,
        unpaidDays: salary.unpaidDays,
        basicPaise: salary.basicPaise,
        hraPaise: salary.hraPaise,
        allowancePaise: salary.allowancePaise,
        unpaidLeavePaise: computeUnpaidLeaveLoss(period, salary),
        arrearsPaise: earnings.arrearsPaise,
        earningsPaise: earnings.earningsPaise,
        leaveEncashmentPaise: exitPay.leaveEncashmentPaise,
        gratuityPaise: exitPay.gratuityPaise,
        grossPaise,
        isPfMember: pf.isMember || pf.pfWagesPaise > 0,
        pfWagesPaise: pf.pfWagesPaise,
        epsWagesPaise: pf.epsWagesPaise,
        edliWagesPaise: pf.edliWagesPaise,
        pfEmpPaise: pf.pfEmpPaise,
        pfErPaise: pf.pfErPaise,
        epsPaise: pf.epsPaise,
        isEsiCovered: esi.isCovered,
        esiWagesPaise: esi.esiWagesPaise,
        esiEmpPaise: esi.esiEmpPaise,
        esiErPaise: esi.esiErPaise,
        excessContributions: statutory.excess,
        ptSlabFromPaise: pt.slab?.fromPaise ?? null,
        ptSlabToPaise: pt.slab?.toPaise ?? null,
        ptPaise: pt.ptPaise,
        taxablePaise: earnings.taxablePaise,
        tdsPaise,
        deductionsPaise,
        noticeRecoveryPaise: exitPay.noticeRecoveryPaise,
        owedBeforePaise: payment.owedBeforePaise,
        owedBalancePaise: payment.owedBalancePaise,
        loanEmiPaise,
        reimbursementPaise,
        netPaise: payment.netPaise,
        held: payment.held,
        heldBeforePaise: payment.heldBeforePaise,
        heldBalancePaise: payment.heldBalancePaise,
        paidAheadPaise: payment.paidAheadPaise,
        payablePaise: payment.payablePaise,
        ytdBasicPaise: toDate.basicPaise,
        ytdHraPaise: toDate.hraPaise,
        ytdGrossPaise: yearBefore.ytdGrossPaise + grossPaise,
        ytdTaxablePaise: toDate.taxablePaise,
        ytdPfEmpPaise: toDate.pfEmpPaise,
        ytdEsiEmpPaise: yearBefore.ytdEsiEmpPaise + esi.esiEmpPaise,
        ytdPtPaise: toDate.ptPaise,
        ytdTdsPaise: yearBefore.ytdTdsPaise + tdsPaise,
        ytdNetPaise: yearBefore.ytdNetPaise + payment.netPaise,
        halfYearPayPaise: statutory.halfYearPayPaise,
        halfYearPtPaise: statutory.halfYearPtPaise,
        issue: null,
        sortRank: 0,
        tags: null,
        historyChecksum: input.historyChecksum,
        tax: statutory.tax,
        details: collectDetails(period, input, earnings, statutory),
    };
    addChecks(
        line,
        listIssues(period, line, {
            ptIssue: pt.issue,
            isShortfallAccepted: payment.isShortfallAccepted,
        }),
        listCauses(period, line, input),
        listReviewCodes(line, input),
    );
    return line;
}

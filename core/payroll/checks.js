// What blocks a line, and what only deserves a look.

export const LARGE_SWING_PCT = 20;

/** Everything taken from the gross before it reaches the employee. */
export function getDeductedPaise(line) {
    return line.grossPaise + line.reimbursementPaise - line.netPaise;
}

export function getCostPaise(line) {
    return line.grossPaise + line.reimbursementPaise + line.pfErPaise + line.esiErPaise;
}

/**
 * Returns the codes of a line's blockers. Holding a line lifts only those of the payment, because
 * a held line still goes into the filings.
 */
export function listIssues(period, line, { ptIssue, isShortfallAccepted }) {
    const needsPayment = line.payablePaise > 0 || !isShortfallAccepted;
    const lacksTaxTable = !line.tax && period.rates.schemes.includes('TDS');
    const opening = line.tax?.opening;
    return [
        needsPayment && !line.ifsc && 'missing_ifsc',
        needsPayment && !line.bankAccount && 'missing_bank_account',
        !isShortfallAccepted && line.payablePaise <= 0 && 'net_not_positive',
        ptIssue,
        lacksTaxTable && ptIssue !== 'missing_tax_table' && 'missing_tax_table',
        opening?.isProjected && line.tax.taxPaise > 0 && 'missing_tax_opening',
        opening?.isAssumed && period.futurePeriods.length === 0 && 'assumed_tax_opening',
    ].filter(Boolean);
}

export function listReviewCodes(line, { employee, previous }) {
    const { previousNetPaise } = line.details;
    const isSteadyEmployment =
        previousNetPaise > 0 && !employee.lastDay && employee.joinDate < previous.month;
    const hasNewAccount =
        line.bankAccount !== previous?.bankAccount || line.ifsc !== previous?.ifsc;
    const hasExcessShare =
        line.excessContributions?.pfErPaise || line.excessContributions?.esiErPaise;
    return [
        isSteadyEmployment &&
            100 * Math.abs(line.netPaise - previousNetPaise) >=
                LARGE_SWING_PCT * previousNetPaise &&
            'largeSwing',
        previous && hasNewAccount && 'bankChanged',
        line.grossPaise > 0 && 2 * getDeductedPaise(line) > line.grossPaise && 'highDeductions',
        line.details.arrears && 'backdated',
        hasExcessShare && 'excessContributions',
        line.owedBalancePaise > 0 && 'owed',
        line.heldBeforePaise > 0 && !line.held && 'released',
        line.held && 'held',
        line.tax?.opening?.isAssumed && 'assumedOpening',
    ].filter(Boolean);
}

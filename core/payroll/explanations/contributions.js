import { countDaysInMonth } from '../../dates.js';
import { formatFullDate, formatMonth, formatPaise, formatRupees } from '../../format.js';
import { getOwnMonthAmount } from '../arrears.js';
import { DEFAULT_CONTRIBUTION_OPTIONS, getEsiWageLimitPaise, getPfRate } from '../contributions.js';
import { takePercentToNearestRupee } from '../rounding.js';
import { createRow, createStep, describeSource, explainSum } from './steps.js';

function getOptions(line) {
    return { ...DEFAULT_CONTRIBUTION_OPTIONS, ...line.details.options };
}

function explainContribution({ line, field, rate, wageStep, shareRows, resultLabel }) {
    const arrearsRows = (line.details.arrears ?? []).map((entry) =>
        createRow(`Difference for ${formatMonth(entry.month)}`, entry[field]),
    );
    const setOffPaise = line.details.setOff?.[field] ?? 0;
    const setOffRow = createRow(
        setOffPaise > 0
            ? 'Already remitted: set off later, or for a leaver claimed as a refund'
            : 'Remitted in excess earlier, set off now',
        setOffPaise,
    );
    const { steps, result } = explainSum([...shareRows, ...arrearsRows, setOffRow], resultLabel);
    return { steps: [wageStep, ...steps], result, source: describeSource(rate) };
}

function describeCeiling(month, parts) {
    if (parts.length === 1) {
        return `Above the ceiling of ${formatRupees(parts[0].ceiling)}`;
    }
    const ceilings = parts.map(
        ({ ceiling, firstDay, lastDay }) =>
            `${formatRupees(ceiling)} for ${lastDay - firstDay + 1}`,
    );
    return `Above the ceilings of ${ceilings.join(' and ')} of ${countDaysInMonth(month)} days`;
}

function describePfWages(line, rates) {
    if (!rates.schemes.includes('PF')) {
        return createStep([createRow('PF is switched off for the company')]);
    }
    if (!getOptions(line).isPfMember) {
        return createStep([createRow('Not a member of the provident fund')]);
    }
    const earnedPaise = line.details.codeWagesPaise ?? line.basicPaise;
    const wagesPaise = getOwnMonthAmount(line, 'pfWagesPaise');
    return createStep(
        [
            createRow(
                rates.wages ? 'Wages paid, under the Code on Wages' : 'Basic paid',
                earnedPaise,
            ),
            getOptions(line).isPfOnFullBasic &&
                createRow('Contributes on the whole amount, with no ceiling'),
            createRow(describeCeiling(line.month, rates.pf), wagesPaise - earnedPaise),
        ],
        createRow('PF wages', wagesPaise),
    );
}

export function explainEmployeePf(line, rates) {
    const rate = getPfRate(rates);
    const wagesPaise = getOwnMonthAmount(line, 'pfWagesPaise');
    const sharePaise = takePercentToNearestRupee(wagesPaise, rate.employeePct);
    return explainContribution({
        line,
        field: 'pfEmpPaise',
        rate,
        wageStep: describePfWages(line, rates),
        shareRows: [
            createRow(`${rate.employeePct}% of ${formatPaise(wagesPaise)}`, sharePaise),
            createRow(
                `Voluntary share of ${getOptions(line).voluntaryPfPct}%`,
                getOwnMonthAmount(line, 'pfEmpPaise') - sharePaise,
            ),
        ],
        resultLabel: 'Employee’s share',
    });
}

export function explainEmployerPf(line, rates) {
    const rate = getPfRate(rates);
    const { epsStartDate } = getOptions(line);
    const epsPaise = getOwnMonthAmount(line, 'epsPaise');
    return explainContribution({
        line,
        field: 'pfErPaise',
        rate,
        wageStep: describePfWages(line, rates),
        shareRows: [
            epsStartDate &&
                createRow(
                    `In the pension scheme since the ceiling rose on ${formatFullDate(epsStartDate)}`,
                ),
            createRow(
                `Pension (EPS), ${rate.epsPct}% of ${formatPaise(getOwnMonthAmount(line, 'epsWagesPaise'))}`,
                epsPaise,
            ),
            createRow(
                `EPF, ${epsPaise > 0 ? 'the rest' : 'all'} of the ${rate.employerPct}%`,
                getOwnMonthAmount(line, 'pfErPaise') - epsPaise,
            ),
        ],
        resultLabel: 'Employer’s share',
    });
}

function describeEsiWages(line, rates) {
    if (!rates.schemes.includes('ESI')) {
        return createStep([createRow('ESI is switched off for the company')]);
    }
    const limit = formatPaise(getEsiWageLimitPaise(rates.esi, getOptions(line)));
    if (!line.isEsiCovered) {
        return createStep([createRow(`Not covered: the full monthly rate is above ${limit}`)]);
    }
    return createStep([
        createRow(
            `Covered to the end of the half-year, in which the full monthly rate was ${limit} or less`,
        ),
        createRow('Wages paid', getOwnMonthAmount(line, 'esiWagesPaise')),
    ]);
}

function explainEsi(line, rates, { field, ratePct, resultLabel }) {
    const wagesPaise = getOwnMonthAmount(line, 'esiWagesPaise');
    const sharePaise = getOwnMonthAmount(line, field);
    const shareRow =
        wagesPaise > 0 && sharePaise === 0
            ? createRow(
                  `No share is due at ${formatRupees(rates.esi.exemptDailyWage)} a day or less`,
              )
            : createRow(`${ratePct}% of ${formatPaise(wagesPaise)}, rounded up`, sharePaise);
    return explainContribution({
        line,
        field,
        rate: rates.esi,
        wageStep: describeEsiWages(line, rates),
        shareRows: [shareRow],
        resultLabel,
    });
}

export function explainEmployeeEsi(line, rates) {
    return explainEsi(line, rates, {
        field: 'esiEmpPaise',
        ratePct: rates.esi.employeePct,
        resultLabel: 'Employee’s share',
    });
}

export function explainEmployerEsi(line, rates) {
    return explainEsi(line, rates, {
        field: 'esiErPaise',
        ratePct: rates.esi.employerPct,
        resultLabel: 'Employer’s share',
    });
}

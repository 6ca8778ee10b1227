// Plays whole financial years of random events for one employee.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createPayrollYear } from '../../test/support/payroll-year.js';
import { sumBy } from '../collections.js';
import { countDaysInMonth, listDates, listMonths, toMonth } from '../dates.js';
import { toPaise } from '../money.js';
import { computeAnnualTax } from './annual-tax.js';
import { explainLine } from './explanations/index.js';

const SEED = 2026;
const YEAR_COUNT = 200;
const MONTHS = listMonths('2026-04', '2027-03');
const DATES = listDates('2026-04-01', '2027-03-31');

const dateArbitrary = fc.constantFrom(...DATES);
// Even, so that basic and allowance are each half of it.
const grossArbitrary = fc
    .oneof(fc.integer({ min: 4_000, max: 16_000 }), fc.integer({ min: 16_000, max: 300_000 }))
    .map((half) => 2 * half);
const amountArbitrary = fc.integer({ min: 1, max: 60_000 });
const eventArbitrary = fc.oneof(
    fc.record({ kind: fc.constant('salary'), date: dateArbitrary, gross: grossArbitrary }),
    fc.record({
        kind: fc.constant('unpaidLeave'),
        date: dateArbitrary,
        days: fc.constantFrom(0, 0.5, 1),
    }),
    fc.record({
        kind: fc.constantFrom('earning', 'deduction', 'claim', 'hold'),
        amount: amountArbitrary,
    }),
);
const planArbitrary = fc.record({
    employee: fc.record({
        gross: grossArbitrary,
        state: fc.constantFrom('KA', 'MH', 'WB', 'KL', 'TN', 'MP', 'PB', 'BR', 'DL'),
        joinDate: fc.oneof(fc.constant('2020-04-01'), dateArbitrary),
        hasPan: fc.boolean(),
        isPfOnFullBasic: fc.boolean(),
        voluntaryPfPct: fc.constantFrom(0, 7.5),
        taxYear: fc.record({
            regime: fc.constantFrom('new', 'old'),
            declarations: fc.record({ nps: amountArbitrary }),
        }),
        updateKeys: fc.subarray(['wage-code-2025', 'pf-ceiling-2026']),
    }),
    exit: fc.option(fc.record({ lastDay: dateArbitrary, enteredIn: fc.constantFrom(...MONTHS) }), {
        freq: 2,
    }),
    eventsByMonth: fc.array(fc.array(eventArbitrary, { maxLength: 2 }), {
        minLength: 12,
        maxLength: 12,
    }),
});

/** The year's salary from the final facts, day by day, apart from the rules under test. */
function computeExpectedSalaryPaise({ joinDate, lastDay }, firstGross, events) {
    const getDayGross = (date) => {
        const raises = events.filter(
            (event) => event.kind === 'salary' && event.date >= joinDate && event.date <= date,
        );
        const gross =
            raises.sort((first, second) => first.date.localeCompare(second.date)).at(-1)?.gross ??
            firstGross;
        const unpaidDays =
            events.findLast((event) => event.kind === 'unpaidLeave' && event.date === date)?.days ??
            0;
        return gross * (1 - unpaidDays);
    };
    const employedDates = DATES.filter((date) => date >= joinDate && date <= (lastDay ?? date));
    return sumBy(MONTHS, (month) => {
        const grossDays = sumBy(
            employedDates.filter((date) => toMonth(date) === month),
            getDayGross,
        );
        return toPaise(2 * Math.round(grossDays / (2 * countDaysInMonth(month))));
    });
}

function playYear({ employee, exit, eventsByMonth }) {
    const year = createPayrollYear(employee);
    const eventHandlers = {
        salary: ({ date, gross }) => year.setSalary(date, gross),
        unpaidLeave: ({ date, days }) => year.setUnpaidDays(date, days),
        earning: ({ amount }, month) => year.addItem('earning', amount, month),
        deduction: ({ amount }, month) => year.addItem('deduction', amount, month),
    };
    let unpaidClaims = [];
    MONTHS.forEach((month, index) => {
        const events = eventsByMonth[index];
        events.forEach((event) => eventHandlers[event.kind]?.(event, month));
        if (exit?.enteredIn === month && exit.lastDay >= employee.joinDate) {
            year.employee.lastDay = exit.lastDay;
        }
        unpaidClaims = unpaidClaims.concat(
            events
                .filter(({ kind }) => kind === 'claim')
                .map(({ amount }) => ({ category: 'Travel', amountPaise: toPaise(amount) })),
        );
        const line = year.lockMonth(month, {
            claims: unpaidClaims,
            decision: { held: events.some(({ kind }) => kind === 'hold'), zeroNetReason: 'Agreed' },
        });
        unpaidClaims = line ? [] : unpaidClaims;
    });
    const events = eventsByMonth.flat();
    const sumEvents = (kind) =>
        toPaise(sumBy(events, (event) => (event.kind === kind ? event.amount : 0)));
    return {
        ...year,
        sumEvents,
        sumLines: (field) => sumBy(year.lockedLines, (line) => line[field]),
        expectedGrossPaise:
            computeExpectedSalaryPaise(year.employee, employee.gross, events) +
            sumEvents('earning'),
    };
}

const years = fc.sample(planArbitrary, { seed: SEED, numRuns: YEAR_COUNT }).map(playYear);
const explainedLines = years.flatMap(({ lockedLines, getRates }) =>
    lockedLines.map((line) => ({ line, ...explainLine(line, getRates(line.month)) })),
);

test('every rupee earned is in exactly one line, however late it was entered', () => {
    for (const { sumLines, expectedGrossPaise } of years) {
        expect(sumLines('grossPaise')).toBe(expectedGrossPaise);
    }
});

test('what was paid, held or owed accounts for all earnings and deductions', () => {
    for (const { sumLines, sumEvents, expectedGrossPaise, lockedLines } of years) {
        const { heldBalancePaise, owedBalancePaise } = lockedLines.at(-1);
        const statutoryPaise = sumBy(
            ['pfEmpPaise', 'esiEmpPaise', 'ptPaise', 'tdsPaise'],
            sumLines,
        );
        expect(sumLines('payablePaise') + heldBalancePaise - owedBalancePaise).toBe(
            expectedGrossPaise - statutoryPaise - sumEvents('deduction') + sumEvents('claim'),
        );
    }
});

test('the year’s TDS is the year’s tax, unless more was deducted or the last pay was too small', () => {
    for (const { sumLines, expectedGrossPaise, lockedLines, employee, getRates } of years) {
        const { tax, tdsPaise, grossPaise, pfEmpPaise, esiEmpPaise, ptPaise } = lockedLines.at(-1);
        const deductionsPaise = sumBy(Object.values(tax.deductions ?? {}), Number);
        const { taxPaise } = computeAnnualTax(
            getRates('2027-03').tax,
            { ...employee, ...tax },
            expectedGrossPaise,
            deductionsPaise,
        );
        const earlierTdsPaise = sumLines('tdsPaise') - tdsPaise;
        const lastPayPaise = Math.max(0, grossPaise - pfEmpPaise - esiEmpPaise - ptPaise);
        expect(sumLines('tdsPaise')).toBe(
            Math.min(Math.max(taxPaise, earlierTdsPaise), earlierTdsPaise + lastPayPaise),
        );
    }
});

test('no line has a negative PF or ESI figure', () => {
    const figures = explainedLines.flatMap(({ line }) => [
        line.pfWagesPaise,
        line.epsWagesPaise,
        line.pfEmpPaise,
        line.epsPaise,
        line.pfErPaise - line.epsPaise,
        line.esiWagesPaise,
        line.esiEmpPaise,
        line.esiErPaise,
    ]);
    expect(figures.filter((paise) => paise < 0)).toEqual([]);
});

test('a line’s causes add up to the change in its net', () => {
    for (const { line } of explainedLines.filter(({ line }) => line.month > MONTHS[0])) {
        const { causes = [], previousNetPaise = 0 } = line.details;
        expect(sumBy(causes, (cause) => cause.amountPaise)).toBe(line.netPaise - previousNetPaise);
    }
});

test('each explanation ends in its figure', () => {
    const mismatches = explainedLines.flatMap(({ line, rows, explanations }) => {
        const totals = ['gross', 'net', 'payable'].map((key) => ({
            key,
            amountPaise: line[`${key}Paise`],
        }));
        return [...totals, ...Object.values(rows).flat()].filter(
            ({ key, amountPaise }) => explanations[key].result.amountPaise !== amountPaise,
        );
    });
    expect(mismatches).toEqual([]);
});

test('the rows of each step add up to its total', () => {
    const isWrong = ({ rows, total, isContinued }, index, steps) => {
        const startPaise = isContinued ? steps[index - 1].total.amountPaise : 0;
        return (
            total && total.amountPaise !== startPaise + sumBy(rows, (row) => row.amountPaise ?? 0)
        );
    };
    const wrongSteps = explainedLines.flatMap(({ explanations }) =>
        Object.values(explanations).flatMap(({ steps }) => steps.filter(isWrong)),
    );
    expect(wrongSteps).toEqual([]);
});

test('no explanation has a gap in its wording', () => {
    const texts = explainedLines.map(({ explanations }) => JSON.stringify(explanations));
    expect(texts.filter((text) => /undefined|NaN|null/.test(text))).toEqual([]);
});

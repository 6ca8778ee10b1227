// Plays one employee's months through the pure payroll rules, with no database.
import { listMonths } from '@mohar/core/dates.js';
import { toPaise } from '@mohar/core/money.js';
import { computeArrears } from '@mohar/core/payroll/arrears.js';
import { DEFAULT_CONTRIBUTION_OPTIONS } from '@mohar/core/payroll/contributions.js';
import { computeLine } from '@mohar/core/payroll/line.js';
import { createRunPeriod } from '@mohar/core/payroll/periods.js';
import { resolveRates } from '@mohar/core/rates/resolve.js';
import { STARTING_RATE_TABLES } from '@mohar/core/rates/starting-tables.js';
import { createUpdateTable, RATE_UPDATES } from '@mohar/core/rates/updates.js';
import { convertMoneyFields } from '@mohar/server/platform/http/responses.js';

const EMPLOYEE = {
    ...DEFAULT_CONTRIBUTION_OPTIONS,
    name: 'Meera Nair',
    state: 'DL',
    gender: 'female',
    birthDate: '1990-06-15',
    joinDate: '2020-04-01',
    lastDay: null,
    pastEmployments: [],
    hasPan: true,
    bankAccount: '000123456789',
    ifsc: 'HDFC0001234',
};

export function getStartingRates(month, updateKeys = []) {
    const updateTables = RATE_UPDATES.filter(({ key }) => updateKeys.includes(key)).map((update) =>
        createUpdateTable(update, STARTING_RATE_TABLES),
    );
    return resolveRates([...STARTING_RATE_TABLES, ...updateTables], month);
}

/** Amounts that go in and lines that come out are in rupees. `lockedLines` are in paise. */
export function createPayrollYear({ gross, basic, hra, updateKeys, taxYear, ...employeeFields }) {
    const employee = { ...EMPLOYEE, ...employeeFields };
    const [salariesByDate, unpaidDaysByDate, ratesByMonth] = [new Map(), new Map(), new Map()];
    const [items, lockedPeriods, lockedLines] = [[], [], []];
    const listByDate = (map) => [...map.keys()].sort().map((date) => map.get(date));

    function getRates(month) {
        ratesByMonth.set(month, ratesByMonth.get(month) ?? getStartingRates(month, updateKeys));
        return ratesByMonth.get(month);
    }

    function setSalary(effectiveFrom, grossRupees, basicRupees = grossRupees / 2, hraRupees = 0) {
        const [basicPaise, hraPaise] = [toPaise(Math.round(basicRupees)), toPaise(hraRupees)];
        const allowancePaise = toPaise(grossRupees) - basicPaise - hraPaise;
        salariesByDate.set(effectiveFrom, { effectiveFrom, basicPaise, hraPaise, allowancePaise });
    }

    /** Computes and locks `month`. `overrides` replace parts of computeLine's input. */
    function lockMonth(month, overrides) {
        const period = createRunPeriod(
            month,
            getRates,
            lockedPeriods.map((locked) => locked.month),
        );
        const history = {
            employments: [...employee.pastEmployments, employee],
            salaries: listByDate(salariesByDate),
            unpaidLeave: listByDate(unpaidDaysByDate),
        };
        const input = {
            employee,
            history,
            items,
            taxYear,
            previous: lockedLines.at(-1),
            emis: [],
            claims: [],
            ...overrides,
        };
        const line = computeLine(period, {
            ...input,
            arrears: computeArrears(lockedPeriods, input, lockedLines),
        });
        lockedPeriods.push(period);
        if (line) {
            lockedLines.push(line);
        }
        return convertMoneyFields(line);
    }

    setSalary(employee.joinDate, gross, basic, hra);
    return {
        employee,
        lockedLines,
        getRates,
        setSalary,
        setUnpaidDays: (date, days) => unpaidDaysByDate.set(date, { date, days }),
        addItem: (kind, amount, firstMonth, lastMonth = firstMonth) =>
            items.push({ kind, amountPaise: toPaise(amount), reason: kind, firstMonth, lastMonth }),
        lockMonth,
        lockMonths: (firstMonth, lastMonth) =>
            listMonths(firstMonth, lastMonth).map((month) => lockMonth(month)),
    };
}

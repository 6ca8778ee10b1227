import { expect, test } from 'vitest';
import {
    countFullYearsBetween,
    getFinancialYear,
    getMonthEnd,
    listDates,
    shiftMonth,
    toCompanyDate,
    toInstant,
} from './dates.js';

test('the company date changes at midnight in India', () => {
    expect(toCompanyDate('2027-01-15T18:29:59Z')).toBe('2027-01-15');
    expect(toCompanyDate('2027-01-15T18:30:00Z')).toBe('2027-01-16');
});

test('10:15 in company time is 04:45 UTC', () => {
    expect(toInstant('2027-01-18', '10:15').toISOString()).toBe('2027-01-18T04:45:00.000Z');
});

test.each([
    ['2027-03-31', '2026-27'],
    ['2027-04-01', '2027-28'],
])('%s is in the financial year %s', (date, expected) => {
    expect(getFinancialYear(date)).toBe(expected);
});

test('February has 29 days in a leap year', () => {
    expect(getMonthEnd('2028-02')).toBe('2028-02-29');
});

test('months shift across a year boundary', () => {
    expect(shiftMonth('2027-01', -2)).toBe('2026-11');
});

test('the month after December is January of the next year', () => {
    expect(shiftMonth('2026-12', 1)).toBe('2027-01');
});

test('in a common year, a year from 29 February is complete on 1 March', () => {
    expect(countFullYearsBetween('2024-02-29', '2025-02-28')).toBe(0);
    expect(countFullYearsBetween('2024-02-29', '2025-03-01')).toBe(1);
});

test('a reversed range has no dates', () => {
    expect(listDates('2027-01-05', '2027-01-01')).toEqual([]);
});

test('a full year is counted on the anniversary', () => {
    expect(countFullYearsBetween('1969-01-18', '2027-01-17')).toBe(57);
    expect(countFullYearsBetween('1969-01-18', '2027-01-18')).toBe(58);
});

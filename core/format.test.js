import { expect, test } from 'vitest';
import { formatDateRange, formatRupees } from './format.js';

test.each([
    [1_234_567, '₹12,34,567'],
    [1_250.5, '₹1,250.50'],
    [-84_500, '−₹84,500'],
    [-0, '₹0'],
])('formatRupees(%s) is %s', (rupees, expected) => {
    expect(formatRupees(rupees)).toBe(expected);
});

test.each([
    ['2027-01-20', '2027-01-20', '20 Jan'],
    ['2027-01-20', '2027-01-22', '20–22 Jan'],
    ['2027-01-30', '2027-02-02', '30 Jan – 2 Feb'],
    ['2026-12-30', '2027-01-04', '30 Dec 2026 – 4 Jan 2027'],
])('formatDateRange(%s, %s) is %s', (from, to, expected) => {
    expect(formatDateRange(from, to)).toBe(expected);
});

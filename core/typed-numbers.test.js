import { expect, test } from 'vitest';
import { parseTypedNumber } from './typed-numbers.js';

test.each([
    ['₹1,20,000.00', 120_000],
    ['Rs. 500/-', 500],
    ['INR 1,200,000', 1_200_000],
    ['−2.5', -2.5],
])('%s is parsed as %s', (text, expected) => {
    expect(parseTypedNumber(text)).toBe(expected);
});

test.each(['12,5', '1.2.3', '1e5', 'ten', ''])('"%s" is not a number', (text) => {
    expect(parseTypedNumber(text)).toBeNull();
});

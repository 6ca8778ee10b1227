import { expect, test } from 'vitest';
import { describeTenure, findDateConflicts } from './employees.js';

test.each([
    [{ joinDate: '2022-06-06' }, '4 yr 7 mo'],
    [{ joinDate: '2027-01-18' }, '1 day'],
    [{ joinDate: '2027-02-01' }, 'Yet to join'],
    [{ joinDate: '2024-04-01', lastDay: '2026-03-31' }, '2 yr'],
])('the tenure of %o on 18 Jan 2027 is %s', (employment, expected) => {
    expect(describeTenure(employment, '2027-01-18')).toBe(expected);
});

test.each([
    [{ birthDate: '2010-04-01' }, []],
    [{ birthDate: '2010-04-02' }, ['birthDate']],
    [{ lastDay: '2024-03-31' }, ['joinDate']],
    [{ pastEmployments: [{ lastDay: '2024-04-01' }] }, ['joinDate']],
])('joining on 1 Apr 2024 with %j conflicts on %j', (values, expectedFields) => {
    expect(Object.keys(findDateConflicts({ joinDate: '2024-04-01', ...values }))).toEqual(
        expectedFields,
    );
});

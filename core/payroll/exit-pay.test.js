import { expect, test } from 'vitest';
import { getStartingRates } from '../../test/support/payroll-year.js';
import { toPaise } from '../money.js';
import { computeExitPay } from './exit-pay.js';

function computeLeaverPay({
    basic = 26_000,
    updateKeys,
    encashedDays = 0,
    noticeShortfallDays = 0,
    ...employee
}) {
    return computeExitPay({
        rates: getStartingRates('2026-06', updateKeys),
        employee: {
            joinDate: '2021-07-01',
            lastDay: '2026-06-30',
            exitKind: 'resigned',
            ...employee,
        },
        salary: {
            basicPaise: toPaise(basic),
            hraPaise: toPaise(21_000),
            allowancePaise: toPaise(13_000),
        },
        encashedDays,
        noticeShortfallDays,
        loanBalancePaise: 0,
    });
}

test.each([
    ['a day short of five years', { joinDate: '2021-07-02' }, 0],
    ['exactly five years', {}, 75_000],
    ['five years and exactly six months', { joinDate: '2021-01-01' }, 75_000],
    ['five years and over six months', { joinDate: '2020-12-29' }, 90_000],
    ['a fixed term of two years', { joinDate: '2024-07-01', exitKind: 'termEnded' }, 30_000],
    ['wages under the Code on Wages', { updateKeys: ['wage-code-2025'] }, 112_500],
    ['an amount above the cap', { basic: 900_000 }, 2_000_000],
])('gratuity for %s', (_title, fields, gratuity) => {
    expect(computeLeaverPay(fields).gratuityPaise).toBe(toPaise(gratuity));
});

test('encashed leave is tax-free up to a month’s basic for each year served', () => {
    expect(computeLeaverPay({ joinDate: '2025-07-01', encashedDays: 45 })).toMatchObject({
        leaveEncashmentPaise: toPaise(39_000),
        taxFreeEncashmentPaise: toPaise(26_000),
    });
});

test('notice is recovered at a thirtieth of gross a day', () => {
    expect(computeLeaverPay({ noticeShortfallDays: 10 }).noticeRecoveryPaise).toBe(toPaise(20_000));
});

import { describe, expect, test } from 'vitest';
import {
    DEFAULT_BANK_LAYOUT,
    getBankFileName,
    listBankCells,
    resolveBankLayout,
} from './bank-file.js';
import { listEsiCells } from './esi.js';
import { createMemberChecker } from './file-checks.js';
import { formatEcrLine } from './provident-fund.js';
import { splitTds } from './tds.js';

describe('an ESI row', () => {
    const member = {
        esicNo: '0100000001',
        employeeName: 'Asha Rao',
        isEsiCovered: true,
        paidDays: 9.5,
        esiWagesPaise: 600_000,
        pastEmployments: [],
    };

    test('has whole days and only text', () => {
        expect(listEsiCells(member, '2026-10')).toEqual([
            '0100000001',
            'Asha Rao',
            '10',
            '6000',
            '0',
            '',
        ]);
    });

    test('has a name without accents or curly apostrophes', () => {
        expect(listEsiCells({ ...member, employeeName: 'René D’Souza' }, '2026-10')[1]).toBe(
            "Rene D'Souza",
        );
    });

    test.each([
        [{ paidDays: 0 }, '1', ''],
        [{ lastDay: '2026-10-10', exitKind: 'resigned' }, '2', '10/10/2026'],
        [{ lastDay: '2026-10-10', exitKind: 'retired' }, '3', '10/10/2026'],
        [{ isEsiCovered: false }, '4', '30/09/2026'],
        [{ lastDay: '2026-10-10', exitKind: 'died' }, '5', '10/10/2026'],
        [
            { pastEmployments: [{ lastDay: '2026-10-10', exitKind: 'retrenched' }] },
            '10',
            '10/10/2026',
        ],
        [{ lastDay: '2026-11-10', exitKind: 'resigned' }, '0', ''],
    ])('for %j has reason code %s', (changes, code, lastDay) => {
        expect(listEsiCells({ ...member, ...changes }, '2026-10').slice(4)).toEqual([
            code,
            lastDay,
        ]);
    });
});

test.each([
    [[{ esicNo: '12345' }], 'An ESI number has 10 digits'],
    [[{ esicNo: '3100000001' }, { esicNo: '3100000001' }], 'Someone else has the same ESI number'],
])('the portal would refuse %j', (members, message) => {
    expect(createMemberChecker(members, 'esicNo')(members[0])).toMatchObject({
        isBlocking: true,
        message: expect.stringContaining(message),
    });
});

test('the ECR’s gross is at least the PF wages when a recovery has lowered it', () => {
    const member = { employeeName: 'Asha Rao', grossPaise: -500_000, pfWagesPaise: 1_500_000 };
    expect(formatEcrLine(member).split('#~#')[2]).toBe('15000');
});

test('a month’s TDS splits in the proportions of the year’s tax', () => {
    const tax = {
        taxPaise: 114_400_00,
        surchargePaise: 10_000_00,
        cessPaise: 4_400_00,
        noPanPaise: 0,
    };
    expect(splitTds(11_440_00, tax)).toEqual({
        incomeTaxPaise: 10_000_00,
        surchargePaise: 1_000_00,
        cessPaise: 440_00,
    });
});

describe('bank presets', () => {
    const line = {
        employeeName: 'D’Souza, René',
        employeeCode: 'KL-7',
        bankAccount: '000123456789',
        ifsc: 'ICIC0000001',
        payablePaise: 4_250_050,
    };
    const batch = { month: '2026-07', date: '2026-07-20', serial: 1 };
    const enet = resolveBankLayout({
        ...DEFAULT_BANK_LAYOUT,
        preset: 'hdfcEnet',
        clientCode: 'ABCD',
        transactionType: 'N',
    });

    test('an ENet row has 28 fields of plain ASCII', () => {
        expect(listBankCells(enet, line, batch).join()).toBe(
            'N,KL7,000123456789,42500.5,DSouza Rene,,,,,,,,,Salary Jul 2026,,,,,,,,,20/07/2026,,ICIC0000001,,,',
        );
    });

    test('an ENet file is named by client code, day and month', () => {
        expect(getBankFileName(enet, batch)).toBe('ABCD2007.001');
    });

    test.each([
        ['ICIC0000001', 'FT'],
        ['HDFC0000001', 'NEFT'],
    ])('a CIB payment to %s goes by %s', (ifsc, mode) => {
        const layout = resolveBankLayout({ ...DEFAULT_BANK_LAYOUT, preset: 'iciciCib' });
        expect(listBankCells(layout, { ...line, ifsc }, batch)[1]).toBe(mode);
    });
});

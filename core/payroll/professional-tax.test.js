import { expect, test } from 'vitest';
import { createPayrollYear } from '../../test/support/payroll-year.js';
import { STATE_CODES } from '../states.js';

const listPt = (lines) => lines.map((line) => line.pt);

test.each([
    ['KA', '2026-07', 24_999, 'male', 0],
    ['KA', '2026-07', 25_000, 'male', 200],
    ['KA', '2027-02', 25_000, 'male', 300],
    ['MH', '2026-07', 7_500, 'male', 0],
    ['MH', '2027-02', 10_000, 'male', 175],
    ['MH', '2026-07', 10_001, 'male', 200],
    ['MH', '2027-02', 10_001, 'male', 300],
    ['MH', '2026-07', 25_000, 'female', 0],
    ['MH', '2027-02', 25_001, 'female', 300],
    ['TS', '2026-07', 15_000, 'male', 0],
    ['TS', '2026-07', 20_000, 'male', 150],
    ['TS', '2027-02', 20_001, 'male', 200],
    ['DL', '2026-07', 90_000, 'male', 0],
    ['GJ', '2026-07', 12_000, 'male', 0],
    ['GJ', '2026-07', 12_001, 'male', 200],
    ['WB', '2026-09', 28_000, 'male', 150],
    ['WB', '2026-10', 28_000, 'male', 100],
    ['MP', '2026-07', 30_000, 'male', 166],
    ['MP', '2027-03', 50_000, 'male', 212],
    ['AS', '2026-07', 25_000, 'male', 208],
    ['MH', '2026-07', 20_000, 'male', 200],
    ['MH', '2027-02', 20_000, 'male', 300],
    ['MH', '2026-07', 20_000, 'female', 0],
    ['OD', '2026-03', 30_000, 'male', 300],
    ['OD', '2026-04', 30_000, 'male', 0],
    ['PB', '2026-07', 39_500, 'male', 0],
    ['PB', '2026-07', 40_000, 'male', 200],
    ['BR', '2026-08', 50_000, 'male', 0],
    ['BR', '2026-09', 50_000, 'male', 2_000],
    ['JH', '2026-07', 50_000, 'male', 150],
])('%s, %s, gross %i, %s: %i', (state, month, gross, gender, pt) => {
    expect(createPayrollYear({ state, gross, gender }).lockMonth(month).pt).toBe(pt);
});

test('Kerala takes the whole half-year’s tax in August', () => {
    const year = createPayrollYear({ state: 'KL', gross: 18_000 });
    expect(listPt(year.lockMonths('2026-04', '2026-09'))).toEqual([0, 0, 0, 0, 1_000, 0]);
});

test('a Tamil Nadu leaver pays on their half-year’s pay in their last month', () => {
    const year = createPayrollYear({ state: 'TN', gross: 25_000, lastDay: '2026-05-31' });
    expect(listPt(year.lockMonths('2026-04', '2026-05'))).toEqual([0, 930]);
});

test('a Kerala leaver who paid in August does not pay again in September', () => {
    const year = createPayrollYear({ state: 'KL', gross: 50_000, lastDay: '2026-09-15' });
    expect(listPt(year.lockMonths('2026-08', '2026-09'))).toEqual([1_250, 0]);
});

test('a Tamil Nadu exit that is entered late pays in the next line, once', () => {
    const year = createPayrollYear({ state: 'TN', gross: 25_000 });
    year.lockMonths('2026-04', '2026-05');
    year.employee.lastDay = '2026-05-31';
    year.addItem('earning', 2_000, '2026-06');
    year.addItem('earning', 2_000, '2026-07');
    expect(listPt(year.lockMonths('2026-06', '2026-07'))).toEqual([930, 0]);
});

test('someone rehired within a half-year pays only the rest of its tax', () => {
    const firstEmployment = { joinDate: '2020-04-01', lastDay: '2026-05-31' };
    const year = createPayrollYear({ state: 'TN', gross: 25_000, ...firstEmployment });
    year.lockMonths('2026-04', '2026-07');
    Object.assign(year.employee, {
        joinDate: '2026-08-01',
        lastDay: null,
        pastEmployments: [firstEmployment],
    });
    expect(year.lockMonths('2026-08', '2026-09')[1].ytdPt).toBe(1_250);
});

test('Punjab’s tax needs the year’s income tax table even when TDS is off', () => {
    const year = createPayrollYear({ state: 'PB', gross: 60_000 });
    year.getRates('2027-04').schemes = ['PT'];
    expect(year.lockMonth('2027-04').issue).toBe('missing_tax_table');
});

test('a move between states never takes more than 2,500 in a year', () => {
    const year = createPayrollYear({ state: 'BR', gross: 90_000 });
    year.lockMonth('2026-09');
    year.employee.state = 'KA';
    expect(year.lockMonth('2026-10')).toMatchObject({ pt: 0, ytdPt: 2_500 });
});

test.each([{ birthDate: '1966-01-01' }, { isPtExempt: true }])(
    '%j is exempt in Karnataka',
    (fields) => {
        expect(
            createPayrollYear({ state: 'KA', gross: 50_000, ...fields }).lockMonth('2026-07').pt,
        ).toBe(0);
    },
);

test.each([
    [20_000, 'missing_gender'],
    [30_000, null],
])('without a gender, a gross of %i in Maharashtra has the issue %s', (gross, issue) => {
    expect(createPayrollYear({ state: 'MH', gross, gender: null }).lockMonth('2026-07').issue).toBe(
        issue,
    );
});

test('only Manipur, Meghalaya and Puducherry lack a table', () => {
    const lacksTable = (state) =>
        createPayrollYear({ state, gross: 30_000 }).lockMonth('2026-07').issue ===
        'missing_pt_table';
    expect(STATE_CODES.filter(lacksTable)).toEqual(['MN', 'ML', 'PY']);
});

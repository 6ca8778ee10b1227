import { describe, expect, test } from 'vitest';
import { cleanCellText } from './cell-text.js';
import { EMPLOYEE_FIELDS } from './employee-fields.js';
import { joinNameParts } from './employee-rows.js';
import { createHeadingMatcher, toColumnLetter } from './headings.js';
import { findMappingProblems } from './mapping-problems.js';
import { createRowParser, listMatchedColumns } from './rows.js';
import { parseTypedDate, parseTypedFinancialYear, parseTypedMonth } from './typed-dates.js';

const TODAY = '2027-01-18';
const matchHeadings = createHeadingMatcher(EMPLOYEE_FIELDS);
const matchColumns = (headings) =>
    listMatchedColumns(EMPLOYEE_FIELDS, headings, matchHeadings(headings));

function parseCells(cellsByHeading) {
    const columns = matchColumns(Object.keys(cellsByHeading));
    const parseRow = createRowParser({ fields: EMPLOYEE_FIELDS, columns, today: TODAY });
    return parseRow(Object.values(cellsByHeading).map(cleanCellText));
}

describe('dates', () => {
    test.each([
        '05/04/2021',
        '5.4.21',
        '5-Apr-21',
        '5th April 2021',
        'Monday, April 5, 2021',
        '2021-04-05',
        '20210405',
        '05/04/2021 00:00',
        '2021-04-04T18:30:00Z',
        '44291',
    ])('%s is 5 April 2021', (text) => {
        expect(parseTypedDate(text, TODAY)).toBe('2021-04-05');
    });

    test.each(['31/02/2021', '04/25/2021', '2021', 'Apr 2021', '5/4/021', 'soon'])(
        '%s is not a date',
        (text) => {
            expect(parseTypedDate(text, TODAY)).toBeNull();
        },
    );

    test('a two-digit year far ahead is in the last century', () => {
        expect(parseTypedDate('15-Jun-65', TODAY)).toBe('1965-06-15');
    });

    test.each(['Jan-27', 'January 2027', '1/2027', '2027-01', '01/01/2027'])(
        '%s is January 2027',
        (text) => {
            expect(parseTypedMonth(text, TODAY)).toBe('2027-01');
        },
    );

    test.each(['2026-27', 'FY 26-27', '2026/2027'])('%s is the financial year 2026-27', (text) => {
        expect(parseTypedFinancialYear(text)).toBe('2026-27');
    });
});

describe('headings', () => {
    test.each([
        ['code', ['Employee No', 'Employee ID', 'EMP CODE', 'employee_code', 'Emp. #']],
        ['email', ['Work Email Address', 'Personal Email', 'E-mail']],
        ['manager', ['Reporting Manager', 'Reporting to']],
        ['joinDate', ['Date Of Joining', 'Date Joined', 'D.O.J', 'joinDate', 'DOJ (dd/mm/yyyy) *']],
        ['esicNo', ['ESIC No', 'IP Number']],
        ['bankAccount', ['A/c No', 'Bank A/C No.']],
        ['ctcAnnual', ['Annual CTC', 'CTC (₹ p.a.)', 'CTC']],
        ['ctcMonthly', ['CTC per month']],
    ])('%s is known by its usual headings', (fieldName, headings) => {
        expect(headings.flatMap((heading) => matchHeadings([heading]))).toEqual(
            headings.map(() => fieldName),
        );
    });

    test('a work e-mail is preferred to a personal one', () => {
        expect(matchHeadings(['Personal Email', 'Work Email'])).toEqual([null, 'email']);
    });

    test('the state for professional tax is preferred to a bare state', () => {
        expect(matchHeadings(['State', 'PT State'])).toEqual([null, 'state']);
    });

    test('no part of an old salary is read beside the revised one', () => {
        expect(matchHeadings(['Annual CTC', 'Gross', 'Revised CTC', 'New Basic'])).toEqual([
            null,
            null,
            'ctcAnnual',
            'basicMonthly',
        ]);
    });

    test('a name may be followed by its abbreviation', () => {
        expect(matchHeadings(['House Rent Allowance (HRA)', 'Date of Joining (DOJ)'])).toEqual([
            'hraMonthly',
            'joinDate',
        ]);
    });

    test('a word in brackets that changes the meaning prevents a match', () => {
        expect(matchHeadings(['Name (Father)', 'Basic (Arrears)'])).toEqual([null, null]);
    });

    test('DA is left out beside a basic that includes it', () => {
        expect(matchHeadings(['DA', 'Basic + DA'])).toEqual([null, 'basicMonthly']);
    });

    test('a subtotal of basic and DA is left out beside both of its parts', () => {
        expect(matchHeadings(['Basic', 'DA', 'Basic + DA'])).toEqual([
            'basicMonthly',
            'daMonthly',
            null,
        ]);
    });

    test('the state of a home address is not the work state', () => {
        expect(matchHeadings(['City', 'State', 'PIN Code'])).toEqual([null, null, null]);
    });

    test('a state beside the work city or an e-mail address is the work state', () => {
        expect(matchHeadings(['Work City', 'State', 'Email Address'])[1]).toBe('state');
    });

    test('two columns with one heading are a problem', () => {
        const [problem] = findMappingProblems(
            EMPLOYEE_FIELDS,
            matchColumns(['Code', 'Basic', 'Basic']),
        );

        expect(problem.message).toContain('Columns B and C');
    });

    test('columns are lettered as in Excel', () => {
        expect([0, 25, 26, 52].map(toColumnLetter)).toEqual(['A', 'Z', 'AA', 'BA']);
    });
});

describe('cells', () => {
    test.each([
        [{ CTC: '₹1,20,000.00' }, { ctcAnnual: 120_000 }],
        [{ 'Annual Basic': '2,40,000' }, { basicMonthly: 20_000 }],
        [{ Conveyance: '1,600', 'Annual LTA': '12000' }, { otherAllowanceMonthly: 2_600 }],
        [
            { Conveyance: '1,600', 'Conveyance allowance p.a.': '19200' },
            { otherAllowanceMonthly: 1_600 },
        ],
        [{ HRA: ' - ' }, { hraMonthly: 0 }],
        [{ State: 'TAMILNADU' }, { state: 'TN' }],
        [{ Gender: 'f' }, { gender: 'female' }],
        [{ 'A/c No': '="000123456789"' }, { bankAccount: '000123456789' }],
        [{ Code: "'007" }, { code: '007' }],
        [{ PAN: 'N/A' }, {}],
    ])('%o reads as %o', (cells, values) => {
        expect(parseCells(cells)).toEqual({ values, errors: [] });
    });

    test.each([
        { Basic: '20.000' },
        { Basic: '20000,50' },
        { CTC: '4.8 LPA' },
        { Department: '#REF!' },
        { Name: '???? ????' },
        { UAN: '1.009E+11' },
    ])('%o is refused', (cells) => {
        expect(parseCells(cells).errors).toHaveLength(1);
    });

    test('first, middle and last names make the name', () => {
        expect(joinNameParts({ firstName: 'Meera', middleName: 'K', lastName: 'Nair' })).toBe(
            'Meera K Nair',
        );
    });
});

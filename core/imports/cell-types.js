// A cell type has `parse(text, today)`, which returns the value or throws a CellError, and
// `format(value)`. `placeholderValue` is what a dash or "Nil" means; without it, they are blank.
import { formatFullDate, formatMonth, formatNumber, formatRupees } from '../format.js';
import { parseTypedNumber } from '../typed-numbers.js';
import { quoteCell } from './cell-text.js';
import { parseTypedDate, parseTypedFinancialYear, parseTypedMonth } from './typed-dates.js';

const SCIENTIFIC_NOTATION = /^\d([.,]\d+e\+?|e\+)\d+$/i;
const DECIMAL_OR_THOUSANDS = /^\D*[1-9]\d{0,2}\.\d{3}$/;
// Excel writes a question mark for each character that the CSV's code page lacks.
const LOST_CHARACTERS = /\?\?|\uFFFD/;

/** Its message is shown to the user beside the cell's row and column. */
export class CellError extends Error {}

/** Ignores letter case, spaces and punctuation. */
function toLookupKey(text) {
    return text
        .toLowerCase()
        .replace(/&/g, 'and')
        .replace(/[\s.,_/()-]/g, '');
}

function createParser(parseText, expectation) {
    return (text, today) => {
        const value = parseText(text, today);
        if (value == null) {
            throw new CellError(`${quoteCell(text)} isn’t ${expectation}`);
        }
        return value;
    };
}

export const TEXT = {
    parse(text) {
        if (LOST_CHARACTERS.test(text)) {
            throw new CellError(
                `${quoteCell(text)} lost its letters when the file was saved. Save it as an Excel workbook or as CSV UTF-8.`,
            );
        }
        return text;
    },
    format: String,
};

/** Text whose digits all matter, such as a code or an account number. */
export const IDENTIFIER = {
    parse(text) {
        if (SCIENTIFIC_NOTATION.test(text)) {
            throw new CellError(
                `Excel has turned this number into ${text}, and its last digits are lost. Format the column as Text and type it again.`,
            );
        }
        return TEXT.parse(text.replace(/^(\d+)\.0+$/, '$1'));
    },
    format: String,
};

function createNumberType({ unitPattern, expectation, format }) {
    const parseNumber = createParser(
        (text) => parseTypedNumber(text.replace(unitPattern, '').replace(/^\((.*)\)$/, '-$1')),
        expectation,
    );
    return {
        parse(text) {
            if (DECIMAL_OR_THOUSANDS.test(text)) {
                throw new CellError(
                    `The dot in ${quoteCell(text)} could mark decimals or thousands. Use at most two decimal places.`,
                );
            }
            // A formula such as CTC / 12 leaves more decimal places than the sheet shows.
            return Math.round(parseNumber(text) * 100) / 100;
        },
        format,
        placeholderValue: 0,
    };
}

export const MONEY = createNumberType({
    // A CSV in Windows-1252 has a question mark in place of the rupee sign.
    unitPattern: /^\?/,
    expectation: 'an amount like 1,20,000.50',
    format: formatRupees,
});

export const NUMBER = createNumberType({
    unitPattern: /(days?|months?)$/i,
    expectation: 'a number like 12 or 7.5',
    format: formatNumber,
});

export const PERCENTAGE = createNumberType({
    unitPattern: /%( ?p\.?a\.?)?$/i,
    expectation: 'a percentage like 8.5',
    format: (value) => `${formatNumber(value)}%`,
});

export const YEAR = { parse: NUMBER.parse, format: String };

export const DATE = {
    parse: createParser(
        parseTypedDate,
        'a real date. Give the day, month and year, like 25/04/2021.',
    ),
    format: formatFullDate,
};

export const MONTH = {
    parse: createParser(parseTypedMonth, 'a month like Jan 2027'),
    format: formatMonth,
};

export const FINANCIAL_YEAR = {
    parse: createParser(parseTypedFinancialYear, 'a financial year like 2026-27'),
    format: String,
};

/** One key of `labels`, given as the key, its label or one of its `synonyms`. */
export function createChoiceType(labels, { synonyms = {}, expectation } = {}) {
    const valuesByKey = new Map(
        [
            ...Object.entries(synonyms).flatMap(([value, texts]) =>
                texts.map((text) => [value, text]),
            ),
            ...Object.keys(labels).map((value) => [value, value]),
            ...Object.entries(labels),
        ].map(([value, text]) => [toLookupKey(text), value]),
    );
    return {
        parse: createParser(
            (text) => valuesByKey.get(toLookupKey(text)),
            expectation ?? `one of: ${Object.values(labels).join(', ')}`,
        ),
        format: (value) => labels[value],
    };
}

const YES_OR_NO = createChoiceType(
    { true: 'Yes', false: 'No' },
    { synonyms: { true: ['Y', '1'], false: ['N', '0'] }, expectation: 'Yes or No' },
);

export const BOOLEAN = {
    parse: (text) => YES_OR_NO.parse(text) === 'true',
    format: YES_OR_NO.format,
};

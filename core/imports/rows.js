import { groupBy, memoize } from '../collections.js';
import { quoteCell } from './cell-text.js';
import { CellError } from './cell-types.js';
import { getValueName } from './headings.js';

const EXCEL_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|SPILL!|#+)$/;
const UNKNOWN_PLACEHOLDER = /^(n[/.]?a\.?|null|not (available|applicable))$/i;
const NOTHING_PLACEHOLDER = /^([₹?] ?)?[-–—]+$|^(nil|none)$/i;

/** Returns `{ index, heading, fieldName, valueName }` for each column that `mapping` matches. */
export function listMatchedColumns(fields, headings, mapping) {
    return mapping.flatMap((fieldName, index) =>
        fields[fieldName]
            ? [
                  {
                      index,
                      heading: headings[index],
                      fieldName,
                      valueName: getValueName(fields, fieldName),
                  },
              ]
            : [],
    );
}

/** Returns undefined for a blank cell. */
function parseCell({ type, isLiteral, blankPattern, convert }, text, today) {
    if (!text || blankPattern?.test(text) || (!isLiteral && UNKNOWN_PLACEHOLDER.test(text))) {
        return undefined;
    }
    if (!isLiteral && NOTHING_PLACEHOLDER.test(text)) {
        return type.placeholderValue;
    }
    if (EXCEL_ERROR.test(text)) {
        throw new CellError(`${quoteCell(text)} is an Excel error. Type the value instead.`);
    }
    const value = type.parse(text, today);
    return convert ? convert(value) : value;
}

function validateValue({ schema, isRequired }, value, index) {
    if (value === undefined) {
        return isRequired ? { error: { index, message: 'This can’t be blank' } } : {};
    }
    const { data, error } = schema?.safeParse(value) ?? { data: value };
    return error ? { error: { index, message: error.issues[0].message } } : { value: data };
}

/** Returns `{ value }` or `{ error }` for the `texts` of `columns`, which are parts of one sum. */
function parseValue({ fields, today }, columns, texts) {
    let sum;
    for (const [position, { index, fieldName }] of columns.entries()) {
        try {
            const part = parseCell(fields[fieldName], texts[position], today);
            if (part !== undefined) {
                sum = sum === undefined ? part : Math.round((sum + part) * 100) / 100;
            }
        } catch (error) {
            if (!(error instanceof CellError)) {
                throw error;
            }
            return { error: { index, message: error.message } };
        }
    }
    const [{ valueName, index }] = columns;
    return validateValue(fields[valueName], sum, index);
}

function createValueParser(layout, columns) {
    const parseTexts = (texts) => parseValue(layout, columns, texts);
    if (columns.length > 1) {
        return (cells) => parseTexts(columns.map(({ index }) => cells[index]));
    }
    // Most columns repeat a few texts, such as 'Yes' or a state's name.
    const parseText = memoize((text) => parseTexts([text]));
    return (cells) => parseText(cells[columns[0].index]);
}

/**
 * Returns `parseRow(cells)`, which gives the row's `values`, without its blank cells, and its `errors`:
 * `[{ index, message }]`. It caches every text that it reads, so use one for each batch of rows.
 *
 * @param {object} layout `{ fields, columns, today }`
 * @param {string[]} [valueNames] the only values to read
 */
export function createRowParser(layout, valueNames = Object.keys(layout.fields)) {
    const matchedColumns = layout.columns.filter(({ valueName }) => valueNames.includes(valueName));
    const valueParsers = Array.from(
        groupBy(matchedColumns, ({ valueName }) => valueName),
        ([valueName, columns]) => ({ valueName, parseCells: createValueParser(layout, columns) }),
    );
    return function parseRow(cells) {
        const row = { values: {}, errors: [] };
        for (const { valueName, parseCells } of valueParsers) {
            const { value, error } = parseCells(cells);
            if (error) {
                row.errors.push(error);
            } else if (value !== undefined) {
                row.values[valueName] = value;
            }
        }
        return row;
    };
}

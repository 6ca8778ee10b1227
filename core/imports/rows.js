import { CellError, quoteCell } from './cell-types.js';
import { getValueName } from './headings.js';

const MAX_CELL_LENGTH = 1_000;
// Zero-width joiners are kept, because Indian scripts need them.
const INVISIBLE_CHARACTERS = /(?![\t\n\r]|\u200c|\u200d)[\p{Cc}\p{Cf}]/gu;
const FORCED_TEXT = /^'(?=[\d=+@-])(.*)$|^="(.*)"$/;
const EXCEL_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|SPILL!|#+)$/;
const UNKNOWN_PLACEHOLDER = /^(n[/.]?a\.?|null|not (available|applicable))$/i;
const NOTHING_PLACEHOLDER = /^([₹?] ?)?[-–—]+$|^(nil|none)$/i;
const TOTAL_LABEL = /^(grand |sub[ -]?)?totals?( employees| staff)?( ?: ?\d*)?$/i;

/** Removes stray spaces, invisible characters, and the marks that force a cell to be text. */
export function cleanCellText(text) {
    return text
        .slice(0, MAX_CELL_LENGTH)
        .replace(INVISIBLE_CHARACTERS, '')
        .replace(/\s+/g, ' ')
        .trim()
        .replace(FORCED_TEXT, '$1$2')
        .normalize();
}

export function isTotalRow(cells) {
    return TOTAL_LABEL.test(cells.find(Boolean));
}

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

/** Returns the row's `values`, without its blank cells, and its `errors`: `[{ index, message }]`. */
export function parseRow(cells, { fields, columns, today }) {
    const values = {};
    const errors = {};
    for (const { index, fieldName, valueName } of columns) {
        try {
            const value = parseCell(fields[fieldName], cells[index], today);
            if (value !== undefined) {
                values[valueName] =
                    valueName in values
                        ? Math.round((values[valueName] + value) * 100) / 100
                        : value;
            }
        } catch (error) {
            if (!(error instanceof CellError)) {
                throw error;
            }
            errors[valueName] ??= { index, message: error.message };
        }
    }
    for (const { index, valueName } of columns) {
        const { schema, isRequired } = fields[valueName];
        if (values[valueName] === undefined) {
            if (isRequired) {
                errors[valueName] ??= { index, message: 'This can’t be blank' };
            }
        } else if (schema) {
            const { data, error } = schema.safeParse(values[valueName]);
            values[valueName] = data;
            if (error) {
                errors[valueName] ??= { index, message: error.issues[0].message };
            }
        }
    }
    return { values, errors: Object.values(errors) };
}

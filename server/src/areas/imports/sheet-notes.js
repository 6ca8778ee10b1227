import { groupBy } from '@mohar/core/collections.js';
import { formatCount, formatFullDate } from '@mohar/core/format.js';
import { quoteCell } from '@mohar/core/imports/cell-text.js';
import { DATE } from '@mohar/core/imports/cell-types.js';
import { hasPeriodWord, toColumnLetter } from '@mohar/core/imports/headings.js';
import { parseTypedDate } from '@mohar/core/imports/typed-dates.js';

const MAX_LISTED_NAME_COUNT = 12;
const NUMERIC_DATE = /^\d\d?\D\d\d?\D\d/;
const listFormat = new Intl.ListFormat('en-IN');

export function formatNames(names) {
    const otherCount = names.length - MAX_LISTED_NAME_COUNT;
    return listFormat.format(
        otherCount > 0 ? [...names.slice(0, MAX_LISTED_NAME_COUNT), `${otherCount} more`] : names,
    );
}

/** Returns a sentence for each choice that was made in reading the sheet. */
export function listSheetNotes({ sheet, fields, columns, today }, blankRowNumbers) {
    const nameColumn = (index) =>
        sheet.headings[index]
            ? quoteCell(sheet.headings[index])
            : `column ${toColumnLetter(index)}`;
    const assumedPeriods = columns
        .filter(({ fieldName, heading }) => fields[fieldName].hasPeriod && !hasPeriodWord(heading))
        .map(
            ({ fieldName, index }) =>
                `${nameColumn(index)} as ${fieldName.endsWith('Annual') ? 'yearly' : 'monthly'}`,
        );
    const partColumns = columns.filter(({ valueName }) => fields[valueName].addedTo);
    const sums = Array.from(
        groupBy(partColumns, ({ valueName }) => fields[valueName].addedTo),
        ([fieldName, parts]) =>
            `Mohar adds ${formatNames(parts.map(({ index }) => nameColumn(index)))} to ${quoteCell(fields[fieldName].label)}.`,
    );
    const dateText = columns
        .filter(({ fieldName }) => fields[fieldName].type === DATE)
        .map(({ index }) => sheet.samples[index])
        .find((text) => NUMERIC_DATE.test(text) && parseTypedDate(text, today));
    const unmatchedNames = sheet.mapping.flatMap((fieldName, index) =>
        !fields[fieldName] && sheet.samples[index] ? [nameColumn(index)] : [],
    );
    return [
        sheet.hasOtherSheets &&
            `Only the sheet ${quoteCell(sheet.sheetName)} is read. Import any other as its own file.`,
        sheet.headingRowNumber > 1 &&
            `The headings are on row ${sheet.headingRowNumber}. Rows above it are left out.`,
        assumedPeriods.length > 0 && `Mohar took ${formatNames(assumedPeriods)}.`,
        ...sums,
        dateText &&
            `Dates are read day first: ${dateText} is ${formatFullDate(parseTypedDate(dateText, today))}.`,
        unmatchedNames.length > 0 && `Left out: ${formatNames(unmatchedNames)}.`,
        sheet.totalRowCount > 0 &&
            `Left out: ${formatCount(sheet.totalRowCount, 'row')} of totals.`,
        blankRowNumbers.length > 0 &&
            `Left out, with nothing in a matched column: ${blankRowNumbers.length === 1 ? 'row' : 'rows'} ${formatNames(blankRowNumbers.map(String))}.`,
    ].filter(Boolean);
}

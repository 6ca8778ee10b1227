// Checks a mapping, whether createHeadingMatcher or a user made it.
import { quoteCell } from './cell-text.js';
import { toColumnLetter } from './headings.js';

/** `columns` is `[{ index, heading, fieldName, valueName }]`. Returns `[{ column?, message }]`. */
export function findMappingProblems(fields, columns) {
    const problems = Object.entries(fields)
        .filter(
            ([name, field]) =>
                field.isRequired && !columns.some(({ valueName }) => valueName === name),
        )
        .map(([, { label }]) => ({ message: describeMissingColumn(label) }));
    if (problems.length === 0 && columns.every(({ valueName }) => fields[valueName].isKey)) {
        problems.push({
            message: 'No matched column has anything to import. Match one, or add it to the sheet.',
        });
    }
    for (const column of columns) {
        const { label, isSum } = fields[column.valueName];
        const duplicate = columns.find(
            (other) =>
                other.index < column.index &&
                other.valueName === column.valueName &&
                (!isSum || other.heading.toLowerCase() === column.heading.toLowerCase()),
        );
        if (duplicate) {
            const letters = [duplicate, column].map(({ index }) => toColumnLetter(index));
            const message = `Columns ${letters.join(' and ')} are both matched to ${quoteCell(label)}. Leave one out.`;
            problems.push({ column, message });
        }
    }
    return problems;
}

export function describeMissingColumn(label) {
    return `No column is matched to ${quoteCell(label)}. Match one, or add it to the sheet.`;
}

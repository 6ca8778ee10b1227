// Matches a sheet's headings to an import's fields; see fields.js. A mapping has, for each column,
// a field's name or null.
import { quoteCell } from './cell-text.js';

const MAX_HEADING_LENGTH = 100;
const CANONICAL_WORDS = [
    [/\b(p a|pa|per annum|per year|a year|yearly|annually)\b/g, 'annual'],
    [/\b(p m|pm|per month|a month)\b/g, 'monthly'],
    [/\b(emp|employees|employee s|staff)\b/g, 'employee'],
    [/\b(a c|ac|acc|acct)\b/g, 'account'],
    [/\b(no|num|nbr)\b/g, 'number'],
    [/\be mail\b/g, 'email'],
    [/\bdept\b/g, 'department'],
    [/\bdesig\b/g, 'designation'],
    [/\ballo?w\b/g, 'allowance'],
    [/\bconv\b/g, 'conveyance'],
    [/\bamt\b/g, 'amount'],
    [/\bdt\b/g, 'date'],
    [/\b(of|the|in|rs|inr|rupees|optional|required|dd mmm? yy(yy)?|yyyy mm dd)\b/g, ''],
];

/** Returns keys that ignore case, punctuation and shorthand; one also word order, one also spaces. */
function listHeadingKeys(heading) {
    const text = heading
        .slice(0, MAX_HEADING_LENGTH)
        .replace(/([a-z])([A-Z])/g, '$1 $2')
        .toLowerCase()
        .replace(/#$/, ' no')
        .replace(/%/g, ' pct ')
        .replace(/[!-/:-@[-`{-~₹’–—]/g, ' ')
        .replace(/\s+/g, ' ');
    const words = CANONICAL_WORDS.reduce((result, rule) => result.replace(...rule), text)
        .split(' ')
        .filter(Boolean);
    return [words.sort().join(' '), text.replace(/ /g, '')].filter(Boolean);
}

export function hasPeriodWord(heading) {
    return /annual|monthly/.test(listHeadingKeys(heading).join());
}

export function getValueName(fields, fieldName) {
    return fields[fieldName].valueName ?? fieldName;
}

/** 0 → 'A', 26 → 'AA' */
export function toColumnLetter(index) {
    const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
    return index < 26 ? letter : toColumnLetter(Math.floor(index / 26) - 1) + letter;
}

/** Returns `matchHeadings(headings)`, which gives a mapping. */
export function createHeadingMatcher(fields) {
    const matchesByKey = new Map();
    for (const [fieldName, { label, headings = [], partHeadings = [] }] of Object.entries(fields)) {
        for (const heading of [label, fieldName, ...headings, ...partHeadings]) {
            const match = {
                fieldName,
                rank: matchesByKey.size,
                group: partHeadings.includes(heading) ? heading : getValueName(fields, fieldName),
            };
            listHeadingKeys(heading)
                .filter((key) => !matchesByKey.has(key))
                .forEach((key) => matchesByKey.set(key, match));
        }
    }

    return function matchHeadings(headings) {
        const matches = headings.map((heading) =>
            listHeadingKeys(heading)
                .map((key) => matchesByKey.get(key))
                .find(Boolean),
        );
        const isOutranked = (match) =>
            matches.some((other) => other?.group === match.group && other.rank < match.rank);
        return matches.map((match) => (match && !isOutranked(match) ? match.fieldName : null));
    };
}

/** `columns` is `[{ index, heading, fieldName, valueName }]`. Returns `[{ column?, message }]`. */
export function findMappingProblems(fields, columns) {
    const problems = Object.entries(fields)
        .filter(
            ([name, field]) =>
                field.isRequired && !columns.some(({ valueName }) => valueName === name),
        )
        .map(([, { label }]) => ({ message: describeMissingColumn(label) }));
    for (const column of columns) {
        const { label, partHeadings } = fields[column.valueName];
        const duplicate = columns.find(
            (other) =>
                other.index < column.index &&
                other.valueName === column.valueName &&
                (!partHeadings || other.heading.toLowerCase() === column.heading.toLowerCase()),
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

// Matches a sheet's headings to an import's fields; see fields.js. A mapping has, for each column,
// a field's name or null.
const MAX_HEADING_LENGTH = 100;
// Two headings that differ only in these words name the same part of a sum.
const PART_QUALIFIERS = /\b(annual|monthly|revised|allowances?)\b| /g;
const BRACKETED_SUFFIX = /\(([^()]+)\)$/;
const HOME_ADDRESS_PART = /^(?!.*(work|office|mail)).*(address|city|district|\bpin|zip|postal)/i;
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
    [/\bbal\b/g, 'balance'],
    [/\bnew\b/g, 'revised'],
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

/** Prefixes each repeated heading with the one that spans it: 'Balance' under 'CL' is 'CL Balance'. */
export function qualifyRepeatedHeadings(headings, upperHeadings) {
    const prefixes = headings.map((_, index) =>
        upperHeadings.slice(0, index + 1).findLast(Boolean),
    );
    return headings.map((heading, index) => {
        const prefix = prefixes[index];
        const isRepeated = heading && headings.indexOf(heading) !== headings.lastIndexOf(heading);
        return isRepeated && prefix && prefix !== heading ? `${prefix} ${heading}` : heading;
    });
}

/** The label and `fieldName` come first, unless `headings` gives them a position. */
function listRankedHeadings(fieldName, { label, headings = [] }) {
    const listedHeadings = headings.map((heading) => heading.toLowerCase());
    return [
        ...[label, fieldName].filter((text) => !listedHeadings.includes(text.toLowerCase())),
        ...headings,
    ];
}

/** Returns a match by heading key. Of the columns in one `group`, the lowest `rank` is read. */
function indexMatches(fields) {
    const matchesByKey = new Map();
    for (const [fieldName, field] of Object.entries(fields)) {
        const valueName = getValueName(fields, fieldName);
        for (const heading of listRankedHeadings(fieldName, field)) {
            const keys = listHeadingKeys(heading);
            const match = {
                fieldName,
                valueName,
                rank: matchesByKey.size,
                group: fields[valueName].isSum ? keys[0].replace(PART_QUALIFIERS, '') : valueName,
                isSalary: field.hasPeriod,
                isRevised: /\brevised\b/.test(keys[0]),
                isBasicWithDa: /\bbasic da\b/.test(keys[0]),
            };
            keys.filter((key) => !matchesByKey.has(key)).forEach((key) =>
                matchesByKey.set(key, match),
            );
        }
    }
    return matchesByKey;
}

/** Of a sheet that has the old salary beside the revised one, only the revised is read. */
function dropOldSalary(matches) {
    const revisedGroups = matches.filter((match) => match?.isRevised).map(({ group }) => group);
    const isOld = (match) => match?.isSalary && !match.isRevised;
    const hasBoth = matches.some((match) => isOld(match) && revisedGroups.includes(match.group));
    return matches.map((match) => (hasBoth && isOld(match) ? undefined : match));
}

function dropOutranked(matches) {
    const isOutranked = (match) =>
        matches.some((other) => other?.group === match.group && other.rank < match.rank);
    return matches.map((match) => (match && isOutranked(match) ? undefined : match));
}

/** A column 'Basic + DA' already includes the DA beside it. */
function dropIncludedDa(matches) {
    const isIncluded = matches.some((match) => match?.isBasicWithDa);
    return matches.map((match) =>
        isIncluded && match?.valueName === 'daMonthly' ? undefined : match,
    );
}

/** A bare 'State' next to 'City' or 'PIN code' is where someone lives, not where they work. */
function dropHomeState(matches, headings) {
    const isHomeState = (index) =>
        /^state/i.test(headings[index]) &&
        [index - 1, index + 1].some((other) => HOME_ADDRESS_PART.test(headings[other] ?? ''));
    return matches.map((match, index) =>
        match?.fieldName === 'state' && isHomeState(index) ? undefined : match,
    );
}

/** Returns `matchHeadings(headings)`, which gives a mapping. */
export function createHeadingMatcher(fields) {
    const matchesByKey = indexMatches(fields);
    const findMatch = (heading) =>
        listHeadingKeys(heading)
            .map((key) => matchesByKey.get(key))
            .find(Boolean);

    /** Matches a name that is followed by its synonym: 'House rent allowance (HRA)'. */
    function findGlossedMatch(heading) {
        const [name, gloss] = heading.split(BRACKETED_SUFFIX).map(findMatch);
        return name?.fieldName === gloss?.fieldName ? name : undefined;
    }

    return function matchHeadings(headings) {
        const matches = headings.map((heading) => findMatch(heading) ?? findGlossedMatch(heading));
        const candidates = dropOldSalary(dropHomeState(matches, headings));
        return dropIncludedDa(dropOutranked(candidates)).map((match) => match?.fieldName ?? null);
    };
}

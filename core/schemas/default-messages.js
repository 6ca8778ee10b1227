import { formatCount, formatNumber } from '../format.js';

const MAX_LISTED_CHOICE_COUNT = 12;
const TYPE_MESSAGES = {
    array: 'Give a list',
    boolean: 'Use true or false',
    int: 'Enter a whole number',
    number: 'Enter a number',
    object: 'Give a set of named fields',
    record: 'Give a set of named fields',
    string: 'Enter text',
};

function describeBound({ origin }, bound) {
    const unit = { string: 'character', array: 'item' }[origin];
    return unit ? formatCount(bound, unit) : formatNumber(bound);
}

/** Returns the message, in users' words, for a zod `issue` whose schema has none of its own. */
export function getDefaultMessage(issue) {
    if (issue.input == null) {
        return 'This is required';
    }
    if (issue.code === 'invalid_type' && TYPE_MESSAGES[issue.expected]) {
        return TYPE_MESSAGES[issue.expected];
    }
    if (issue.code === 'too_small') {
        return `Use ${issue.inclusive ? 'at least' : 'more than'} ${describeBound(issue, issue.minimum)}`;
    }
    if (issue.code === 'too_big') {
        return `Use ${issue.inclusive ? 'at most' : 'less than'} ${describeBound(issue, issue.maximum)}`;
    }
    if (issue.code === 'invalid_value' && issue.values.length <= MAX_LISTED_CHOICE_COUNT) {
        return `Choose one of: ${issue.values.join(', ')}`;
    }
    return 'This value isn’t valid';
}

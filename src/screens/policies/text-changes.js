import { diffArrays, diffWordsWithSpace } from 'diff';

// Bounds the time that a comparison takes. A passage with more edits is shown as replaced whole.
const DIFF_OPTIONS = { maxEditLength: 300 };

function toReplacement(before, after) {
    return [
        { removed: true, value: before },
        { added: true, value: after },
    ];
}

function splitLines(text) {
    return text.split(/\r?\n/).filter((line) => line.trim());
}

/** Returns each changed passage as its parts: `[{ value, added?, removed? }]`. */
export function listChangedPassages(before, after) {
    const lines = [splitLines(before), splitLines(after)];
    const passages = [{ removed: '', added: '' }];
    for (const change of diffArrays(...lines, DIFF_OPTIONS) ?? toReplacement(...lines)) {
        if (change.added || change.removed) {
            passages.at(-1)[change.added ? 'added' : 'removed'] += change.value.join('\n');
        } else {
            passages.push({ removed: '', added: '' });
        }
    }
    return passages
        .filter(({ removed, added }) => removed || added)
        .map(
            ({ removed, added }) =>
                diffWordsWithSpace(removed, added, DIFF_OPTIONS) ?? toReplacement(removed, added),
        );
}

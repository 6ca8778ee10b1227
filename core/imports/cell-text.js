// A cell's text, before it has a type. The sheet reader's thread loads this, so it imports nothing.
const MAX_CELL_LENGTH = 1_000;
const MAX_QUOTED_LENGTH = 40;
// Printable ASCII words with single spaces between, and no leading mark of forced text.
const CLEAN_TEXT = /^(?!['=])[!-~]+( [!-~]+)*$/;
// Zero-width joiners are kept, because Indian scripts need them.
const INVISIBLE_CHARACTERS = /(?![\t\n\r]|\u200c|\u200d)[\p{Cc}\p{Cf}]/gu;
const FORCED_TEXT = /^'(?=[\d=+@-])(.*)$|^="(.*)"$/;
const TOTAL_LABEL = /^(grand |sub[ -]?)?totals?( employees| staff)?( ?: ?\d*)?$/i;

/** Removes stray spaces, invisible characters, and the marks that force a cell to be text. */
export function cleanCellText(rawText) {
    const text = rawText.slice(0, MAX_CELL_LENGTH);
    if (CLEAN_TEXT.test(text)) {
        return text;
    }
    return text
        .replace(INVISIBLE_CHARACTERS, '')
        .replace(/\s+/g, ' ')
        .trim()
        .replace(FORCED_TEXT, '$1$2')
        .normalize();
}

export function isTotalRow(cells) {
    return TOTAL_LABEL.test(cells.find(Boolean));
}

export function quoteCell(text) {
    const characters = [...text.slice(0, 2 * MAX_QUOTED_LENGTH)];
    const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
    return `“${characters.slice(0, MAX_QUOTED_LENGTH).join('')}${ellipsis}”`;
}

import { sumBy } from '@mohar/core/collections.js';
import { splitIntoFontRuns } from './fonts.js';

export const COLORS = {
    text: '#111827',
    muted: '#626875',
    line: '#E5E7EB',
    brand: '#4F46E5',
    tint: '#EEF2FF',
    warning: '#9B6306',
};

const DEFAULT_STYLE = { size: 9.5, weight: 'regular', color: COLORS.text, align: 'left' };
const LINE_HEIGHT_RATIO = 1.45;

function selectFont(document, { fontName, font }) {
    return document.registerFont(fontName, font).font(fontName);
}

function measureLine(document, text, { size, weight }) {
    const runs = splitIntoFontRuns(text, weight).map((run) => ({
        ...run,
        width: selectFont(document, run)
            .fontSize(size)
            .widthOfString(run.text, { features: run.features }),
    }));
    return { text, runs, width: sumBy(runs, (run) => run.width) };
}

function wrapText(document, text, style) {
    const wholeLine = measureLine(document, text.trim().replace(/\s+/g, ' '), style);
    if (wholeLine.width <= style.width) {
        return [wholeLine];
    }
    const [firstWord, ...words] = wholeLine.text.split(' ');
    const lines = [measureLine(document, firstWord, style)];
    for (const word of words) {
        const extendedLine = measureLine(document, `${lines.at(-1).text} ${word}`, style);
        if (extendedLine.width <= style.width) {
            lines[lines.length - 1] = extendedLine;
        } else {
            lines.push(measureLine(document, word, style));
        }
    }
    return lines;
}

function drawLine(document, line, { x, width, size, color, align }, baselineY) {
    // A single word that is wider than its column is scaled down to fit.
    const scale = Math.min(1, width / line.width);
    let runX = align === 'right' ? x + width - line.width * scale : x;
    for (const run of line.runs) {
        selectFont(document, run)
            .fontSize(size * scale)
            .fillColor(color)
            .text(run.text, runX, baselineY, {
                lineBreak: false,
                baseline: 'alphabetic',
                features: run.features,
            });
        runX += run.width * scale;
    }
}

/**
 * Lays out `paragraphs`, `[{ text, size?, weight?, color? }]`, one below the other in the column
 * `{ x, width, align? }`. Those without text are skipped. Returns `{ height, drawAt(y) }`.
 */
export function layOutColumn(document, column, paragraphs) {
    const lines = paragraphs
        .filter(({ text }) => text)
        .flatMap(({ text, ...ownStyle }) => {
            const style = { ...DEFAULT_STYLE, ...column, ...ownStyle };
            return wrapText(document, text, style).map((line) => ({ line, style }));
        });
    return {
        height: sumBy(lines, ({ style }) => style.size * LINE_HEIGHT_RATIO),
        drawAt(topY) {
            let y = topY;
            for (const { line, style } of lines) {
                drawLine(document, line, style, y + style.size * 1.08);
                y += style.size * LINE_HEIGHT_RATIO;
            }
        },
    };
}

import { createRequire } from 'node:module';
import { sumBy } from '@mohar/core/collections.js';
import { kebabCase, pascalCase } from 'change-case';
import { openSync as openFont } from 'fontkit';

// Unicode script names. With Latin, they cover the 22 scheduled languages of India.
const SCRIPTS = [
    'Arabic',
    'Bengali',
    'Devanagari',
    'Gujarati',
    'Gurmukhi',
    'Kannada',
    'Malayalam',
    'Meetei_Mayek',
    'Ol_Chiki',
    'Oriya',
    'Tamil',
    'Telugu',
];
const MAX_CACHED_RUNS = 2_000;
const PRINTABLE_ASCII = String.fromCharCode(
    ...Array.from({ length: 95 }, (_, index) => 32 + index),
);
const WEIGHT_NAMES = { regular: '400Regular', bold: '700Bold' };
// An amount, a code or an identifier.
const FIGURE_PATTERN = /^(?=.*\d)[ -~₹−]+$/;

// Joiners and combining marks have the script Inherited, and stay with the letters before them.
const SCRIPT_PATTERNS = SCRIPTS.map((script) => {
    const word = `\\p{sc=${script}}[\\p{scx=${script}}\\p{sc=Inherited}]*`;
    return `(?<${script}>${word}(?: ${word})*)`;
});
const OTHER_TEXT_PATTERN = `[^${SCRIPTS.map((script) => `\\p{sc=${script}}`).join('')}]+`;
const RUN_PATTERN = new RegExp([OTHER_TEXT_PATTERN, ...SCRIPT_PATTERNS].join('|'), 'gu');

const { resolve: resolveModulePath } = createRequire(import.meta.url);
// Parsing a font costs more than drawing a page, so documents share the parsed fonts.
const fontsByName = new Map();

/** The fields of a fontkit run that PDFKit reads. It scales `positions` in place, so they are copied. */
class GlyphRun {
    constructor({ glyphs, positions }) {
        this.glyphs = glyphs;
        this.positions = positions.map(({ xAdvance, xOffset = 0, yOffset = 0 }) => ({
            xAdvance,
            xOffset,
            yOffset,
        }));
    }

    get advanceWidth() {
        return sumBy(this.positions, (position) => position.xAdvance);
    }
}

/**
 * Opens a font with a faster `layout`, since shaping is the slowest part of a payslip. Words repeat,
 * so they are shaped once. Figures do not repeat, but need no shaping.
 */
function openSharedFont(path) {
    const font = openFont(path);
    // Fontkit keeps the code points of a glyph's first use, and a glyph first met as a part of an
    // accented letter has none. Text copied from later PDFs would then lack that letter.
    font.glyphsForString(PRINTABLE_ASCII);
    const runsByText = new Map();

    function shapeWord(text) {
        if (runsByText.size >= MAX_CACHED_RUNS) {
            runsByText.clear();
        }
        if (!runsByText.has(text)) {
            runsByText.set(text, font.layout(text));
        }
        return runsByText.get(text);
    }

    function layOutFigure(text) {
        const glyphs = font.glyphsForString(text);
        return { glyphs, positions: glyphs.map((glyph) => ({ xAdvance: glyph.advanceWidth })) };
    }

    const layOutText = (text) =>
        new GlyphRun(FIGURE_PATTERN.test(text) ? layOutFigure(text) : shapeWord(text));
    return Object.create(font, { layout: { value: layOutText } });
}

function getFont(script, weight) {
    const fontName = `${script ?? 'Latin'} ${weight}`;
    if (!fontsByName.has(fontName)) {
        const family = script ? `NotoSans${pascalCase(script)}` : 'Inter';
        const weightName = WEIGHT_NAMES[weight];
        const path = `@expo-google-fonts/${kebabCase(family)}/${weightName}/${family}_${weightName}.ttf`;
        fontsByName.set(fontName, openSharedFont(resolveModulePath(path)));
    }
    return { fontName, font: fontsByName.get(fontName) };
}

/**
 * Returns `[{ text, fontName, font, features }]`, one for each change of script. PDFKit has no font
 * fallback. It also sets words from left to right, unless `features` makes it shape the whole run.
 */
export function splitIntoFontRuns(text, weight) {
    return [...text.matchAll(RUN_PATTERN)].map((match) => {
        const script = SCRIPTS.find((name) => match.groups[name]);
        const features = script === 'Arabic' ? [] : undefined;
        return { text: match[0], features, ...getFont(script, weight) };
    });
}

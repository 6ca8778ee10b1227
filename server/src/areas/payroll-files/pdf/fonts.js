import { createRequire } from 'node:module';
import { openSync as openFont } from 'fontkit';

const SCRIPTS = [
    'Devanagari',
    'Bengali',
    'Gujarati',
    'Gurmukhi',
    'Kannada',
    'Malayalam',
    'Oriya',
    'Tamil',
    'Telugu',
];
const MAX_CACHED_RUNS = 2_000;
const PRINTABLE_ASCII = String.fromCharCode(
    ...Array.from({ length: 95 }, (_, index) => 32 + index),
);
const WEIGHT_NAMES = { regular: '400Regular', bold: '700Bold' };

// Joiners and combining marks have the script Inherited, and stay with the letters before them.
const SCRIPT_PATTERNS = SCRIPTS.map(
    (script) => `(?<${script}>\\p{sc=${script}}[\\p{scx=${script}}\\p{sc=Inherited}]*)`,
);
const OTHER_TEXT_PATTERN = `[^${SCRIPTS.map((script) => `\\p{sc=${script}}`).join('')}]+`;
const RUN_PATTERN = new RegExp([...SCRIPT_PATTERNS, OTHER_TEXT_PATTERN].join('|'), 'gu');

const { resolve: resolveModulePath } = createRequire(import.meta.url);
// Parsing a font costs more than drawing a page, so documents share the parsed fonts.
const fontsByName = new Map();

/** Opens a font whose `layout` results are reused: payslips repeat the same words, and shaping is slow. */
function openSharedFont(path) {
    const font = openFont(path);
    // Fontkit keeps the code points of a glyph's first use, and a glyph first met as a part of an
    // accented letter has none. Text copied from later PDFs would then lack that letter.
    font.glyphsForString(PRINTABLE_ASCII);
    const runsByText = new Map();
    function layOutText(text) {
        if (runsByText.size >= MAX_CACHED_RUNS) {
            runsByText.clear();
        }
        if (!runsByText.has(text)) {
            runsByText.set(text, font.layout(text));
        }
        const run = runsByText.get(text);
        // PDFKit scales the positions in place, so each document gets its own.
        const positions = run.positions.map((position) => ({ ...position }));
        return Object.create(run, { positions: { value: positions } });
    }
    return Object.create(font, { layout: { value: layOutText } });
}

function getFont(script, weight) {
    const weightName = WEIGHT_NAMES[weight];
    const name = `${script ? `NotoSans${script}` : 'Inter'}_${weightName}`;
    if (!fontsByName.has(name)) {
        const packageName = script ? `noto-sans-${script.toLowerCase()}` : 'inter';
        fontsByName.set(
            name,
            openSharedFont(
                resolveModulePath(`@expo-google-fonts/${packageName}/${weightName}/${name}.ttf`),
            ),
        );
    }
    return { fontName: name, font: fontsByName.get(name) };
}

/** Returns `[{ text, fontName, font }]`, one for each change of script. PDFKit has no font fallback. */
export function splitIntoFontRuns(text, weight) {
    return [...text.matchAll(RUN_PATTERN)].map((match) => ({
        text: match[0],
        ...getFont(
            SCRIPTS.find((script) => match.groups[script]),
            weight,
        ),
    }));
}

import { createRequire } from 'node:module';
import { openSync as openFont } from 'fontkit';

const SCRIPTS = ['Devanagari', 'Bengali', 'Gujarati', 'Gurmukhi', 'Kannada', 'Malayalam', 'Oriya', 'Tamil', 'Telugu'];
const WEIGHT_NAMES = { regular: '400Regular', bold: '700Bold' };

// Joiners and combining marks have the script Inherited, and stay with the letters before them.
const SCRIPT_PATTERNS = SCRIPTS.map((script) => `(?<${script}>\\p{sc=${script}}[\\p{scx=${script}}\\p{sc=Inherited}]*)`);
const OTHER_TEXT_PATTERN = `[^${SCRIPTS.map((script) => `\\p{sc=${script}}`).join('')}]+`;
const RUN_PATTERN = new RegExp([...SCRIPT_PATTERNS, OTHER_TEXT_PATTERN].join('|'), 'gu');

const { resolve: resolveModulePath } = createRequire(import.meta.url);
// Parsing a font costs more than drawing a page, so documents share the parsed fonts.
const fontsByName = new Map();

function getFont(script, weight) {
    const weightName = WEIGHT_NAMES[weight];
    const name = `${script ? `NotoSans${script}` : 'Inter'}_${weightName}`;
    if (!fontsByName.has(name)) {
        const packageName = script ? `noto-sans-${script.toLowerCase()}` : 'inter';
        fontsByName.set(name, openFont(resolveModulePath(`@expo-google-fonts/${packageName}/${weightName}/${name}.ttf`)));
    }
    return { fontName: name, font: fontsByName.get(name) };
}

/** Returns `[{ text, fontName, font }]`, one for each change of script. PDFKit has no font fallback. */
export function splitIntoFontRuns(text, weight) {
    return [...text.matchAll(RUN_PATTERN)].map((match) => ({
        text: match[0],
        ...getFont(SCRIPTS.find((script) => match.groups[script]), weight),
    }));
}

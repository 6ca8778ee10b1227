import { createRequire } from 'node:module';
import { AxeBuilder } from '@axe-core/playwright';
import { measurePage } from './measure-page.js';

const MIN_CONTROL_HEIGHT = 44;
const MIN_SCROLL_AREA_HEIGHT = 240;
const TOLERANCE_PX = 2;
// A longer word, such as an e-mail address, may be wider than a small phone at 200% text.
const MAX_UNBROKEN_WORD_LENGTH = 14;

const CODE_POINTS_BY_ICON = createRequire(import.meta.url)(
    '@react-native-vector-icons/fontawesome5/glyphmaps/FontAwesome5_solid.json',
);
const DOLLAR_ICONS = Object.keys(CODE_POINTS_BY_ICON).filter((name) =>
    /dollar|usd|donate|money-check-alt/.test(name),
);

const FORBIDDEN_TEXT = {
    // The audit log's checkpoint, which users copy, is an id followed by a colon.
    'raw id': /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(?!:)/,
    'raw enum': /\b[a-z]{2,}(_[a-z]+|[A-Z][a-z]+)+\b/,
    'ISO date': /(?<![\w-])\d{4}-(0[1-9]|1[0-2])(?!\d)/,
    'missing value': /\b(undefined|NaN|null|Invalid Date)\b|\[object /,
    'money without Indian grouping':
        /₹\s?\d{4}|(?<![\w,])\d{3},\d{3}\b|\b\d{1,2}(,\d{3}){2}\b|\$\s?\d/,
};

const AXE_OPTIONS = {
    // A phone scrolls by touch or by screen-reader gesture, without keyboard focus.
    light: { rules: { 'scrollable-region-focusable': { enabled: false } } },
    dark: { runOnly: ['color-contrast'] },
};

const quoteText = (text) => JSON.stringify(text.slice(0, 60));
const listBoxes = ({ words }) => words.flatMap((word) => word.boxes);

function isOutside(box, limits) {
    const overflow = Math.max(
        limits.left - box.left,
        limits.top - box.top,
        box.right - limits.right,
        box.bottom - limits.bottom,
    );
    return overflow > TOLERANCE_PX;
}

function areOverlapping(first, second) {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return width > TOLERANCE_PX && height > TOLERANCE_PX;
}

function findClippedText({ texts }) {
    return texts
        .filter((text) => listBoxes(text).some((box) => isOutside(box, text.limits)))
        .map(({ text }) => `clipped or off-screen text: ${quoteText(text)}`);
}

function findOverlappingText({ texts }) {
    // Text in a scroll area passes under the pinned text around it.
    const haveOverlap = (first, second) =>
        first.scrollArea?.contentHeight === second.scrollArea?.contentHeight &&
        listBoxes(first).some((box) =>
            listBoxes(second).some((other) => areOverlapping(box, other)),
        );
    return texts.flatMap((first, index) =>
        texts
            .slice(index + 1)
            .filter((second) => haveOverlap(first, second))
            .map(
                (second) => `overlapping text: ${quoteText(first.text)}, ${quoteText(second.text)}`,
            ),
    );
}

function findBrokenWords({ texts }) {
    return texts
        .flatMap(({ words }) => words)
        .filter(({ boxes }) => boxes.some((box) => box.top >= boxes[0].bottom - TOLERANCE_PX))
        .filter(({ text }) => text.includes('₹') || text.length <= MAX_UNBROKEN_WORD_LENGTH)
        .map(({ text }) => `word broken across lines: ${quoteText(text)}`);
}

function findCrampedScrollAreas({ texts }) {
    return texts
        .flatMap(({ scrollArea }) => scrollArea ?? [])
        .filter(
            ({ height, contentHeight }) => height < Math.min(contentHeight, MIN_SCROLL_AREA_HEIGHT),
        )
        .map(({ height }) => `scroll area under ${MIN_SCROLL_AREA_HEIGHT} high: ${height}`);
}

function findSmallControls({ controls }) {
    return controls
        .filter(({ height }) => Math.round(height) < MIN_CONTROL_HEIGHT)
        .map(({ label }) => `control under ${MIN_CONTROL_HEIGHT} high: ${quoteText(label)}`);
}

function findUnlabelledControls({ controls }) {
    return controls.filter(({ label }) => !label).map(() => 'control without a label');
}

function findForbiddenText({ texts, controls }) {
    const strings = [
        ...texts.map(({ text }) => text),
        ...controls.flatMap(({ label, value }) => [label, value]),
    ];
    return Object.entries(FORBIDDEN_TEXT).flatMap(([fault, pattern]) =>
        strings
            .flatMap((text) => text.split('\n'))
            .filter((line) => pattern.test(line))
            .map((line) => `${fault}: ${line.match(pattern)[0]} in ${quoteText(line)}`),
    );
}

function findDollarIcons({ glyphs }) {
    return DOLLAR_ICONS.filter((name) =>
        glyphs.includes(String.fromCodePoint(CODE_POINTS_BY_ICON[name])),
    ).map((name) => `icon with a dollar sign: ${name}`);
}

const RULES = [
    findClippedText,
    findOverlappingText,
    findBrokenWords,
    findCrampedScrollAreas,
    findSmallControls,
    findUnlabelledControls,
    findForbiddenText,
    findDollarIcons,
];

async function findAxeViolations(page, { colorScheme }) {
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({
            resultTypes: ['violations'],
            ...AXE_OPTIONS[colorScheme],
        })
        .analyze();
    return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .flatMap(({ id, nodes }) =>
            nodes.map((node) => `axe ${id}: ${node.failureSummary.replace(/\s+/g, ' ')}`),
        );
}

/** Returns a sentence for each distinct fault of what `page` shows as `variant`. */
export async function inspectPage(page, variant) {
    const measurements = JSON.parse(await page.evaluate(measurePage));
    const faults = RULES.flatMap((findFaults) => findFaults(measurements));
    // The font scale changes neither colours nor semantics.
    const violations = variant.fontScale === 1 ? await findAxeViolations(page, variant) : [];
    return [...new Set([...faults, ...violations])];
}

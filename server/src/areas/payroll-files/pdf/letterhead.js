// The blocks that payslips and tax computations are built from. Each draws at document.y and moves it down.
import { buffer } from 'node:stream/consumers';
import { splitIntoChunks } from '@mohar/core/collections.js';
import { formatPaise } from '@mohar/core/format.js';
import PDFDocument from 'pdfkit';
import { COLORS, layOutColumn } from './text.js';

const MARGIN = 48;
const A4_WIDTH = 595.28;
const CONTENT_WIDTH = A4_WIDTH - 2 * MARGIN;
const RIGHT_EDGE = MARGIN + CONTENT_WIDTH;
const AMOUNT_WIDTH = 100;
const FACTS_PER_ROW = 4;
const PANEL_PADDING = 14;
const CAPTION = { size: 8, color: COLORS.muted };

/** `cells` is `[[column, paragraphs]]`. The row moves to a new page if it does not fit. */
function drawRow(document, cells, { padding = 0, gapBefore = 0, fillColor, ruleColor } = {}) {
    const blocks = cells.map(([column, paragraphs]) => layOutColumn(document, column, paragraphs));
    const height = Math.max(...blocks.map((block) => block.height)) + 2 * padding;
    if (document.y + gapBefore + height > document.page.maxY()) {
        document.addPage();
    }
    const top = document.y + gapBefore;
    if (fillColor) {
        document.roundedRect(MARGIN, top, CONTENT_WIDTH, height, 8).fill(fillColor);
    }
    if (ruleColor) {
        document.rect(MARGIN, top + height, CONTENT_WIDTH, 0.6).fill(ruleColor);
    }
    blocks.forEach((block) => block.drawAt(top + padding));
    document.y = top + height;
}

function drawLetterhead(document, { company, registrations, title, period, warning }) {
    const registrationText = Object.entries({
        TAN: registrations.tan,
        PF: registrations.pfEstablishmentCode,
        ESI: registrations.esiEmployerCode,
    })
        .filter(([, number]) => number)
        .map((entry) => entry.join(' '))
        .join(' · ');
    const titleWidth = 170;
    document.rect(0, 0, A4_WIDTH, 6).fill(COLORS.brand);
    drawRow(document, [
        [
            { x: MARGIN, width: CONTENT_WIDTH - titleWidth - 10 },
            [
                { text: company.name, size: 16, weight: 'bold' },
                { ...CAPTION, text: company.address },
                { ...CAPTION, text: registrationText },
            ],
        ],
        [
            { x: RIGHT_EDGE - titleWidth, width: titleWidth, align: 'right' },
            [
                { text: title, size: 16, weight: 'bold', color: COLORS.brand },
                { text: period },
                { ...CAPTION, text: warning, weight: 'bold', color: COLORS.warning },
            ],
        ],
    ]);
}

/** Draws a name over a grid of `facts`, which are values by label. Facts without a value are skipped. */
export function drawPerson(document, { name, description, facts }) {
    const heading = [
        { text: name, size: 13, weight: 'bold' },
        { text: description, color: COLORS.muted },
    ];
    drawRow(document, [[{ x: MARGIN, width: CONTENT_WIDTH }, heading]], {
        gapBefore: 14,
        padding: 8,
        ruleColor: COLORS.line,
    });
    const columnWidth = CONTENT_WIDTH / FACTS_PER_ROW;
    const givenFacts = Object.entries(facts).filter(([, value]) => value);
    for (const rowFacts of splitIntoChunks(givenFacts, FACTS_PER_ROW)) {
        const cells = rowFacts.map(([label, value], index) => [
            { x: MARGIN + index * columnWidth, width: columnWidth - 8 },
            [{ ...CAPTION, text: label }, { text: value }],
        ]);
        drawRow(document, cells, { gapBefore: 8 });
    }
}

/** `headings` names the label column and each amount column. A row is `{ label, amountsPaise, isTotal? }`. */
export function drawTable(document, headings, rows) {
    const labelWidth = CONTENT_WIDTH - (headings.length - 1) * AMOUNT_WIDTH;
    const createCells = ([label, ...amounts], style) => [
        [{ x: MARGIN, width: labelWidth }, [{ ...style, text: label }]],
        ...amounts.map((text, index) => [
            { x: MARGIN + labelWidth + index * AMOUNT_WIDTH, width: AMOUNT_WIDTH, align: 'right' },
            [{ ...style, ...(index > 0 && { color: COLORS.muted }), text }],
        ]),
    ];
    drawRow(document, createCells(headings, { size: 8.5, weight: 'bold', color: COLORS.brand }), {
        gapBefore: 14,
        padding: 4,
        ruleColor: COLORS.brand,
    });
    for (const { label, amountsPaise, isTotal } of rows) {
        const amounts = amountsPaise.map((paise) => (paise == null ? null : formatPaise(paise)));
        drawRow(
            document,
            createCells([label, ...amounts], { weight: isTotal ? 'bold' : 'regular' }),
            {
                padding: 3.5,
                ruleColor: isTotal ? undefined : COLORS.line,
            },
        );
    }
}

/** Draws the document's main figure in a tinted panel. */
export function drawResult(document, { label, note, amountPaise }) {
    const amountWidth = 160;
    drawRow(
        document,
        [
            [
                {
                    x: MARGIN + PANEL_PADDING,
                    width: CONTENT_WIDTH - amountWidth - 2 * PANEL_PADDING,
                },
                [
                    { text: label, size: 11, weight: 'bold' },
                    { text: note, size: 8.5 },
                ],
            ],
            [
                { x: RIGHT_EDGE - PANEL_PADDING - amountWidth, width: amountWidth, align: 'right' },
                [{ text: formatPaise(amountPaise), size: 20, weight: 'bold', color: COLORS.brand }],
            ],
        ],
        { gapBefore: 14, padding: PANEL_PADDING, fillColor: COLORS.tint },
    );
}

export function drawNotes(document, notes) {
    const paragraphs = notes.map((text) => ({ ...CAPTION, text }));
    drawRow(document, [[{ x: MARGIN, width: CONTENT_WIDTH }, paragraphs]], { gapBefore: 18 });
}

/** Returns the bytes of an A4 PDF with the company's `letterhead`, completed by `drawBody(document)`. */
export function renderPdf(letterhead, drawBody) {
    const document = new PDFDocument({
        size: 'A4',
        margin: MARGIN,
        font: null,
        lang: 'en-IN',
        info: {
            Title: `${letterhead.title}, ${letterhead.period}`,
            Author: letterhead.company.name,
            Creator: 'Mohar',
        },
    });
    drawLetterhead(document, letterhead);
    drawBody(document);
    document.end();
    return buffer(document);
}

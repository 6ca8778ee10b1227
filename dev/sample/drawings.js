// Draws invented papers, for the sample company and for tests.
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

const DEFAULT_COLOR = '#4F46E5';
const FONT_FILE = fileURLToPath(
    new URL('../../src/assets/fonts/Inter-Medium.ttf', import.meta.url),
);

/** Returns an A4 letter as a PDF. With `password`, it is locked. */
export function drawPdf({ title, lines = [], color = DEFAULT_COLOR, pageCount = 1, password }) {
    const pdf = new PDFDocument({ autoFirstPage: false, font: FONT_FILE, userPassword: password });
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
        pdf.addPage({ size: 'A4', margin: 60 });
        pdf.rect(0, 0, pdf.page.width, 130).fill(color);
        pdf.fillColor('white').fontSize(28).text(title, 60, 48);
        pdf.fillColor('#111827')
            .fontSize(16)
            .text(lines.join('\n'), 60, 180, { lineGap: 5, paragraphGap: 16 });
        pdf.lineWidth(3).circle(470, 700, 46).circle(470, 700, 36).stroke(color);
    }
    pdf.end();
    return buffer(pdf);
}

function drawSvgText(text, attributes) {
    const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
    return `<text x="80" font-family="sans-serif" ${attributes}>${escapedText}</text>`;
}

/** Returns a card or a receipt on a desk, as a JPEG. */
export function drawPhoto({ title, lines = [], color = DEFAULT_COLOR }) {
    const height = Math.max(560, 280 + lines.length * 70);
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="860" height="${height}">
        <rect width="860" height="${height}" fill="#D6D0C4"/>
        <rect x="30" y="30" width="800" height="${height - 60}" rx="12" fill="#FFFEFA"/>
        <rect x="30" y="30" width="800" height="130" rx="12" fill="${color}"/>
        ${drawSvgText(title, 'y="112" font-size="44" font-weight="bold" fill="white"')}
        ${lines.map((line, index) => drawSvgText(line, `y="${250 + index * 70}" font-size="34"`)).join('')}
    </svg>`;
    return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

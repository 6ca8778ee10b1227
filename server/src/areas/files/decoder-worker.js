// Decodes the formats that sharp cannot, to RGBA pixels. Both decoders are synchronous WebAssembly,
// so they run in a worker thread, where they block no request and can be stopped.
import { PDFiumLibrary } from '@hyzyla/pdfium';

let pendingPdfium;

export async function decodeFirstPdfPage({ bytes, maxEdge }) {
    pendingPdfium ??= PDFiumLibrary.init();
    const document = await (await pendingPdfium).loadDocument(bytes);
    try {
        const page = document.getPage(0);
        const { originalWidth, originalHeight } = page.getOriginalSize();
        return await page.render({ scale: maxEdge / Math.max(originalWidth, originalHeight) });
    } finally {
        document.destroy();
    }
}

export async function decodeHeic({ bytes, maxPixels }) {
    const { default: decoder } = await import('heic-decode');
    const images = await decoder.all({ buffer: bytes });
    try {
        const [image] = images;
        if (image.width * image.height > maxPixels) {
            throw new RangeError(`Image exceeds maxPixels=${maxPixels}`);
        }
        return await image.decode();
    } finally {
        images.dispose();
    }
}

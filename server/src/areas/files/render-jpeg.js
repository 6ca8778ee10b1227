import { PDF_MIME } from '@mohar/core/files.js';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { ApiError } from '#platform/errors.js';

const TIFF_MIME = 'image/tiff';
const MAX_PIXELS = 110_000_000;
// A HEIC is decoded whole, at four bytes a pixel.
const MAX_HEIC_PIXELS = 50_000_000;
const DECODE_TIMEOUT_MS = 15_000;
const DECODERS_BY_MIME = {
    [PDF_MIME]: 'decodeFirstPdfPage',
    'image/heic': 'decodeHeic',
    'image/heif': 'decodeHeic',
};

const decoderPool = new Piscina({
    filename: new URL('decoder-worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 30_000,
});

// Each file is rendered once, so a cache would only hold decrypted pixels in memory.
sharp.cache(false);

async function openImage({ bytes, mime, maxEdge, pageIndex }) {
    const name = DECODERS_BY_MIME[mime];
    if (!name) {
        return sharp(bytes, {
            page: pageIndex,
            autoOrient: true,
            failOn: 'none',
            limitInputPixels: MAX_PIXELS,
        });
    }
    const { data, width, height } = await decoderPool.run(
        { bytes, maxEdge, maxPixels: MAX_HEIC_PIXELS },
        { name, signal: AbortSignal.timeout(DECODE_TIMEOUT_MS) },
    );
    return sharp(data, { raw: { width, height, channels: 4 } });
}

/** A scanner saves several pages in one TIFF. Any other image, or a damaged one, has one page. */
export async function countImagePages({ bytes, mime }) {
    if (mime !== TIFF_MIME) {
        return 1;
    }
    const metadata = await sharp(bytes)
        .metadata()
        .catch(() => null);
    return metadata?.pages ?? 1;
}

/**
 * Returns an upright sRGB JPEG, at most `maxEdge` pixels on each side, of an image or of a PDF's first
 * page. Returns null if the file is locked, damaged or over the pixel limit.
 */
export async function renderJpeg({ bytes, mime, maxEdge, pageIndex = 0 }) {
    try {
        const image = await openImage({ bytes, mime, maxEdge, pageIndex });
        return await image
            .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
            .flatten({ background: 'white' })
            .jpeg()
            .toBuffer();
    } catch (error) {
        if (error.name === 'AbortError') {
            throw new ApiError(503, 'preview_timeout', 'The preview took too long. Try again.');
        }
        return null;
    }
}

import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { drawPdf } from '../../../../dev/sample/drawings.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const TEN_MB = 10 * 1024 * 1024;
const server = setUpTestServer();
const pdf = await drawPdf({ title: 'Offer letter' });
let company;
let hr;

beforeEach(async () => {
    company = await server.createCompany();
    hr = company.hr;
});

function createImage(background = 'red') {
    return sharp({ create: { width: 60, height: 40, channels: 3, background } });
}

function padPdf(sizeBytes) {
    return Buffer.concat([pdf], sizeBytes);
}

function listStoredBytes() {
    return server.db('fileContents').where({ companyId: company.id }).pluck('bytes');
}

function openDataUri(uri) {
    return sharp(Buffer.from(uri.split(',')[1], 'base64'));
}

async function renderPicture(bytes, kind) {
    const { fileKey } = await hr.uploadFile(bytes);
    const { imageUri } = await hr.get(`/files/${fileKey}/${kind}`);
    return imageUri && openDataUri(imageUri).metadata();
}

describe('uploads', () => {
    test.each([
        ['a PDF', 'application/pdf', () => pdf],
        [
            'a PDF with a late header',
            'application/pdf',
            () => Buffer.concat([Buffer.alloc(600, 'Print job\n'), pdf]),
        ],
        ...['jpeg', 'png', 'webp', 'tiff', 'gif', 'avif'].map((format) => [
            `a ${format} image`,
            `image/${format}`,
            () => createImage().toFormat(format).toBuffer(),
        ]),
        ['a HEIC container', 'image/heic', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ])('%s named .png is stored unchanged as %s', async (_name, mime, createBytes) => {
        const bytes = await createBytes();
        const file = await hr.uploadFile(bytes, { fileName: 'scan.png' });
        expect(file).toMatchObject({ mime, sizeBytes: bytes.length });
        expect(await hr.get(`/files/${file.fileKey}`)).toEqual(bytes);
    });

    test.each([
        [
            'a web page',
            '<!doctype html><p>A PDF starts with %PDF-1.7</p>',
            'This file isn’t a PDF or a photo',
        ],
        ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg"/>', 'This file isn’t a PDF or a photo'],
        ['an empty file', '', 'This file is empty'],
    ])('%s named .pdf is refused', async (_name, text, message) => {
        await expect(
            hr.uploadFile(Buffer.from(text), { fileName: 'scan.pdf' }),
        ).rejects.toMatchObject({ status: 415, message });
    });

    test('a file of exactly 10 MB is accepted', async () => {
        expect(await hr.uploadFile(padPdf(TEN_MB))).toMatchObject({ sizeBytes: TEN_MB });
    });

    test('a file one byte over 10 MB is refused', async () => {
        await expect(hr.uploadFile(padPdf(TEN_MB + 1))).rejects.toMatchObject({ status: 413 });
    });

    test('an upload that is broken off stores nothing', async () => {
        const request = createRequest(`${server.apiUrl}/files`, {
            method: 'POST',
            headers: {
                Authorization: `Bearer ${await hr.getAccessToken()}`,
                'Content-Type': 'multipart/form-data; boundary=part',
            },
        });
        request.write(
            '--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n',
        );
        request.end(pdf);
        const [response] = await once(request, 'response');
        expect(response.resume().statusCode).toBe(400);
        expect(await listStoredBytes()).toEqual([]);
    });

    test('stored bytes are encrypted', async () => {
        await hr.uploadFile(pdf);
        const [storedBytes] = await listStoredBytes();
        expect(storedBytes.includes('%PDF')).toBe(false);
    });

    test('only its uploader reads an unattached file', async () => {
        const { fileKey } = await hr.uploadFile(pdf);
        const otherHr = await company.addUser('hr');
        await expect(otherHr.get(`/files/${fileKey}`)).rejects.toMatchObject({ status: 404 });
    });

    test.each([
        [23, 1],
        [25, 0],
    ])('after %i hours, %i unattached uploads remain', async (hourCount, expectedCount) => {
        await hr.uploadFile(pdf);
        server.clock.setTime(server.clock.now().getTime() + hourCount * 3_600_000);
        await company.runScheduledTasks();
        expect(await listStoredBytes()).toHaveLength(expectedCount);
    });
});

describe('pictures', () => {
    test.each(['jpeg', 'tiff', 'webp'])('a sideways %s photo previews upright', async (format) => {
        const bytes = await createImage()
            .withMetadata({ orientation: 6 })
            .toFormat(format)
            .toBuffer();
        expect(await renderPicture(bytes, 'preview')).toMatchObject({
            format: 'jpeg',
            width: 40,
            height: 60,
        });
    });

    test('a scanned TIFF previews page by page', async () => {
        const pages = await Promise.all(
            ['black', 'white'].map((colour) => createImage(colour).png().toBuffer()),
        );
        const { fileKey } = await hr.uploadFile(
            await sharp(pages, { join: { animated: true } })
                .tiff()
                .toBuffer(),
        );
        const { imageUri, pageCount } = await hr.get(`/files/${fileKey}/preview`, { page: 2 });
        const [firstRedValue] = await openDataUri(imageUri).raw().toBuffer();
        expect({ pageCount, firstRedValue }).toEqual({ pageCount: 2, firstRedValue: 255 });
    });

    test('a CMYK photo previews in sRGB', async () => {
        const bytes = await createImage().toColorspace('cmyk').jpeg().toBuffer();
        expect(await renderPicture(bytes, 'preview')).toMatchObject({ space: 'srgb' });
    });

    test('a PDF’s thumbnail has the shape of its A4 page', async () => {
        const { width, height } = await renderPicture(pdf, 'thumbnail');
        expect(width / height).toBeCloseTo(210 / 297, 2);
    });

    test('a locked PDF has no thumbnail', async () => {
        const lockedPdf = await drawPdf({ title: 'Statement', password: 'secret' });
        expect(await renderPicture(lockedPdf, 'thumbnail')).toBeNull();
    });

    test('a damaged photo has no preview', async () => {
        const bytes = await createImage().jpeg().toBuffer();
        expect(await renderPicture(bytes.subarray(0, 40), 'preview')).toBeNull();
    });
});

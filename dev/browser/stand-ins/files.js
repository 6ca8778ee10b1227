import { parseAttachmentName, sanitizeFileName } from '../../../src/device/file-names.js';
import { phone } from './phone.js';

const ACCEPTED_TYPES_BY_KIND = {
    document: 'application/pdf,image/*,.heic',
    spreadsheet: '.csv,.xlsx,.xls,.txt',
};

/** In a browser, a local file is a File with an object URL as its `uri`. */
export function createLocalFile(blob, name) {
    const file = new File([blob], sanitizeFileName(name), { type: blob.type });
    file.uri = URL.createObjectURL(file);
    phone.localFileUris.push(file.uri);
    return file;
}

async function startBrowserDownload({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    return true;
}

function revokeUri(uri) {
    URL.revokeObjectURL(uri);
    phone.localFileUris = phone.localFileUris.filter((otherUri) => otherUri !== uri);
}

export const files = {
    async fetchFile({ url, headers, name }) {
        const response = await fetch(url, { headers });
        const { status } = response;
        if (status !== 200) {
            return { status, data: await response.json().catch(() => undefined) };
        }
        const fileName = name ?? parseAttachmentName(response.headers.get('Content-Disposition'));
        return { status, file: createLocalFile(await response.blob(), fileName) };
    },
    saveFile: startBrowserDownload,
    shareFile: startBrowserDownload,
    deleteFile: async (file) => revokeUri(file.uri),
    deleteAllFiles: async () => phone.localFileUris.forEach(revokeUri),
};

export const filePicker = {
    pickFile: (kind) =>
        new Promise((resolve) => {
            const input = document.createElement('input');
            input.type = 'file';
            input.accept = ACCEPTED_TYPES_BY_KIND[kind];
            input.onchange = () => resolve(createLocalFile(input.files[0], input.files[0].name));
            input.oncancel = () => resolve(null);
            input.click();
        }),
};

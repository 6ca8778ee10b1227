import { errorCodes, saveDocuments } from '@react-native-documents/picker';
import { nanoid } from 'nanoid/non-secure';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { parseAttachmentName, sanitizeFileName } from './file-names.js';

const { fs } = BlobUtil;
// Every local copy is under this directory, which neither platform backs up.
const ROOT_DIRECTORY = `${fs.dirs.CacheDir}/files`;
const DOWNLOAD_TIMEOUT_MS = 120_000;

async function createDirectory() {
    const directory = `${ROOT_DIRECTORY}/${nanoid()}`;
    await fs.mkdir(directory);
    return directory;
}

// On Android, unlink rejects a path that does not exist.
async function deleteDirectory(directory) {
    if (await fs.exists(directory)) {
        await fs.unlink(directory);
    }
}

function getHeader(headers, name) {
    return Object.entries(headers).find(([key]) => key.toLowerCase() === name)?.[1];
}

async function moveToDirectory(sourcePath, directory, { name, type }) {
    const safeName = sanitizeFileName(name);
    const path = `${directory}/${safeName}`;
    await fs.mv(sourcePath, path);
    const { size } = await fs.stat(path);
    return {
        uri: `file://${encodeURI(path)}`,
        name: safeName,
        type,
        size,
        directory,
    };
}

/** Moves the file at `path` under ROOT_DIRECTORY, and returns it as a local file. */
export async function importLocalFile(path, { name, type }) {
    return moveToDirectory(path, await createDirectory(), { name, type });
}

/** A local file is `{ uri, name, type, size }`, which FormData accepts as a part. */
export const files = {
    /** Returns `{ status, file }`, or `{ status, data }` with an error's JSON. Throws if unreachable. */
    async fetchFile({ url, headers, name }) {
        const directory = await createDirectory();
        const path = `${directory}/.partial`;
        try {
            const request = BlobUtil.config({ path, timeout: DOWNLOAD_TIMEOUT_MS });
            const response = await request.fetch('GET', url, headers);
            const { status, headers: responseHeaders } = response.info();
            if (status !== 200) {
                // A proxy's error page is not JSON.
                const data = await response.json().catch(() => undefined);
                await deleteDirectory(directory);
                return { status, data };
            }
            const file = await moveToDirectory(path, directory, {
                name:
                    name ?? parseAttachmentName(getHeader(responseHeaders, 'content-disposition')),
                type: getHeader(responseHeaders, 'content-type').split(';')[0],
            });
            return { status, file };
        } catch (error) {
            await deleteDirectory(directory);
            throw error;
        }
    },

    /** Opens the system's "save as" dialog. Returns false if the user cancels it. */
    async saveFile({ uri, name, type }) {
        try {
            const [result] = await saveDocuments({
                sourceUris: [uri],
                fileName: name,
                mimeType: type,
                copy: true,
            });
            if (result.error) {
                throw new Error(result.error);
            }
            return true;
        } catch (error) {
            if (error.code === errorCodes.OPERATION_CANCELED) {
                return false;
            }
            throw error;
        }
    },

    shareFile: ({ uri, type }) => Share.open({ url: uri, type, failOnCancel: false }),

    deleteFile: (file) => deleteDirectory(file.directory),

    deleteAllFiles: () => deleteDirectory(ROOT_DIRECTORY),
};

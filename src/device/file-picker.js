import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { importLocalFile } from './files.js';

const TYPES_BY_KIND = {
    document: [types.pdf, types.images],
    spreadsheet: [types.csv, types.xlsx, types.xls, types.plainText],
};

async function copyPickedFile({ uri, name, type }) {
    const [copy] = await keepLocalCopy({
        files: [{ uri, fileName: 'picked' }],
        destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
        throw new Error(copy.copyError);
    }
    // Android's FormData rejects a part that has no type.
    return importLocalFile(decodeURIComponent(copy.localUri.replace(/^file:\/+/, '/')), {
        name: name ?? 'File',
        type: type ?? 'application/octet-stream',
    });
}

export const filePicker = {
    /** `kind` is 'document' or 'spreadsheet'. Returns a local file, or null if the user cancels. */
    async pickFile(kind) {
        try {
            const [pickedFile] = await pick({ type: TYPES_BY_KIND[kind] });
            return await copyPickedFile(pickedFile);
        } catch (error) {
            if (error.code === errorCodes.OPERATION_CANCELED) {
                return null;
            }
            throw error;
        }
    },
};

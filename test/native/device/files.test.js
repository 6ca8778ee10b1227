import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { filePicker } from '../../../src/device/file-picker.js';
import { files } from '../../../src/device/files.js';

jest.mock('react-native-share', () => ({}));
jest.mock('@react-native-documents/picker', () => ({
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    types: {},
    keepLocalCopy: jest.fn(),
    pick: jest.fn(),
    saveDocuments: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
    config: jest.fn(),
    fs: {
        dirs: { CacheDir: '/cache' },
        exists: jest.fn(async () => true),
        mkdir: jest.fn(),
        mv: jest.fn(),
        stat: async () => ({ size: 12 }),
        unlink: jest.fn(),
    },
}));

const { fs } = BlobUtil;
const CANCELLATION = { code: 'OPERATION_CANCELED' };

function fetchWith(getResponse) {
    BlobUtil.config.mockReturnValue({ fetch: getResponse });
    return files.fetchFile({ url: 'https://mohar.example/file', headers: {} });
}

describe('downloads', () => {
    test.each([
        ['attachment; filename="ECR 2026-12.txt"', 'ECR 2026-12.txt'],
        ['attachment; filename=bank.csv', 'bank.csv'],
        [`attachment; filename="D?Souza.pdf"; filename*=UTF-8''D%E2%80%99Souza.pdf`, 'D’Souza.pdf'],
        ['attachment; filename="KL/7 #2.pdf"', 'KL-7 -2.pdf'],
    ])('%s is stored as %s', async (header, name) => {
        const headers = {
            'Content-Disposition': header,
            'content-type': 'text/csv; charset=utf-8',
        };
        const { file } = await fetchWith(async () => ({ info: () => ({ status: 200, headers }) }));
        expect(file).toMatchObject({ name, type: 'text/csv' });
        expect(decodeURI(file.uri)).toBe(`file://${fs.mv.mock.lastCall[1]}`);
    });

    test('an error status returns the server’s JSON instead of a file', async () => {
        const data = { error: { message: 'Not permitted' } };
        const result = await fetchWith(async () => ({
            info: () => ({ status: 403 }),
            json: async () => data,
        }));
        expect(result).toEqual({ status: 403, data });
    });

    test('an interrupted download is deleted', async () => {
        await expect(fetchWith(() => Promise.reject(new Error('Lost')))).rejects.toThrow('Lost');
        expect(fs.unlink).toHaveBeenCalledWith(fs.mkdir.mock.lastCall[0]);
    });
});

test('a picked file is moved under the directory that sign-out deletes', async () => {
    pick.mockResolvedValue([{ uri: 'content://7', name: 'Offer.pdf', type: null }]);
    keepLocalCopy.mockResolvedValue([
        { status: 'success', localUri: 'file:///cache/a%20b/picked' },
    ]);
    await filePicker.pickFile('document');
    await files.deleteAllFiles();
    const [deletedDirectory] = fs.unlink.mock.lastCall;
    expect(fs.mv).toHaveBeenCalledWith(
        '/cache/a b/picked',
        expect.stringMatching(`^${deletedDirectory}/`),
    );
});

test('cancelling the picker returns null', async () => {
    pick.mockRejectedValue(CANCELLATION);
    expect(await filePicker.pickFile('document')).toBeNull();
});

test('cancelling a save returns false', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION);
    expect(await files.saveFile({ uri: 'file:///a' })).toBe(false);
});

test('a save that reports an error throws it', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No space' }]);
    await expect(files.saveFile({ uri: 'file:///a' })).rejects.toThrow('No space');
});

test('deleting skips a directory that does not exist', async () => {
    fs.exists.mockResolvedValueOnce(false);
    await files.deleteAllFiles();
    expect(fs.unlink).not.toHaveBeenCalled();
});

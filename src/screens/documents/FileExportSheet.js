import { EXTENSIONS_BY_MIME } from '@mohar/core/files.js';
import { ExportSheet } from '../../components/files/index.js';
import { getFilePath } from '../../services/files.service.js';

/** Saves or shares a stored file's original bytes, named after its title. */
export function FileExportSheet({ file: { fileKey, mime, title }, onClose }) {
    return (
        <ExportSheet
            title={title}
            path={getFilePath(fileKey)}
            fileName={`${title}.${EXTENSIONS_BY_MIME[mime]}`}
            onClose={onClose}
        />
    );
}

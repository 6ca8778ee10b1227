export const EMPLOYEE_HEADINGS = 'Emp Code,Employee Name,Department,DOJ,Annual CTC,Monthly Basic';

export function toCsvBytes(lines) {
    return Buffer.from(lines.join('\r\n'));
}

/** `content` is a file's bytes, or the lines of a CSV. */
export function previewImport(hr, kind, content) {
    const bytes = Array.isArray(content) ? toCsvBytes(content) : content;
    return hr.uploadFile(bytes, { path: '/imports', fileName: 'sheet.csv', kind });
}

export async function commitImport(hr, kind, content) {
    return hr.postVerb('/imports', await previewImport(hr, kind, content), 'commit');
}

/** Returns each problem of `preview` as `[row, column]`. */
export function listErrorCells(preview) {
    return preview.errors.map(({ row, column }) => [row, column]);
}

export async function getEmployeeByCode(hr, code) {
    const [{ id }] = await hr.listAll('/employees', { code });
    return hr.get(`/employees/${id}`);
}

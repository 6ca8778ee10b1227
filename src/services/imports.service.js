import { sendWrite } from './http.js';

// Checking or saving a sheet at the row limit takes minutes.
const LONG_REQUEST = { timeout: 600_000 };

export const IMPORTS_PATH = '/imports';
export const COMPANY_EXPORT_PATH = '/company/export';
export const getTemplatePath = (kind) => `/import-templates/${kind}`;
export const getListExportPath = (listName) => `/exports/${listName}`;

export const recheckImport = ({ id, version }, mapping) =>
    sendWrite('patch', `/imports/${id}`, { version, mapping }, LONG_REQUEST);
export const commitImport = ({ id, version }) =>
    sendWrite('post', `/imports/${id}/commit`, { version }, LONG_REQUEST);
export const discardImport = ({ id }) => sendWrite('delete', `/imports/${id}`);

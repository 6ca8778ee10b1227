import { sendWrite } from './http.js';
import { defineQuery } from './query.js';

export const queryFolders = (filters) =>
    defineQuery('/document-folders', filters, { offline: true });
export const queryDocuments = (filters) => defineQuery('/documents', filters, { offline: true });
export const createDocument = (values) => sendWrite('post', '/documents', values);
export const editDocument = ({ id, version }, changes) =>
    sendWrite('patch', `/documents/${id}`, { ...changes, version });
export const deleteDocument = ({ id }) => sendWrite('delete', `/documents/${id}`);

import { sendWrite } from './http.js';
import { defineQuery } from './query.js';

export const queryPolicies = (filters) => defineQuery('/policies', filters, { offline: true });
export const queryPolicy = (id) => defineQuery(`/policies/${id}`, {}, { offline: true });
export const queryPolicyEdition = (id, edition) =>
    defineQuery(`/policies/${id}/editions/${edition}`);
export const queryUnacknowledged = (id, filters) =>
    defineQuery(`/policies/${id}/unacknowledged`, filters, { offline: true });
export const createPolicy = (values) => sendWrite('post', '/policies', values);
export const editPolicy = ({ id, version }, changes) =>
    sendWrite('patch', `/policies/${id}`, { ...changes, version });
export const deletePolicy = ({ id }) => sendWrite('delete', `/policies/${id}`);

/** `verb` is 'publish', 'discard-draft', 'archive' or 'restore'. */
export const sendPolicyVerb = ({ id, version }, verb) =>
    sendWrite('post', `/policies/${id}/${verb}`, { version });

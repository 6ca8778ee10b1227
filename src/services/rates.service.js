import { MAX_PAGE_SIZE } from '@mohar/core/schemas/fields.js';
import { sendWrite } from './http.js';
import { defineQuery } from './query.js';

export const queryRateTables = (filters) =>
    defineQuery('/rate-tables', { limit: MAX_PAGE_SIZE, ...filters }, { offline: true });
export const createRateTable = (values) => sendWrite('post', '/rate-tables', values);
export const editRateTable = ({ id, version }, changes) =>
    sendWrite('patch', `/rate-tables/${id}`, { ...changes, version });
export const deleteRateTable = ({ id }) => sendWrite('delete', `/rate-tables/${id}`);

export const queryRateUpdates = () => defineQuery('/rate-updates');

/** `verb` is apply or decline. */
export const postRateUpdateVerb = ({ key, version }, verb, values) =>
    sendWrite('post', `/rate-updates/${key}/${verb}`, { ...values, version });

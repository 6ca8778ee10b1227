import { sendWrite } from './http.js';
import { defineQuery } from './query.js';

export const queryHolidays = (filters) => defineQuery('/holidays', filters, { offline: true });
export const createHoliday = (values) => sendWrite('post', '/holidays', values);
export const editHoliday = ({ id, version }, changes) =>
    sendWrite('patch', `/holidays/${id}`, { ...changes, version });
export const deleteHoliday = ({ id }) => sendWrite('delete', `/holidays/${id}`);

import { sendWrite } from './http.js';
import { defineQuery } from './query.js';

export const queryPips = (filters) =>
    defineQuery('/pips', filters, { offline: { omittedFields: ['goals'] } });
export const queryPip = (id) => defineQuery(`/pips/${id}`);
export const createPip = (values) => sendWrite('post', '/pips', values);
export const editPip = ({ id, version }, changes) =>
    sendWrite('patch', `/pips/${id}`, { ...changes, version });
export const deletePip = ({ id }) => sendWrite('delete', `/pips/${id}`);
export const sendPipVerb = ({ id, version }, verb, values) =>
    sendWrite('post', `/pips/${id}/${verb}`, { ...values, version });

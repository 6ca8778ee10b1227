import { sendWrite } from './http.js';
import { defineQuery } from './query.js';

export const queryLoans = (filters) => defineQuery('/loans', filters);
export const queryLoan = (id) => defineQuery(`/loans/${id}`);
export const createLoan = (values) => sendWrite('post', '/loans', values);

/** `verb` is approve, reject, cancel, disburse, prepay, skip or restore. */
export const postLoanVerb = ({ id, version }, verb, values) =>
    sendWrite('post', `/loans/${id}/${verb}`, { ...values, version });

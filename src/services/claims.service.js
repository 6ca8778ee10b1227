import { sendWrite } from './http.js';
import { defineQuery } from './query.js';

export const CLAIMS_PATH = '/reimbursements';

export const queryClaims = (filters) => defineQuery(CLAIMS_PATH, filters, { offline: true });
export const queryClaim = (id) => defineQuery(`${CLAIMS_PATH}/${id}`);
export const createClaim = (values) => sendWrite('post', CLAIMS_PATH, values);
export const cancelClaim = ({ id, version }, values) =>
    sendWrite('post', `${CLAIMS_PATH}/${id}/cancel`, { ...values, version });

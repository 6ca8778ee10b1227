import { sendWrite } from './http.js';
import { defineQuery } from './query.js';

export const queryThresholdRequests = () => defineQuery('/threshold-requests');

/** `verb` is approve, reject or withdraw. */
export const postThresholdVerb = ({ id, version }, verb, values) =>
    sendWrite('post', `/threshold-requests/${id}/${verb}`, { ...values, version });

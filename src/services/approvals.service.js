import { sendRequest } from './http.js';

export const sendDecision = ({ key, path, record, verb, body }) =>
    sendRequest({
        method: 'post',
        url: `${path}/${record.id}/${verb}`,
        data: { ...body, version: record.version },
        headers: { 'Idempotency-Key': key },
    });

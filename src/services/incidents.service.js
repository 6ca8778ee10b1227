import { sendWrite } from './http.js';
import { defineQuery } from './query.js';

export const queryIncidents = (filters) => defineQuery('/incidents', filters, { offline: true });
export const queryIncident = (id) => defineQuery(`/incidents/${id}`);
export const createIncident = (values) => sendWrite('post', '/incidents', values);
export const editIncident = ({ id, version }, changes) =>
    sendWrite('patch', `/incidents/${id}`, { ...changes, version });
export const sendIncidentVerb = ({ id }, verb, values) =>
    sendWrite('post', `/incidents/${id}/${verb}`, values);

export const queryRcas = (filters) => defineQuery('/rcas', filters, { offline: true });
export const queryRca = (id) => defineQuery(`/rcas/${id}`);
export const createRca = (values) => sendWrite('post', '/rcas', values);
export const editRca = ({ id, version }, changes) =>
    sendWrite('patch', `/rcas/${id}`, { ...changes, version });

export const queryOwnActions = () => defineQuery('/rca-actions', {}, { offline: true });
export const markAction = ({ id, version }, done) =>
    sendWrite('patch', `/rca-actions/${id}`, { version, done });

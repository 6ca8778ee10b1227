// No query here is `offline`: nothing of the committee's work may reach the phone's storage.
import { sendWrite } from './http.js';
import { defineQuery } from './query.js';

export const queryRoster = () => defineQuery('/committee-members');
export const proposeMember = (values) => sendWrite('post', '/committee-members', values);
export const sendSeatVerb = ({ id, version }, verb) =>
    sendWrite('post', `/committee-members/${id}/${verb}`, { version });

export const queryAnnualReport = (year) => defineQuery('/committee-report', { year });
export const addWorkshop = (values) => sendWrite('post', '/committee-workshops', values);
export const deleteWorkshop = ({ id }) => sendWrite('delete', `/committee-workshops/${id}`);

export const queryCases = (filters) => defineQuery('/harassment-cases', filters);
export const queryCase = (id) => defineQuery(`/harassment-cases/${id}`);
export const queryCaseOpenings = (id) => defineQuery(`/harassment-cases/${id}/openings`);
export const queryParties = (filters) => defineQuery('/harassment-cases/parties', filters);
export const getEvidenceUploadPath = ({ id }) => `/harassment-cases/${id}/files`;
export const createCase = (values) => sendWrite('post', '/harassment-cases', values);
export const editCase = ({ id, version }, changes) =>
    sendWrite('patch', `/harassment-cases/${id}`, { ...changes, version });
export const sendCaseVerb = ({ id, version }, verb, values) =>
    sendWrite('post', `/harassment-cases/${id}/${verb}`, { ...values, version });

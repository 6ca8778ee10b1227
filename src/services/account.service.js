import { sendRequest, sendWrite } from './http.js';
import { defineQuery } from './query.js';

export const queryMemberships = () => defineQuery('/me/companies');
export const switchCompany = (companyId) =>
    sendWrite('post', '/auth/switch-company', { companyId });

export const querySessions = () => defineQuery('/me/sessions');
export const endSession = ({ id }) => sendWrite('delete', `/me/sessions/${id}`);

export const queryPasskeys = () => defineQuery('/me/passkeys');
export const fetchRegistrationOptions = () =>
    sendRequest({ method: 'post', url: '/me/passkeys/options' });
export const registerPasskey = (values) => sendWrite('post', '/me/passkeys', values);
export const deletePasskey = ({ id }) => sendWrite('delete', `/me/passkeys/${id}`);

export const queryDeletionRequests = (filters) => defineQuery('/deletion-requests', filters);
export const requestDeletion = (values) => sendWrite('post', '/deletion-requests', values);
export const withdrawDeletion = ({ id }) => sendWrite('delete', `/deletion-requests/${id}`);
export const completeDeletion = ({ id, version }) =>
    sendWrite('post', `/deletion-requests/${id}/complete`, { version });

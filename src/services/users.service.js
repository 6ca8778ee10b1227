import { sendWrite } from './http.js';
import { defineQuery } from './query.js';

export const queryUsers = (filters) =>
    defineQuery('/users', filters, { offline: { omittedFields: ['isCommitteeMember'] } });
export const queryUser = (id) => defineQuery(`/users/${id}`);
export const inviteUser = (values) => sendWrite('post', '/users', values);
export const editUser = ({ id, version }, changes) =>
    sendWrite('patch', `/users/${id}`, { ...changes, version });
export const suspendUser = ({ id, version }) =>
    sendWrite('post', `/users/${id}/suspend`, { version });
export const reactivateUser = ({ id, version }) =>
    sendWrite('post', `/users/${id}/reactivate`, { version });

import { sendWrite } from './http.js';
import { defineQuery } from './query.js';

export const queryCompany = () => defineQuery('/company');
export const editCompany = (changes) => sendWrite('patch', '/company', changes);

export const queryDepartments = (filters) =>
    defineQuery('/departments', filters, { offline: true });
export const queryDepartment = (id) => defineQuery(`/departments/${id}`);
export const createDepartment = (values) => sendWrite('post', '/departments', values);
export const editDepartment = ({ id, version }, changes) =>
    sendWrite('patch', `/departments/${id}`, { ...changes, version });
export const deleteDepartment = ({ id }) => sendWrite('delete', `/departments/${id}`);

export const queryOffices = (filters) => defineQuery('/offices', filters, { offline: true });
export const queryOffice = (id) => defineQuery(`/offices/${id}`);
export const createOffice = (values) => sendWrite('post', '/offices', values);
export const editOffice = ({ id, version }, changes) =>
    sendWrite('patch', `/offices/${id}`, { ...changes, version });
export const deleteOffice = ({ id }) => sendWrite('delete', `/offices/${id}`);

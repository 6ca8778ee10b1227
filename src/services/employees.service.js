import { DIRECTORY_FIELDS } from '@mohar/core/employees.js';
import { sendRequest, sendWrite } from './http.js';
import { defineQuery } from './query.js';

const STORED_FIELDS = [
    'id',
    'version',
    ...DIRECTORY_FIELDS,
    'departmentName',
    'managerName',
    'officeName',
];

const sendEmployeeVerb = ({ id, version }, verb, values) =>
    sendWrite('post', `/employees/${id}/${verb}`, { ...values, version });

export const queryEmployees = (filters) => defineQuery('/employees', filters, { offline: true });
/** Bank and ID numbers arrive masked. */
export const queryEmployee = (id) =>
    defineQuery(`/employees/${id}`, { masked: true }, { offline: { keptFields: STORED_FIELDS } });
export const revealIdentifier = ({ id }, field) =>
    sendRequest({ url: `/employees/${id}/identifiers/${field}` });

export const createEmployee = (values) => sendWrite('post', '/employees', values);
export const editEmployee = ({ id, version }, changes) =>
    sendWrite('patch', `/employees/${id}`, { ...changes, version });
export const deleteEmployee = ({ id }) => sendWrite('delete', `/employees/${id}`);
export const activateEmployee = (employee) => sendEmployeeVerb(employee, 'activate');
export const transferEmployee = (employee, values) =>
    sendEmployeeVerb(employee, 'transfer', values);
export const exitEmployee = (employee, values) => sendEmployeeVerb(employee, 'exit', values);
export const withdrawExit = (employee, values) =>
    sendEmployeeVerb(employee, 'withdraw-exit', values);
export const rehireEmployee = (employee, values) => sendEmployeeVerb(employee, 'rehire', values);

export const querySalaries = (employeeId) => defineQuery(`/employees/${employeeId}/salaries`);
export const reviseSalary = ({ id }, values) =>
    sendWrite('post', `/employees/${id}/salaries`, values);
export const deleteSalary = ({ id, employeeId }) =>
    sendWrite('delete', `/employees/${employeeId}/salaries/${id}`);
export const previewSalary = (data) =>
    sendRequest({ method: 'post', url: '/salary-previews', data });

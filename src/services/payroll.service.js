import { sendRequest, sendWrite } from './http.js';
import { defineQuery } from './query.js';

// Submitting or locking a very large run outlasts the default timeout.
const RUN_VERB_TIMEOUT_MS = 120_000;

const getLinePath = ({ runId, id }) => `/payroll-runs/${runId}/lines/${id}`;

export const queryRuns = (filters) => defineQuery('/payroll-runs', filters);
export const queryRun = (id) => defineQuery(`/payroll-runs/${id}`);
export const createRun = (values) => sendWrite('post', '/payroll-runs', values);
export const deleteRun = ({ id }) => sendWrite('delete', `/payroll-runs/${id}`);
export const postRunVerb = ({ id, version }, verb, values) =>
    sendWrite(
        'post',
        `/payroll-runs/${id}/${verb}`,
        { ...values, version },
        { timeout: RUN_VERB_TIMEOUT_MS },
    );

/** Computes the run at whatever its version is, because computing decides nothing. */
export async function computeRun(id) {
    return postRunVerb(await sendRequest({ url: `/payroll-runs/${id}` }), 'compute');
}

export const queryLines = (runId, filters) => defineQuery(`/payroll-runs/${runId}/lines`, filters);
export const queryLine = (runId, id) => defineQuery(getLinePath({ runId, id }));
export const getPayslipPath = (line) => `${getLinePath(line)}/payslip`;
export const editLine = (line, changes) =>
    sendWrite('patch', getLinePath(line), { ...changes, version: line.version });

export const queryEmployeePayslips = (employeeId) =>
    defineQuery(`/employees/${employeeId}/payslips`);

export const queryPayItems = (filters) => defineQuery('/pay-items', filters);
export const createPayItem = (values) => sendWrite('post', '/pay-items', values);
export const editPayItem = ({ id, version }, changes) =>
    sendWrite('patch', `/pay-items/${id}`, { ...changes, version });
export const deletePayItem = ({ id }) => sendWrite('delete', `/pay-items/${id}`);

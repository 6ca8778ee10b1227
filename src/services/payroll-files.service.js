import { sendWrite } from './http.js';
import { defineQuery } from './query.js';

/** `fileKind` is 'bank', 'register', 'journal' or 'payslips'. */
export const getRunFilePath = (runId, fileKind) => `/payroll-runs/${runId}/files/${fileKind}`;

export const queryRunFiles = (runId) => defineQuery(`/payroll-runs/${runId}/files`);
export const queryBankFileCheck = (runId) => defineQuery(`/payroll-runs/${runId}/files/bank/check`);
export const startPayslipArchive = (runId) =>
    sendWrite('post', getRunFilePath(runId, 'payslips'), {});

export const queryFileSettings = () => defineQuery('/payroll-file-settings');
export const editFileSettings = ({ version }, changes) =>
    sendWrite('patch', '/payroll-file-settings', { ...changes, version });

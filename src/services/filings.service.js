import { MAX_PAGE_SIZE } from '@mohar/core/schemas/fields.js';
import { sendWrite } from './http.js';
import { defineQuery } from './query.js';

// Deadlines stay readable offline. Their amounts derive from pay, so those are not stored.
const OFFLINE_WITHOUT_AMOUNTS = {
    offline: { omittedFields: ['amount', 'amountPaid', 'difference', 'parts', 'lateCharges'] },
};

const postVerb = (verb, { id, version }, values) =>
    sendWrite('post', `/filings/${id}/${verb}`, { ...values, version });

export const queryFilings = (filters) =>
    defineQuery('/filings', { limit: MAX_PAGE_SIZE, ...filters }, OFFLINE_WITHOUT_AMOUNTS);
export const queryFiling = (id) => defineQuery(`/filings/${id}`);
export const getFilingFilePath = (id) => `/filings/${id}/file`;
export const queryFilingFileCheck = (id) => defineQuery(`/filings/${id}/file/check`);
export const markFiled = (filing, values) => postVerb('mark-filed', filing, values);
export const correctFiling = (filing, values) => postVerb('correct', filing, values);
export const reopenFiling = (filing, values) => postVerb('reopen', filing, values);
export const assignFiling = (filing, values) => postVerb('assign', filing, values);
export const changeDueDate = (filing, values) => postVerb('change-due-date', filing, values);

export const queryComplianceCalendar = (month) =>
    defineQuery('/compliance-calendar', { month }, OFFLINE_WITHOUT_AMOUNTS);

export const queryRecurringDeadlines = () =>
    defineQuery('/recurring-deadlines', {}, { offline: true });
export const queryRecurringDeadline = (id) => defineQuery(`/recurring-deadlines/${id}`);
export const createRecurringDeadline = (values) =>
    sendWrite('post', '/recurring-deadlines', values);
export const editRecurringDeadline = ({ id, version }, changes) =>
    sendWrite('patch', `/recurring-deadlines/${id}`, { ...changes, version });
export const deleteRecurringDeadline = ({ id }) =>
    sendWrite('delete', `/recurring-deadlines/${id}`);

export const queryFilingSettings = () => defineQuery('/filing-settings');
export const editFilingSettings = ({ version }, changes) =>
    sendWrite('patch', '/filing-settings', { ...changes, version });

import { MAX_PAGE_SIZE } from '@mohar/core/schemas/fields.js';
import { sendWrite } from './http.js';
import { defineQuery } from './query.js';

const OFFLINE = { offline: true };
const INBOX_PAGE_SIZE = 20;

export const LEAVE_REQUESTS_PATH = '/leave-requests';

export const queryLeaveRequests = (filters) => defineQuery(LEAVE_REQUESTS_PATH, filters, OFFLINE);
export const queryLeaveInbox = ({ departmentId, includesOthers } = {}) =>
    queryLeaveRequests({
        status: 'pending',
        canDecide: includesOthers ? null : true,
        departmentId,
        limit: INBOX_PAGE_SIZE,
    });
export const queryLeaveRequest = (id) => defineQuery(`${LEAVE_REQUESTS_PATH}/${id}`, {}, OFFLINE);
export const queryLeavePreview = (values) => defineQuery(`${LEAVE_REQUESTS_PATH}/preview`, values);
export const queryUnpaidCost = (id) => defineQuery(`${LEAVE_REQUESTS_PATH}/${id}/unpaid-cost`);
export const queryLeaveCalendar = (filters) => defineQuery('/leave-calendar', filters, OFFLINE);
export const createLeaveRequest = (values) => sendWrite('post', LEAVE_REQUESTS_PATH, values);
export const editLeaveRequest = ({ id, version }, changes) =>
    sendWrite('patch', `${LEAVE_REQUESTS_PATH}/${id}`, { ...changes, version });
export const cancelLeaveRequest = ({ id, version }, { reason }) =>
    sendWrite('post', `${LEAVE_REQUESTS_PATH}/${id}/cancel`, { reason, version });

export const queryTeamBalances = (filters) => defineQuery('/leave-balances', filters, OFFLINE);
export const queryEmployeeBalances = (employeeId) =>
    defineQuery(`/employees/${employeeId}/leave-balances`, {}, OFFLINE);
export const queryLeaveLedger = (employeeId, filters) =>
    defineQuery(`/employees/${employeeId}/leave-ledger`, filters, OFFLINE);
export const adjustLeaveBalance = (employeeId, values) =>
    sendWrite('post', `/employees/${employeeId}/leave-adjustments`, values);

export const queryLeaveTypes = () => defineQuery('/leave-types', { limit: MAX_PAGE_SIZE }, OFFLINE);
export const queryLeaveType = (id) => defineQuery(`/leave-types/${id}`);
export const createLeaveType = (values) => sendWrite('post', '/leave-types', values);
export const editLeaveType = ({ id, version }, changes) =>
    sendWrite('patch', `/leave-types/${id}`, { ...changes, version });
export const deleteLeaveType = ({ id }) => sendWrite('delete', `/leave-types/${id}`);

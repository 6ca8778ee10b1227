import { sendWrite } from './http.js';
import { defineQuery } from './query.js';

export const querySettlements = (filters) => defineQuery('/settlements', filters);
export const queryEmployeeSettlement = ({ employeeId, joinDate }) =>
    defineQuery(`/employees/${employeeId}/settlement`, { joinDate });
export const createSettlement = (values) => sendWrite('post', '/settlements', values);
export const deleteSettlement = ({ id }) => sendWrite('delete', `/settlements/${id}`);

/** `verb` is compute, submit, approve, send-back, mark-paid or record-repayment. */
export const postSettlementVerb = ({ id, version }, verb, values) =>
    sendWrite('post', `/settlements/${id}/${verb}`, { ...values, version });

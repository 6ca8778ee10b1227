import { sendWrite } from './http.js';
import { defineQuery } from './query.js';

const CYCLES_PATH = '/performance-cycles';

function saveRecord(path, record, values) {
    return record
        ? sendWrite('patch', `${path}/${record.id}`, { ...values, version: record.version })
        : sendWrite('post', path, values);
}

export const queryCycles = () => defineQuery(CYCLES_PATH, {}, { offline: true });
export const queryCycle = (id) => defineQuery(`${CYCLES_PATH}/${id}`, {}, { offline: true });
export const queryParticipants = (id, filters) =>
    defineQuery(`${CYCLES_PATH}/${id}/participants`, filters, {
        offline: { omittedFields: ['finalRating'] },
    });
export const queryRatingSpreads = (id) => defineQuery(`${CYCLES_PATH}/${id}/ratings`);
export const saveCycle = (cycle, values) => saveRecord(CYCLES_PATH, cycle, values);
export const advanceCycle = ({ id, version }) =>
    sendWrite('post', `${CYCLES_PATH}/${id}/advance`, { version });
export const deleteCycle = ({ id }) => sendWrite('delete', `${CYCLES_PATH}/${id}`);

export const queryReview = ({ employeeId, cycleId }) =>
    defineQuery(`/employees/${employeeId}/performance`, { cycleId });
export const saveGoal = (goal, values) => saveRecord('/goals', goal, values);
export const deleteGoal = ({ id }) => sendWrite('delete', `/goals/${id}`);
export const queryReviewers = (participant) =>
    defineQuery('/feedback-requests/reviewers', participant);
export const requestFeedback = (values) => sendWrite('post', '/feedback-requests/bulk', values);
export const revealAnswers = (group) => sendWrite('post', '/feedback-requests/reveal', group);
export const saveAppraisal = (appraisal, values) => saveRecord('/appraisals', appraisal, values);

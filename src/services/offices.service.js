import { sendWrite } from './http.js';

export const createOffice = (values) => sendWrite('post', '/offices', values);
export const editOffice = ({ id, version }, changes) =>
    sendWrite('patch', `/offices/${id}`, { ...changes, version });
export const deleteOffice = ({ id }) => sendWrite('delete', `/offices/${id}`);

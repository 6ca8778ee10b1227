import { defineQuery } from './query.js';

export const queryEmployees = (filters) => defineQuery('/employees', filters, { offline: true });
export const queryEmployee = (id) => defineQuery(`/employees/${id}`);

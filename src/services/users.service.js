import { defineQuery } from './query.js';

export const queryUsers = (filters) => defineQuery('/users', filters);
export const queryUser = (id) => defineQuery(`/users/${id}`);

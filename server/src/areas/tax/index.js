export const taxArea = {};

export const pipsArea = {};

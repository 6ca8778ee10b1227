export const loansArea = {};

export const ratesArea = {};

export const filingsArea = {};

export const accountArea = {};

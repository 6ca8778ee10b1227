export const settlementsArea = {};

export const importsArea = {};

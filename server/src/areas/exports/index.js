export const exportsArea = {};

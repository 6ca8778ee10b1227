export const harassmentArea = {};

export const performanceArea = {};

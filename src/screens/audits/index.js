export const auditsArea = {};

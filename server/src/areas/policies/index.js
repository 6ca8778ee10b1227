export const policiesArea = {};

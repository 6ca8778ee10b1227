export const documentsArea = {};

export const incidentsArea = {};

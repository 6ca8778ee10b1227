export const employeesArea = {};

export const employeeAppArea = {};

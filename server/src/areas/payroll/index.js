export const payrollArea = {};

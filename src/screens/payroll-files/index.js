export const payrollFilesArea = {};

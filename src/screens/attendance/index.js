export const attendanceArea = {};

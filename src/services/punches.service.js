import { sendWrite } from './http.js';
import { defineQuery } from './query.js';

// The phone's storage is not encrypted, so it does not keep where someone was.
const OFFLINE_WITHOUT_LOCATIONS = { offline: { omittedFields: ['lat', 'lng'] } };

export const MUSTER_ROLL_PATH = '/attendance/muster-roll';

export const queryAttendanceDay = (filters) =>
    defineQuery('/attendance', filters, OFFLINE_WITHOUT_LOCATIONS);
export const queryAttendanceRecord = (id) => defineQuery(`/attendance/${id}`);
export const queryAttendanceMonth = (employeeId, month) =>
    defineQuery(`/employees/${employeeId}/attendance`, { month }, OFFLINE_WITHOUT_LOCATIONS);
export const queryAttendanceTrend = (filters) =>
    defineQuery('/attendance/trend', filters, { offline: true });
export const queryAbsences = (filters) =>
    defineQuery('/attendance/absences', filters, { offline: true });
export const correctAttendance = ({ id, version }, values) =>
    sendWrite('post', `/attendance/${id}/correct`, { ...values, version });

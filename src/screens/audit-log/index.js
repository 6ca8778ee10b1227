export const auditLogArea = {};

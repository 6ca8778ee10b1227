import { auditRoutes } from './audits.routes.js';
import { deleteEmployeeFindings, eraseOwnerName, getAssignedSummary } from './findings.service.js';

export const auditsArea = {
    routes: auditRoutes,
    getHomeSummary: getAssignedSummary,
    listeners: { employeeErased: deleteEmployeeFindings, userErased: eraseOwnerName },
};

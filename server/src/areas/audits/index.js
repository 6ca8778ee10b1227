import { auditRoutes } from './audits.routes.js';
import { deleteEmployeeFindings, getAssignedSummary } from './findings.service.js';

export const auditsArea = {
    routes: auditRoutes,
    getHomeSummary: getAssignedSummary,
    listeners: { employeeErased: deleteEmployeeFindings },
};

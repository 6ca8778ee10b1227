import { insertCompanyRow } from '#platform/database/company-rows.js';
import { payrollFileRoutes } from './payroll-files.routes.js';
import { buildPayslipArchive, deleteExpiredArchives } from './payslip-archives.service.js';

export const payrollFilesArea = {
    routes: payrollFileRoutes,
    listeners: { companyCreated: (context) => insertCompanyRow(context, 'payrollFileSettings') },
    jobs: { buildPayslipArchive },
    scheduledTasks: { deleteExpiredPayslipArchives: deleteExpiredArchives },
};

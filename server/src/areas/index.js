import { attendanceArea } from './attendance/index.js';
import { auditLogArea } from './audit-log/index.js';
import { auditsArea } from './audits/index.js';
import { calendarArea } from './calendar/index.js';
import { companyArea } from './company/index.js';
import { documentsArea } from './documents/index.js';
import { employeeAppArea } from './employee-app/index.js';
import { employeesArea } from './employees/index.js';
import { exportsArea } from './exports/index.js';
import { filesArea } from './files/index.js';
import { filingsArea } from './filings/index.js';
import { harassmentArea } from './harassment/index.js';
import { homeArea } from './home/index.js';
import { importsArea } from './imports/index.js';
import { incidentsArea } from './incidents/index.js';
import { leaveArea } from './leave/index.js';
import { loansArea } from './loans/index.js';
import { payrollArea } from './payroll/index.js';
import { payrollFilesArea } from './payroll-files/index.js';
import { performanceArea } from './performance/index.js';
import { pipsArea } from './pips/index.js';
import { policiesArea } from './policies/index.js';
import { privacyArea } from './privacy/index.js';
import { ratesArea } from './rates/index.js';
import { reimbursementsArea } from './reimbursements/index.js';
import { settlementsArea } from './settlements/index.js';
import { signInArea } from './sign-in/index.js';
import { taxArea } from './tax/index.js';
import { usersArea } from './users/index.js';

/**
 * An area declares what it adds to the server. Every key is optional.
 *   routes            see defineRoute
 *   constraintErrors  see translateError
 *   listeners         see emitEvent
 *   jobs              see enqueueJob
 *   scheduledTasks    see getScheduledTasks
 *   adminCommands     see admin.js
 *   getHomeSummary    see getHome
 *   fileReaders       see attachFile
 *   employeeRequests  see intake.service.js
 */
export const areas = [
    signInArea,
    usersArea,
    companyArea,
    employeesArea,
    filesArea,
    employeeAppArea,
    homeArea,
    auditLogArea,
    calendarArea,
    leaveArea,
    ratesArea,
    payrollArea,
    taxArea,
    settlementsArea,
    loansArea,
    reimbursementsArea,
    filingsArea,
    payrollFilesArea,
    documentsArea,
    importsArea,
    exportsArea,
    privacyArea,
    attendanceArea,
    policiesArea,
    performanceArea,
    harassmentArea,
    incidentsArea,
    pipsArea,
    auditsArea,
];

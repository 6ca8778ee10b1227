import { accountArea } from '../screens/account/index.js';
import { approvalsArea } from '../screens/approvals/index.js';
import { attendanceArea } from '../screens/attendance/index.js';
import { auditLogArea } from '../screens/audit-log/index.js';
import { auditsArea } from '../screens/audits/index.js';
import { companyArea } from '../screens/company/index.js';
import { documentsArea } from '../screens/documents/index.js';
import { employeesArea } from '../screens/employees/index.js';
import { filingsArea } from '../screens/filings/index.js';
import { harassmentArea } from '../screens/harassment/index.js';
import { homeArea } from '../screens/home/index.js';
import { importsArea } from '../screens/imports/index.js';
import { incidentsArea } from '../screens/incidents/index.js';
import { leaveArea } from '../screens/leave/index.js';
import { loansArea } from '../screens/loans/index.js';
import { batchesArea, payrollArea } from '../screens/payroll/index.js';
import { payrollFilesArea } from '../screens/payroll-files/index.js';
import { performanceArea } from '../screens/performance/index.js';
import { pipsArea } from '../screens/pips/index.js';
import { policiesArea } from '../screens/policies/index.js';
import { ratesArea } from '../screens/rates/index.js';
import { reimbursementsArea } from '../screens/reimbursements/index.js';
import { settingsArea } from '../screens/settings/index.js';

/**
 * An area declares what it adds to the app. Every key is optional, and items keep this list's order.
 * A link is Row props plus `{ screen, params? }`. Falsy links are skipped. `home` is GET /home.
 *
 *   screens           component by route name
 *   HomeCard          a component, given `{ home, user }`, shown under Home's greeting
 *   HomeAlert         the same, shown under Home's counters
 *   HomeChart         the same, shown under the alerts
 *   getHomeLinks      ({ home, user }) => links, each with a `section` of HomeScreen; one that is
 *                     opened less often has `isCompact`
 *   getWaitingLinks   ({ home, user }) => links, each with a `count`, that the bell lists
 *   getSettingsLinks  ({ user }) => links, each with a `section` of SettingsScreen
 *   employeeTabs      [{ value, label, tile?, roles, Component }]; Component is given `{ employee }`
 *   SessionEffects    a component that renders nothing, mounted while someone is signed in
 *   onSessionEnd      ({ device, userId, isExpired }) => removes the area's data from the phone
 */
export const areas = [
    homeArea,
    settingsArea,
    companyArea,
    employeesArea,
    leaveArea,
    attendanceArea,
    documentsArea,
    policiesArea,
    performanceArea,
    importsArea,
    payrollArea,
    reimbursementsArea,
    loansArea,
    batchesArea,
    ratesArea,
    filingsArea,
    payrollFilesArea,
    incidentsArea,
    pipsArea,
    harassmentArea,
    auditsArea,
    auditLogArea,
    approvalsArea,
    accountArea,
];

import { HR_AND_LEADERS } from '@mohar/core/roles.js';
import { ApprovalThresholdScreen } from './ApprovalThresholdScreen.js';
import { getBatchLinks, getRunsLinks, getSettingsLinks, getWaitingLinks } from './home/links.js';
import { PayrollCard } from './home/PayrollCard.js';
import { TrendCard } from './home/TrendCard.js';
import { PayItemFormScreen } from './pay-items/PayItemFormScreen.js';
import { PayItemsScreen } from './pay-items/PayItemsScreen.js';
import { EmployeePayslipsTab } from './payslip/EmployeePayslipsTab.js';
import { LineScreen } from './payslip/LineScreen.js';
import { BatchScreen } from './run/BatchScreen.js';
import { ChangesScreen } from './run/ChangesScreen.js';
import { FilteredLinesScreen } from './run/RunLines.js';
import { RunScreen } from './run/RunScreen.js';
import { RunsScreen } from './RunsScreen.js';
import { SettlementScreen } from './settlement/SettlementScreen.js';
import { SettlementsScreen } from './settlement/SettlementsScreen.js';
import { DeclarationsScreen } from './tax/DeclarationsScreen.js';
import { TaxYearScreen } from './tax/TaxYearScreen.js';

export const payrollArea = {
    screens: {
        PayrollRuns: RunsScreen,
        PayrollRun: RunScreen,
        PayrollLines: FilteredLinesScreen,
        PayrollChanges: ChangesScreen,
        PayrollBatch: BatchScreen,
        Payslip: LineScreen,
        PayItems: PayItemsScreen,
        PayItemForm: PayItemFormScreen,
        TaxYear: TaxYearScreen,
        TaxDeclarations: DeclarationsScreen,
        Settlements: SettlementsScreen,
        Settlement: SettlementScreen,
        ApprovalThreshold: ApprovalThresholdScreen,
    },
    HomeCard: PayrollCard,
    HomeChart: TrendCard,
    getHomeLinks: getRunsLinks,
    getWaitingLinks,
    getSettingsLinks,
    employeeTabs: [
        {
            value: 'payslips',
            label: 'Payslips',
            tile: { icon: 'rupee-sign', tone: 'payroll' },
            roles: HR_AND_LEADERS,
            Component: EmployeePayslipsTab,
        },
    ],
};

/** Declared apart from payrollArea, because Home lists these links after claims and loans. */
export const batchesArea = { getHomeLinks: getBatchLinks };

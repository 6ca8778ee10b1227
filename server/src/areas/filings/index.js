import { describeFiling } from '@mohar/core/filings/kinds.js';
import { HR_AND_LEADERS } from '@mohar/core/roles.js';
import { insertCompanyRow } from '#platform/database/company-rows.js';
import { getRecord } from '#platform/database/records.js';
import { ForbiddenError } from '#platform/errors.js';
import { FILING } from './filing-changes.service.js';
import { filingRoutes } from './filings.routes.js';
import { getFilingsSummary } from './filings.service.js';
import { fillInFilings } from './fill-in.service.js';
import { mailFilingReminders } from './reminders.service.js';

async function authorizeChallanRead(context, filingId) {
    if (!HR_AND_LEADERS.includes(context.actor.role)) {
        throw new ForbiddenError();
    }
    const filing = await getRecord(context, FILING, filingId);
    return { summary: `viewed the receipt of ${describeFiling(filing)}` };
}

export const filingsArea = {
    routes: filingRoutes,
    listeners: {
        companyCreated: (context) => insertCompanyRow(context, 'filingSettings'),
        payrollRunLocked: fillInFilings,
    },
    scheduledTasks: { mailFilingReminders },
    getHomeSummary: getFilingsSummary,
    fileReaders: { filing: authorizeChallanRead },
    constraintErrors: {
        recurring_deadlines_title_unique: { title: 'A deadline with this name already exists' },
    },
};

import { complaintSchema } from '@mohar/core/schemas/harassment.js';
import { admitToCaseCommand } from './admit-command.js';
import { CASE_RECORD_TYPE, filterRestrictedEntries } from './case-access.js';
import { caseRoutes } from './cases.routes.js';
import { committeeRoutes } from './committee.routes.js';
import { receiveComplaint } from './complaints.service.js';
import { authorizeEvidenceRead } from './evidence.service.js';
import { alertOperator } from './orphaned-cases.service.js';
import { syncMemberFlags } from './roster-changes.service.js';
import { getCommitteeSummary } from './roster.service.js';

export const harassmentArea = {
    routes: [...committeeRoutes, ...caseRoutes],
    adminCommands: [admitToCaseCommand],
    scheduledTasks: { syncMemberFlags, alertOperator },
    getHomeSummary: getCommitteeSummary,
    fileReaders: { [CASE_RECORD_TYPE]: authorizeEvidenceRead },
    filterRestrictedEntries,
    employeeRequests: {
        complaint: { payload: complaintSchema, handle: receiveComplaint, isConfidential: true },
    },
    constraintErrors: {
        committee_members_proposal_unique: {
            userId: 'Their appointment is already waiting for confirmation',
        },
    },
};

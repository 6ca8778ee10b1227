import { describeFiling } from '@mohar/core/filings/kinds.js';
import { listFilings } from '#areas/filings/filings.service.js';
import { buildJoin, selectFrom } from '#platform/database/queries.js';
import { defineColumns, defineEmployeeList, formatEnum, selectRelated } from '../columns.js';

// Deadlines are derived, so most of them have no row to select.
async function* readFilings(context) {
    yield (await listFilings(context, { limit: Infinity })).items;
}

export const GOVERNANCE_LISTS = {
    filings: {
        readRows: readFilings,
        columns: defineColumns({
            Filing: describeFiling,
            Due: 'dueDate',
            Amount: 'amountPaise',
            Status: formatEnum('status'),
            Owner: 'ownerName',
            'Filed on': 'filedOn',
            'Amount paid': 'amountPaidPaise',
            Reference: 'reference',
        }),
    },
    incidents: {
        selectRows: (context) =>
            selectFrom(context, 'incidents')
                .select('*')
                .modify(selectRelated, 'departmentName', {
                    table: 'departments',
                    foreignKey: 'incidents.departmentId',
                })
                .modify(selectRelated, 'reporterName', {
                    table: 'users',
                    foreignKey: 'incidents.reportedBy',
                })
                .modify(selectRelated, 'ownerName', {
                    table: 'users',
                    foreignKey: 'incidents.ownerId',
                }),
        sortColumns: ['id'],
        columns: defineColumns({
            Incident: 'title',
            Occurred: 'occurredAt',
            Severity: formatEnum('severity'),
            Status: formatEnum('status'),
            Department: 'departmentName',
            Place: 'location',
            'Reported by': 'reporterName',
            Owner: 'ownerName',
            Description: 'description',
        }),
    },
    rcaActions: {
        selectRows: (context) =>
            selectFrom(context, 'rcaActions')
                .join(...buildJoin('rcas', 'rcaActions.rcaId'))
                .select('text', 'due', 'done', 'causes')
                .modify(selectRelated, 'title', {
                    table: 'incidents',
                    foreignKey: 'rcas.incidentId',
                    column: 'title',
                })
                .modify(selectRelated, 'ownerName', {
                    table: 'users',
                    foreignKey: 'rcaActions.ownerId',
                }),
        sortColumns: ['rcaActions.id'],
        columns: defineColumns({
            Incident: 'title',
            Causes: ({ causes }) => causes.join('; '),
            Action: 'text',
            Owner: 'ownerName',
            Due: 'due',
            Done: 'done',
        }),
    },
    pips: defineEmployeeList('pips', {
        Start: 'start',
        End: 'end',
        Status: formatEnum('status'),
        Progress: formatEnum('progress'),
        Goals: 'goals',
    }),
    auditFindings: {
        selectRows: (context) =>
            selectFrom(context, 'auditFindings').select('*').modify(selectRelated, 'assigneeName', {
                table: 'users',
                foreignKey: 'auditFindings.assigneeId',
            }),
        sortColumns: ['id'],
        columns: defineColumns({
            Audit: formatEnum('kind'),
            About: 'subject',
            Finding: 'message',
            Fixed: 'fixed',
            'Assigned to': 'assigneeName',
            Due: 'due',
        }),
    },
};

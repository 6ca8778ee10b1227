import { EXPORT_LIST_TITLES } from '@mohar/core/exports.js';
import { useState } from 'react';
import { Screen, ScrollBody } from '../../components/common/index.js';
import { ExportButton, ListExportSheet } from '../../components/files/index.js';
import { Card, Identity, Row, RowGroup, Text } from '../../components/ui/index.js';
import { COMPANY_EXPORT_PATH } from '../../services/imports.service.js';
import { useIsOffline } from '../../state/connection.js';
import { HrOnly } from './HrOnly.js';

const LIST_GROUPS = [
    {
        title: 'People',
        icon: 'users',
        tone: 'people',
        listNames: [
            'employees',
            'departments',
            'offices',
            'users',
            'documents',
            'policies',
            'policyAcks',
            'goals',
            'appraisals',
        ],
    },
    {
        title: 'Leave and attendance',
        icon: 'calendar-check',
        tone: 'leave',
        listNames: ['leaveRequests', 'leaveBalances', 'leaveTypes', 'holidays', 'attendance'],
    },
    {
        title: 'Pay',
        icon: 'rupee-sign',
        tone: 'payroll',
        listNames: [
            'salaries',
            'payrollRuns',
            'payslips',
            'payItems',
            'taxYears',
            'loans',
            'reimbursements',
            'settlements',
        ],
    },
    {
        title: 'Compliance and governance',
        icon: 'shield-alt',
        tone: 'info',
        listNames: ['filings', 'incidents', 'rcaActions', 'pips', 'auditFindings'],
    },
];

export function ExportScreen() {
    const isOffline = useIsOffline();
    const [openListName, setOpenListName] = useState(null);
    return (
        <HrOnly title="Export">
            <Screen title="Export" subtitle="Every export is logged">
                <ScrollBody isRefreshable={false}>
                    <Card>
                        <Identity
                            icon="file-archive"
                            tone="brand"
                            title="The whole company"
                            subtitle="Every record and document, in one ZIP"
                        />
                        <Text variant="caption" color="muted">
                            Harassment cases and 360° feedback are confidential, and are never
                            exported.
                        </Text>
                        <ExportButton
                            label="Export everything"
                            path={COMPANY_EXPORT_PATH}
                            disabled={isOffline}
                        />
                    </Card>
                    {LIST_GROUPS.map(({ listNames, ...heading }) => (
                        <RowGroup key={heading.title} {...heading}>
                            {listNames.map((listName) => (
                                <Row
                                    key={listName}
                                    title={EXPORT_LIST_TITLES[listName]}
                                    disabled={isOffline}
                                    onPress={() => setOpenListName(listName)}
                                />
                            ))}
                        </RowGroup>
                    ))}
                </ScrollBody>
                {openListName ? (
                    <ListExportSheet
                        listName={openListName}
                        onClose={() => setOpenListName(null)}
                    />
                ) : null}
            </Screen>
        </HrOnly>
    );
}

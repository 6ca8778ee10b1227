import { useState } from 'react';
import { Screen, useFilters } from '../../components/common/index.js';
import { ExportButton } from '../../components/files/index.js';
import { Button, ButtonRow, SearchBar } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryAuditLog, queryAuditLogExport } from '../../services/audit-log.service.js';
import { useCurrentUser } from '../../state/session.js';
import { EntryList } from './EntryList.js';
import { LogFilterSheet } from './LogFilterSheet.js';
import { VerificationSheet } from './VerificationSheet.js';

export function AuditLogScreen({ route }) {
    const canSeeWholeLog = useCurrentUser().role !== 'manager';
    const filters = useFilters(route.params);
    const [searchText, setSearchText] = useState('');
    const [openSheet, setOpenSheet] = useState(null);
    const closeSheet = () => setOpenSheet(null);
    const params = { includePunches: false, ...filters.values, q: searchText };
    const list = usePagedList(queryAuditLog(params));
    const download = queryAuditLogExport(params);
    const isFiltered = Boolean(searchText) || filters.activeCount > 0;
    const header = (
        <>
            <SearchBar
                placeholder="Search what was done"
                onSearch={setSearchText}
                onOpenFilters={() => setOpenSheet('filters')}
                filterCount={filters.activeCount}
            />
            {canSeeWholeLog ? (
                <ButtonRow>
                    <Button
                        label="Verify"
                        icon="shield-alt"
                        variant="tinted"
                        isCompact
                        onPress={() => setOpenSheet('verification')}
                    />
                    <ExportButton
                        label="Export"
                        title={isFiltered ? 'Export the filtered entries' : 'Export the audit log'}
                        variant="tinted"
                        isCompact
                        path={download.path}
                        params={download.params}
                    />
                </ButtonRow>
            ) : null}
        </>
    );
    return (
        <Screen
            title="Audit log"
            subtitle={filters.values.entityId ? 'One record’s entries' : undefined}
        >
            <EntryList list={list} header={header} isFiltered={isFiltered} />
            {openSheet === 'filters' ? (
                <LogFilterSheet
                    filters={filters}
                    canSeeWholeLog={canSeeWholeLog}
                    onClose={closeSheet}
                />
            ) : null}
            {openSheet === 'verification' ? <VerificationSheet onClose={closeSheet} /> : null}
        </Screen>
    );
}

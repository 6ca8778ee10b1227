import { getFinancialYear } from '@mohar/core/dates.js';
import { hasDraftFiles } from '@mohar/core/filings/run-files.js';
import { formatMonth, formatRupees } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { QueryView, Screen, ScrollBody } from '../../components/common/index.js';
import { ExportSheet } from '../../components/files/index.js';
import { RecordPickerSheet } from '../../components/form/index.js';
import { Notice, RowGroup } from '../../components/ui/index.js';
import { useServerData } from '../../hooks/useServerData.js';
import { getRunFilePath, queryRunFiles } from '../../services/payroll-files.service.js';
import { getPayslipPath } from '../../services/payroll.service.js';
import { getTaxComputationPath } from '../../services/tax.service.js';
import { PayslipArchiveRow } from './PayslipArchiveRow.js';
import { RunFileRow } from './RunFileRow.js';

const PROGRESS_POLL_INTERVAL_MS = 1_000;

function RunFileGroups({ runFiles }) {
    const navigation = useNavigation();
    // `{ title, path }`, or `{ title, getPath(employeeId) }` until the person is picked.
    const [download, setDownload] = useState(null);
    const { runId, month } = runFiles;
    const financialYear = getFinancialYear(month);
    const exportRunFile = (title, fileKind) =>
        setDownload({ title, path: getRunFilePath(runId, fileKind) });
    return (
        <ScrollBody>
            {hasDraftFiles(runFiles) ? (
                <Notice message="Until the run is approved, its files are marked as drafts." />
            ) : null}
            <RowGroup title="Pay and file" icon="paper-plane" tone="brand">
                <RunFileRow
                    runFiles={runFiles}
                    fileKind="bank"
                    icon="university"
                    tone="brand"
                    title="Bank file"
                    subtitle={`${formatRupees(runFiles.payable)} payable now`}
                    onPress={() => navigation.navigate('BankFile', { runId })}
                />
                <RunFileRow
                    runFiles={runFiles}
                    fileKind="filings"
                    icon="file-invoice"
                    tone="teal"
                    title="Statutory filings"
                    subtitle="ECR, ESIC, PT and TDS files"
                    onPress={() => navigation.navigate('Filings', { month })}
                />
            </RowGroup>
            <RowGroup title="For employees" icon="users" tone="people">
                <PayslipArchiveRow
                    runFiles={runFiles}
                    onExport={() => exportRunFile('All payslips', 'payslips')}
                />
                <RunFileRow
                    runFiles={runFiles}
                    fileKind="payslip"
                    icon="file-pdf"
                    tone="leave"
                    title="One payslip"
                    subtitle="Choose the person"
                    onPress={() =>
                        setDownload({
                            title: 'Payslip',
                            getPath: (id) => getPayslipPath({ runId, id }),
                        })
                    }
                />
                <RunFileRow
                    runFiles={runFiles}
                    fileKind="taxComputation"
                    icon="percent"
                    tone="payroll"
                    title="Tax computation"
                    subtitle={`One person’s tax for ${financialYear}`}
                    onPress={() =>
                        setDownload({
                            title: 'Tax computation',
                            getPath: (id) =>
                                getTaxComputationPath({ employeeId: id, financialYear }),
                        })
                    }
                />
            </RowGroup>
            <RowGroup title="For the books" icon="book" tone="info">
                <RunFileRow
                    runFiles={runFiles}
                    fileKind="register"
                    icon="file-excel"
                    tone="good"
                    title="Salary register"
                    subtitle="Every line, as an Excel sheet"
                    onPress={() => exportRunFile('Salary register', 'register')}
                />
                <RunFileRow
                    runFiles={runFiles}
                    fileKind="journal"
                    icon="balance-scale"
                    tone="info"
                    title="Tally journal"
                    subtitle="Ledger names are in Settings"
                    onPress={() => exportRunFile('Tally journal', 'journal')}
                />
            </RowGroup>
            {download?.getPath ? (
                <RecordPickerSheet
                    kind="employee"
                    filters={{ status: null }}
                    title={download.title}
                    onSelect={({ id, name }) =>
                        setDownload({
                            title: `${download.title}, ${name}`,
                            path: download.getPath(id),
                        })
                    }
                    onClose={() => setDownload(null)}
                />
            ) : null}
            {download?.path ? (
                <ExportSheet {...download} onClose={() => setDownload(null)} />
            ) : null}
        </ScrollBody>
    );
}

export function RunFilesScreen({ route }) {
    const query = useServerData(queryRunFiles(route.params.runId), {
        refetchInterval: ({ state }) =>
            state.data?.payslipArchive?.status === 'running' && PROGRESS_POLL_INTERVAL_MS,
    });
    return (
        <Screen
            title="Payroll files"
            subtitle={query.data ? formatMonth(query.data.month) : undefined}
        >
            <QueryView query={query}>
                {(runFiles) => <RunFileGroups runFiles={runFiles} />}
            </QueryView>
        </Screen>
    );
}

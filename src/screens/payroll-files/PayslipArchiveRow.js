import { formatFileSize } from '@mohar/core/files.js';
import { formatCount, formatNumber } from '@mohar/core/format.js';
import { ProgressBar, RoundButton } from '../../components/ui/index.js';
import { useServerAction } from '../../hooks/useServerData.js';
import { startPayslipArchive } from '../../services/payroll-files.service.js';
import { useCurrentUser } from '../../state/session.js';
import { RunFileRow } from './RunFileRow.js';

export function PayslipArchiveRow({ runFiles, onExport }) {
    const canStart = useCurrentUser().role === 'hr';
    const start = useServerAction(() => startPayslipArchive(runFiles.runId));
    const archive = runFiles.payslipArchive;
    const row = {
        runFiles,
        fileKind: 'payslips',
        icon: 'file-archive',
        tone: 'people',
        disabled: start.isBusy,
    };
    if (archive?.status === 'running') {
        const { doneCount, totalCount } = archive;
        return (
            <RunFileRow
                {...row}
                title="Making payslips"
                subtitle={`${formatNumber(doneCount)} of ${formatNumber(totalCount)} · you can leave this screen`}
            >
                <ProgressBar value={doneCount} total={totalCount} />
            </RunFileRow>
        );
    }
    if (archive?.status === 'ready') {
        return (
            <RunFileRow
                {...row}
                title="All payslips"
                subtitle={`Ready · ${formatCount(archive.doneCount, 'PDF')} · ${formatFileSize(archive.sizeBytes)}`}
                subtitleColor="good"
                onPress={onExport}
                action={
                    canStart ? (
                        <RoundButton
                            icon="redo"
                            label="Make the payslips again"
                            onPress={start.run}
                        />
                    ) : undefined
                }
            />
        );
    }
    if (!canStart) {
        return <RunFileRow {...row} title="All payslips" subtitle="HR hasn’t made them yet" />;
    }
    return (
        <RunFileRow
            {...row}
            title="Make all payslips"
            subtitle={
                archive
                    ? 'That didn’t finish. Tap to try again.'
                    : `${formatCount(runFiles.lineCount, 'PDF')} in one ZIP file`
            }
            subtitleColor={archive ? 'bad' : 'muted'}
            onPress={start.run}
        />
    );
}

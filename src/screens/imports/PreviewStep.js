import { formatCount } from '@mohar/core/format.js';
import { IMPORT_KINDS } from '@mohar/core/imports/kinds.js';
import { useState } from 'react';
import { OnlineButton, Screen } from '../../components/common/index.js';
import { FileSourceButtons } from '../../components/files/index.js';
import { Notice, Row, RowCard, Tabs } from '../../components/ui/index.js';
import { useServerAction } from '../../hooks/useServerData.js';
import { commitImport, recheckImport } from '../../services/imports.service.js';
import { ColumnsSheet } from './ColumnsSheet.js';
import { PreviewRows } from './PreviewRows.js';
import { PreviewSummary } from './PreviewSummary.js';

function listTabs({ errorCount, addedCount, changedCount }) {
    const rowTabs = [
        { value: 'errors', label: 'Problems', count: errorCount, isCountAlert: true },
        { value: 'added', label: 'New', count: addedCount },
        { value: 'changed', label: 'Changed', count: changedCount },
    ];
    return [{ value: 'summary', label: 'Summary' }, ...rowTabs.filter(({ count }) => count > 0)];
}

function ColumnsCard({ columns, onPress }) {
    const usedColumns = columns.filter(({ heading, sample }) => heading || sample);
    const matchedCount = usedColumns.filter(({ field }) => field).length;
    return (
        <RowCard>
            <Row
                icon="columns"
                tone="brand"
                title="Match columns"
                subtitle={`${matchedCount} of ${usedColumns.length} matched`}
                onPress={onPress}
            />
        </RowCard>
    );
}

/** `onChange` receives the import after each recheck, and after its commit, or null if it has expired. */
export function PreviewStep({ preview, onChange, onReplaceFile }) {
    const { kind, errorCount, addedCount, changedCount } = preview;
    const [tab, setTab] = useState(errorCount > 0 ? 'errors' : 'summary');
    const [isMatching, setIsMatching] = useState(false);
    const recheck = useServerAction(
        (mapping) => recheckImport(preview, mapping).catch(handleFailure),
        {
            onSuccess: onChange,
        },
    );
    const commit = useServerAction(() => commitImport(preview).catch(handleFailure), {
        onSuccess: onChange,
    });

    function handleFailure(error) {
        if (error.status === 404) {
            onChange(null);
            throw new Error('This preview has expired. Choose the file again.', { cause: error });
        }
        if (error.code === 'preview_outdated') {
            recheck.run();
        }
        throw error;
    }

    const { title, noun } = IMPORT_KINDS[kind];
    const tabs = listTabs(preview);
    const columnsCard = (
        <ColumnsCard columns={preview.columns} onPress={() => setIsMatching(true)} />
    );
    const problemsHeader = (
        <>
            <Notice
                tone="bad"
                title={`${formatCount(errorCount, 'problem stops', 'problems stop')} this import`}
                message="Fix the sheet and choose it again, or change how its columns are matched."
            />
            {columnsCard}
        </>
    );
    const footer =
        errorCount === 0 && addedCount + changedCount > 0 ? (
            <OnlineButton
                label={`Import ${formatCount(addedCount + changedCount, ...noun)}`}
                icon="file-import"
                isBusy={commit.isBusy || recheck.isBusy}
                onPress={() => commit.run()}
            />
        ) : (
            <FileSourceButtons kind="spreadsheet" isPrimary onFile={onReplaceFile} />
        );

    return (
        <Screen
            title="Review import"
            subtitle={title}
            toolbar={tabs.length > 1 ? <Tabs tabs={tabs} value={tab} onChange={setTab} /> : null}
            footer={footer}
        >
            {tab === 'summary' ? (
                <PreviewSummary preview={preview} columnsCard={columnsCard} />
            ) : (
                <PreviewRows
                    key={tab}
                    preview={preview}
                    listName={tab}
                    totalCount={tabs.find(({ value }) => value === tab).count}
                    header={tab === 'errors' ? problemsHeader : null}
                />
            )}
            {isMatching ? (
                <ColumnsSheet
                    preview={preview}
                    recheck={recheck}
                    onClose={() => setIsMatching(false)}
                />
            ) : null}
        </Screen>
    );
}

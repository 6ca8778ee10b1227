import { formatCount, formatNumber } from '@mohar/core/format.js';
import { IMPORT_KINDS, MAX_IMPORT_BYTES } from '@mohar/core/imports/kinds.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Screen, ScrollBody } from '../../components/common/index.js';
import { useUpload } from '../../components/files/index.js';
import { Button, Row, RowGroup, StatusMessage } from '../../components/ui/index.js';
import { discardImport, IMPORTS_PATH, recheckImport } from '../../services/imports.service.js';
import { FileStep } from './FileStep.js';
import { HrOnly } from './HrOnly.js';
import { KIND_GUIDES } from './kind-guides.js';
import { PreviewStep } from './PreviewStep.js';

function KindStep() {
    const navigation = useNavigation();
    const renderRows = (isRoutine) =>
        Object.entries(KIND_GUIDES)
            .filter(([, guide]) => Boolean(guide.isRoutine) === isRoutine)
            .map(([kind, { icon, tone, subtitle }]) => (
                <Row
                    key={kind}
                    icon={icon}
                    tone={tone}
                    title={IMPORT_KINDS[kind].title}
                    subtitle={subtitle}
                    onPress={() => navigation.push('Import', { kind })}
                />
            ));
    return (
        <Screen title="Import" subtitle="From Excel or CSV">
            <ScrollBody isRefreshable={false}>
                <RowGroup
                    title="Moving in"
                    icon="truck-moving"
                    tone="teal"
                    aside="Start with employees"
                >
                    {renderRows(false)}
                </RowGroup>
                <RowGroup title="Through the year" icon="sync-alt" tone="payroll">
                    {renderRows(true)}
                </RowGroup>
            </ScrollBody>
        </Screen>
    );
}

function DoneStep({ result }) {
    const navigation = useNavigation();
    const { kind, addedCount, changedCount, unchangedCount } = result;
    const { title, noun } = IMPORT_KINDS[kind];
    return (
        <Screen
            title="Import"
            subtitle={title}
            footer={<Button label="Done" onPress={() => navigation.goBack()} />}
        >
            <ScrollBody isRefreshable={false}>
                <StatusMessage
                    icon="check"
                    tone="good"
                    title={`Imported ${formatCount(addedCount + changedCount, ...noun)}`}
                    message={`${formatNumber(addedCount)} added, ${formatNumber(changedCount)} changed and ${formatNumber(unchangedCount)} already up to date. The uploaded file has been deleted.`}
                />
            </ScrollBody>
        </Screen>
    );
}

// A failure is ignored, because the server deletes an abandoned preview by itself.
function discardPreview(record) {
    if (record?.status === 'preview') {
        discardImport(record).catch(() => {});
    }
}

/** Returns `preview` with the mapping of `previousColumns`, if both have the same headings. */
async function restoreMapping(preview, previousColumns) {
    const hasSameValues = (key) =>
        preview.columns.length === previousColumns.length &&
        preview.columns.every((column, index) => column[key] === previousColumns[index][key]);
    if (!hasSameValues('heading') || hasSameValues('field')) {
        return preview;
    }
    const mapping = previousColumns.map(({ field }) => field);
    return recheckImport(preview, mapping);
}

function ImportSteps({ kind }) {
    const navigation = useNavigation();
    const [record, setRecord] = useState(null);
    const previousColumns = useRef([]);
    const upload = useUpload({
        path: IMPORTS_PATH,
        fields: { kind },
        maxBytes: MAX_IMPORT_BYTES,
        onUploaded: (preview) => restoreMapping(preview, previousColumns.current).then(setRecord),
    });

    useEffect(
        () => navigation.addListener('beforeRemove', () => discardPreview(record)),
        [navigation, record],
    );

    function replaceFile(file) {
        previousColumns.current = record.columns;
        discardPreview(record);
        setRecord(null);
        upload.startUpload(file);
    }

    if (!record) {
        return <FileStep kind={kind} upload={upload} />;
    }
    if (record.status === 'committed') {
        return <DoneStep result={record} />;
    }
    return (
        <PreviewStep
            key={record.version}
            preview={record}
            onChange={setRecord}
            onReplaceFile={replaceFile}
        />
    );
}

export function ImportScreen({ route }) {
    const kind = route.params?.kind;
    return (
        <HrOnly title="Import">
            {kind ? <ImportSteps key={kind} kind={kind} /> : <KindStep />}
        </HrOnly>
    );
}

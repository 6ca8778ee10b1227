import { formatFileSize } from '@mohar/core/files.js';
import { formatCount } from '@mohar/core/format.js';
import { IMPORT_KINDS, MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@mohar/core/imports/kinds.js';
import { useState } from 'react';
import { Screen, ScrollBody } from '../../components/common/index.js';
import {
    FileSourceButtons,
    SpreadsheetExportSheet,
    UploadStatus,
} from '../../components/files/index.js';
import {
    Badge,
    Card,
    Checklist,
    Divider,
    Identity,
    Inline,
    Row,
    RowCard,
    Stack,
    Text,
} from '../../components/ui/index.js';
import { getTemplatePath } from '../../services/imports.service.js';
import { useIsOffline } from '../../state/connection.js';
import { CtcQuestion, useIsCtcQuestionOpen } from '../employees/CtcQuestion.js';
import { KIND_GUIDES } from './kind-guides.js';

const KINDS_WITH_SALARIES = ['employees', 'salaries'];
const REVIEW_RULE = 'Nothing is saved until you have reviewed it.';

export function FileStep({ kind, upload }) {
    const [isTemplateOpen, setIsTemplateOpen] = useState(false);
    const isOffline = useIsOffline();
    const needsCtcAnswer = useIsCtcQuestionOpen() && KINDS_WITH_SALARIES.includes(kind);
    const { title, maxRowCount = MAX_IMPORT_ROW_COUNT } = IMPORT_KINDS[kind];
    const { icon, tone, columns, rules } = KIND_GUIDES[kind];
    const fileControls = (
        <Stack>
            <UploadStatus upload={upload} />
            <FileSourceButtons
                kind="spreadsheet"
                isPrimary
                disabled={isOffline || upload.isUploading}
                onFile={upload.startUpload}
            />
        </Stack>
    );

    return (
        <Screen
            title="Import"
            subtitle={title}
            footer={needsCtcAnswer ? <CtcQuestion /> : fileControls}
        >
            <ScrollBody isRefreshable={false}>
                <Card>
                    <Identity
                        icon={icon}
                        tone={tone}
                        title="Use the sheet you already have"
                        subtitle="Your own headings work, in any order"
                    />
                    <Divider />
                    <Text variant="label">Columns it needs</Text>
                    <Inline wrap gap={6}>
                        {columns.map((column) => (
                            <Badge key={column} label={column} />
                        ))}
                    </Inline>
                    <Divider />
                    <Checklist items={[...rules, REVIEW_RULE].map((text) => ({ text }))} />
                </Card>
                <RowCard>
                    <Row
                        icon="file-excel"
                        tone="good"
                        title="Get the template"
                        subtitle="An empty sheet with every column"
                        disabled={isOffline}
                        onPress={() => setIsTemplateOpen(true)}
                    />
                </RowCard>
                <Text variant="caption" color="muted" align="center">
                    {`Excel or CSV, up to ${formatFileSize(MAX_IMPORT_BYTES)} and ${formatCount(maxRowCount, 'row')}`}
                </Text>
            </ScrollBody>
            {isTemplateOpen ? (
                <SpreadsheetExportSheet
                    title="Template"
                    subtitle={title}
                    path={getTemplatePath(kind)}
                    onClose={() => setIsTemplateOpen(false)}
                />
            ) : null}
        </Screen>
    );
}

import { formatNumber } from '@mohar/core/format.js';
import { PagedList } from '../../components/common/index.js';
import { Row, Stack, Text } from '../../components/ui/index.js';
import { KIND_GUIDES } from './kind-guides.js';

function ProblemRow({ row, column, columnLetter, message }) {
    const columnName =
        columnLetter && (column ? `${column} (${columnLetter})` : `Column ${columnLetter}`);
    return (
        <Row
            icon="exclamation-triangle"
            tone="bad"
            title={[`Row ${row}`, columnName].filter(Boolean).join(' · ')}
            subtitle={message}
        />
    );
}

function RecordRow({ kind, record: { title, description, changes } }) {
    const { icon, tone } = KIND_GUIDES[kind];
    return (
        <Row
            {...(kind === 'holidays' ? { icon, tone } : { personName: title })}
            title={title}
            subtitle={description}
        >
            {changes.length > 0 ? (
                <Stack gap={4}>
                    {changes.map(({ label, before, after }) => (
                        <Text key={label} color="muted">
                            {`${label}: ${before ?? 'Not given'} → `}
                            <Text>{after}</Text>
                        </Text>
                    ))}
                </Stack>
            ) : null}
        </Row>
    );
}

/** Lists the preview's `errors`, `added` or `changed`, of which the server sends only the first. */
export function PreviewRows({ preview, listName, totalCount, header }) {
    const items = preview[listName].map((item, index) => ({ ...item, id: index }));
    const overflowNote = (
        <Text variant="caption" color="muted" align="center">
            {`The first ${formatNumber(items.length)} of ${formatNumber(totalCount)} are listed.`}
        </Text>
    );
    return (
        <PagedList
            list={{ data: preview, items }}
            header={header}
            footer={totalCount > items.length ? overflowNote : null}
            renderRow={(item) =>
                listName === 'errors' ? (
                    <ProblemRow {...item} />
                ) : (
                    <RecordRow kind={preview.kind} record={item} />
                )
            }
        />
    );
}

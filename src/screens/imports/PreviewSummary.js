import { formatCount, formatNumber } from '@mohar/core/format.js';
import { ScrollBody } from '../../components/common/index.js';
import {
    Card,
    Checklist,
    Identity,
    Inline,
    LegendItem,
    Notice,
    SegmentBar,
} from '../../components/ui/index.js';

export function PreviewSummary({ preview, columnsCard }) {
    const { fileName, rowCount, errorCount, notes } = preview;
    const { addedCount, changedCount, unchangedCount, skippedCount } = preview;
    const segments = [
        { label: 'to add', value: addedCount, tone: 'good' },
        { label: 'to change', value: changedCount, tone: 'waiting' },
        { label: 'up to date', value: unchangedCount, tone: 'neutral' },
        { label: 'left out', value: skippedCount, tone: 'info' },
        {
            label: 'to fix',
            value: rowCount - addedCount - changedCount - unchangedCount - skippedCount,
            tone: 'bad',
        },
    ].filter(({ value }) => value > 0);
    return (
        <ScrollBody isRefreshable={false}>
            {unchangedCount > 0 && errorCount + addedCount + changedCount === 0 ? (
                <Notice tone="good" message="Mohar already has everything in this file." />
            ) : null}
            <Card>
                <Identity
                    icon="file-excel"
                    tone="good"
                    title={fileName}
                    subtitle={`${formatCount(rowCount, 'row')} · nothing is saved yet`}
                />
                <SegmentBar segments={segments} total={rowCount} />
                <Inline wrap gap={12}>
                    {segments.map(({ label, value, tone }) => (
                        <LegendItem
                            key={label}
                            tone={tone}
                            label={`${formatNumber(value)} ${label}`}
                        />
                    ))}
                </Inline>
            </Card>
            {columnsCard}
            {notes.length > 0 ? (
                <Card title="Check before you import">
                    <Checklist
                        items={notes.map((text) => ({ text, icon: 'info-circle', tone: 'info' }))}
                    />
                </Card>
            ) : null}
        </ScrollBody>
    );
}

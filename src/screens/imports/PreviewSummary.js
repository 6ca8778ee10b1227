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
    const { fileName, rowCount, addedCount, changedCount, unchangedCount, errorCount, notes } =
        preview;
    const segments = [
        { label: 'to add', value: addedCount, tone: 'good' },
        { label: 'to change', value: changedCount, tone: 'waiting' },
        { label: 'up to date', value: unchangedCount, tone: 'neutral' },
        {
            label: 'to fix',
            value: rowCount - addedCount - changedCount - unchangedCount,
            tone: 'bad',
        },
    ].filter(({ value }) => value > 0);
    return (
        <ScrollBody isRefreshable={false}>
            {errorCount === 0 && unchangedCount === rowCount ? (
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

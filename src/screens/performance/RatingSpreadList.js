import { sumBy } from '@mohar/core/collections.js';
import { formatCount, formatNumber } from '@mohar/core/format.js';
import { toPercentage } from '@mohar/core/percentages.js';
import { RATING_LABELS, RATINGS } from '@mohar/core/performance.js';
import { useState } from 'react';
import { PagedList } from '../../components/common/index.js';
import {
    Card,
    ColumnChart,
    Inline,
    LegendItem,
    Row,
    RowValue,
    SegmentBar,
    Text,
} from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryRatingSpreads } from '../../services/performance.service.js';
import { RATING_TONES } from './labels.js';

function summarizeSpread({ countsByRating }) {
    const counts = RATINGS.map((rating) => ({ rating, count: countsByRating[rating] ?? 0 }));
    const total = sumBy(counts, ({ count }) => count);
    const average = (sumBy(counts, ({ rating, count }) => rating * count) / total).toFixed(1);
    return { counts, total, average };
}

function CompanySpreadCard({ spread }) {
    const [selectedRating, setSelectedRating] = useState(3);
    const { counts, total, average } = summarizeSpread(spread);
    const selectedPct = toPercentage(spread.countsByRating[selectedRating] ?? 0, total);
    return (
        <Card title="Whole company" aside={`Average ${average}`}>
            <ColumnChart
                label="Final appraisals by rating"
                columns={counts.map(({ rating, count }) => ({
                    key: rating,
                    label: `${rating} of 5`,
                    value: count,
                    topLabel: formatNumber(count),
                    description: `${RATING_LABELS[rating]}: ${count}`,
                }))}
                selectedKey={selectedRating}
                onSelect={setSelectedRating}
            />
            <Text variant="caption" color="muted" align="center">
                {`${RATING_LABELS[selectedRating]}: ${selectedPct}% of ${formatCount(total, 'final appraisal')}`}
            </Text>
        </Card>
    );
}

function DepartmentSpreadRow({ department }) {
    const { counts, total, average } = summarizeSpread(department);
    const givenCounts = counts.filter(({ count }) => count > 0);
    return (
        <Row
            title={department.name}
            subtitle={formatCount(total, 'final appraisal')}
            trailing={<RowValue value={average} note="average" />}
        >
            <SegmentBar
                height={10}
                total={total}
                segments={givenCounts.map(({ rating, count }) => ({
                    value: count,
                    tone: RATING_TONES[rating],
                }))}
            />
            <Inline wrap gap={10}>
                {givenCounts.map(({ rating, count }) => (
                    <LegendItem
                        key={rating}
                        tone={RATING_TONES[rating]}
                        label={`${formatNumber(count)} rated ${rating}`}
                    />
                ))}
            </Inline>
        </Row>
    );
}

export function RatingSpreadList({ cycleId }) {
    const list = usePagedList(queryRatingSpreads(cycleId));
    return (
        <PagedList
            list={list}
            header={list.items.length > 0 ? <CompanySpreadCard spread={list.data} /> : null}
            getSection={() => ({ title: 'By department' })}
            empty={{
                icon: 'chart-bar',
                tone: 'brand',
                title: 'No final ratings yet',
                message: 'The spread appears as appraisals are finalised.',
            }}
            renderRow={(department) => <DepartmentSpreadRow department={department} />}
        />
    );
}

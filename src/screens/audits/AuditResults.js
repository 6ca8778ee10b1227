import { toCompanyDate } from '@mohar/core/dates.js';
import { formatCount, formatInstant, formatNumber, formatShortDate } from '@mohar/core/format.js';
import { useState } from 'react';
import { LinkRow } from '../../components/common/index.js';
import {
    Card,
    Checklist,
    ColumnChart,
    Inline,
    ProgressRing,
    RowCard,
    RowValue,
    Stack,
    Text,
} from '../../components/ui/index.js';
import { SPACE } from '../../theme/index.js';

function describeChange({ newCount, fixedCount }) {
    const parts = [
        newCount > 0 && `${formatNumber(newCount)} new`,
        fixedCount > 0 && `${formatNumber(fixedCount)} fixed`,
    ];
    return parts.filter(Boolean).join(' · ') || 'No change';
}

function SummaryCard({ audit: { rules, openCount, runAt, runByName } }) {
    const passedCount = rules.filter((rule) => rule.openCount === 0).length;
    return (
        <Card>
            <Inline gap={SPACE.page}>
                <ProgressRing value={passedCount} total={rules.length} tone="good" size={76}>
                    <Text variant="group" allowFontScaling={false}>
                        {passedCount}/{rules.length}
                    </Text>
                </ProgressRing>
                <Stack fill gap={2}>
                    <Text variant="header">
                        {openCount > 0 ? formatCount(openCount, 'open finding') : 'No findings'}
                    </Text>
                    <Text>
                        {passedCount} of {rules.length} checks pass
                    </Text>
                    <Text variant="caption" color="muted">
                        {formatInstant(runAt)} · {runByName}
                    </Text>
                </Stack>
            </Inline>
        </Card>
    );
}

function TrendCard({ audits }) {
    const [selectedId, setSelectedId] = useState(null);
    const selected = audits.find(({ id }) => id === selectedId) ?? audits[0];
    const columns = audits.map(({ id, runAt, openCount }) => ({
        key: id,
        value: openCount,
        label: formatShortDate(toCompanyDate(runAt)),
        topLabel: formatNumber(openCount),
        description: `${formatInstant(runAt)}: ${formatCount(openCount, 'open finding')}`,
    }));
    return (
        <Card title="Trend" aside={describeChange(selected)}>
            <ColumnChart
                label="Open findings by run"
                columns={columns.reverse()}
                selectedKey={selected.id}
                onSelect={setSelectedId}
            />
        </Card>
    );
}

function toRuleLink(rule) {
    const { ruleId, title, openCount } = rule;
    return {
        icon: openCount > 0 ? 'exclamation' : 'check',
        tone: openCount > 0 ? 'waiting' : 'good',
        title,
        subtitle: describeChange(rule),
        trailing: <RowValue value={formatNumber(openCount)} />,
        screen: 'AuditFindings',
        params: { ruleId, title, tab: openCount > 0 ? 'open' : 'fixed' },
    };
}

/** `audits` are the latest runs of one kind, newest first. */
export function AuditResults({ audits }) {
    const [latest] = audits;
    const hasFindings = (rule) => rule.openCount + rule.fixedCount > 0;
    const rulesWithFindings = latest.rules
        .filter(hasFindings)
        .sort((first, second) => second.openCount - first.openCount);
    const passedRules = latest.rules.filter((rule) => !hasFindings(rule));
    return (
        <>
            <SummaryCard audit={latest} />
            {audits.length > 1 ? <TrendCard audits={audits} /> : null}
            {rulesWithFindings.length > 0 ? (
                <RowCard title="Findings" aside="Change since the last audit">
                    {rulesWithFindings.map((rule) => (
                        <LinkRow key={rule.ruleId} link={toRuleLink(rule)} />
                    ))}
                </RowCard>
            ) : null}
            {passedRules.length > 0 ? (
                <Card title="Checked, and not found" gap={10}>
                    <Checklist items={passedRules.map(({ title }) => ({ text: title }))} />
                </Card>
            ) : null}
        </>
    );
}

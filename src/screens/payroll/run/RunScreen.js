import { formatMonthName } from '@mohar/core/format.js';
import { useState } from 'react';
import { QueryView, Screen } from '../../../components/common/index.js';
import { Tabs } from '../../../components/ui/index.js';
import { describeRunSize } from '../run-labels.js';
import { RunBatch } from './RunBatch.js';
import { RunFooter } from './RunFooter.js';
import { RunHistory } from './RunHistory.js';
import { RunLines } from './RunLines.js';
import { RunMenu } from './RunMenu.js';
import { RunOverview, UncomputedRun } from './RunOverview.js';
import { useRun } from './useRun.js';

const TABS = [
    { value: 'overview', label: 'Overview', Body: RunOverview },
    { value: 'lines', label: 'Lines', Body: RunLines, isCountAlert: true },
    { value: 'batch', label: 'Batch', Body: RunBatch },
    { value: 'history', label: 'History', Body: RunHistory },
];

export function RunScreen({ navigation, route }) {
    const { id, tab = 'overview' } = route.params;
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const query = useRun(id);
    const run = query.data;
    if (!run) {
        return (
            <Screen title="Payroll">
                <QueryView query={query} />
            </Screen>
        );
    }
    const hasLines = run.status !== 'draft' && !run.progress;
    const { Body } = TABS.find(({ value }) => value === tab);
    const tabs = (
        <Tabs
            tabs={TABS.map((item) => ({
                ...item,
                count: item.isCountAlert ? run.counts.blocked : 0,
            }))}
            value={tab}
            onChange={(value) => navigation.setParams({ tab: value })}
        />
    );
    return (
        <Screen
            title={`${formatMonthName(run.month)} payroll`}
            subtitle={describeRunSize(run)}
            action={{ icon: 'ellipsis-h', label: 'More', onPress: () => setIsMenuOpen(true) }}
            toolbar={hasLines ? tabs : null}
            footer={run.progress || (hasLines && tab === 'lines') ? null : <RunFooter run={run} />}
        >
            {hasLines ? <Body run={run} /> : <UncomputedRun run={run} />}
            <RunMenu run={run} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
        </Screen>
    );
}

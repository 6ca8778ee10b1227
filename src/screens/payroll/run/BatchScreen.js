import { formatInstant, formatMonthName } from '@mohar/core/format.js';
import { QueryView, Screen } from '../../../components/common/index.js';
import { describeRunSize } from '../run-labels.js';
import { RunBatch } from './RunBatch.js';
import { RunFooter } from './RunFooter.js';
import { useRun } from './useRun.js';

function describeSubmission(run) {
    const { submitted } = run;
    return submitted
        ? `From ${submitted.actorName} · ${formatInstant(submitted.at)}`
        : describeRunSize(run);
}

export function BatchScreen({ navigation, route }) {
    const { id } = route.params;
    const query = useRun(id);
    const run = query.data;
    return (
        <Screen
            title={run ? `${formatMonthName(run.month)} batch` : 'Batch'}
            subtitle={run ? describeSubmission(run) : undefined}
            action={{
                icon: 'list-ul',
                label: 'All lines',
                onPress: () => navigation.navigate('PayrollRun', { id, tab: 'lines' }),
            }}
            footer={run ? <RunFooter run={run} /> : null}
        >
            <QueryView query={query}>{() => <RunBatch run={run} hasBridge />}</QueryView>
        </Screen>
    );
}

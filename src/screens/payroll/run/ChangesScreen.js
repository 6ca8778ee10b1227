import { formatMonthName, formatSignedRupees } from '@mohar/core/format.js';
import { PagedList, Screen } from '../../../components/common/index.js';
import { ChipBar } from '../../../components/ui/index.js';
import { usePagedList } from '../../../hooks/useServerData.js';
import { queryLines } from '../../../services/payroll.service.js';
import { LineRow } from './LineRow.js';
import { useRun } from './useRun.js';

function describeMonths({ previous, month }) {
    return `${formatMonthName(previous.month)} to ${formatMonthName(month)}`;
}

/** The people behind each cause in a run's bridge. */
export function ChangesScreen({ navigation, route }) {
    const { id, cause = null } = route.params;
    const run = useRun(id).data;
    const list = usePagedList(queryLines(id, cause ? { cause } : { flag: 'changed' }));
    const bridge = run?.bridge ?? [];
    const selectedStep = bridge.find((step) => step.cause === cause);
    const options = [
        { value: null, label: 'All' },
        ...bridge.map((step) => ({ value: step.cause, label: step.label, count: step.count })),
    ];
    const section = selectedStep
        ? { title: selectedStep.label, aside: `${formatSignedRupees(selectedStep.amount)} in all` }
        : { title: 'Changed lines', aside: 'Net pay, and its change' };
    return (
        <Screen title="What changed" subtitle={run?.previous ? describeMonths(run) : undefined}>
            <PagedList
                list={list}
                header={
                    <ChipBar
                        options={options}
                        value={cause}
                        onChange={(value) => navigation.setParams({ cause: value })}
                    />
                }
                getSection={() => section}
                empty={{
                    icon: 'equals',
                    title: 'No line has changed',
                    message: 'People who have left are under Leavers.',
                }}
                renderRow={(line) => <LineRow line={line} />}
            />
        </Screen>
    );
}

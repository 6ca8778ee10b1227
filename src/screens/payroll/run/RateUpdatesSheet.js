import { QueryStatus } from '../../../components/common/index.js';
import { Sheet } from '../../../components/ui/index.js';
import { useServerAction, useServerData } from '../../../hooks/useServerData.js';
import { computeRun } from '../../../services/payroll.service.js';
import { queryRateUpdates } from '../../../services/rates.service.js';
import { RateUpdateCard } from '../../rates/RateUpdateCard.js';

/** Decides the updates that block `run`, and computes it again when one is applied. */
export function RateUpdatesSheet({ run, onClose }) {
    const query = useServerData(queryRateUpdates());
    const recompute = useServerAction(() => computeRun(run.id));
    const blockingKeys = run.runBlockers.flatMap((blocker) => blocker.keys ?? []);
    const updates = query.data?.items.filter(({ key }) => blockingKeys.includes(key));

    function finishDecision({ status }) {
        if (status === 'applied') {
            recompute.run();
        }
        if (updates.length === 1) {
            onClose();
        }
    }

    return (
        <Sheet
            title="The law has changed"
            subtitle="You can change a decision later, in Settings."
            onClose={onClose}
        >
            {updates ? (
                updates.map((update) => (
                    <RateUpdateCard key={update.key} update={update} onDecided={finishDecision} />
                ))
            ) : (
                <QueryStatus query={query} />
            )}
        </Sheet>
    );
}

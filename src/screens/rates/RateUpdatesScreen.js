import { PagedList, Screen } from '../../components/common/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryRateUpdates } from '../../services/rates.service.js';
import { RateUpdateCard } from './RateUpdateCard.js';

export function RateUpdatesScreen() {
    const list = usePagedList(queryRateUpdates());
    return (
        <Screen title="Rate updates" subtitle="Pay changes only when HR applies one">
            <PagedList
                list={list}
                layout="cards"
                empty={null}
                renderRow={(update) => <RateUpdateCard update={update} />}
            />
        </Screen>
    );
}

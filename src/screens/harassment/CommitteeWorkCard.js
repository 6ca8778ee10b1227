import { LinkRow } from '../../components/common/index.js';
import { RowCard } from '../../components/ui/index.js';
import { useServerData } from '../../hooks/useServerData.js';
import { queryCases } from '../../services/harassment.service.js';

// The wording is neutral because Home is often in other people's sight.
const LINK = {
    icon: 'user-shield',
    tone: 'waiting',
    title: 'Committee work is waiting',
    subtitle: 'Open it in private',
    screen: 'HarassmentCases',
};

/** Tells a member of a new complaint. It has its own query because GET /home is stored offline. */
export function CommitteeWorkCard({ user }) {
    const { data } = useServerData(queryCases({ status: 'received', limit: 1 }), {
        enabled: user.isCommitteeMember,
    });
    if (!data?.items.length) {
        return null;
    }
    return (
        <RowCard>
            <LinkRow link={LINK} />
        </RowCard>
    );
}

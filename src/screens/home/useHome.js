import { useAreas } from '../../hooks/useAreas.js';
import { usePollingOptions, useServerData } from '../../hooks/useServerData.js';
import { queryHome } from '../../services/home.service.js';
import { useCurrentUser } from '../../state/session.js';

/** Loads Home's summary, and collects the links that each area derives from it. */
export function useHome() {
    const areas = useAreas();
    const user = useCurrentUser();
    const query = useServerData(queryHome(), usePollingOptions());

    function collectLinks(getterName) {
        if (!query.data) {
            return [];
        }
        return areas
            .flatMap((area) => area[getterName]?.({ home: query.data, user }))
            .filter(Boolean);
    }

    return {
        query,
        links: collectLinks('getHomeLinks'),
        waitingLinks: collectLinks('getWaitingLinks'),
    };
}

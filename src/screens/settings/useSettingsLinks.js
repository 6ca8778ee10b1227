import { useAreas } from '../../hooks/useAreas.js';
import { useCurrentUser } from '../../state/session.js';

export function useSettingsLinks() {
    const user = useCurrentUser();
    return useAreas()
        .flatMap((area) => area.getSettingsLinks?.({ user }))
        .filter(Boolean);
}

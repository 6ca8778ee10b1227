import { useNavigation } from '@react-navigation/native';
import { useServerData } from '../../hooks/useServerData.js';
import { queryUsers } from '../../services/users.service.js';
import { Notice } from '../ui/index.js';

/** Tells HR who can approve an amount above the threshold, or that nobody can yet. */
export function LeaderWaitNotice() {
    const navigation = useNavigation();
    const leaders = useServerData(queryUsers({ roles: 'leader', status: 'active' })).data?.items;
    if (leaders?.length === 0) {
        return (
            <Notice
                tone="waiting"
                message="This is above the approval threshold, and the company has no active leader."
                action={{ label: 'Add one', onPress: () => navigation.navigate('Users') }}
            />
        );
    }
    const approver = leaders?.length === 1 ? leaders[0].name : 'a leader';
    return (
        <Notice
            tone="neutral"
            icon="user-clock"
            message={`Above the threshold, so it waits for ${approver}.`}
        />
    );
}

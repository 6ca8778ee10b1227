import { ROLE_LABELS } from '@mohar/core/roles.js';
import { useState } from 'react';
import { PagedList, Screen } from '../../components/common/index.js';
import { Badge, Row, SearchBar } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryUsers } from '../../services/users.service.js';
import { useCurrentUser } from '../../state/session.js';

function UserBadge({ user }) {
    if (user.status === 'suspended') {
        return <Badge label="Suspended" icon="ban" tone="bad" />;
    }
    return user.lastSignedInAt ? null : <Badge label="Invited" icon="envelope" tone="waiting" />;
}

function describeRole({ role, departmentName }) {
    return role === 'manager' ? `${ROLE_LABELS.manager} · ${departmentName}` : ROLE_LABELS[role];
}

export function UsersScreen({ navigation }) {
    const currentUser = useCurrentUser();
    const canEdit = currentUser.role === 'hr';
    const [searchText, setSearchText] = useState('');
    const list = usePagedList(queryUsers({ q: searchText }));
    const openForm = (id) => navigation.navigate('UserForm', { id });
    return (
        <Screen
            title="Users and roles"
            addAction={canEdit ? { label: 'Invite someone', onPress: openForm } : undefined}
        >
            <PagedList
                list={list}
                isFiltered
                header={
                    <SearchBar placeholder="Search by name or e-mail" onSearch={setSearchText} />
                }
                renderRow={(user) => (
                    <Row
                        personName={user.name}
                        title={user.id === currentUser.id ? `${user.name} (you)` : user.name}
                        subtitle={describeRole(user)}
                        trailing={<UserBadge user={user} />}
                        onPress={canEdit ? () => openForm(user.id) : undefined}
                    />
                )}
            />
        </Screen>
    );
}

import { PagedList, Screen } from '../../components/common/index.js';
import { Row } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryDepartments } from '../../services/company.service.js';
import { useCurrentUser } from '../../state/session.js';

export function DepartmentsScreen({ navigation }) {
    const canEdit = useCurrentUser().role === 'hr';
    const list = usePagedList(queryDepartments());
    const openForm = (id) => navigation.navigate('DepartmentForm', { id });
    const addAction = canEdit ? { label: 'Add a department', onPress: openForm } : undefined;
    return (
        <Screen title="Departments" addAction={list.items.length > 0 ? addAction : undefined}>
            <PagedList
                list={list}
                empty={{
                    icon: 'sitemap',
                    tone: 'brand',
                    title: 'No departments yet',
                    message: 'Each manager sees only their own department.',
                    action: addAction,
                }}
                renderRow={(department) => (
                    <Row
                        icon="sitemap"
                        title={department.name}
                        subtitle={
                            department.headName ? `Head: ${department.headName}` : 'No head yet'
                        }
                        onPress={canEdit ? () => openForm(department.id) : undefined}
                    />
                )}
            />
        </Screen>
    );
}

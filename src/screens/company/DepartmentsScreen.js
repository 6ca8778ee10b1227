import { formatCount } from '@mohar/core/format.js';
import { PagedList, Screen } from '../../components/common/index.js';
import { RoundButton, Row } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryDepartments } from '../../services/company.service.js';
import { useCurrentUser } from '../../state/session.js';

function describeDepartment({ activeCount, headName }) {
    const head = headName ? `head: ${headName}` : 'no head yet';
    return `${formatCount(activeCount, 'person', 'people')} · ${head}`;
}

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
                    tone: 'cyan',
                    title: 'No departments yet',
                    message: 'Each manager sees only their own department.',
                    action: addAction,
                }}
                renderRow={(department) => (
                    <Row
                        icon="sitemap"
                        tone="cyan"
                        title={department.name}
                        subtitle={describeDepartment(department)}
                        onPress={() =>
                            navigation.navigate('Employees', { departmentId: department.id })
                        }
                        action={
                            canEdit ? (
                                <RoundButton
                                    icon="pen"
                                    label={`Edit ${department.name}`}
                                    onPress={() => openForm(department.id)}
                                />
                            ) : null
                        }
                    />
                )}
            />
        </Screen>
    );
}

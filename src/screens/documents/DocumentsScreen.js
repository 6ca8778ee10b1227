import { getDatedStatus } from '@mohar/core/employees.js';
import { formatCount } from '@mohar/core/format.js';
import { useState } from 'react';
import { PagedList, Screen } from '../../components/common/index.js';
import { Badge, Row, RowCard, SearchBar } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { useToday } from '../../hooks/useToday.js';
import { queryFolders } from '../../services/documents.service.js';
import { FolderScreen } from './FolderScreen.js';
import { describeRenewals } from './labels.js';

const EMPLOYEE_SECTION = { title: 'Employee folders', icon: 'users', tone: 'people' };

function describeFileCount(count) {
    return count > 0 ? formatCount(count, 'file') : 'No files';
}

function EmployeeFolderRow({ folder, onPress }) {
    const { name, code, documentCount, renewalCount } = folder;
    const hasLeft = getDatedStatus(folder, useToday()) === 'left';
    const facts = [code, hasLeft && 'Exited', describeFileCount(documentCount)];
    return (
        <Row
            personName={name}
            title={name}
            subtitle={facts.filter(Boolean).join(' · ')}
            trailing={
                renewalCount > 0 ? (
                    <Badge
                        label={`${renewalCount} to renew`}
                        icon="hourglass-half"
                        tone="waiting"
                    />
                ) : null
            }
            onPress={onPress}
        />
    );
}

function FolderListScreen({ navigation }) {
    const [searchText, setSearchText] = useState('');
    const list = usePagedList(queryFolders({ q: searchText }));
    const openFolder = (employeeId) => navigation.navigate('DocumentFolder', { employeeId });
    const header = (
        <>
            <SearchBar placeholder="Search by name or code" onSearch={setSearchText} />
            {list.data && !searchText ? (
                <RowCard>
                    {list.data.renewalCount > 0 ? (
                        <Row
                            icon="hourglass-half"
                            tone="waiting"
                            title="Needs renewal"
                            subtitle={describeRenewals(list.data)}
                            count={list.data.renewalCount}
                            onPress={() => navigation.navigate('DocumentRenewals')}
                        />
                    ) : null}
                    <Row
                        icon="building"
                        tone="info"
                        title="Company folder"
                        subtitle={describeFileCount(list.data.companyDocumentCount)}
                        onPress={openFolder}
                    />
                </RowCard>
            ) : null}
        </>
    );
    return (
        <Screen title="Documents">
            <PagedList
                list={list}
                header={header}
                getSection={() => EMPLOYEE_SECTION}
                isFiltered={Boolean(searchText)}
                empty={{
                    icon: 'users',
                    tone: 'people',
                    title: 'No employee folders yet',
                    message: 'Each employee gets a folder as soon as they’re added.',
                }}
                renderRow={(folder) => (
                    <EmployeeFolderRow folder={folder} onPress={() => openFolder(folder.id)} />
                )}
            />
        </Screen>
    );
}

export function DocumentsScreen(props) {
    return props.route.params?.employeeId ? (
        <FolderScreen {...props} />
    ) : (
        <FolderListScreen {...props} />
    );
}

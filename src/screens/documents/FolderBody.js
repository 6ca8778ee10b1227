import { formatCount } from '@mohar/core/format.js';
import { useState } from 'react';
import { PagedList, ShowMoreButton } from '../../components/common/index.js';
import { Heading, SearchBar } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryDocuments } from '../../services/documents.service.js';
import { useCurrentUser } from '../../state/session.js';
import { DocumentGrid, DocumentRow } from './DocumentItems.js';
import { DocumentMenu, useDocumentMenu } from './DocumentMenu.js';
import { UploadBar } from './UploadBar.js';

const RENEWALS_PER_PAGE = 6;

/** Loads an employee's folder, or the company's without `employeeId`. */
export function useFolder({ employeeId, sort }) {
    const [searchText, setSearchText] = useState('');
    const owner = { ownerType: employeeId ? 'employee' : 'company', ownerId: employeeId };
    const filters = { ...owner, q: searchText };
    const renewals = usePagedList(
        queryDocuments({ ...filters, needsRenewal: true, limit: RENEWALS_PER_PAGE }),
    );
    const others = usePagedList(queryDocuments({ ...filters, needsRenewal: false, sort }));
    return { owner, renewals, others, searchText, setSearchText };
}

function SectionHeading({ list, ...heading }) {
    return <Heading {...heading} aside={formatCount(list.data.totalCount, 'file')} />;
}

function RenewalSection({ list, onOpenMenu }) {
    return (
        <>
            <SectionHeading
                list={list}
                title="Needs renewal"
                icon="hourglass-half"
                tone="waiting"
            />
            <DocumentGrid documents={list.items} onOpenMenu={onOpenMenu} />
            {list.hasNextPage ? <ShowMoreButton list={list} label="Show more to renew" /> : null}
        </>
    );
}

export function FolderBody({ folder }) {
    const { owner, renewals, others, searchText, setSearchText } = folder;
    const canEdit = useCurrentUser().role === 'hr';
    const documents = [...renewals.items, ...others.items];
    const menu = useDocumentMenu(documents);
    const hasRenewals = renewals.items.length > 0;
    const empty = {
        icon: 'folder-open',
        tone: 'info',
        title: canEdit ? 'No documents yet' : 'Nothing shared with you',
        message: canEdit
            ? 'Keep letters, IDs and certificates here. Take a photo or choose a file.'
            : 'Documents appear here when HR shares them with managers.',
    };
    const header = (
        <>
            <SearchBar placeholder="Search this folder" onSearch={setSearchText} />
            {hasRenewals ? <RenewalSection list={renewals} onOpenMenu={menu.openMenu} /> : null}
            {others.items.length > 0 ? (
                <SectionHeading list={others} title="On file" icon="folder-open" tone="info" />
            ) : null}
        </>
    );
    return (
        <>
            <PagedList
                // Until both lists have loaded, the page shows the state of the missing one.
                list={renewals.data ? others : renewals}
                header={renewals.data || searchText ? header : null}
                empty={hasRenewals ? null : empty}
                isFiltered={hasRenewals ? false : Boolean(searchText)}
                renderRow={(document) => (
                    <DocumentRow document={document} onOpenMenu={menu.openMenu} />
                )}
            />
            {canEdit ? <UploadBar owner={owner} /> : null}
            <DocumentMenu menu={menu} />
        </>
    );
}

export function EmployeeDocumentsTab({ employee }) {
    return <FolderBody folder={useFolder({ employeeId: employee.id })} />;
}

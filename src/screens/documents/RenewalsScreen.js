import { RENEWAL_NOTICE_DAYS } from '@mohar/core/documents.js';
import { PagedList, Screen } from '../../components/common/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryDocuments } from '../../services/documents.service.js';
import { DocumentRow } from './DocumentItems.js';
import { DocumentMenu, useDocumentMenu } from './DocumentMenu.js';

const SECTIONS = {
    expired: { title: 'Expired', icon: 'exclamation-triangle', tone: 'bad' },
    expiring: { title: 'Expiring soon', icon: 'hourglass-half', tone: 'waiting' },
};

export function RenewalsScreen({ navigation }) {
    const list = usePagedList(queryDocuments({ needsRenewal: true }));
    const menu = useDocumentMenu(list.items);
    return (
        <Screen title="Needs renewal" subtitle="Documents in every folder">
            <PagedList
                list={list}
                getSection={(document) => SECTIONS[document.expiryStatus]}
                empty={{
                    icon: 'check',
                    tone: 'good',
                    title: 'Nothing to renew',
                    message: `Documents appear here ${RENEWAL_NOTICE_DAYS} days before they expire.`,
                }}
                renderRow={(document) => (
                    <DocumentRow showsOwner document={document} onOpenMenu={menu.openMenu} />
                )}
            />
            <DocumentMenu
                menu={menu}
                onOpenFolder={({ employeeId }) =>
                    navigation.navigate('DocumentFolder', { employeeId })
                }
            />
        </Screen>
    );
}

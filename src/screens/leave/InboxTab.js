import { StyleSheet } from 'react-native';
import { PagedList } from '../../components/common/index.js';
import { Button, Inline, Text } from '../../components/ui/index.js';
import { LEAVE_REQUESTS_PATH } from '../../services/leave.service.js';
import { useInboxList } from '../../state/approvals.js';
import { RequestCard } from './RequestCard.js';
import { useLeaveDecision } from './useLeaveDecision.js';

function SelectionBar({ bulk }) {
    const isAllSelected = bulk.selectedCount === bulk.selectableCount;
    const toggleAll = isAllSelected
        ? { label: 'Select none', onPress: bulk.selectNone }
        : { label: 'Select all', onPress: bulk.selectAll };
    return (
        <Inline justify="space-between" style={styles.bar}>
            <Text variant="caption" color="muted">
                {bulk.isSelecting
                    ? 'Tap the requests to approve'
                    : 'Swipe right to approve, left to reject'}
            </Text>
            <Button
                variant="text"
                isCompact
                style={styles.button}
                {...(bulk.isSelecting ? toggleAll : { label: 'Select', onPress: bulk.selectNone })}
            />
        </Inline>
    );
}

export function InboxTab({ inbox, bulk, emptyAction }) {
    const list = useInboxList(LEAVE_REQUESTS_PATH, inbox);
    const { getDecisionProps, dialog } = useLeaveDecision();
    const decidableCount = inbox.items.filter((request) => request.canDecide).length;
    return (
        <>
            <PagedList
                list={list}
                layout="cards"
                header={decidableCount > 1 ? <SelectionBar bulk={bulk} /> : null}
                empty={{
                    icon: 'check',
                    tone: 'good',
                    title: 'No leave is waiting for you',
                    message: 'New requests from the employee app appear here by themselves.',
                    action: emptyAction,
                }}
                renderRow={(request) => (
                    <RequestCard
                        request={request}
                        {...getDecisionProps(request)}
                        {...(bulk.isSelecting ? bulk.getCardProps(request) : null)}
                    />
                )}
            />
            {dialog}
        </>
    );
}

const styles = StyleSheet.create({
    bar: { marginVertical: -10, paddingLeft: 2 },
    button: { paddingHorizontal: 4 },
});

import { formatFullDate } from '@mohar/core/format.js';
import { INTERVAL_LABELS } from '@mohar/core/schemas/filings.js';
import { PagedList, Screen } from '../../components/common/index.js';
import { Row } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryRecurringDeadlines } from '../../services/filings.service.js';
import { useCurrentUser } from '../../state/session.js';

export function RecurringDeadlinesScreen({ navigation }) {
    const canEdit = useCurrentUser().role === 'hr';
    const list = usePagedList(queryRecurringDeadlines());
    const openForm = (id) => navigation.navigate('RecurringDeadlineForm', { id });
    const addAction = canEdit ? { label: 'Add a deadline', onPress: openForm } : undefined;
    return (
        <Screen
            title="Your own deadlines"
            addAction={list.items.length > 0 ? addAction : undefined}
        >
            <PagedList
                list={list}
                empty={{
                    icon: 'thumbtack',
                    tone: 'cyan',
                    title: 'No deadlines of your own',
                    message:
                        'A licence renewal or another return gets an owner, reminders and a place on the calendar.',
                    action: addAction,
                }}
                renderRow={({ id, title, intervalMonths, firstDueDate, ownerName }) => (
                    <Row
                        icon="thumbtack"
                        tone="cyan"
                        title={title}
                        subtitle={`${INTERVAL_LABELS[intervalMonths]} from ${formatFullDate(firstDueDate)} · ${ownerName}`}
                        onPress={canEdit ? () => openForm(id) : undefined}
                    />
                )}
            />
        </Screen>
    );
}

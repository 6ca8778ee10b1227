import { toCompanyDate } from '@mohar/core/dates.js';
import { formatFullDate } from '@mohar/core/format.js';
import { useState } from 'react';
import { PagedList, Screen } from '../../components/common/index.js';
import { Badge, ChipBar, ProgressBar, Row, RowValue } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryPolicies } from '../../services/policies.service.js';
import { useCurrentUser } from '../../state/session.js';

const STATUS_OPTIONS = [
    { value: null, label: 'All' },
    { value: 'published', label: 'Published' },
    { value: 'draft', label: 'Drafts' },
    { value: 'archived', label: 'Archived' },
];
const STATUS_BADGES = {
    draft: { label: 'Draft', icon: 'pen', tone: 'waiting' },
    published: { label: 'Published', icon: 'check', tone: 'good' },
    archived: { label: 'Archived', icon: 'archive', tone: 'neutral' },
};

function describePolicy({ edition, draftTitle, publishedAt, updatedAt }) {
    if (edition === 0) {
        return `Edited ${formatFullDate(toCompanyDate(updatedAt))}`;
    }
    return `Version ${edition} · ${draftTitle ? 'next one in draft' : formatFullDate(toCompanyDate(publishedAt))}`;
}

function PolicyRow({ policy, onPress }) {
    const hasProgress = policy.status === 'published' && policy.ackPct !== null;
    return (
        <Row
            icon="book"
            tone={policy.status === 'published' ? 'cyan' : 'neutral'}
            title={policy.title}
            subtitle={describePolicy(policy)}
            trailing={
                hasProgress ? (
                    <RowValue value={`${policy.ackPct}%`} note="acknowledged" />
                ) : (
                    <Badge {...STATUS_BADGES[policy.status]} />
                )
            }
            onPress={onPress}
        >
            {hasProgress ? (
                <ProgressBar
                    value={policy.ackPct}
                    tone={policy.ackPct === 100 ? 'good' : 'brand'}
                />
            ) : null}
        </Row>
    );
}

export function PoliciesScreen({ navigation }) {
    const { role } = useCurrentUser();
    const [status, setStatus] = useState(null);
    const list = usePagedList(queryPolicies(status === 'draft' ? { hasDraft: true } : { status }));
    const addAction =
        role === 'hr'
            ? { label: 'Write a policy', onPress: () => navigation.navigate('PolicyForm') }
            : undefined;
    const options = STATUS_OPTIONS.filter(({ value }) => value !== 'draft' || role !== 'manager');
    return (
        <Screen title="Policies" addAction={list.items.length > 0 ? addAction : undefined}>
            <PagedList
                list={list}
                header={<ChipBar options={options} value={status} onChange={setStatus} />}
                empty={{
                    icon: 'book',
                    tone: 'cyan',
                    title: status ? `No ${status} policies` : 'No policies yet',
                    message: 'Employees read and acknowledge published policies in their own app.',
                    action: addAction,
                }}
                renderRow={(policy) => (
                    <PolicyRow
                        policy={policy}
                        onPress={() => navigation.navigate('Policy', { id: policy.id })}
                    />
                )}
            />
        </Screen>
    );
}

import { toCompanyDate } from '@mohar/core/dates.js';
import { formatFullDate, formatNumber } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { PagedList, ScrollBody } from '../../components/common/index.js';
import {
    Badge,
    Notice,
    ProgressRing,
    Row,
    RowCard,
    SearchBar,
    Text,
} from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryUnacknowledged } from '../../services/policies.service.js';
import { useCurrentUser } from '../../state/session.js';
import { getWorkingText } from './policy-drafts.js';
import { PolicyChanges } from './PolicyChanges.js';
import { PolicyText } from './PolicyText.js';

function AcknowledgementCard({ policy: { ackPct, ackCount, staffCount, publishedAt } }) {
    const audience = useCurrentUser().role === 'manager' ? 'Your team' : 'Active staff';
    return (
        <RowCard>
            <Row
                leading={
                    <ProgressRing value={ackPct} tone={ackPct === 100 ? 'good' : 'brand'}>
                        <Text variant="row" allowFontScaling={false}>{`${ackPct ?? 0}%`}</Text>
                    </ProgressRing>
                }
                title={`${formatNumber(ackCount)} of ${formatNumber(staffCount)} acknowledged`}
                subtitle={`${audience} · published ${formatFullDate(toCompanyDate(publishedAt))}`}
            />
        </RowCard>
    );
}

export function PublishedTab({ policy }) {
    return (
        <ScrollBody>
            {policy.status === 'published' ? (
                <AcknowledgementCard policy={policy} />
            ) : (
                <Notice
                    tone="neutral"
                    icon="archive"
                    message="Archived. Employees no longer see it."
                />
            )}
            <PolicyText title={policy.title} bodyMd={policy.bodyMd} />
        </ScrollBody>
    );
}

export function DraftTab({ policy }) {
    const draft = getWorkingText(policy);
    return (
        <ScrollBody>
            <Notice
                tone="waiting"
                icon="pen"
                message="Employees don’t see this until it is published."
            />
            {policy.edition > 0 ? <PolicyChanges before={policy} after={draft} /> : null}
            <PolicyText {...draft} />
        </ScrollBody>
    );
}

export function UnacknowledgedTab({ policy }) {
    const navigation = useNavigation();
    const [searchText, setSearchText] = useState('');
    const list = usePagedList(queryUnacknowledged(policy.id, { q: searchText }));
    return (
        <PagedList
            list={list}
            header={
                policy.ackCount < policy.staffCount ? (
                    <SearchBar placeholder="Search by name or code" onSearch={setSearchText} />
                ) : null
            }
            isFiltered={Boolean(searchText)}
            getSection={() => ({ title: `Yet to acknowledge version ${policy.edition}` })}
            empty={{
                icon: 'check-double',
                tone: 'good',
                title: 'Everyone has acknowledged it',
                message: 'People who join later will appear here.',
            }}
            renderRow={({ id, name, code, departmentName }) => (
                <Row
                    personName={name}
                    title={name}
                    subtitle={`${code} · ${departmentName}`}
                    onPress={() => navigation.navigate('Employee', { id })}
                />
            )}
        />
    );
}

export function EditionsTab({ policy }) {
    const navigation = useNavigation();
    return (
        <ScrollBody>
            <RowCard>
                {policy.editions.map(({ edition, publishedAt, publishedByName }) => {
                    const isInForce = policy.status === 'published' && edition === policy.edition;
                    return (
                        <Row
                            key={edition}
                            icon="file-alt"
                            tone={isInForce ? 'cyan' : 'neutral'}
                            title={`Version ${edition}`}
                            subtitle={`${formatFullDate(toCompanyDate(publishedAt))} · ${publishedByName}`}
                            trailing={
                                isInForce ? (
                                    <Badge label="In force" icon="check" tone="good" />
                                ) : null
                            }
                            onPress={() =>
                                navigation.navigate('PolicyEdition', { id: policy.id, edition })
                            }
                        />
                    );
                })}
            </RowCard>
        </ScrollBody>
    );
}

import { formatFullDate } from '@mohar/core/format.js';
import { useState } from 'react';
import { OnlineButton, QueryView, Screen, ScrollBody } from '../../components/common/index.js';
import { Badge, Card, ChipBar, Fact, StatusMessage } from '../../components/ui/index.js';
import { useServerData } from '../../hooks/useServerData.js';
import { useToday } from '../../hooks/useToday.js';
import { queryRateTables } from '../../services/rates.service.js';
import { useCurrentUser } from '../../state/session.js';
import { findCurrentTable, getTableHeading, hasExpired } from './rate-tables.js';
import { RateParameters } from './RateParameters.js';

function getTableBadge(table, currentTable, today) {
    if (table.effectiveFrom > today) {
        return { label: 'Upcoming', tone: 'info' };
    }
    if (hasExpired(table, today)) {
        return { label: 'Year ended' };
    }
    return table === currentTable ? { label: 'Current', tone: 'good' } : { label: 'Replaced' };
}

export function RateTableScreen({ navigation, route }) {
    const { kind, state } = route.params;
    const today = useToday();
    const isHr = useCurrentUser().role === 'hr';
    const [selectedId, setSelectedId] = useState(null);
    const query = useServerData(queryRateTables({ kind, state }));
    const tables = query.data?.items ?? [];
    const currentTable = findCurrentTable(tables, today);
    const table = tables.find(({ id }) => id === selectedId) ?? currentTable;
    const describeStart = ({ effectiveFrom }) => `From ${formatFullDate(effectiveFrom)}`;
    const openForm = (id) => navigation.navigate('RateTableForm', { kind, state, id });
    const addButton = (
        <OnlineButton
            label={table ? 'Add rates from a new date' : 'Add the table'}
            icon="plus"
            onPress={openForm}
        />
    );
    return (
        <Screen
            {...getTableHeading(route.params)}
            action={
                isHr && table
                    ? {
                          icon: 'pen',
                          label: 'Correct this table',
                          onPress: () => openForm(table.id),
                      }
                    : undefined
            }
            footer={isHr ? addButton : null}
        >
            <QueryView query={query}>
                {() => (
                    <ScrollBody>
                        {tables.length > 1 ? (
                            <ChipBar
                                options={tables.map((option) => ({
                                    value: option.id,
                                    label: describeStart(option),
                                }))}
                                value={table.id}
                                onChange={setSelectedId}
                            />
                        ) : null}
                        {table ? (
                            <>
                                <Card
                                    title={describeStart(table)}
                                    aside={<Badge {...getTableBadge(table, currentTable, today)} />}
                                    gap={8}
                                >
                                    <Fact label="Source" value={table.source} />
                                </Card>
                                <RateParameters table={table} />
                            </>
                        ) : (
                            <StatusMessage
                                icon="table"
                                tone="waiting"
                                title="No table yet"
                                message="This state levies the tax, so its people’s lines are blocked until HR enters its slabs."
                            />
                        )}
                    </ScrollBody>
                )}
            </QueryView>
        </Screen>
    );
}

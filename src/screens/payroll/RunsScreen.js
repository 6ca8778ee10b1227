import { getFinancialYear } from '@mohar/core/dates.js';
import { formatMonth, formatRupees } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { PagedList, Screen } from '../../components/common/index.js';
import { Badge, Row, RowValue } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryRuns } from '../../services/payroll.service.js';
import { useIsOffline } from '../../state/connection.js';
import { useCurrentUser } from '../../state/session.js';
import { NewRunDialog } from './NewRunDialog.js';
import {
    describeBlockedLines,
    formatPeople,
    getRunBadge,
    getRunLink,
    PAYROLL_TILE,
} from './run-labels.js';

function RunRow({ run }) {
    const navigation = useNavigation();
    const { screen, params } = getRunLink(run, useCurrentUser());
    const isBlocked = run.blockedCount > 0;
    const isDraft = run.status === 'draft';
    const sizeText = isDraft ? 'Not computed yet' : formatPeople(run.lineCount);
    return (
        <Row
            {...PAYROLL_TILE}
            title={formatMonth(run.month)}
            subtitle={isBlocked ? describeBlockedLines(run.blockedCount) : sizeText}
            subtitleColor={isBlocked ? 'bad' : 'muted'}
            trailing={
                <RowValue value={isDraft ? null : formatRupees(run.totalNet)}>
                    <Badge {...getRunBadge(run.status, run.isWaitingForActor)} />
                </RowValue>
            }
            onPress={() => navigation.navigate(screen, params)}
        />
    );
}

export function RunsScreen() {
    const isHr = useCurrentUser().role === 'hr';
    const isOffline = useIsOffline();
    const [isAdding, setIsAdding] = useState(false);
    const list = usePagedList(queryRuns());
    const addAction = isHr
        ? { label: 'Start a run', disabled: isOffline, onPress: () => setIsAdding(true) }
        : undefined;

    return (
        <Screen title="Payroll runs" addAction={list.items.length > 0 ? addAction : undefined}>
            <PagedList
                list={list}
                getSection={(run) => ({ title: `Financial year ${getFinancialYear(run.month)}` })}
                empty={{
                    ...PAYROLL_TILE,
                    title: 'No payroll runs yet',
                    message: 'A run works out a month’s pay, PF, ESI and tax for everyone.',
                    action: addAction,
                }}
                renderRow={(run) => <RunRow run={run} />}
            />
            {isAdding ? (
                <NewRunDialog nextMonth={list.data.nextMonth} onClose={() => setIsAdding(false)} />
            ) : null}
        </Screen>
    );
}

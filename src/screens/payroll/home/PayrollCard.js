import { toMonth } from '@mohar/core/dates.js';
import { formatMonthName, formatRupees } from '@mohar/core/format.js';
import { RUN_STATUS_LABELS } from '@mohar/core/payroll/labels.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { OnlineButton } from '../../../components/common/index.js';
import {
    Card,
    Identity,
    Inline,
    ProgressBar,
    RowValue,
    Stack,
    Text,
} from '../../../components/ui/index.js';
import { NewRunDialog } from '../NewRunDialog.js';
import {
    describeBlockedLines,
    describeRunSize,
    getRunLink,
    PAYROLL_TILE,
    RUN_STATUSES,
} from '../run-labels.js';

// Each step is [what comes next, the button's label].
const HR_STEPS = {
    draft: ['Not computed yet', 'Open run'],
    computed: ['Review it, then submit', 'Review run'],
    submitted: ['Waiting for a leader', 'View run'],
    approved: ['Lock it to close the month', 'Open to lock'],
    locked: ['Bank file and payslips are ready', 'View run'],
};
const LEADER_HINTS = { approved: 'HR locks it next', locked: 'The month is closed' };

function getNextStep(run, user) {
    if (run.isWaitingForActor) {
        return ['Waiting for your approval', 'Review batch'];
    }
    return user.role === 'hr'
        ? HR_STEPS[run.status]
        : [LEADER_HINTS[run.status] ?? 'HR is preparing it', 'View run'];
}

function MonthCard({ month, stepCount, stageLabel, hint, isBlocked, button, ...identity }) {
    return (
        <Card gap={10}>
            <Identity {...PAYROLL_TILE} title={`${formatMonthName(month)} payroll`} {...identity} />
            <Inline gap={4}>
                {RUN_STATUSES.map((status, index) => (
                    <Stack key={status} fill>
                        <ProgressBar value={index < stepCount ? 1 : 0} total={1} />
                    </Stack>
                ))}
            </Inline>
            <Inline wrap>
                <Stack gap={2} style={styles.status}>
                    <Text variant="label">{stageLabel}</Text>
                    <Text
                        variant={isBlocked ? 'tag' : 'caption'}
                        color={isBlocked ? 'bad' : 'muted'}
                    >
                        {hint}
                    </Text>
                </Stack>
                {button ? <OnlineButton isCompact {...button} /> : null}
            </Inline>
        </Card>
    );
}

function UnstartedMonthCard({ month }) {
    const [isStarting, setIsStarting] = useState(false);
    return (
        <>
            <MonthCard
                month={month}
                subtitle="Pay, PF, ESI and tax for everyone"
                stepCount={0}
                stageLabel="Not started"
                hint="Compute it to see the figures"
                button={{ label: 'Start run', onPress: () => setIsStarting(true) }}
            />
            {isStarting ? (
                <NewRunDialog nextMonth={month} onClose={() => setIsStarting(false)} />
            ) : null}
        </>
    );
}

export function PayrollCard({ home, user }) {
    const navigation = useNavigation();
    const { run, nextMonth, amounts } = home.payroll ?? {};
    const isNextRunDue = (!run || run.status === 'locked') && nextMonth <= toMonth(home.today);
    if (isNextRunDue && user.role === 'hr') {
        return <UnstartedMonthCard month={nextMonth} />;
    }
    if (!run) {
        return null;
    }
    const stepCount = RUN_STATUSES.indexOf(run.status) + 1;
    const [hint, label] = getNextStep(run, user);
    const { screen, params } = getRunLink(run, user);
    // The copy of Home that is kept for offline use has no amounts.
    const hasTotal = Boolean(amounts) && run.status !== 'draft';
    return (
        <MonthCard
            month={run.month}
            subtitle={describeRunSize(run)}
            trailing={
                hasTotal ? <RowValue value={formatRupees(amounts.totalNet)} note="Net pay" /> : null
            }
            stepCount={stepCount}
            stageLabel={`${RUN_STATUS_LABELS[run.status]} · step ${stepCount} of ${RUN_STATUSES.length}`}
            hint={run.blockedCount > 0 ? describeBlockedLines(run.blockedCount) : hint}
            isBlocked={run.blockedCount > 0}
            button={{ label, onPress: () => navigation.navigate(screen, params) }}
        />
    );
}

const styles = StyleSheet.create({
    status: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});

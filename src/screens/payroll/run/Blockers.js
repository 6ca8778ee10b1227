import { formatNumber } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { DialogButtons } from '../../../components/common/OnlineButtons.js';
import {
    Button,
    Card,
    Icon,
    IconTile,
    Identity,
    Row,
    RowCard,
} from '../../../components/ui/index.js';
import { computeRun } from '../../../services/payroll.service.js';
import { describeBlockedLines, getIssueIcon } from '../run-labels.js';
import { getFixLink, useInputEditor } from '../useInputEditor.js';
import { RateUpdatesSheet } from './RateUpdatesSheet.js';
import { AssumeOpeningsDialog, ConfirmOpeningsDialog } from './RunDialogs.js';
import { useOpenLines } from './useOpenLines.js';

// `action` clears the blocker. One that `clearsLines` comes before mending lines one by one.
export const RUN_BLOCKERS = {
    earlier_month_open: { icon: 'calendar-alt', title: 'An earlier month is open' },
    compute_interrupted: { icon: 'sync-alt', title: 'Compute again' },
    rates_changed: { icon: 'sync-alt', title: 'Compute again' },
    tax_openings_missing: {
        icon: 'history',
        title: 'Tax needs the year so far',
        clearsLines: true,
        action: { label: 'Assume same salary', Dialog: AssumeOpeningsDialog },
    },
    tax_openings_assumed: {
        icon: 'history',
        title: 'Assumed figures need confirming',
        clearsLines: true,
        action: { label: 'Confirm figures', Dialog: ConfirmOpeningsDialog },
    },
    rate_update_open: {
        icon: 'gavel',
        title: 'The law has changed',
        action: { label: 'Decide rate updates', Dialog: RateUpdatesSheet },
    },
};

export function BlockedLinesCard({ run }) {
    const navigation = useNavigation();
    const openLines = useOpenLines(run);
    const openEditor = useInputEditor(() => computeRun(run.id));
    const { blockedLines, counts } = run;

    function openFix(line) {
        const fixLink = getFixLink(line, line.issues[0].fix);
        if (fixLink && run.actions.includes('compute')) {
            openEditor(fixLink);
        } else {
            navigation.navigate('Payslip', { runId: run.id, lineId: line.id });
        }
    }

    return (
        <RowCard
            title={describeBlockedLines(counts.blocked)}
            aside={<Icon name="exclamation-circle" size={15} color="bad" />}
        >
            {blockedLines.map((line) => (
                <Row
                    key={line.id}
                    leading={<IconTile icon={getIssueIcon(line.issues[0])} tone="bad" size={32} />}
                    title={line.employeeName}
                    subtitle={line.issues[0].message}
                    subtitleColor="bad"
                    onPress={() => openFix(line)}
                />
            ))}
            {counts.blocked > blockedLines.length ? (
                <Button
                    label={`See all ${formatNumber(counts.blocked)}`}
                    variant="text"
                    onPress={() => openLines('Blocked lines', { flag: 'blocked' })}
                />
            ) : null}
        </RowCard>
    );
}

export function RunBlockerCards({ run }) {
    const openEditor = useInputEditor(() => computeRun(run.id));
    const importAction = {
        label: 'Import figures',
        onPress: () => openEditor({ screen: 'Import', params: { kind: 'taxOpenings' } }),
    };
    return run.runBlockers.map(({ code, message }) => {
        const { icon, title, action, clearsLines } = RUN_BLOCKERS[code];
        const actions = clearsLines ? [action, importAction] : [action];
        return (
            <Card key={code}>
                <Identity icon={icon} tone="waiting" title={title} subtitle={message} />
                {action && run.actions.includes('compute') ? (
                    <DialogButtons
                        actions={actions.map((button) => ({
                            ...button,
                            variant: 'tinted',
                            isCompact: true,
                        }))}
                        run={run}
                    />
                ) : null}
            </Card>
        );
    });
}

import { formatNumber } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { DialogButtons } from '../../../components/common/index.js';
import { Button, Card, Icon, Identity, Row, RowCard } from '../../../components/ui/index.js';
import { computeRun } from '../../../services/payroll.service.js';
import { describeBlockedLines, getIssueIcon } from '../run-labels.js';
import { getFixLink, useInputEditor } from '../useInputEditor.js';
import { useOpenLines } from './useOpenLines.js';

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
                    icon={getIssueIcon(line.issues[0])}
                    tone="bad"
                    tileSize={32}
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

/** `blockers` are from useRunBlockers. */
export function RunBlockerCards({ run, blockers }) {
    return blockers.map(({ code, message, icon, title, actions }) => (
        <Card key={code}>
            <Identity icon={icon} tone="waiting" title={title} subtitle={message} />
            {actions.length > 0 && run.actions.includes('compute') ? (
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
    ));
}

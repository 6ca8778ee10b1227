import { formatCount } from '@mohar/core/format.js';
import { REVIEW_LABELS } from '@mohar/core/payroll/labels.js';
import { Badge, Row, RowCard } from '../../../components/ui/index.js';
import { computeRun } from '../../../services/payroll.service.js';
import { useInputEditor } from '../useInputEditor.js';
import { useOpenLines } from './useOpenLines.js';

const REVIEW_ICONS = {
    bankChanged: 'university',
    sharedAccount: 'user-friends',
    largeSwing: 'arrows-alt-v',
    highDeductions: 'percent',
    pendingLeave: 'umbrella-beach',
    unsettledLeaver: 'door-open',
    backdated: 'history',
    excessContributions: 'undo',
    owed: 'forward',
    held: 'pause-circle',
    released: 'play-circle',
};
const NOTHING_UNUSUAL = {
    icon: 'check',
    tone: 'good',
    title: 'Nothing unusual',
    subtitle: 'No large swings, bank changes or held pay',
};

function ReviewRow({ icon = 'question', tone = 'waiting', ...row }) {
    return <Row icon={icon} tone={tone} tileSize={32} {...row} />;
}

export function ReviewCard({ run }) {
    const openEditor = useInputEditor(() => run.actions.includes('compute') && computeRun(run.id));
    const openLines = useOpenLines(run);
    const hasBlockers = run.counts.blocked + run.runBlockers.length > 0;
    const rows = run.reviewItems.map(({ code, title, detail }) => ({
        icon: REVIEW_ICONS[code],
        title,
        subtitle: detail,
        onPress: () =>
            code === 'unsettledLeaver' && run.actions.includes('compute')
                ? openEditor({ screen: 'Settlements' })
                : openLines(REVIEW_LABELS[code], { review: code }),
    }));
    if (run.unexplainedAbsenceCount > 0) {
        rows.push({
            icon: 'user-clock',
            title: formatCount(run.unexplainedAbsenceCount, 'unexplained absence'),
            subtitle: 'Paid in full unless HR records unpaid leave',
            onPress: () => openEditor({ screen: 'Absences', params: { month: run.month } }),
        });
    }
    return (
        <RowCard
            title="Worth a look"
            aside={hasBlockers ? null : <Badge label="No blockers" icon="check" tone="good" />}
        >
            {(rows.length > 0 ? rows : [NOTHING_UNUSUAL]).map((row) => (
                <ReviewRow key={row.title} {...row} />
            ))}
        </RowCard>
    );
}

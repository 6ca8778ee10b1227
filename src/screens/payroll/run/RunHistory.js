import { formatInstant } from '@mohar/core/format.js';
import { ScrollBody } from '../../../components/common/index.js';
import { Card, Timeline } from '../../../components/ui/index.js';

const LINE_EDIT_MARKER = { icon: 'pen', tone: 'payroll' };
const EVENT_MARKERS = {
    create: { icon: 'plus', tone: 'neutral', title: 'Started' },
    compute: { icon: 'sync-alt', tone: 'neutral', title: 'Computed' },
    submit: { icon: 'paper-plane', tone: 'brand', title: 'Submitted' },
    approve: { icon: 'check', tone: 'good', title: 'Approved' },
    'send-back': { icon: 'undo', tone: 'bad', title: 'Sent back' },
    lock: { icon: 'lock', tone: 'good', title: 'Locked' },
    hold: { icon: 'pause', tone: 'waiting' },
    release: { icon: 'play', tone: 'good' },
};

function toTimelineEvent({ action, summary, note, actorName, at }) {
    return {
        title: summary[0].toUpperCase() + summary.slice(1),
        subtitle: `${actorName} · ${formatInstant(at)}`,
        note,
        ...(EVENT_MARKERS[action] ?? LINE_EDIT_MARKER),
    };
}

export function RunHistory({ run }) {
    return (
        <ScrollBody>
            <Card title="Every decision" aside="Newest first">
                <Timeline events={run.timeline.map(toTimelineEvent).reverse()} />
            </Card>
        </ScrollBody>
    );
}

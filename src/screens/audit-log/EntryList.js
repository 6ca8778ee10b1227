import { shiftDate, toCompanyDate, toCompanyTime } from '@mohar/core/dates.js';
import { formatWeekdayFullDate } from '@mohar/core/format.js';
import { useState } from 'react';
import { PagedList } from '../../components/common/index.js';
import { Row } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { useToday } from '../../hooks/useToday.js';
import { queryAuditLog } from '../../services/audit-log.service.js';
import { EntrySentence, EntrySheet } from './EntrySheet.js';

const MAX_PREVIEW_LENGTH = 60;
const DEFAULT_TILE = { icon: 'pen', tone: 'info' };
const ACTION_TILES = [
    { icon: 'plus', tone: 'brand', actions: ['create', 'upload', 'rehire', 'import'] },
    {
        icon: 'check',
        tone: 'good',
        actions: ['approve', 'activate', 'complete', 'confirm', 'finalise', 'markFiled', 'publish'],
    },
    { icon: 'times', tone: 'bad', actions: ['reject', 'cancel', 'suspend', 'sendBack'] },
    { icon: 'trash-alt', tone: 'bad', actions: ['delete', 'erase'] },
    { icon: 'eye', tone: 'waiting', actions: ['view', 'reveal'] },
    { icon: 'download', tone: 'teal', actions: ['download', 'export'] },
    { icon: 'clipboard-check', tone: 'cyan', actions: ['run', 'assign', 'acknowledge'] },
    { icon: 'rupee-sign', tone: 'payroll', actions: ['collect', 'disburse', 'encash', 'pay'] },
    { icon: 'calculator', tone: 'payroll', actions: ['compute'] },
    { icon: 'paper-plane', tone: 'brand', actions: ['submit'] },
    { icon: 'lock', tone: 'neutral', actions: ['lock', 'restricted'] },
    { icon: 'sign-in-alt', tone: 'neutral', actions: ['signIn', 'punch'] },
    { icon: 'sign-out-alt', tone: 'neutral', actions: ['signOut', 'exit'] },
];

/** Names what an edit changed: the values when there is one short change, or else the fields. */
function previewChanges({ action, changes }) {
    if (action !== 'update' || changes.length === 0) {
        return null;
    }
    const [{ label, before, after }] = changes;
    const preview = `${label}: ${before ?? 'None'} → ${after ?? 'None'}`;
    return changes.length === 1 && preview.length <= MAX_PREVIEW_LENGTH
        ? preview
        : changes.map((change) => change.label).join(', ');
}

function EntryRow({ entry, onPress }) {
    const { icon, tone } =
        ACTION_TILES.find(({ actions }) => actions.includes(entry.action)) ?? DEFAULT_TILE;
    return (
        <Row
            icon={icon}
            tone={tone}
            tileSize={32}
            title={<EntrySentence entry={entry} />}
            subtitle={[toCompanyTime(entry.at), previewChanges(entry)].filter(Boolean).join(' · ')}
            onPress={onPress}
        />
    );
}

/** A PagedList of log entries by day. Tapping one shows its before and after. */
export function EntryList(props) {
    const today = useToday();
    const [openEntry, setOpenEntry] = useState(null);
    const dayNames = { [today]: 'Today', [shiftDate(today, -1)]: 'Yesterday' };

    function getDaySection(entry) {
        const date = toCompanyDate(entry.at);
        return { title: dayNames[date] ?? formatWeekdayFullDate(date) };
    }

    return (
        <>
            <PagedList
                getSection={getDaySection}
                empty={{
                    icon: 'history',
                    title: 'Nothing logged yet',
                    message: 'Every change and decision is recorded here.',
                }}
                renderRow={(entry) => (
                    <EntryRow entry={entry} onPress={() => setOpenEntry(entry)} />
                )}
                {...props}
            />
            {openEntry ? <EntrySheet entry={openEntry} onClose={() => setOpenEntry(null)} /> : null}
        </>
    );
}

export function HistoryTab({ employee }) {
    const list = usePagedList(queryAuditLog({ employeeId: employee.id, includePunches: false }));
    return <EntryList list={list} />;
}

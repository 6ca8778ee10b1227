import { formatInstant, formatNumber } from '@mohar/core/format.js';
import { Fragment } from 'react';
import {
    Card,
    Divider,
    Fact,
    FactGrid,
    Notice,
    Sheet,
    Stack,
    Text,
} from '../../components/ui/index.js';

export function EntrySentence({ entry }) {
    if (entry.action === 'restricted') {
        return (
            <Text variant="label" color="muted">
                restricted
            </Text>
        );
    }
    return (
        <Text>
            <Text variant="label">{entry.actorName}</Text> {entry.summary}
        </Text>
    );
}

function Change({ label, before, after }) {
    if (before === after) {
        return <Fact label={label} value={after} />;
    }
    return (
        <Stack gap={4}>
            <Text variant="label">{label}</Text>
            <FactGrid>
                <Fact label="Before" value={before} color="muted" emptyText="None" />
                <Fact label="After" value={after} color="brand" emptyText="None" />
            </FactGrid>
        </Stack>
    );
}

function ChangesCard({ entry }) {
    if (!entry.before || !entry.after) {
        return (
            <Card isSunken>
                <FactGrid>
                    {entry.changes.map(({ label, before, after }, index) => (
                        <Fact key={index} label={label} value={after ?? before} />
                    ))}
                </FactGrid>
            </Card>
        );
    }
    return (
        <Card isSunken gap={10}>
            {entry.changes.map((change, index) => (
                <Fragment key={index}>
                    {index > 0 ? <Divider /> : null}
                    <Change {...change} />
                </Fragment>
            ))}
        </Card>
    );
}

export function EntrySheet({ entry, onClose }) {
    return (
        <Sheet
            title={`Entry ${formatNumber(entry.sequence)}`}
            subtitle={formatInstant(entry.at)}
            onClose={onClose}
        >
            <EntrySentence entry={entry} />
            {entry.isRestricted ? (
                <Notice
                    icon="lock"
                    tone="neutral"
                    message="Only those who have access to this record can read the entry."
                />
            ) : null}
            {entry.isErased ? (
                <Notice
                    icon="eraser"
                    tone="neutral"
                    message="Its details were erased after a deletion request."
                />
            ) : null}
            {entry.note ? <Fact label="Reason or note" value={entry.note} /> : null}
            {entry.changes.length > 0 ? <ChangesCard entry={entry} /> : null}
        </Sheet>
    );
}

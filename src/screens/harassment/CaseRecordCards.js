import { PDF_MIME } from '@mohar/core/files.js';
import { formatCount, formatFullDate } from '@mohar/core/format.js';
import {
    EMPLOYER_ACTION_LABELS,
    OUTCOME_LABELS,
    RELIEF_LABELS,
} from '@mohar/core/harassment/cases.js';
import { useNavigation } from '@react-navigation/native';
import { Card, Row, RowCard, Stack, Text } from '../../components/ui/index.js';

/** A grey label over a passage of text. It renders nothing without `text`. */
function Passage({ label, text }) {
    if (!text) {
        return null;
    }
    return (
        <Stack gap={2}>
            <Text variant="caption" color="muted">
                {label}
            </Text>
            <Text>{text}</Text>
        </Stack>
    );
}

export function OutcomeCard({ harassmentCase }) {
    const {
        outcome,
        findings,
        recommendation,
        actionTaken,
        closingNote,
        reportIssuedOn,
        closedOn,
    } = harassmentCase;
    return (
        <Card title={OUTCOME_LABELS[outcome]} aside={formatFullDate(reportIssuedOn ?? closedOn)}>
            <Passage label="Findings" text={findings} />
            <Passage label="Recommendation" text={recommendation} />
            <Passage label="Employer’s action" text={EMPLOYER_ACTION_LABELS[actionTaken]} />
            <Passage label="Closing note" text={closingNote} />
        </Card>
    );
}

export function ComplaintCard({ harassmentCase }) {
    const { summary, occurredOn, reply, enteredByName } = harassmentCase;
    return (
        <Card
            title="Complaint"
            aside={enteredByName ? `Entered by ${enteredByName}` : 'From the employee app'}
        >
            <Text>{summary}</Text>
            <Passage label="Last incident" text={occurredOn ? formatFullDate(occurredOn) : null} />
            <Passage label="Respondent’s reply" text={reply} />
        </Card>
    );
}

export function EvidenceCard({ evidence, addAction }) {
    const navigation = useNavigation();
    return (
        <RowCard title="Evidence" aside={formatCount(evidence.length, 'file')}>
            {evidence.map(({ fileKey, mime, title, date, addedByName = 'The complainant' }) => (
                <Row
                    key={fileKey}
                    icon={mime === PDF_MIME ? 'file-pdf' : 'image'}
                    tone="info"
                    title={title}
                    subtitle={`${addedByName} · ${formatFullDate(date)}`}
                    onPress={() =>
                        navigation.navigate('FilePreview', {
                            fileKey,
                            mime,
                            title,
                            isConfidential: true,
                        })
                    }
                />
            ))}
            {addAction ? (
                <Row
                    icon="plus"
                    title={addAction.label}
                    disabled={addAction.disabled}
                    onPress={addAction.onPress}
                />
            ) : null}
        </RowCard>
    );
}

export function ReliefCard({ reliefs }) {
    return (
        <Card title="Interim relief">
            {reliefs.map(({ id, kind, date, note }) => (
                <Passage
                    key={id}
                    label={`${RELIEF_LABELS[kind]} · ${formatFullDate(date)}`}
                    text={note}
                />
            ))}
        </Card>
    );
}

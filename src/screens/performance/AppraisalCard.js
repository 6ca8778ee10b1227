import { toCompanyDate } from '@mohar/core/dates.js';
import { formatFullDate } from '@mohar/core/format.js';
import { RATING_LABELS } from '@mohar/core/performance.js';
import { Badge, Card, Identity, Text } from '../../components/ui/index.js';
import { RATING_TONES } from './labels.js';

export function AppraisalCard({
    appraisal: { rating, comment, status, appraisedByName, updatedAt },
}) {
    return (
        <Card
            title="Appraisal"
            aside={
                status === 'final' ? (
                    <Badge label="Final" icon="lock" tone="good" />
                ) : (
                    <Badge label="Draft" icon="pen" />
                )
            }
        >
            <Identity
                icon="star"
                tone={RATING_TONES[rating]}
                title={`${rating} of 5 · ${RATING_LABELS[rating]}`}
                subtitle={`${appraisedByName} · ${formatFullDate(toCompanyDate(updatedAt))}`}
            />
            <Text>{comment}</Text>
        </Card>
    );
}

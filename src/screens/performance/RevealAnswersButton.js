import { formatCount } from '@mohar/core/format.js';
import { MIN_ANONYMOUS_GROUP_SIZE } from '@mohar/core/performance.js';
import { useState } from 'react';
import { DecisionDialog } from '../../components/form/index.js';
import { Button } from '../../components/ui/index.js';
import { revealAnswers } from '../../services/performance.service.js';
import { toParticipant } from './review-access.js';

export function RevealAnswersButton({ review, group }) {
    const [isConfirming, setIsConfirming] = useState(false);
    const { relation, requestedCount, answeredCount, hiddenCount } = group;
    const awaitedText = formatCount(requestedCount - answeredCount, 'person has', 'people have');
    return (
        <>
            <Button
                label={`Show ${hiddenCount} answers`}
                variant="tinted"
                isCompact
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming ? (
                <DecisionDialog
                    title={`Show ${hiddenCount} answers now?`}
                    message={`${awaitedText} yet to reply. So that nobody can be singled out, later answers stay hidden unless there are ${MIN_ANONYMOUS_GROUP_SIZE} more.`}
                    submitLabel="Show answers"
                    onConfirm={() => revealAnswers({ ...toParticipant(review), relation })}
                    onClose={() => setIsConfirming(false)}
                />
            ) : null}
        </>
    );
}

import {
    formatCount,
    formatFullDate,
    formatInstant,
    formatMonthName,
    formatShortMonth,
} from '@mohar/core/format.js';
import { COMPONENT_LABELS } from '@mohar/core/payroll/labels.js';
import { applyRateUpdateSchema } from '@mohar/core/schemas/rates.js';
import { OnlineButton } from '../../components/common/index.js';
import {
    ChipField,
    FormContext,
    SwitchField,
    toOptions,
    useSchemaForm,
} from '../../components/form/index.js';
import {
    Badge,
    ButtonRow,
    Card,
    Identity,
    Notice,
    notifySuccess,
    Text,
} from '../../components/ui/index.js';
import { useServerAction } from '../../hooks/useServerData.js';
import { postRateUpdateVerb } from '../../services/rates.service.js';
import { useCurrentUser } from '../../state/session.js';
import { RateUpdateEffect } from './RateUpdateEffect.js';

const optionsSchema = applyRateUpdateSchema.omit({ version: true });
const UPDATE_BADGES = {
    open: { label: 'To decide', tone: 'waiting' },
    applied: { label: 'Applied', tone: 'good' },
    declined: { label: 'Not applied' },
};

function ApplyOptions({ update: { kind, arrearsMonths, firstOpenMonth } }) {
    return (
        <>
            {kind === 'wages' ? (
                <ChipField
                    name="components"
                    label="Counts as wages"
                    options={toOptions(COMPONENT_LABELS)}
                    isMultiple
                />
            ) : null}
            {arrearsMonths.length > 0 ? (
                <SwitchField
                    name="raisesArrears"
                    label={`Raise arrears for ${formatCount(arrearsMonths.length, 'locked month')}`}
                    hint={`The difference is taken in ${formatMonthName(firstOpenMonth)}’s run.`}
                />
            ) : null}
        </>
    );
}

function RateUpdateDecision({ update, onDecided }) {
    const form = useSchemaForm({
        schema: optionsSchema,
        defaultValues: { raisesArrears: false, components: update.parameters.components },
        onSubmit: (options) => postRateUpdateVerb(update, 'apply', options),
    });
    const decline = useServerAction(() => postRateUpdateVerb(update, 'decline'), {
        successMessage: 'Update not applied',
        onSuccess: onDecided,
    });
    const isApplied = update.status === 'applied';

    function finishApplying(appliedUpdate) {
        notifySuccess('Update applied');
        onDecided?.(appliedUpdate);
    }

    return (
        <FormContext value={form}>
            {isApplied ? null : <ApplyOptions update={update} />}
            {form.formError ? <Notice tone="bad" message={form.formError} /> : null}
            <ButtonRow>
                {update.status === 'declined' ? null : (
                    <OnlineButton
                        label={isApplied ? 'Go back to the earlier rates' : 'Keep current rates'}
                        variant="outlined"
                        tone="neutral"
                        isCompact
                        isBusy={decline.isBusy}
                        onPress={decline.run}
                    />
                )}
                {isApplied ? null : (
                    <OnlineButton
                        label={`Apply from ${formatShortMonth(update.firstOpenMonth)}`}
                        variant={update.status === 'open' ? 'filled' : 'tinted'}
                        isCompact
                        isBusy={form.isSubmitting}
                        onPress={() => form.submitForm(finishApplying)}
                    />
                )}
            </ButtonRow>
        </FormContext>
    );
}

/** `onDecided` receives the update with its new `status`. */
export function RateUpdateCard({ update, onDecided }) {
    const isHr = useCurrentUser().role === 'hr';
    return (
        <Card role="group" aria-label={update.title}>
            <Identity
                title={update.title}
                subtitle={`${update.source} · ${formatFullDate(update.effectiveFrom)}`}
                trailing={<Badge {...UPDATE_BADGES[update.status]} />}
            />
            <Text>{update.description}</Text>
            <RateUpdateEffect effect={update.effect} />
            {update.decidedAt ? (
                <Text variant="caption" color="muted">
                    Decided by {update.decidedByName}, {formatInstant(update.decidedAt)}
                    {update.reason ? `. ${update.reason}` : ''}
                </Text>
            ) : null}
            {isHr ? <RateUpdateDecision update={update} onDecided={onDecided} /> : null}
        </Card>
    );
}

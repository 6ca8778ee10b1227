import { shiftMonth } from '@mohar/core/dates.js';
import { formatMonth } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { DecisionDialog } from '../../components/form/index.js';
import { notifyFailure, PeriodStepper } from '../../components/ui/index.js';
import { createRun, postRunVerb } from '../../services/payroll.service.js';

async function startRun(month) {
    const run = await createRun({ month });
    // The run exists even if computing fails, and its screen offers to compute it.
    await postRunVerb(run, 'compute').catch((error) => notifyFailure(error.message));
    return run;
}

export function NewRunDialog({ nextMonth, onClose }) {
    const navigation = useNavigation();
    const [month, setMonth] = useState(nextMonth);
    return (
        <DecisionDialog
            title="Start a payroll run"
            message="Mohar works out everyone’s pay for you to review. Nothing is final until it is locked."
            submitLabel="Compute pay"
            onConfirm={() => startRun(month)}
            onSaved={({ id }) => navigation.navigate('PayrollRun', { id })}
            onClose={onClose}
        >
            <PeriodStepper
                title={formatMonth(month)}
                unit="month"
                onStep={(step) => setMonth(shiftMonth(month, step))}
            />
        </DecisionDialog>
    );
}

import { shiftDate, toCompanyTime, toInstant } from '@mohar/core/dates.js';
import { formatWeekdayDate } from '@mohar/core/format.js';
import { correctionFormSchema } from '@mohar/core/schemas/attendance.js';
import { FormDialog, TextField, TimeField, useSchemaForm } from '../../components/form/index.js';
import { correctAttendance } from '../../services/punches.service.js';

function isOvernight({ inAt, outAt }) {
    return Boolean(inAt && outAt) && outAt < inAt;
}

function toTimes({ inAt, outAt }) {
    return { inAt: inAt && toCompanyTime(inAt), outAt: outAt && toCompanyTime(outAt) };
}

/** An unchanged time is left out, so that a later punch can still set it. */
function toCorrection(day, values) {
    const original = toTimes(day);
    const correction = { reason: values.reason };
    if (values.inAt !== original.inAt) {
        correction.inAt = values.inAt && toInstant(day.date, values.inAt);
    }
    if (values.outAt !== original.outAt || isOvernight(values) !== isOvernight(original)) {
        const outDate = isOvernight(values) ? shiftDate(day.date, 1) : day.date;
        correction.outAt = values.outAt && toInstant(outDate, values.outAt);
    }
    return correction;
}

export function CorrectionDialog({ day, title, onClose }) {
    const form = useSchemaForm({
        schema: correctionFormSchema,
        record: { ...toTimes(day), reason: '' },
        onSubmit: (values) => correctAttendance(day, toCorrection(day, values)),
    });
    return (
        <FormDialog
            form={form}
            title={title}
            message={`${day.employeeName}, ${formatWeekdayDate(day.date)}. What the employee app sent stays visible.`}
            submitLabel="Save times"
            successMessage="Attendance corrected"
            onClose={onClose}
        >
            <TimeField name="inAt" label="Punch in" placeholder="No punch" isOptional />
            <TimeField
                name="outAt"
                label="Punch out"
                placeholder="No punch"
                initialValue="18:00"
                isOptional
                hint={isOvernight(form.watch()) ? 'On the next day' : undefined}
            />
            <TextField name="reason" label="Reason" hint="The employee can read this." multiline />
        </FormDialog>
    );
}

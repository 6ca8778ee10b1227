import { SECRET_IDENTIFIER_LABELS } from '@mohar/core/schemas/employees.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
    Card,
    Divider,
    Fact,
    IconNote,
    IconTile,
    Inline,
    notifyFailure,
    Stack,
    Touchable,
} from '../../components/ui/index.js';
import { revealIdentifier } from '../../services/employees.service.js';
import { MIN_TOUCH_SIZE } from '../../theme/index.js';

/** A masked number with a button that fetches it whole. `onChange` receives that value, or null to hide it. */
export function MaskedIdentifier({ employee, field, revealedValue, isForEditing, onChange }) {
    const label = SECRET_IDENTIFIER_LABELS[field];
    const reveal = useMutation({
        mutationFn: async () => onChange((await revealIdentifier(employee, field)).value),
        onError: (error) => notifyFailure(error.message),
    });
    const revealButton = isForEditing
        ? { verb: 'Change', icon: 'pen' }
        : { verb: 'Reveal', icon: 'eye' };
    const button = revealedValue ? { verb: 'Hide', icon: 'eye-slash' } : revealButton;
    return (
        <Inline>
            <Stack fill>
                <Fact label={label} value={revealedValue ?? employee[field]} />
            </Stack>
            {employee[field] ? (
                <Touchable
                    aria-label={`${button.verb} ${label}`}
                    disabled={reveal.isPending}
                    onPress={revealedValue ? () => onChange(null) : reveal.mutate}
                >
                    <IconTile icon={button.icon} size={MIN_TOUCH_SIZE} />
                </Touchable>
            ) : null}
        </Inline>
    );
}

export function IdentifiersCard({ employee }) {
    const [revealedValues, setRevealedValues] = useState({});
    const loggingNote = <IconNote icon="lock">Reveals are logged</IconNote>;
    return (
        <Card title="Bank and statutory IDs" aside={loggingNote} gap={7}>
            {Object.keys(SECRET_IDENTIFIER_LABELS).map((field) => (
                <MaskedIdentifier
                    key={field}
                    employee={employee}
                    field={field}
                    revealedValue={revealedValues[field]}
                    onChange={(value) =>
                        setRevealedValues((values) => ({ ...values, [field]: value }))
                    }
                />
            ))}
            <Divider />
            <Fact label="IFSC" value={employee.ifsc} />
        </Card>
    );
}

import { HR_AND_MANAGERS } from '@mohar/core/roles.js';
import { useState } from 'react';
import {
    FieldFrame,
    RecordField,
    RecordPickerSheet,
    useFormField,
} from '../../components/form/index.js';
import { Button, Identity, Inline, RoundButton } from '../../components/ui/index.js';

export function OwnerField(props) {
    return <RecordField kind="user" filters={{ roles: HR_AND_MANAGERS.join() }} {...props} />;
}

/** The form's value is a list of employee ids. `initialPeople` has the names of its first ones. */
export function PeopleField({ name, initialPeople = [], ...frame }) {
    const { value: employeeIds, onChange, error } = useFormField(name);
    const [pickedPeople, setPickedPeople] = useState([]);
    const [isPicking, setIsPicking] = useState(false);
    const people = employeeIds
        .map((employeeId) =>
            [...initialPeople, ...pickedPeople].find(({ id }) => id === employeeId),
        )
        .filter(Boolean);
    const listOtherIds = (person) => employeeIds.filter((id) => id !== person.id);

    function addPerson(person) {
        setPickedPeople([...pickedPeople, person]);
        onChange([...listOtherIds(person), person.id]);
    }

    return (
        <FieldFrame {...frame} error={error}>
            {people.map((person) => (
                <Inline key={person.id}>
                    <Identity
                        fill
                        personName={person.name}
                        title={person.name}
                        subtitle={person.code}
                    />
                    <RoundButton
                        icon="times"
                        label={`Remove ${person.name}`}
                        onPress={() => onChange(listOtherIds(person))}
                    />
                </Inline>
            ))}
            <Button
                label="Add a person"
                icon="user-plus"
                variant="tinted"
                isCompact
                onPress={() => setIsPicking(true)}
            />
            {isPicking ? (
                <RecordPickerSheet
                    kind="employee"
                    title={frame.label}
                    onSelect={addPerson}
                    onClose={() => setIsPicking(false)}
                />
            ) : null}
        </FieldFrame>
    );
}

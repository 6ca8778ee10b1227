import { useState } from 'react';
import { OnlineButton } from '../../components/common/index.js';
import { Select } from '../../components/form/index.js';
import { Notice, Sheet } from '../../components/ui/index.js';

const UNMATCHED_OPTION = { value: null, label: 'Leave out' };

/** Lets HR change which field each column gives. `recheck` is from useServerAction. */
export function ColumnsSheet({ preview: { columns, fields }, recheck, onClose }) {
    const [mapping, setMapping] = useState(columns.map(({ field }) => field));
    const options = [
        UNMATCHED_OPTION,
        ...fields.map(({ name, label }) => ({ value: name, label })),
    ];

    function matchColumn(columnIndex, fieldName) {
        setMapping(mapping.map((current, index) => (index === columnIndex ? fieldName : current)));
    }

    return (
        <Sheet
            title="Match columns"
            subtitle="Choose what each column of your sheet holds."
            onClose={onClose}
            footer={
                <>
                    {recheck.error ? <Notice tone="bad" message={recheck.error.message} /> : null}
                    <OnlineButton
                        label="Check again"
                        isBusy={recheck.isBusy}
                        onPress={() => recheck.run(mapping)}
                    />
                </>
            }
        >
            {columns.map(({ letter, heading, sample }, index) =>
                heading || sample ? (
                    <Select
                        key={letter}
                        label={heading || `Column ${letter}`}
                        hint={`Column ${letter} · ${sample ?? 'empty'}`}
                        options={options}
                        value={mapping[index] ?? undefined}
                        placeholder="Left out"
                        onChange={(fieldName) => matchColumn(index, fieldName)}
                    />
                ) : null,
            )}
        </Sheet>
    );
}

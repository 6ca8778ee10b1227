import { useServerData } from '../../hooks/useServerData.js';
import { QueryView } from './QueryView.js';
import { Screen } from './Screen.js';

/**
 * For a screen that needs its record before it can draw its own header, such as an edit form.
 * Shows the states of `query`, from defineQuery, under `title`, and then `children(record)`.
 * The partial copy of a record that the phone stored counts only with `acceptsPartial`.
 */
export function RecordLoader({ query, title, variant, acceptsPartial, children }) {
    const result = useServerData(query);
    const data = result.data?.isPartial && !acceptsPartial ? undefined : result.data;
    if (data === undefined) {
        return (
            <Screen title={title} variant={variant}>
                <QueryView query={{ ...result, data }} />
            </Screen>
        );
    }
    return children(data);
}

/** For a form that both adds and edits: without an `id`, `children` is called with no record. */
export function FormRecordLoader({ id, queryRecord, children, ...loader }) {
    if (!id) {
        return children();
    }
    return (
        <RecordLoader query={queryRecord(id)} {...loader}>
            {children}
        </RecordLoader>
    );
}

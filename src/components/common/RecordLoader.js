import { useServerData } from '../../hooks/useServerData.js';
import { QueryView } from './QueryView.js';
import { Screen } from './Screen.js';

/**
 * For a screen that needs its record before it can draw its own header, such as an edit form.
 * Shows the states of `query`, from defineQuery, under `title`, and then `children(record)`.
 */
export function RecordLoader({ query, title, variant, children }) {
    const result = useServerData(query);
    if (result.data === undefined) {
        return (
            <Screen title={title} variant={variant}>
                <QueryView query={result} />
            </Screen>
        );
    }
    return children(result.data);
}

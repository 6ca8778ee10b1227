import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, useTheme } from '../../theme/index.js';
import { CountBadge } from './Badge.js';
import { Icon } from './Icon.js';
import { Input } from './Input.js';
import { Inline } from './Layout.js';
import { Touchable } from './Touchable.js';

const DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 120;

/** `onSearch` receives the debounced text and must be stable, such as a state setter. */
export function SearchBar({ placeholder, onSearch, onOpenFilters, filterCount, autoFocus }) {
    const { palette } = useTheme();
    const [text, setText] = useState('');
    const debouncedSearch = useMemo(() => debounce(onSearch, DEBOUNCE_MS), [onSearch]);
    useEffect(() => debouncedSearch.cancel, [debouncedSearch]);

    function changeText(newText) {
        setText(newText);
        debouncedSearch(newText.trim());
    }

    return (
        <Inline>
            <Input
                role="searchbox"
                aria-label={placeholder}
                icon="search"
                placeholder={placeholder}
                value={text}
                onChangeText={changeText}
                maxLength={MAX_SEARCH_LENGTH}
                autoCapitalize="none"
                autoFocus={autoFocus}
                autoCorrect={false}
                enterKeyHint="search"
                clearButtonMode="while-editing"
                style={styles.input}
            />
            {onOpenFilters ? (
                <Touchable
                    aria-label="Filters"
                    onPress={onOpenFilters}
                    style={[
                        styles.filters,
                        { backgroundColor: palette.card, borderColor: palette.outline },
                    ]}
                >
                    <Icon name="sliders-h" />
                    {filterCount ? (
                        <CountBadge count={filterCount} tone="brand" style={styles.count} />
                    ) : null}
                </Touchable>
            ) : null}
        </Inline>
    );
}

const styles = StyleSheet.create({
    input: { flex: 1 },
    filters: {
        width: 48,
        height: 48,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.control,
        borderWidth: 1,
    },
    count: { position: 'absolute', top: -7, right: -7 },
});

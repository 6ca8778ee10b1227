import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACE, useTheme } from '../../theme/index.js';
import {
    Avatar,
    Icon,
    IconTile,
    SearchBar,
    Sheet,
    Stack,
    StatusMessage,
    Text,
    Touchable,
} from '../ui/index.js';

function Option({ option, isSelected, onPress }) {
    const { tones } = useTheme();
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.option, isSelected && { backgroundColor: tones.brand.tint }]}
        >
            {option.tile ? <IconTile {...option.tile} size={36} /> : null}
            {option.personName ? <Avatar name={option.personName} size={36} /> : null}
            <Stack fill gap={1}>
                <Text variant="input" color={isSelected ? 'brand' : 'text'}>
                    {option.label}
                </Text>
                {option.description ? (
                    <Text variant="caption" color="muted">
                        {option.description}
                    </Text>
                ) : null}
            </Stack>
            {isSelected ? <Icon name="check" size={14} color="brand" /> : null}
        </Touchable>
    );
}

/**
 * A sheet for choosing one of `options`: `[{ value, label, description?, personName?, tile? }]`.
 * `onSelect` receives the option, and the sheet then closes. `onSearch` adds a search bar.
 */
export function OptionSheet({
    title,
    options,
    value,
    onSelect,
    onClose,
    onSearch,
    onEndReached,
    emptyContent,
}) {
    const { height } = useWindowDimensions();

    function selectOption(option) {
        onClose();
        onSelect(option);
    }

    return (
        <Sheet title={title} onClose={onClose} hasOwnScroll>
            {onSearch ? (
                <View style={styles.search}>
                    <SearchBar placeholder="Search" onSearch={onSearch} />
                </View>
            ) : null}
            <FlatList
                data={options}
                keyExtractor={(option) => String(option.value)}
                renderItem={({ item }) => (
                    <Option
                        option={item}
                        isSelected={item.value === value}
                        onPress={() => selectOption(item)}
                    />
                )}
                initialNumToRender={15}
                onEndReached={onEndReached}
                keyboardShouldPersistTaps="handled"
                ListEmptyComponent={
                    emptyContent ?? <StatusMessage icon="search" title="No matches" />
                }
                // A fixed height keeps the search bar still while the results change.
                style={[styles.list, onSearch && { height: height / 2 }]}
                contentContainerStyle={styles.listContent}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    search: { paddingHorizontal: SPACE.page, paddingBottom: 8 },
    list: { flexGrow: 0 },
    listContent: { paddingHorizontal: 6, paddingBottom: SPACE.page },
    option: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.gap,
        minHeight: 48,
        paddingHorizontal: 10,
        paddingVertical: 8,
        borderRadius: RADIUS.control,
    },
});

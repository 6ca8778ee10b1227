import { FlatList, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useTheme } from '../../theme/index.js';
import { Divider, Heading, Stack, StatusMessage } from '../ui/index.js';
import { QueryStatus } from './QueryView.js';
import { usePageScrollProps } from './Screen.js';
import { ShowMoreButton } from './ShowMoreButton.js';

const NO_MATCHES = {
    icon: 'search',
    title: 'No matches',
    message: 'Try another spelling, or clear the filters.',
};

// Each cell draws its own part of the card, so that the list stays virtualized.
function RowCell({ isFirst, isLast, children }) {
    const { palette } = useTheme();
    const surface = { backgroundColor: palette.card, borderColor: palette.cardEdge };
    return (
        <View
            style={[
                styles.cell,
                surface,
                isFirst && styles.firstCell,
                isLast && [styles.lastCell, { boxShadow: palette.cardShadow }],
            ]}
        >
            {isFirst ? null : <Divider />}
            {children}
        </View>
    );
}

/**
 * A screen's body for `list`, from usePagedList, with its loading, empty and error states.
 *
 * `layout` is 'rows' (Rows joined into one card) or 'cards'. `getSection(item)` returns Heading props,
 * and a new `title` starts a new section. `empty` is StatusMessage props; with `isFiltered`, an empty
 * list reads "No matches" instead.
 */
export function PagedList({
    list,
    renderRow,
    layout = 'rows',
    getKey = (item) => item.id,
    getSection,
    header,
    footer,
    empty,
    isFiltered,
}) {
    const scrollProps = usePageScrollProps({ isRefreshable: true });
    const { items } = list;

    function isSectionBoundary(index) {
        if (index === 0 || index === items.length) {
            return true;
        }
        return getSection?.(items[index]).title !== getSection?.(items[index - 1]).title;
    }

    function renderCell({ item, index }) {
        const isFirst = isSectionBoundary(index);
        return (
            <View>
                {getSection && isFirst ? (
                    <Heading {...getSection(item)} style={styles.section} />
                ) : null}
                {layout === 'rows' ? (
                    <RowCell isFirst={isFirst} isLast={isSectionBoundary(index + 1)}>
                        {renderRow(item)}
                    </RowCell>
                ) : (
                    <View style={styles.spaced}>{renderRow(item)}</View>
                )}
            </View>
        );
    }

    const emptyStatus = isFiltered ? NO_MATCHES : empty;
    const emptyMessage = emptyStatus ? <StatusMessage {...emptyStatus} /> : null;
    return (
        <FlatList
            {...scrollProps}
            data={items}
            keyExtractor={(item) => String(getKey(item))}
            renderItem={renderCell}
            windowSize={7}
            onEndReached={list.error ? undefined : list.loadNextPage}
            ListHeaderComponent={header ? <Stack style={styles.spaced}>{header}</Stack> : null}
            ListEmptyComponent={list.data ? emptyMessage : <QueryStatus query={list} />}
            ListFooterComponent={list.hasNextPage ? <ShowMoreButton list={list} /> : footer}
        />
    );
}

const styles = StyleSheet.create({
    cell: { borderLeftWidth: 1, borderRightWidth: 1 },
    firstCell: {
        borderTopWidth: 1,
        borderTopLeftRadius: RADIUS.card,
        borderTopRightRadius: RADIUS.card,
    },
    lastCell: {
        marginBottom: SPACE.gap,
        borderBottomWidth: 1,
        borderBottomLeftRadius: RADIUS.card,
        borderBottomRightRadius: RADIUS.card,
    },
    section: { paddingHorizontal: 2, paddingBottom: 8 },
    spaced: { marginBottom: SPACE.gap },
});

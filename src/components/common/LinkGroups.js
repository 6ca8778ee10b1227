import { splitIntoChunks } from '@mohar/core/collections.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { SPACE, useTheme } from '../../theme/index.js';
import { CountBadge, IconTile, Inline, Row, RowGroup, Text, Touchable } from '../ui/index.js';

/** A Row that opens a screen. `link` is Row props plus `{ screen, params? }`. */
export function LinkRow({ link }) {
    const navigation = useNavigation();
    const { screen, params, section, isCompact, ...row } = link;
    return <Row {...row} onPress={() => navigation.navigate(screen, params)} />;
}

function CompactLink({ link: { icon, tone, title, count, screen, params } }) {
    const navigation = useNavigation();
    return (
        <Touchable onPress={() => navigation.navigate(screen, params)} style={styles.compactLink}>
            <IconTile icon={icon} tone={tone} size={32} />
            <Text variant="label">{title}</Text>
            {count ? <CountBadge count={count} style={styles.count} /> : null}
        </Touchable>
    );
}

function LinkPair({ links: [first, second] }) {
    const { palette } = useTheme();
    return (
        <Inline gap={0} align="stretch">
            <CompactLink link={first} />
            <View style={[styles.separator, { backgroundColor: palette.line }]} />
            <CompactLink link={second} />
        </Inline>
    );
}

function LinkGroup({ links, ...heading }) {
    const isLargeText = useIsLargeText();
    const compactLinks = links.filter((link) => link.isCompact && !isLargeText);
    const pairedLinks = compactLinks.slice(compactLinks.length % 2);
    return (
        <RowGroup {...heading}>
            {links
                .filter((link) => !pairedLinks.includes(link))
                .map((link) => (
                    <LinkRow key={link.title} link={link} />
                ))}
            {splitIntoChunks(pairedLinks, 2).map((pair) => (
                <LinkPair key={pair[0].title} links={pair} />
            ))}
        </RowGroup>
    );
}

/**
 * One RowGroup for each of `sections` (Heading props by section name) that has links. Links with
 * `isCompact` end their group two to a line, and an odd one out stays a full row.
 */
export function LinkGroups({ sections, links }) {
    return Object.entries(sections).map(([section, heading]) => {
        const sectionLinks = links.filter((link) => link.section === section);
        return sectionLinks.length > 0 ? (
            <LinkGroup key={section} links={sectionLinks} {...heading} />
        ) : null;
    });
}

const styles = StyleSheet.create({
    compactLink: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        minHeight: 56,
        paddingLeft: SPACE.card,
        paddingRight: 10,
        paddingVertical: 8,
    },
    separator: { width: 1 },
    count: { position: 'absolute', top: 4, left: 32 },
});

import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useTheme } from '../../theme/index.js';
import { IconTile } from './Icon.js';
import { Divider, Inline, Stack } from './Layout.js';
import { Text } from './Text.js';

/** `aside` is grey text, or an element, at the right. With `icon` it heads a group of cards. */
export function Heading({ title, icon, tone, aside, style }) {
    return (
        <Inline wrap justify="space-between" style={style}>
            <Inline style={styles.headingTitle}>
                {icon ? <IconTile icon={icon} tone={tone} size={32} /> : null}
                <Text role="heading" variant={icon ? 'group' : 'row'}>
                    {title}
                </Text>
            </Inline>
            {typeof aside === 'string' ? (
                <Text variant="caption" color="muted">
                    {aside}
                </Text>
            ) : (
                aside
            )}
        </Inline>
    );
}

/** `isSunken` is the grey panel that recaps facts inside a card or a dialog. */
export function Card({ title, aside, gap = SPACE.gap, isSunken, style, children, ...props }) {
    const { palette } = useTheme();
    const surface = isSunken
        ? { backgroundColor: palette.sunken, borderColor: palette.sunken }
        : {
              backgroundColor: palette.card,
              borderColor: palette.cardEdge,
              boxShadow: palette.cardShadow,
          };
    return (
        <View style={[styles.card, surface, { gap }, style]} {...props}>
            {title ? <Heading title={title} aside={aside} /> : null}
            {children}
        </View>
    );
}

/** A card of Rows, with a line between them. */
export function RowCard({ title, aside, children }) {
    return (
        <Card gap={0} style={styles.rowCard}>
            {title ? <Heading title={title} aside={aside} style={styles.rowCardHeading} /> : null}
            {Children.toArray(children).map((child, index) => (
                <Fragment key={child.key}>
                    {index > 0 ? <Divider /> : null}
                    {child}
                </Fragment>
            ))}
        </Card>
    );
}

/** An icon tile and a title over one card of Rows. */
export function RowGroup({ children, ...heading }) {
    return (
        <Stack gap={8}>
            <Heading {...heading} />
            <RowCard>{children}</RowCard>
        </Stack>
    );
}

const styles = StyleSheet.create({
    card: { padding: SPACE.card, borderRadius: RADIUS.card, borderWidth: 1 },
    headingTitle: { flexShrink: 1 },
    rowCard: { padding: 0, overflow: 'hidden' },
    rowCardHeading: { paddingHorizontal: SPACE.card, paddingTop: SPACE.card, paddingBottom: 2 },
});

import { useMemo } from 'react';
import { Text as NativeText } from 'react-native';
import Markdown, { hasParents, MarkdownIt } from 'react-native-markdown-display';
import { Card, Text } from '../../components/ui/index.js';
import {
    FONT,
    MAX_COMPACT_FONT_SCALE,
    RADIUS,
    TEXT_VARIANTS,
    useTheme,
} from '../../theme/index.js';

const parser = MarkdownIt({ html: false });
parser.validateLink = (url) => /^(https?|mailto|tel):/i.test(url);

const RENDER_RULES = {
    // A table's columns cannot stack, so its text grows less than the rest.
    textgroup: (node, children, parents, styles) => (
        <NativeText
            key={node.key}
            style={styles.textgroup}
            maxFontSizeMultiplier={
                hasParents(parents, 'table') ? MAX_COMPACT_FONT_SCALE : undefined
            }
        >
            {children}
        </NativeText>
    ),
    // Loading an image would tell its host who reads the policy, and when.
    image: (node) => (
        <Text key={node.key} color="muted">
            {`[Image not shown${node.attributes.alt ? `: ${node.attributes.alt}` : ''}]`}
        </Text>
    ),
};

function createMarkdownStyles({ palette, tones }) {
    const toHeading = (variant) => ({ ...TEXT_VARIANTS[variant], marginTop: 10, marginBottom: 2 });
    const code = { backgroundColor: palette.sunken, borderWidth: 0, borderRadius: RADIUS.badge };
    return {
        body: { ...TEXT_VARIANTS.body, lineHeight: 22, color: palette.text },
        heading1: toHeading('header'),
        heading2: toHeading('group'),
        heading3: toHeading('row'),
        heading4: toHeading('label'),
        heading5: toHeading('label'),
        heading6: toHeading('label'),
        paragraph: { marginTop: 4, marginBottom: 4 },
        textgroup: { flexShrink: 1 },
        list_item: { marginVertical: 2 },
        strong: { fontFamily: FONT.bold, fontWeight: undefined },
        link: { color: tones.brand.ink },
        blocklink: { borderColor: tones.brand.ink },
        blockquote: {
            marginLeft: 0,
            marginVertical: 8,
            paddingHorizontal: 10,
            backgroundColor: tones.brand.tint,
            borderColor: tones.brand.bar,
        },
        hr: { marginVertical: 10, backgroundColor: palette.line },
        table: { marginVertical: 8, borderWidth: 0 },
        thead: { fontFamily: FONT.bold },
        tr: { borderColor: palette.line },
        code_inline: { ...code, padding: 0 },
        code_block: code,
        fence: code,
    };
}

export function PolicyText({ title, bodyMd }) {
    const theme = useTheme();
    const markdownStyles = useMemo(() => createMarkdownStyles(theme), [theme]);
    return (
        <Card gap={4}>
            {title ? (
                <Text role="heading" variant="title">
                    {title}
                </Text>
            ) : null}
            <Markdown markdownit={parser} rules={RENDER_RULES} style={markdownStyles}>
                {bodyMd}
            </Markdown>
        </Card>
    );
}

import { formatCount } from '@mohar/core/format.js';
import { Fragment, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Inline, Text } from '../../components/ui/index.js';
import { useTheme } from '../../theme/index.js';
import { listChangedPassages } from './text-changes.js';

function TextPart({ value, added, removed }) {
    const { tones } = useTheme();
    if (!added && !removed) {
        return value;
    }
    const tone = added ? 'good' : 'bad';
    return (
        <Text
            color={tone}
            style={[added ? styles.added : styles.removed, { backgroundColor: tones[tone].tint }]}
        >
            {value}
        </Text>
    );
}

/** `before` and `after` are `{ title, bodyMd }`, and `before` has its `edition`. */
export function PolicyChanges({ before, after }) {
    const [beforeText, afterText] = [before, after].map(
        ({ title, bodyMd }) => `${title}\n${bodyMd}`,
    );
    const passages = useMemo(
        () => listChangedPassages(beforeText, afterText),
        [beforeText, afterText],
    );
    return (
        <Card
            title={`${formatCount(passages.length, 'change')} from version ${before.edition}`}
            aside={
                <Inline>
                    <TextPart removed value="Old" />
                    <TextPart added value="New" />
                </Inline>
            }
        >
            {passages.map((parts, passageIndex) => (
                <Card key={passageIndex} isSunken>
                    <Text>
                        {parts.map((part, partIndex) => (
                            <Fragment key={partIndex}>
                                {part.added && parts[partIndex - 1]?.removed ? ' ' : null}
                                <TextPart {...part} />
                            </Fragment>
                        ))}
                    </Text>
                </Card>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    added: { textDecorationLine: 'underline' },
    removed: { textDecorationLine: 'line-through' },
});

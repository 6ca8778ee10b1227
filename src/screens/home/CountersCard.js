import { formatCount, formatNumber } from '@mohar/core/format.js';
import { sumBy } from '@mohar/core/collections.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
    Card,
    Divider,
    Heading,
    IconTile,
    Identity,
    Inline,
    Stack,
    Text,
    Touchable,
} from '../../components/ui/index.js';

export const COUNTER_SECTIONS = ['approvals', 'today'];

/** A counter shows its link's `count`, or its `valueText`, such as '92%'. */
function Counter({ link }) {
    const navigation = useNavigation();
    const valueText = link.valueText ?? formatNumber(link.count);
    const isZero = link.count === 0;
    const valueColor = link.tone === 'bad' ? 'bad' : 'text';
    return (
        <Touchable
            aria-label={`${link.title}: ${valueText}`}
            onPress={() => navigation.navigate(link.screen, link.params)}
            style={styles.counter}
        >
            <Inline gap={6}>
                <IconTile icon={link.icon} tone={isZero ? 'neutral' : link.tone} size={32} />
                <Text variant="title" color={isZero ? 'muted' : valueColor}>
                    {valueText}
                </Text>
            </Inline>
            <Text variant="caption" color="muted">
                {link.title}
            </Text>
        </Touchable>
    );
}

function CounterSection({ links, ...heading }) {
    if (links.length === 0) {
        return null;
    }
    return (
        <Stack gap={10}>
            <Heading {...heading} />
            <Inline wrap gap={6}>
                {links.map((link) => (
                    <Counter key={link.title} link={link} />
                ))}
            </Inline>
        </Stack>
    );
}

export function CountersCard({ links, isEmptyCompany }) {
    const approvalLinks = links.filter((link) => link.section === 'approvals');
    const todayLinks = links.filter((link) => link.section === 'today');
    if (isEmptyCompany && ![...approvalLinks, ...todayLinks].some((link) => link.count > 0)) {
        return (
            <Card>
                <Identity
                    icon="inbox"
                    tone="neutral"
                    title="Nothing to approve yet"
                    subtitle="Employees’ requests land here"
                />
            </Card>
        );
    }
    if (approvalLinks.length + todayLinks.length === 0) {
        return null;
    }
    return (
        <Card>
            <CounterSection
                title="Waiting for approval"
                aside={formatCount(
                    sumBy(approvalLinks, (link) => link.count),
                    'request',
                )}
                links={approvalLinks}
            />
            {approvalLinks.length > 0 && todayLinks.length > 0 ? <Divider /> : null}
            <CounterSection title="Today" links={todayLinks} />
        </Card>
    );
}

const styles = StyleSheet.create({
    counter: { flexGrow: 1, alignItems: 'center', gap: 4 },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { LinkRow } from '../../components/common/index.js';
import {
    Button,
    Card,
    Divider,
    Heading,
    Icon,
    ProgressBar,
    Row,
    Stack,
    Text,
} from '../../components/ui/index.js';
import { SPACE, useTheme } from '../../theme/index.js';
import { listSetupSteps } from './setup-steps.js';

const MARKER_SIZE = 32;
const REMAINING_STEPS = [
    'One more step',
    'Two more steps',
    'Three more steps',
    'Four more steps',
    'Five more steps',
];

function StepMarker({ number, isDone, isNext }) {
    const { tones } = useTheme();
    if (isDone) {
        return (
            <View
                accessible
                role="img"
                aria-label="Done"
                style={[styles.marker, { backgroundColor: tones.good.tint }]}
            >
                <Icon name="check" size={12} color="good" />
            </View>
        );
    }
    return (
        <View
            aria-hidden
            style={[
                styles.marker,
                { backgroundColor: isNext ? tones.brand.ink : tones.neutral.tint },
            ]}
        >
            <Text variant="label" color={isNext ? 'onInk' : 'muted'} allowFontScaling={false}>
                {number}
            </Text>
        </View>
    );
}

function SetupStep({ step, number, isNext }) {
    const navigation = useNavigation();
    const { tones } = useTheme();
    const { title, subtitle, isDone, buttons } = step;
    const leading = <StepMarker number={number} isDone={isDone} isNext={isNext} />;
    if (!isNext) {
        return <LinkRow link={{ leading, title, subtitle, screen: step.screen }} />;
    }
    return (
        <View style={{ backgroundColor: tones.brand.tint }}>
            <Row leading={leading} title={title} subtitle={subtitle}>
                {buttons.map(({ screen, params, ...button }) => (
                    <Button
                        key={screen}
                        {...button}
                        isCompact
                        style={styles.button}
                        onPress={() => navigation.navigate(screen, params)}
                    />
                ))}
            </Row>
        </View>
    );
}

export function SetupCard({ home }) {
    if (!home.setup) {
        return null;
    }
    const steps = listSetupSteps(home.setup);
    const openSteps = steps.filter((step) => !step.isDone);
    const doneCount = steps.length - openSteps.length;
    return (
        <Card gap={0} style={styles.card}>
            <Stack gap={10} style={styles.summary}>
                <Heading
                    title="Set up your company"
                    aside={`${doneCount} of ${steps.length} done`}
                />
                <ProgressBar value={doneCount} total={steps.length} />
                <Text color="muted">
                    {REMAINING_STEPS[openSteps.length - 1]} to your first payroll.
                </Text>
            </Stack>
            {steps.map((step, index) => (
                <View key={step.title}>
                    {index > 0 ? <Divider /> : null}
                    <SetupStep step={step} number={index + 1} isNext={step === openSteps[0]} />
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: 0, overflow: 'hidden' },
    summary: { padding: SPACE.card, paddingBottom: 6 },
    marker: {
        width: MARKER_SIZE,
        height: MARKER_SIZE,
        borderRadius: MARKER_SIZE / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
    button: { marginLeft: MARKER_SIZE + SPACE.gap },
});

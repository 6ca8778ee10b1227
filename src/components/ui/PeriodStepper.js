import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/index.js';
import { RoundButton } from './Button.js';
import { Inline, Stack } from './Layout.js';
import { Text } from './Text.js';

/** `onStep` receives -1 or 1. `unit` completes the buttons' labels: 'Previous month'. */
export function PeriodStepper({
    title,
    subtitle,
    unit,
    onStep,
    hasPrevious = true,
    hasNext = true,
    style,
}) {
    return (
        <Inline style={style}>
            <RoundButton
                icon="chevron-left"
                label={`Previous ${unit}`}
                disabled={!hasPrevious}
                onPress={() => onStep(-1)}
            />
            <Stack fill gap={1}>
                <Text variant="row" align="center">
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="caption" color="muted" align="center">
                        {subtitle}
                    </Text>
                ) : null}
            </Stack>
            <RoundButton
                icon="chevron-right"
                label={`Next ${unit}`}
                disabled={!hasNext}
                onPress={() => onStep(1)}
            />
        </Inline>
    );
}

/** A PeriodStepper as the `toolbar` of a screen whose whole content follows the period. */
export function PeriodBar(stepper) {
    const { palette } = useTheme();
    const surface = { backgroundColor: palette.card, borderColor: palette.line };
    return <PeriodStepper {...stepper} style={[styles.bar, surface]} />;
}

const styles = StyleSheet.create({
    bar: { paddingHorizontal: 15, paddingVertical: 6, borderBottomWidth: 1 },
});

import { formatFullDate } from '@mohar/core/format.js';
import { INQUIRY_DAYS } from '@mohar/core/harassment/cases.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
    AmountRow,
    Card,
    Heading,
    Icon,
    Inline,
    ProgressRing,
    Stack,
    Text,
    Touchable,
    Fact,
} from '../../components/ui/index.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { useToday } from '../../hooks/useToday.js';
import { RADIUS, SPACE, useTheme } from '../../theme/index.js';
import { CaseStatusBadge, describeTimer } from './CaseStatus.js';

/** Shows the reference, and the name only after a tap. */
function PartyTile({ label, reference, name }) {
    const { palette } = useTheme();
    const [isRevealed, setIsRevealed] = useState(false);
    return (
        <Touchable
            accessibilityHint="Shows or hides the name"
            onPress={() => setIsRevealed(!isRevealed)}
            style={[styles.party, { backgroundColor: palette.sunken }]}
        >
            <Icon name={isRevealed ? 'user' : 'user-lock'} size={14} color="muted" />
            <Stack fill>
                <Fact
                    label={label}
                    value={isRevealed ? name : `Ref ${reference}`}
                    emptyText="Not named"
                />
            </Stack>
        </Touchable>
    );
}

export function CaseTimerCard({ harassmentCase }) {
    const { status, filedOn, dueBy, inquiryEndedOn, complainant, respondent } = harassmentCase;
    const timer = describeTimer(harassmentCase, useToday());
    const Group = useIsLargeText() ? Stack : Inline;
    return (
        <Card>
            <Group gap={SPACE.page}>
                <ProgressRing
                    value={timer.elapsedDays}
                    total={INQUIRY_DAYS}
                    tone={timer.tone}
                    size={96}
                >
                    <Text variant="figure" allowFontScaling={false}>
                        {timer.figure}
                    </Text>
                    <Text
                        variant="caption"
                        color="muted"
                        allowFontScaling={false}
                        style={styles.ringCaption}
                    >
                        {timer.caption}
                    </Text>
                </ProgressRing>
                <Stack gap={6} style={styles.dates}>
                    <Heading
                        title={
                            inquiryEndedOn
                                ? 'Inquiry ended'
                                : `Day ${timer.elapsedDays} of ${INQUIRY_DAYS}`
                        }
                        aside={<CaseStatusBadge status={status} />}
                    />
                    <AmountRow label="Filed" value={formatFullDate(filedOn)} />
                    <AmountRow label="Due by" value={formatFullDate(dueBy)} />
                </Stack>
            </Group>
            <Group gap={8} align="stretch">
                <PartyTile
                    label="Complainant"
                    reference={harassmentCase.complainantRef}
                    name={complainant?.name ?? harassmentCase.complainantName}
                />
                <PartyTile
                    label="Respondent"
                    reference={harassmentCase.respondentRef}
                    name={respondent?.name ?? harassmentCase.respondentName}
                />
            </Group>
        </Card>
    );
}

const styles = StyleSheet.create({
    ringCaption: { marginTop: -2 },
    dates: { flexGrow: 1, flexShrink: 1 },
    party: {
        flexGrow: 1,
        flexShrink: 1,
        minWidth: '48%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: 10,
        paddingVertical: 7,
        borderRadius: RADIUS.badge,
    },
});

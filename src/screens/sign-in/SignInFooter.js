import { CODE_LIFETIME_MINUTES } from '@mohar/core/schemas/sign-in.js';
import { useState } from 'react';
import { Button, Identity, Inline, Sheet, Stack, Text } from '../../components/ui/index.js';
import { PrivacyFacts } from '../account/PrivacyFacts.js';

function HelpFacts() {
    return (
        <>
            <Identity
                icon="envelope"
                tone="info"
                title="No code has arrived"
                subtitle={`Check the address and your spam folder. Only the newest code works, for ${CODE_LIFETIME_MINUTES} minutes.`}
            />
            <Identity
                icon="fingerprint"
                title="A new or lost phone"
                subtitle="Sign in with a code. Then remove the old phone and its passkey in Settings."
            />
            <Identity
                icon="building"
                tone="waiting"
                title="No account yet"
                subtitle="Your HR admin invites managers and leaders. The first HR account comes from whoever runs your server."
            />
        </>
    );
}

const TOPICS = [
    { title: 'Get help', Content: HelpFacts },
    { title: 'Privacy', Content: PrivacyFacts },
];

export function SignInFooter() {
    const [openTopic, setOpenTopic] = useState(null);
    return (
        <Stack gap={4}>
            <Text variant="caption" color="muted" align="center">
                {
                    'Your company needs an active account.\nFor your own leave or payslip, use the employee app.'
                }
            </Text>
            <Inline justify="center" wrap>
                {TOPICS.map((topic) => (
                    <Button
                        key={topic.title}
                        label={topic.title}
                        variant="text"
                        isCompact
                        onPress={() => setOpenTopic(topic)}
                    />
                ))}
            </Inline>
            {openTopic ? (
                <Sheet title={openTopic.title} onClose={() => setOpenTopic(null)}>
                    <openTopic.Content />
                </Sheet>
            ) : null}
        </Stack>
    );
}

import { describeRetention } from '@mohar/core/retention.js';
import { Identity } from '../../components/ui/index.js';

export function PrivacyFacts({ retainedUntil }) {
    return (
        <>
            <Identity
                icon="server"
                tone="info"
                title="On your company’s server"
                subtitle="Your name, e-mail and role, your sign-ins, and a log of what you do. It travels encrypted."
            />
            <Identity
                icon="mobile-alt"
                tone="teal"
                title="On this phone"
                subtitle="Recent lists, for when you are offline, until you sign out. Never pay, bank, ID or harassment data."
            />
            <Identity
                icon="eraser"
                tone="people"
                title="Deleting it"
                subtitle="Ask in Settings, and HR erases your name, e-mail and sign-ins. What you did stays in the log, without your name."
            />
            <Identity
                icon="balance-scale"
                tone="waiting"
                title="What must be kept"
                subtitle={describeRetention(retainedUntil)}
            />
        </>
    );
}

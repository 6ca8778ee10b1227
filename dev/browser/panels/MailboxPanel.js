import { useDevData } from './useDevData.js';

export function MailboxPanel() {
    const messages = useDevData('/mailbox') ?? [];
    return (
        <section aria-label="Mailbox">
            <h2>Mailbox</h2>
            {messages.length === 0 ? (
                <small>Sign-in codes and other mail appear here.</small>
            ) : null}
            <ul>
                {messages.map((message) => (
                    <li key={message.messageId}>
                        <strong>{message.subject}</strong>
                        <small>To {message.to}</small>
                        <p>{message.text}</p>
                    </li>
                ))}
            </ul>
        </section>
    );
}

import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { callbackify } from 'node:util';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** Starts a loopback SMTP server that keeps what it receives in `messages`, oldest first. */
export async function startMailbox(port = 0) {
    const messages = [];

    async function storeMessage(stream, session) {
        const { subject, text, messageId } = await PostalMime.parse(await buffer(stream));
        for (const { address } of session.envelope.rcptTo) {
            messages.push({ to: address, subject, text, messageId });
        }
    }

    const server = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onData: callbackify(storeMessage),
    });
    // A sender that is killed mid-message resets its connection, and sends the message again later.
    server.on('error', (error) => console.warn(`Mailbox connection failed: ${error.message}`));
    const listener = server.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    return {
        url: `smtp://127.0.0.1:${listener.address().port}`,
        messages,
        findSignInCode(email) {
            const message = messages.findLast(
                ({ to, subject }) => to === email && subject.includes('sign-in code'),
            );
            return message?.text.match(/\d{8}/)[0];
        },
        stop: () => new Promise((resolve) => server.close(resolve)),
    };
}

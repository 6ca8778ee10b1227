import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** Starts a loopback SMTP server that keeps what it receives in `messages`, oldest first. */
export async function startMailbox(port = 0) {
    const messages = [];
    const server = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        async onData(stream, session, acknowledge) {
            const { subject, text, messageId } = await PostalMime.parse(await buffer(stream));
            for (const { address } of session.envelope.rcptTo) {
                messages.push({ to: address, subject, text, messageId });
            }
            acknowledge();
        },
    });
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

import { randomUUID } from 'node:crypto';
import nodemailer from 'nodemailer';
import { enqueueJob } from './jobs.js';
import { isLoopbackHost } from './settings.js';

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer({ smtpUrl, mailFrom }) {
    const url = new URL(smtpUrl);
    const tlsOption = isLoopbackHost(url.hostname) ? 'ignoreTLS' : 'requireTLS';
    url.searchParams.set(tlsOption, 'true');
    for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
        url.searchParams.set(option, SMTP_TIMEOUT_MS);
    }
    const transport = nodemailer.createTransport(url.href, { from: mailFrom });
    return { sendMail: (message) => transport.sendMail(message) };
}

/** Sends a plain-text message after the transaction commits, with retries. */
export function enqueueMail(context, { to, subject, text }) {
    // A fixed Message-ID lets the recipient discard a copy resent after a lost SMTP reply.
    const messageId = `<${randomUUID()}@mohar>`;
    return enqueueJob(context, 'sendMail', { to, subject, text, messageId });
}

export const mailJobs = {
    sendMail: (context, message) => context.mailer.sendMail(message),
};

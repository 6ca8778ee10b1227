import { ROLE_LABELS } from '@mohar/core/roles.js';
import { selectFrom } from '#platform/database/queries.js';
import { enqueueMail } from '#platform/mail.js';

export function sendInvitation(context, user) {
    return enqueueMail(context, {
        to: user.email,
        subject: `You can now sign in to ${context.company.name} on Mohar`,
        text:
            `Hello ${user.name},\n\n${context.company.name} has given you a Mohar account ` +
            `(${ROLE_LABELS[user.role]}). Open the app and sign in with this e-mail address.`,
    });
}

/** `change` follows the actor's name: 'suspended your account'. */
export function sendAccessNotice(context, user, change) {
    return enqueueMail(context, {
        to: user.email,
        subject: `Your access to ${context.company.name} on Mohar has changed`,
        text: `Hello ${user.name},\n\n${context.actor.name} ${change}.`,
    });
}

/** A leader approves what HR may not, so HR cannot create one without the others knowing. */
export async function announceNewLeader(context, user) {
    if (user.role !== 'leader') {
        return;
    }
    const recipients = await selectFrom(context, 'users')
        .where({ role: 'leader', status: 'active' })
        .whereNot({ id: user.id })
        .pluck('email');
    for (const to of recipients) {
        await enqueueMail(context, {
            to,
            subject: `${context.company.name} has a new leader on Mohar`,
            text:
                `${context.actor.name} made ${user.name} (${user.email}) a leader. Leaders ` +
                'approve payroll and loans of any size. If you did not expect this, ask HR.',
        });
    }
}

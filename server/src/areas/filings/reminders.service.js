import { groupBy } from '@mohar/core/collections.js';
import { countDaysBetween } from '@mohar/core/dates.js';
import { describeReminder, REMINDER_LEAD_DAYS } from '@mohar/core/filings/status.js';
import { formatWeekdayFullDate } from '@mohar/core/format.js';
import { enqueueMail } from '#platform/mail.js';
import { loadSchedule } from './schedule.service.js';

/** The primary key lets only one server claim a reminder. One missed during downtime is sent late. */
async function claimReminders(context, filings) {
    if (filings.length === 0) {
        return [];
    }
    const claims = await context
        .db('filingReminders')
        .insert(
            filings.map(({ id, dueDate, ownerId, daysLeft }) => ({
                companyId: context.companyId,
                filingId: id,
                dueDate,
                leadDays: REMINDER_LEAD_DAYS.find((leadDays) => leadDays >= daysLeft),
                userId: ownerId,
            })),
        )
        .onConflict()
        .ignore()
        .returning('filingId');
    return filings.filter(({ id }) => claims.some(({ filingId }) => filingId === id));
}

function composeReminderMail(context, owner, filings) {
    const lines = filings.map(
        (filing) =>
            `- ${describeReminder(filing, filing.daysLeft)} (${formatWeekdayFullDate(filing.dueDate)}).`,
    );
    return {
        to: owner.email,
        subject:
            filings.length === 1
                ? describeReminder(filings[0], filings[0].daysLeft)
                : `${filings.length} of your filings are due soon`,
        text:
            `Hello ${owner.name},\n\nFor ${context.company.name}:\n\n${lines.join('\n')}\n\n` +
            'Reminders stop once you mark a filing as filed in Mohar.',
    };
}

export async function mailFilingReminders(context) {
    const { filings, usersById } = await loadSchedule(context, { horizonMonthCount: 1 });
    const dueFilings = filings
        .filter((filing) => filing.status === 'due' && filing.ownerId)
        .map((filing) => ({
            ...filing,
            daysLeft: countDaysBetween(context.today, filing.dueDate),
        }));
    const claimedFilings = await claimReminders(context, dueFilings);
    for (const [ownerId, ownedFilings] of groupBy(claimedFilings, (filing) => filing.ownerId)) {
        await enqueueMail(
            context,
            composeReminderMail(context, usersById.get(ownerId), ownedFilings),
        );
    }
}

import { countDaysBetween, listMonths, shiftMonth, toMonth } from '@mohar/core/dates.js';
import { applyDueRule, getStatutoryDueRule } from '@mohar/core/filings/deadlines.js';
import { describeFiling } from '@mohar/core/filings/kinds.js';
import { formatFullDate, formatRupees } from '@mohar/core/format.js';
import { createRandom } from '../../random.js';
import { drawPdf } from '../drawings.js';

const FILING_DAYS = [6, 9, 14, 19, 29];
const FILING_LEAD_DAYS = 2;
const OVERDUE_COUNT = 2;
const SHORTFALL_RUPEES = 200;
const REFERENCE_PREFIXES = { PF: 'TRRN', TDS_RETURN: 'Token', CUSTOM: 'Receipt' };

async function setUpFilings({ hr, users, startDate, today }) {
    const { version } = await hr.get('/filing-settings');
    await hr.patch('/filing-settings', {
        version,
        pfEstablishmentCode: 'BGBNG0045821000',
        esiEmployerCode: '53000458210001001',
        tan: 'BLRK04582F',
        ptRegistrations: { KA: '372045821', MH: '27045821903P', TS: '36045821774' },
        defaultOwnerIds: { PF: users.financeHr.user.id, ESI: users.secondHr.user.id },
    });
    await hr.post('/recurring-deadlines', {
        title: 'Fire drill report',
        firstDueDate: `${shiftMonth(toMonth(startDate), 1)}-10`,
        intervalMonths: 3,
        ownerId: users.secondHr.user.id,
    });
    await hr.post('/recurring-deadlines', {
        title: 'Factory licence renewal',
        firstDueDate: `${shiftMonth(toMonth(today), 1)}-25`,
        intervalMonths: 12,
        ownerId: hr.user.id,
    });
}

/** The latest deadlines before today stay open, so that the sample always has someone overdue. */
function listMissedDeadlines(months, today) {
    return months
        .flatMap((month) => ['TDS', 'PF', 'ESI'].map((kind) => ({ kind, month })))
        .filter((deadline) => applyDueRule(deadline.month, getStatutoryDueRule(deadline)) < today)
        .slice(-OVERDUE_COUNT);
}

async function markFiled(sample, random, filing, filedOn) {
    const owner = Object.values(sample.users).find(({ user }) => user.id === filing.ownerId);
    const serial = String(random.nextInteger(10_000, 99_999));
    const reference = `${REFERENCE_PREFIXES[filing.kind] ?? 'Challan'} ${serial}`;
    const isShortPaid =
        filing.state === 'MH' && filing.month === shiftMonth(toMonth(sample.today), -3);
    const amountPaid = isShortPaid ? filing.amount - SHORTFALL_RUPEES : filing.amount;
    const isRecent = filing.month >= shiftMonth(toMonth(sample.today), -3);
    const receipt =
        isRecent && amountPaid
            ? await owner.uploadFile(
                  await drawPdf({
                      title: reference,
                      lines: [
                          describeFiling(filing),
                          formatRupees(amountPaid),
                          formatFullDate(filedOn),
                      ],
                  }),
              )
            : null;
    await owner.postVerb('/filings', filing, 'mark-filed', {
        reference,
        filedOn,
        amountPaid,
        fileKey: receipt?.fileKey,
        ...(filing.kind === 'TDS' && { bsrCode: '0510308', challanSerial: serial }),
    });
}

export function planEvents(sample) {
    const random = createRandom('filings');
    const months = listMonths(toMonth(sample.startDate), toMonth(sample.today));
    const missedDeadlines = listMissedDeadlines(months, sample.today);
    const isMissed = (filing) =>
        missedDeadlines.some(({ kind, month }) => kind === filing.kind && month === filing.month);

    async function markDueFilingsFiled(date) {
        for (const filing of await sample.hr.listAll('/filings', { status: 'due' })) {
            const isReady = filing.kind === 'CUSTOM' || filing.amount !== null;
            if (
                isReady &&
                !isMissed(filing) &&
                countDaysBetween(date, filing.dueDate) <= FILING_LEAD_DAYS
            ) {
                await markFiled(sample, random, filing, date);
            }
        }
    }

    const filingDates = months.flatMap((month) =>
        FILING_DAYS.map((day) => applyDueRule(month, { monthOffset: 1, day })),
    );
    return [
        { date: sample.startDate, run: () => setUpFilings(sample) },
        ...filingDates.map((date) => ({ date, run: () => markDueFilingsFiled(date) })),
    ];
}

import { sumBy } from '@mohar/core/collections.js';
import { listCoveringDeadlines } from '@mohar/core/filings/deadlines.js';
import { describeFiling, SCHEMES } from '@mohar/core/filings/kinds.js';
import { formatMonth } from '@mohar/core/format.js';
import { computeChallans, selectRunLines } from '#areas/payroll-files/run-lines.service.js';
import { updateRecord } from '#platform/database/records.js';
import { FILING, lockFilingRow } from './filing-changes.service.js';

/** Adds a locked run's amounts to every filing that covers its month. */
export async function fillInFilings(context, { run }) {
    const challans = await computeChallans(context, run);
    const stateTotals = await selectRunLines(context, run)
        .select('state')
        .sum({ ptPaise: 'ptPaise', tdsPaise: 'tdsPaise' })
        .groupBy('state');
    const sumDeducted = (totals, field) => [
        {
            label: `Deducted in ${formatMonth(run.month)}`,
            amountPaise: sumBy(totals, (total) => total[field]),
        },
    ];

    function getParts({ kind, state }) {
        if (kind === 'PT') {
            return sumDeducted(
                stateTotals.filter((total) => total.state === state),
                'ptPaise',
            );
        }
        return challans[kind] ?? sumDeducted(stateTotals, 'tdsPaise');
    }

    const deadlines = listCoveringDeadlines(run.month, {
        schemes: SCHEMES.filter((scheme) => challans[scheme] || run.rates.schemes.includes(scheme)),
        ptStates: stateTotals
            .map(({ state }) => state)
            .filter((state) => run.rates.pt[state]?.basis !== 'none'),
    });
    // A stored filing outlives its scheme and its state's staff, so one is not stored early for nothing.
    const isAffected = (deadline) =>
        deadline.month === run.month || getParts(deadline).some((part) => part.amountPaise > 0);
    for (const deadline of deadlines.filter(isAffected)) {
        const row = await lockFilingRow(context, deadline);
        const parts = [...row.parts, ...getParts(deadline)];
        await updateRecord(
            context,
            FILING,
            row,
            { parts, amountPaise: sumBy(parts, (part) => part.amountPaise) },
            { summary: `filled in ${describeFiling(row)} by locking the payroll` },
        );
    }
}

// What stops a whole run from being submitted, besides its blocked lines.
import { isDeepStrictEqual } from 'node:util';
import { getFinancialYear, shiftMonth } from '@mohar/core/dates.js';
import { formatCount, formatMonth } from '@mohar/core/format.js';
import { loadRates, loadRateUpdates } from '#areas/rates/rates.service.js';
import { RuleError } from '#platform/errors.js';
import { findFirstOpenMonth, isRunOpen, listRunMonths } from './run-records.service.js';

export const INPUT_CHANGED_BLOCKER = {
    code: 'compute_again',
    message: 'An input has changed since this run was computed. Compute it again.',
};

export function throwIfBlocked(blocker) {
    if (blocker) {
        const { code, message, ...details } = blocker;
        throw new RuleError(code, message, details);
    }
}

function isComputedOnPreviousMonth({ month, summary }) {
    return summary?.previousMonth === shiftMonth(month, -1);
}

export async function findOrderBlocker(context, run) {
    // A run that was computed on the month before it is next, since a lock is never undone.
    if (isComputedOnPreviousMonth(run)) {
        return null;
    }
    const month = await findFirstOpenMonth(context);
    if (month >= run.month) {
        return null;
    }
    const runs = await listRunMonths(context);
    const earlierRun = runs.find((other) => other.month === month);
    const isDeletable = earlierRun === runs[0] && isRunOpen(earlierRun);
    return {
        code: 'earlier_month_open',
        month,
        runId: earlierRun?.id ?? null,
        message: `Runs lock in month order. Lock the payroll for ${formatMonth(month)} first${isDeletable ? ', or delete it' : ''}.`,
    };
}

/** Arrears, EMIs, claims and tax all start from the last locked run. */
async function findPreviousRunBlocker(context, run) {
    const lastLockedRun = (await listRunMonths(context)).findLast(
        ({ status }) => status === 'locked',
    );
    return lastLockedRun && lastLockedRun.month !== run.summary.previousMonth
        ? {
              code: 'compute_again',
              message: `${formatMonth(lastLockedRun.month)} was locked after this run was computed.`,
          }
        : null;
}

/** A later month may be empty, because no month can be skipped. */
export function findEmptyRunBlocker(run) {
    return run.lineCount === 0 && !run.summary.previousMonth
        ? {
              code: 'run_empty',
              message: `Nobody was employed in ${formatMonth(run.month)}. Add or activate employees and compute again, or delete this run.`,
          }
        : null;
}

export async function findRatesBlocker(context, run) {
    return isDeepStrictEqual(run.rates, await loadRates(context, run.month))
        ? null
        : {
              code: 'rates_changed',
              message: 'The rates have changed since this run was computed. Compute it again.',
          };
}

export async function findUpdateBlocker(context, { changingUpdateKeys }) {
    if (changingUpdateKeys.length === 0) {
        return null;
    }
    const updates = (await loadRateUpdates(context)).filter(
        ({ key, status }) => status === 'open' && changingUpdateKeys.includes(key),
    );
    if (updates.length === 0) {
        return null;
    }
    return {
        code: 'rate_update_open',
        keys: updates.map(({ key }) => key),
        message: `${formatCount(updates.length, 'rate update')} would change these figures. Apply or decline: ${updates.map(({ title }) => title).join('; ')}.`,
    };
}

function listTaxBlockers({ month, summary: { issues } }) {
    const { missing_tax_opening: missing, assumed_tax_opening: assumed } = issues;
    const financialYear = getFinancialYear(month);
    const countPeople = ({ count }) => formatCount(count, 'person', 'people');
    return [
        issues.missing_tax_table && {
            code: 'tax_table_missing',
            financialYear,
            message: `There is no income tax table for ${financialYear}. Start from the nearest year’s, and change what the Budget changed.`,
        },
        missing && {
            code: 'tax_openings_missing',
            count: missing.count,
            message: `This year’s earlier pay and tax are missing for ${countPeople(missing)}.`,
        },
        assumed && {
            code: 'tax_openings_assumed',
            count: assumed.count,
            message: `March closes the tax year, and the earlier pay and tax of ${countPeople(assumed)} are still assumed.`,
        },
    ];
}

/** Returns `[{ code, message }]` for a computed run. */
export async function listRunBlockers(context, run) {
    return [
        await findOrderBlocker(context, run),
        (await findPreviousRunBlocker(context, run)) ?? (await findRatesBlocker(context, run)),
        findEmptyRunBlocker(run),
        ...listTaxBlockers(run),
        await findUpdateBlocker(context, run.summary),
    ].filter(Boolean);
}

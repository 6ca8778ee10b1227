// What stops a whole run from being submitted, besides its blocked lines.
import { isDeepStrictEqual } from 'node:util';
import { formatCount, formatMonth } from '@mohar/core/format.js';
import { loadRates, loadRateUpdates } from '#areas/rates/rates.service.js';
import { RuleError } from '#platform/errors.js';
import { findFirstOpenMonth } from './run-records.service.js';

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

export async function findOrderBlocker(context, run) {
    const month = await findFirstOpenMonth(context);
    return month < run.month
        ? {
              code: 'earlier_month_open',
              month,
              message: `Runs lock in month order. Lock the payroll for ${formatMonth(month)} first.`,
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
    const updates = (await loadRateUpdates(context)).filter(
        ({ key, status }) => status === 'open' && changingUpdateKeys.includes(key),
    );
    if (updates.length === 0) {
        return null;
    }
    return {
        code: 'rate_update_open',
        keys: updates.map(({ key }) => key),
        message: `${formatCount(updates.length, 'rate update')} would change this run’s figures. Apply or decline: ${updates.map(({ title }) => title).join('; ')}.`,
    };
}

function listOpeningBlockers({ missing_tax_opening: missing, assumed_tax_opening: assumed }) {
    const countPeople = ({ count }) => formatCount(count, 'person', 'people');
    return [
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
        await findRatesBlocker(context, run),
        ...listOpeningBlockers(run.summary.issues),
        await findUpdateBlocker(context, run.summary),
    ].filter(Boolean);
}

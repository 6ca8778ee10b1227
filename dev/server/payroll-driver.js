// Takes payroll runs through the API, for the sample company, the benchmarks and the tests.
import { getFinancialYearRange, getMonthStart } from '@mohar/core/dates.js';
import { waitUntil } from './company-driver.js';

/** Sends `verb` and returns the run once any background work has ended. */
export async function sendRunVerb(client, run, verb, body) {
    const reply = await client.postVerb('/payroll-runs', run, verb, body);
    if (!reply.progress) {
        return reply;
    }
    return waitUntil(async () => {
        const current = await client.get(`/payroll-runs/${run.id}`);
        return !current.progress && current;
    });
}

export async function declineOpenRateUpdates(hr, reason) {
    for (const update of await hr.listAll('/rate-updates', { status: 'open' })) {
        await hr.postVerb('/rate-updates', update, 'decline', { reason });
    }
}

/** Copies the latest tax table into `financialYear` if that year is later than every table. */
export async function extendTaxTables(hr, financialYear) {
    const [latest] = await hr.listAll('/rate-tables', { kind: 'tax' });
    const effectiveFrom = getMonthStart(getFinancialYearRange(financialYear).firstMonth);
    if (effectiveFrom > latest.effectiveFrom) {
        await hr.post('/rate-tables', {
            ...latest,
            effectiveFrom,
            source: 'Carried over from the year before',
        });
    }
}

/** Creates the month's run if there is none, and computes it. */
export async function computeMonth(hr, month) {
    const { items } = await hr.get('/payroll-runs', { month });
    return sendRunVerb(hr, items[0] ?? (await hr.post('/payroll-runs', { month })), 'compute');
}

/** As computeMonth, then settles the tax openings and declines the rate updates that block it. */
export async function prepareMonth(hr, month) {
    let run = await computeMonth(hr, month);
    const hasBlocker = (code) => run.runBlockers.some((blocker) => blocker.code === code);
    if (hasBlocker('tax_openings_missing')) {
        run = await sendRunVerb(hr, run, 'assume-tax-openings');
    }
    if (hasBlocker('tax_openings_assumed')) {
        run = await sendRunVerb(hr, run, 'confirm-tax-openings');
    }
    if (hasBlocker('rate_update_open')) {
        await declineOpenRateUpdates(hr);
    }
    return run;
}

export async function submitMonth(hr, month) {
    return sendRunVerb(hr, await prepareMonth(hr, month), 'submit');
}

/** `approver` must be a leader when the total is above the company's threshold. */
export async function approveMonth(hr, month, approver = hr) {
    return sendRunVerb(approver, await submitMonth(hr, month), 'approve');
}

export async function lockMonth(hr, month, approver = hr) {
    return sendRunVerb(hr, await approveMonth(hr, month, approver), 'lock');
}

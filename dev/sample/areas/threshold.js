import { shiftDate } from '@mohar/core/dates.js';

export function planEvents({ hr, today }) {
    async function requestRaise() {
        const { version } = await hr.get('/company');
        await hr.patch('/company', { version, approvalThresholdInr: 1_500_000 });
    }
    return [{ date: shiftDate(today, -2), time: '15:10', run: requestRaise }];
}

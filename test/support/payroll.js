export {
    approveMonth,
    computeMonth,
    declineOpenRateUpdates,
    lockMonth,
    prepareMonth,
    sendRunVerb,
    submitMonth,
} from '../../dev/server/payroll-driver.js';

/** Returns the API's salary fields for a monthly gross, in rupees. */
export function toSalary(gross, basicMonthly = gross / 2) {
    return {
        ctcAnnual: 12 * gross,
        basicMonthly,
        hraMonthly: 0,
        allowanceMonthly: gross - basicMonthly,
    };
}

export function getLine(client, run, employee) {
    return client.get(`/payroll-runs/${run.id}/lines/${employee.id}`);
}

export async function editLine(hr, run, employee, changes) {
    const { version } = await getLine(hr, run, employee);
    return hr.patch(`/payroll-runs/${run.id}/lines/${employee.id}`, { version, ...changes });
}

const NEEDS_COMPUTE = {
    statuses: ['computed', 'submitted', 'approved', 'locked'],
    message: 'Ready once the run is computed',
};
const NEEDS_APPROVAL = {
    statuses: ['approved', 'locked'],
    message: 'Ready once the run is approved',
};
const NEEDS_LOCK = { statuses: ['locked'], message: 'Ready once the run is locked' };

/** The statuses in which a run gives each of its files, and what to say until then. */
export const FILE_REQUIREMENTS = {
    register: NEEDS_COMPUTE,
    payslip: NEEDS_COMPUTE,
    bank: NEEDS_APPROVAL,
    journal: NEEDS_APPROVAL,
    payslips: NEEDS_LOCK,
    taxComputation: NEEDS_LOCK,
    filings: NEEDS_LOCK,
};

/** Figures can still change before approval, so files made until then are marked as drafts. */
export function hasDraftFiles(run) {
    return !NEEDS_APPROVAL.statuses.includes(run.status);
}

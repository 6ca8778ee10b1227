export const RUN_STATUS_LABELS = {
    draft: 'Draft',
    computed: 'Computed',
    submitted: 'Submitted',
    approved: 'Approved',
    locked: 'Locked',
};

/** In the order that lines are listed. */
export const LINE_STATUSES = ['blocked', 'held', 'ready'];

/** In the order of the bridge. */
export const CAUSE_LABELS = {
    joiners: 'Joiners',
    leavers: 'Leavers',
    raises: 'Raises',
    unpaidLeave: 'Unpaid leave',
    arrears: 'Arrears',
    oneOffs: 'One-offs',
    tax: 'Tax',
    loansAndClaims: 'Loans and claims',
    other: 'Other',
};

export const REVIEW_LABELS = {
    bankChanged: 'Bank account changed',
    sharedAccount: 'Shared bank account',
    largeSwing: 'Large swing',
    highDeductions: 'Deductions over half',
    pendingLeave: 'Leave still pending',
    unsettledLeaver: 'No final settlement',
    backdated: 'Backdated change',
    excessContributions: 'PF or ESI remitted in excess',
    owed: 'Carried forward as owed',
    held: 'Held',
    released: 'Held pay released',
    assumedOpening: 'Assumed tax figures',
};

export const WAY_OUT_LABELS = {
    skipEmi: 'Skip this month’s EMI',
    carryForward: 'Carry the rest forward as owed',
    noPay: 'Record a month without pay',
};

export const PAY_ITEM_KIND_LABELS = { earning: 'Earning', deduction: 'Deduction' };

export const COMPONENT_LABELS = {
    basic: 'Basic',
    hra: 'House rent allowance',
    allowance: 'Special allowance',
};

export const REGIME_LABELS = { new: 'New regime', old: 'Old regime' };

export const SETTLEMENT_STATUS_LABELS = {
    draft: 'Draft',
    submitted: 'Submitted',
    approved: 'Approved',
    paid: 'Paid',
};

export const RATE_KIND_LABELS = {
    pf: 'Provident fund',
    esi: 'Employees’ state insurance',
    tax: 'Income tax',
    pt: 'Professional tax',
    wages: 'Definition of wages',
    exit: 'Gratuity and leave encashment',
};

export const PT_BASIS_LABELS = {
    month: 'The month’s gross',
    halfYear: 'The half-year’s pay',
    year: 'The year’s salary',
    taxableIncome: 'Taxable income above the nil slab',
    none: 'Not levied',
};

async function findFlaggedClaim({ hr }) {
    const claims = await hr.listAll('/reimbursements', { status: 'pending' });
    return { id: claims.find((claim) => claim.hasDuplicateReceipt).id };
}

export const views = [
    { name: 'pending', screen: 'Reimbursements' },
    { name: 'reject', screen: 'Reimbursements', prepare: (app) => app.tapButton('Reject') },
    { name: 'approved', screen: 'Reimbursements', prepare: (app) => app.tapTab('Approved') },
    { name: 'duplicate-receipt', screen: 'Reimbursement', getParams: findFlaggedClaim },
    { name: 'form', screen: 'ReimbursementForm' },
    { name: 'manager', user: 'manager', screen: 'Reimbursements' },
    { name: 'empty', user: 'emptyHr', screen: 'Reimbursements' },
];

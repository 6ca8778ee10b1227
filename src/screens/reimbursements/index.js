import { CLAIM_TILE } from './claim-labels.js';
import { ClaimFormScreen } from './ClaimFormScreen.js';
import { ClaimScreen } from './ClaimScreen.js';
import { ClaimsScreen } from './ClaimsScreen.js';

function createLink({ pendingCount }, details) {
    const link = { title: 'Reimbursements', screen: 'Reimbursements', count: pendingCount };
    return { ...CLAIM_TILE, ...link, ...details };
}

export const reimbursementsArea = {
    screens: {
        Reimbursements: ClaimsScreen,
        Reimbursement: ClaimScreen,
        ReimbursementForm: ClaimFormScreen,
    },
    getHomeLinks: ({ home: { reimbursements } }) =>
        reimbursements && [
            createLink(reimbursements, { section: 'approvals' }),
            createLink(reimbursements, { section: 'pay', subtitle: 'Claims and their receipts' }),
        ],
    getWaitingLinks: ({ home: { reimbursements } }) => [
        reimbursements?.pendingCount > 0 &&
            createLink(reimbursements, { subtitle: 'To approve or reject' }),
    ],
};

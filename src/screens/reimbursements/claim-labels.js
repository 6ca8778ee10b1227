export const CLAIM_TILE = { icon: 'receipt', tone: 'teal' };

export const CLAIM_BADGES = {
    pending: { label: 'Pending', tone: 'waiting' },
    approved: { label: 'Approved', tone: 'info' },
    paid: { label: 'Paid', tone: 'good' },
    rejected: { label: 'Rejected', tone: 'bad' },
};

export const DUPLICATE_NOTICE = {
    tone: 'waiting',
    icon: 'clone',
    message: 'The same receipt is on another claim',
};

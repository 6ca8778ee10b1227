// Button props that runs and final settlements share.
export const APPROVE_BUTTON = { label: 'Approve', icon: 'check', tone: 'good' };
export const SEND_BACK_BUTTON = {
    label: 'Send back',
    icon: 'undo',
    tone: 'bad',
    variant: 'tinted',
};

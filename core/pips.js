export const PIP_PROGRESS_LABELS = {
    onTrack: 'On track',
    atRisk: 'At risk',
    offTrack: 'Off track',
};

export const RUNNING_PIP_STATUSES = ['active', 'extended'];

export const MAX_PIP_DAYS = 365;

export function isPipRunning({ status }) {
    return RUNNING_PIP_STATUSES.includes(status);
}

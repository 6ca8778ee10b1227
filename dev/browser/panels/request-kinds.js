import { toCompanyDate } from '@mohar/core/dates.js';
import { formatDateRange } from '@mohar/core/format.js';
import { COMPETENCY_LABELS } from '@mohar/core/performance.js';

const NO_MEMBER = 'none';
const today = toCompanyDate(Date.now());

function listOptions(records, getLabel) {
    return records.map((record) => [record.id, getLabel(record)]);
}

export function describeLeaveRequest({ fromDate, toDate, status }) {
    return `${formatDateRange(fromDate, toDate)}: ${status}`;
}

/**
 * The form for each kind of request. A field has an input `type`, or `getOptions(views)`, which
 * returns `[value, label]` pairs. `toPayload` reshapes the field values where the payload differs.
 */
export const REQUEST_KINDS = {
    leave: {
        label: 'Ask for leave',
        fields: {
            from: { label: 'From', type: 'date', defaultValue: today },
            to: { label: 'To', type: 'date', defaultValue: today },
            leaveTypeId: {
                label: 'Type',
                getOptions: (views) => listOptions(views.leaveTypes, (type) => type.name),
            },
            length: {
                label: 'Length',
                getOptions: () => Object.entries({ full: 'Full days', half: 'Half day' }),
            },
            note: { label: 'Note' },
        },
        toPayload: ({ length, ...values }) => ({ ...values, halfDay: length === 'half' }),
    },
    leaveCancel: {
        label: 'Cancel leave',
        fields: {
            leaveRequestId: {
                label: 'Leave',
                getOptions: (views) => listOptions(views.leaveRequests, describeLeaveRequest),
            },
        },
    },
    punch: {
        label: 'Punch in or out',
        fields: {
            lat: { label: 'Latitude', type: 'number', defaultValue: 12.9734 },
            lng: { label: 'Longitude', type: 'number', defaultValue: 77.5971 },
            direction: {
                label: 'Direction',
                getOptions: () => Object.entries({ in: 'In', out: 'Out' }),
            },
        },
        toPayload: (values) => ({ ...values, at: new Date().toISOString() }),
    },
    reimbursement: {
        label: 'Claim an expense',
        fields: {
            category: { label: 'Category', defaultValue: 'Travel' },
            amount: { label: 'Amount', type: 'number', defaultValue: 1250 },
        },
    },
    loan: {
        label: 'Ask for a loan',
        fields: {
            principal: { label: 'Amount', type: 'number', defaultValue: 12000 },
            tenureMonths: { label: 'Months', type: 'number', defaultValue: 12 },
        },
    },
    taxDeclaration: {
        label: 'Declare for tax',
        fields: {
            regime: {
                label: 'Regime',
                getOptions: () => Object.entries({ old: 'Old', new: 'New' }),
            },
            investments: { label: 'Investments', type: 'number', defaultValue: 150000 },
        },
        toPayload: ({ regime, ...declarations }) => ({ regime, declarations }),
    },
    policyAck: {
        label: 'Acknowledge a policy',
        fields: {
            policyId: {
                label: 'Policy',
                getOptions: (views) => listOptions(views.policies, (policy) => policy.title),
            },
        },
    },
    goalProgress: {
        label: 'Report goal progress',
        fields: {
            goalId: {
                label: 'Goal',
                getOptions: (views) => listOptions(views.goals, (goal) => goal.objective),
            },
            progressPct: { label: 'First key result, %', type: 'number', defaultValue: 80 },
        },
        toPayload: (values) => ({ ...values, keyResultIndex: 0 }),
    },
    feedback: {
        label: 'Answer a 360° request',
        fields: {
            requestId: {
                label: 'About',
                getOptions: (views) =>
                    listOptions(views.feedbackRequests, (request) => request.subjectName),
            },
            rating: { label: 'Rating, 1 to 5', type: 'number', defaultValue: 4 },
        },
        toPayload: ({ requestId, rating }) => ({
            requestId,
            ratings: Object.fromEntries(
                Object.keys(COMPETENCY_LABELS).map((topic) => [topic, rating]),
            ),
        }),
    },
    complaint: {
        label: 'Write to the committee',
        fields: {
            memberName: {
                label: 'About a committee member?',
                getOptions: (views) => [
                    [NO_MEMBER, 'No'],
                    ...views.committeeMembers.map(({ name }) => [name, name]),
                ],
            },
            respondentName: { label: 'If not, about whom' },
            summary: { label: 'What happened' },
        },
        toPayload: ({ memberName, ...values }) =>
            memberName === NO_MEMBER ? values : { ...values, respondentName: memberName },
    },
};

async function getCase(sample, status) {
    const { items } = await sample.users.presiding.get('/harassment-cases', { status });
    return sample.users.presiding.get(`/harassment-cases/${items[0].id}`);
}

function defineCaseView(name, screen, { status = 'inquiry', step, hearingIndex, prepare } = {}) {
    async function getParams(sample) {
        const { id, hearings } = await getCase(sample, status);
        return { id, step, hearingId: hearings[hearingIndex]?.id };
    }
    return { name, user: 'presiding', screen, getParams, prepare };
}

const STEPS = [
    'startInquiry',
    'recordReply',
    'holdHearing',
    'addEvidence',
    'addRelief',
    'endInquiry',
    'issueReport',
    'close',
    'closeEarly',
];

export const views = [
    { name: 'committee', screen: 'Committee' },
    {
        name: 'committee-member-menu',
        screen: 'Committee',
        prepare: (app) => app.tapRow('Suresh Gowda'),
    },
    { name: 'committee-member-form', screen: 'CommitteeMemberForm' },
    { name: 'committee-empty', user: 'emptyHr', screen: 'Committee' },
    { name: 'cases-not-permitted', user: 'manager', screen: 'HarassmentCases' },
    { name: 'external-home', user: 'external', screen: 'Home' },
    {
        name: 'committee-confirm',
        user: 'presiding',
        screen: 'Committee',
        prepare: (app) => app.tapButton('Confirm'),
    },
    { name: 'cases', user: 'presiding', screen: 'HarassmentCases' },
    defineCaseView('case-inquiry', 'HarassmentCase'),
    defineCaseView('case-received', 'HarassmentCase', { status: 'received' }),
    defineCaseView('case-closed', 'HarassmentCase', { status: 'closed' }),
    defineCaseView('case-menu', 'HarassmentCase', {
        prepare: (app) => app.tapButton('More actions'),
    }),
    defineCaseView('case-members', 'HarassmentCaseMembers'),
    defineCaseView('case-edit', 'HarassmentCaseForm'),
    {
        name: 'party-picker',
        user: 'presiding',
        screen: 'HarassmentCaseForm',
        prepare: (app) => app.tapRow('Respondent:'),
    },
    { name: 'annual-report', user: 'presiding', screen: 'CommitteeReport' },
    {
        name: 'annual-report-ended-year',
        user: 'presiding',
        screen: 'CommitteeReport',
        prepare: (app) => app.tapButton('Previous year'),
    },
    defineCaseView('hearing-held', 'Hearing', { hearingIndex: 0 }),
    defineCaseView('hearing-scheduled', 'Hearing', { hearingIndex: 2 }),
    defineCaseView('step-recordMinutes', 'HarassmentCaseStep', {
        step: 'recordMinutes',
        hearingIndex: 2,
    }),
    ...STEPS.map((step) => defineCaseView(`step-${step}`, 'HarassmentCaseStep', { step })),
];

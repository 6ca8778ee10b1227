import { shiftDate } from '@mohar/core/dates.js';
import { drawPdf } from '../drawings.js';
import { toSampleEmail } from '../organisation.js';

const CASES_PATH = '/harassment-cases';

/** The presiding member is appointed last, so that no appointment waits for her confirmation. */
async function createCommittee(sample) {
    const { users } = sample;
    users.presiding = users.weavingManager;
    users.external = await sample.inviteUser({
        name: 'Farida Khan',
        email: 'farida.khan@sakhitrust.example',
        role: 'external',
    });
    const seats = [
        [users.secondHr, 'member'],
        [users.qualityManager, 'member'],
        [users.external, 'external', true],
        [users.presiding, 'presiding'],
    ];
    for (const [{ user }, roleInCommittee, isWoman] of seats) {
        await sample.hr.post('/committee-members', { userId: user.id, roleInCommittee, isWoman });
    }
}

async function proposeNewMember(sample) {
    const name = 'Aditi Deshmukh';
    const user = await sample.hr.post('/users', {
        name,
        email: toSampleEmail(name),
        role: 'manager',
    });
    await sample.hr.post('/committee-members', { userId: user.id, roleInCommittee: 'member' });
}

/** Each of `steps` is `[days after filing, verb, (harassmentCase, date) => body]`. */
function planCase(sample, { complainant, respondent, ...complaint }, steps) {
    let harassmentCase;

    async function enterCase() {
        harassmentCase = await sample.users.presiding.post(CASES_PATH, {
            ...complaint,
            complainantEmployeeId: complainant.id,
            respondentEmployeeId: respondent.id,
        });
    }

    function planStep([dayCount, verb, getBody]) {
        const date = shiftDate(complaint.filedOn, dayCount);
        async function run() {
            const { presiding, external } = sample.users;
            const client = verb === 'record-minutes' ? external : presiding;
            const body = await getBody(harassmentCase, date);
            harassmentCase = await client.postVerb(CASES_PATH, harassmentCase, verb, body);
        }
        return { date, run };
    }

    return [{ date: complaint.filedOn, run: enterCase }, ...steps.map(planStep)];
}

function listHearingSteps(dayCount, title, party, notes) {
    const buildMinutes = ({ hearings, members }) => ({
        hearingId: hearings.at(-1).id,
        attendeeIds: members.map(({ userId }) => userId),
        presentParties: [party],
        notes,
    });
    return [
        [dayCount, 'add-hearing', (_, date) => ({ title, date, time: '10:00' })],
        [dayCount, 'record-minutes', buildMinutes],
    ];
}

function pickParties(sample, departmentName) {
    const departmentId = sample.departments[departmentName].id;
    const findLastOfGender = (gender) =>
        sample.employees.findLast(
            (each) => each.departmentId === departmentId && each.gender === gender,
        );
    return { complainant: findLastOfGender('female'), respondent: findLastOfGender('male') };
}

function planClosedCase(sample) {
    const complaint = {
        ...pickParties(sample, 'Weaving'),
        filedOn: shiftDate(sample.startDate, 6),
        complainantRef: 'C-3HD',
        respondentRef: 'R-8KT',
        summary:
            'Repeated remarks about her appearance during the evening shift, after she asked him to stop.',
    };
    const report = {
        outcome: 'proved',
        findings:
            'The respondent admitted the remarks, and a colleague confirmed two of the occasions.',
        recommendation: 'A written warning, and a move to the morning shift.',
    };
    return planCase(sample, complaint, [
        [3, 'start-inquiry', (_, noticeSentOn) => ({ noticeSentOn })],
        [
            12,
            'record-reply',
            (_, repliedOn) => ({ repliedOn, reply: 'He meant the remarks as jokes.' }),
        ],
        ...listHearingSteps(
            21,
            'Respondent and a witness',
            'respondent',
            'He admitted the remarks and apologised.',
        ),
        [42, 'issue-report', (_, reportIssuedOn) => ({ ...report, reportIssuedOn })],
        [56, 'close', (_, closedOn) => ({ actionTaken: 'warning', closedOn })],
    ]);
}

function planRunningCase(sample) {
    const complaint = {
        ...pickParties(sample, 'Sales'),
        filedOn: shiftDate(sample.today, -61),
        complainantRef: 'C-7Q4',
        respondentRef: 'R-2M9',
        summary:
            'Personal messages late at night during a dealer tour. After she declined to meet, two of her accounts were given to others.',
    };

    async function uploadEvidence({ id }) {
        const title = 'Printout of the messages';
        const pdf = await drawPdf({ title, lines: ['Eleven messages over four nights'] });
        const { fileKey } = await sample.users.presiding.uploadFile(pdf, {
            path: `${CASES_PATH}/${id}/files`,
        });
        return { title, fileKey };
    }

    return planCase(sample, complaint, [
        [1, 'add-evidence', uploadEvidence],
        [
            2,
            'add-relief',
            () => ({
                kind: 'transferRespondent',
                note: 'To the Pune accounts until the inquiry ends.',
            }),
        ],
        [5, 'start-inquiry', (_, noticeSentOn) => ({ noticeSentOn })],
        [
            14,
            'record-reply',
            (_, repliedOn) => ({
                repliedOn,
                reply: 'He says the accounts moved for business reasons.',
            }),
        ],
        ...listHearingSteps(
            21,
            'Complainant heard',
            'complainant',
            'She described the four nights, and named two colleagues who were on the tour.',
        ),
        ...listHearingSteps(
            49,
            'Respondent heard',
            'respondent',
            'He accepts that he sent the messages, and denies any link to the accounts.',
        ),
        [
            50,
            'add-hearing',
            () => ({ title: 'Two witnesses', date: shiftDate(sample.today, 3), time: '15:00' }),
        ],
    ]);
}

function sendComplaint(sample) {
    return sample.sendEmployeeRequest({
        employeeId: pickParties(sample, 'Finance').complainant.id,
        kind: 'complaint',
        payload: {
            summary:
                'A transport contractor keeps waiting for me at the gate and asking for my number.',
            respondentName: 'The evening van’s driver',
        },
    });
}

export function planEvents(sample) {
    const workshopDate = shiftDate(sample.startDate, 40);
    const workshop = { title: 'Awareness session for all staff', heldOn: workshopDate };
    return [
        { date: sample.startDate, run: () => createCommittee(sample) },
        {
            date: workshopDate,
            run: () => sample.users.presiding.post('/committee-workshops', workshop),
        },
        ...planClosedCase(sample),
        ...planRunningCase(sample),
        { date: shiftDate(sample.today, -2), run: () => sendComplaint(sample) },
        { date: shiftDate(sample.today, -1), run: () => proposeNewMember(sample) },
    ];
}

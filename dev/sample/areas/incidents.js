import { shiftDate, toInstant } from '@mohar/core/dates.js';
import { drawPhoto } from '../drawings.js';

// A step is [days after the incident, status, note].
// An action is [text, key of its owner in sample.users, days from today to its due date, done].
const INCIDENTS = [
    {
        daysAgo: 96,
        reporter: 'weavingManager',
        values: {
            title: 'Finger injury at loom 14',
            severity: 'high',
            location: 'Weaving shed',
            description:
                'An operator cleared a jam while the loom was still turning. He was back at work after three days.',
        },
        people: ['Manjunath Gowda'],
        steps: [
            [1, 'investigating'],
            [20, 'resolved', 'Interlocks are fitted on all looms.'],
            [30, 'closed'],
        ],
        causes: [
            'He reached in while the loom was turning',
            'The guard opens without stopping the motor',
        ],
        actions: [['Fit interlocks on every loom guard', 'weavingManager', -78, true]],
    },
    {
        daysAgo: 24,
        reporter: 'weavingManager',
        values: {
            title: 'Dye spill in the mixing room',
            severity: 'high',
            location: 'Dye house',
            description:
                'About 40 litres of indigo leaked from tank 2 overnight. One person slipped, and was not hurt.',
        },
        people: ['Farhan Shaikh', 'Karthik Gowda'],
        photo: { title: 'Tank 2 service tag', lines: ['Valve seal', 'Last checked: not recorded'] },
        steps: [[1, 'investigating', 'Tank 2 is drained and out of use.']],
        causes: [
            'The outlet valve of tank 2 leaked',
            'Its seal had worn through',
            'Valve seals are not on the maintenance schedule',
        ],
        actions: [
            ['Replace the seals on all four tanks', 'weavingManager', -15, true],
            ['Train the dye house on spill response', 'hr', -3, false],
            ['Add valve seals to the monthly check', 'qualityManager', 9, false],
        ],
    },
    {
        daysAgo: 6,
        reporter: 'manager',
        values: {
            title: 'Sample case lost on a dealer visit',
            severity: 'medium',
            location: 'Pune railway station',
        },
        people: ['Nikhil Patil'],
    },
    {
        daysAgo: 1,
        reporter: 'hr',
        values: {
            title: 'Fire exit blocked by cartons',
            severity: 'low',
            location: 'Ground floor',
        },
    },
];

function planIncident(
    sample,
    { daysAgo, reporter, values, people = [], photo, steps = [], causes, actions },
) {
    const date = shiftDate(sample.today, -daysAgo);
    const client = sample.users[reporter];
    let incident;

    async function reportIncident() {
        const upload = photo && (await client.uploadFile(await drawPhoto(photo)));
        incident = await client.post('/incidents', {
            ...values,
            occurredAt: toInstant(date, '09:40'),
            ownerId: client.user.id,
            employeeIds: people.map((name) => sample.findEmployee(name).id),
            photoKey: upload?.fileKey,
        });
    }

    async function changeStatus(status, note) {
        incident = await client.patch(`/incidents/${incident.id}`, {
            version: incident.version,
            status,
            note,
        });
    }

    function addAnalysis() {
        return sample.hr.post('/rcas', {
            incidentId: incident.id,
            causes,
            actions: actions.map(([text, owner, dayCount, done]) => ({
                text,
                done,
                ownerId: sample.users[owner].user.id,
                due: shiftDate(sample.today, dayCount),
            })),
        });
    }

    return [
        { date, run: reportIncident },
        ...steps.map(([dayCount, status, note]) => ({
            date: shiftDate(date, dayCount),
            run: () => changeStatus(status, note),
        })),
        ...(causes ? [{ date: shiftDate(date, 3), run: addAnalysis }] : []),
    ];
}

export function planEvents(sample) {
    return INCIDENTS.flatMap((plan) => planIncident(sample, plan));
}

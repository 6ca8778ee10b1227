import { getMonthStart, listDates, shiftDate, toInstant, toMonth } from '@mohar/core/dates.js';
import { createRandom } from '../../random.js';

const MIN_DAY_COUNT = 7;
const METRES_PER_DEGREE = 111_195;

// The latest working day has each kind of record. Times are minutes after 09:00.
const SCRIPTED_DAYS = [
    { inMinutes: 25, distanceMetres: 45, bearing: 2.4 },
    { inMinutes: 108 },
    { inMinutes: 52, distanceMetres: 340, bearing: 0.94 },
    { inMinutes: 102, distanceMetres: 840_000, bearing: -0.63 },
    { isAbsent: true },
    { inMinutes: 81 },
    { inMinutes: 12, distanceMetres: null },
];

function inventDay(random, script) {
    return {
        isAbsent: !script && random.nextBoolean(0.025),
        inMinutes: random.nextBoolean(0.05)
            ? random.nextInteger(76, 125)
            : random.nextInteger(-10, 70),
        workedMinutes: random.nextInteger(490, 570),
        distanceMetres: random.nextBoolean(0.02)
            ? random.nextInteger(230, 2_400)
            : random.nextInteger(30, 160),
        bearing: random.nextFraction() * 2 * Math.PI,
        ...script,
    };
}

function offsetPoint({ lat, lng }, { distanceMetres, bearing }) {
    const degrees = distanceMetres / METRES_PER_DEGREE;
    return {
        lat: lat + degrees * Math.cos(bearing),
        lng: lng + (degrees * Math.sin(bearing)) / Math.cos((lat * Math.PI) / 180),
    };
}

function toPunchRequests({ employeeId, date }, office, day) {
    const point = day.distanceMetres && offsetPoint(office, day);
    const minutesByDirection = { in: day.inMinutes, out: day.inMinutes + day.workedMinutes };
    return Object.entries(minutesByDirection).map(([direction, minutes]) => ({
        employeeId,
        kind: 'punch',
        payload: {
            at: new Date(toInstant(date, '09:00').getTime() + minutes * 60_000),
            direction,
            ...point,
        },
    }));
}

async function addPunches(sample) {
    const random = createRandom('attendance');
    const [firstDate] = [
        getMonthStart(toMonth(sample.today)),
        shiftDate(sample.today, -MIN_DAY_COUNT),
    ].sort();
    const days = await Promise.all(
        listDates(firstDate, sample.today).map((date) =>
            sample.hr.listAll('/attendance', { date }),
        ),
    );
    const records = days.flat().filter(({ status }) => status === 'absent' || status === 'notDue');
    const headOfficeRecords = records.filter(
        ({ date, officeId }) =>
            officeId === sample.offices.KA.id &&
            toInstant(date, '11:00') < sample.server.clock.now(),
    );
    const scriptedDate = headOfficeRecords.at(-1).date;
    const scriptedRecords = headOfficeRecords.filter(
        ({ date }, index) => date === scriptedDate && index % 4 === 0,
    );
    const requests = records.flatMap((record) => {
        const office = Object.values(sample.offices).find(({ id }) => id === record.officeId);
        const day = inventDay(random, SCRIPTED_DAYS[scriptedRecords.indexOf(record)]);
        return day.isAbsent || !office ? [] : toPunchRequests(record, office, day);
    });
    await sample.sendEmployeeRequests(
        requests.filter(({ payload }) => payload.at < sample.server.clock.now()),
    );

    const [record] = await sample.hr.listAll('/attendance', {
        date: scriptedDate,
        filter: 'late',
    });
    await sample.hr.postVerb('/attendance', record, 'correct', {
        inAt: toInstant(scriptedDate, '09:20'),
        reason: 'Their phone had no signal. The gate register shows 09:20.',
    });
}

/** Runs last, so that the punches avoid the leave and holidays that other areas add. */
export function planEvents(sample) {
    return [{ date: sample.today, time: '23:59', run: () => addPunches(sample) }];
}

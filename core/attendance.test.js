import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { evaluateDay, getAttendanceRate, groupPunchesByShift } from './attendance.js';
import { toInstant } from './dates.js';
import { getCompassDirection, getDistanceMetres } from './geography.js';

const MONDAY = '2027-01-18';
const TUESDAY = '2027-01-19';
const RULES = { lateAfter: '10:15', lat: 0, lng: 77, geofenceRadiusMetres: 200 };
const METRES_PER_DEGREE = 111_195;

function createPunch(direction, date, time, point) {
    return { direction, at: toInstant(date, time), ...point };
}

function getPointNorth(metres) {
    return { lat: metres / METRES_PER_DEGREE, lng: RULES.lng };
}

function evaluatePunches(punches, corrections = []) {
    return evaluateDay({ date: MONDAY, punches, corrections, rules: RULES });
}

function countPunchesByDate(punches) {
    return Object.fromEntries(
        [...groupPunchesByShift(punches)].map(([date, { length }]) => [date, length]),
    );
}

describe.each(['UTC', 'America/Los_Angeles'])('with the server in %s', (timeZone) => {
    beforeEach(() => {
        vi.stubEnv('TZ', timeZone);
    });
    afterEach(() => {
        vi.unstubAllEnvs();
    });

    test.each([
        ['04:45:00', 0],
        ['04:45:59', 0],
        ['04:46:00', 1],
    ])('a punch at %sZ is %i minutes late', (time, lateMinutes) => {
        expect(evaluatePunches([{ direction: 'in', at: `${MONDAY}T${time}Z` }])).toMatchObject({
            lateMinutes,
        });
    });

    test('a night shift with a break belongs to its first day', () => {
        const punches = [
            createPunch('in', MONDAY, '22:00'),
            createPunch('out', TUESDAY, '02:00'),
            createPunch('in', TUESDAY, '02:30'),
            createPunch('out', TUESDAY, '06:00'),
            createPunch('in', TUESDAY, '22:00'),
        ];
        expect(countPunchesByDate(punches)).toEqual({ [MONDAY]: 4, [TUESDAY]: 1 });
    });
});

test('a forgotten punch out does not join two days', () => {
    const punches = [createPunch('in', MONDAY, '09:00'), createPunch('out', TUESDAY, '18:00')];
    expect(countPunchesByDate(punches)).toEqual({ [MONDAY]: 1, [TUESDAY]: 1 });
});

test('shifts do not depend on the order in which punches arrive', () => {
    const punch = fc.record({
        direction: fc.constantFrom('in', 'out'),
        at: fc.nat(96).map((hourCount) => new Date(Date.UTC(2027, 0, 18, hourCount))),
    });
    fc.assert(
        fc.property(fc.array(punch), (punches) => {
            expect(groupPunchesByShift([...punches].reverse())).toEqual(
                groupPunchesByShift(punches),
            );
        }),
        { seed: 7 },
    );
});

test.each([
    [200, false],
    [201, true],
])('a punch %i m from the office: outside is %s', (metres, isOutside) => {
    const punch = createPunch('in', MONDAY, '09:00', getPointNorth(metres));
    expect(evaluatePunches([punch])).toMatchObject({ isOutside });
});

test('a punch with no location is not outside', () => {
    expect(evaluatePunches([createPunch('in', MONDAY, '09:00')])).toMatchObject({
        isOutside: false,
        distanceMetres: null,
    });
});

test('a punch out beyond the geofence flags the day', () => {
    const punches = [
        createPunch('in', MONDAY, '09:00', getPointNorth(10)),
        createPunch('out', MONDAY, '18:00', getPointNorth(900)),
    ];
    expect(evaluatePunches(punches)).toMatchObject({ isOutside: true, distanceMetres: 900 });
});

test('removing the only punch removes its flags', () => {
    const punch = createPunch('in', MONDAY, '11:00', getPointNorth(900));
    expect(evaluatePunches([punch], [{ inAt: null }])).toMatchObject({
        lateMinutes: 0,
        isOutside: false,
    });
});

test('one absence in a large company keeps the rate under 100%', () => {
    expect(getAttendanceRate({ presentCount: 9_999, absentCount: 1 })).toBe(99);
});

test('Mumbai is about 845 km north-west of Bengaluru', () => {
    const bengaluru = { lat: 12.9716, lng: 77.5946 };
    const mumbai = { lat: 19.076, lng: 72.8777 };
    expect(getDistanceMetres(bengaluru, mumbai) / 1000).toBeCloseTo(845, -1);
    expect(getCompassDirection(bengaluru, mumbai)).toBe('north-west');
});

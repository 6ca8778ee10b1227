// Plays a company's whole financial year of seeded random events through the API.
import { sumBy } from '@mohar/core/collections.js';
import { getWeekday, listDates, listMonths, toInstant } from '@mohar/core/dates.js';
import { beforeAll, describe, expect, test } from 'vitest';
import { createRandom } from '../../../../dev/random.js';
import { editLine, lockMonth, prepareMonth, toSalary } from '../../../../test/support/payroll.js';
import { createPayrollYear } from '../../../../test/support/payroll-year.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const SEED = 'kaveri';
const MONTHS = listMonths('2026-04', '2027-03');
const WORKING_DATES = listDates('2026-04-01', '2027-03-31').filter((date) => getWeekday(date) <= 5);
const EVENTS_PER_MONTH = 4;
const server = setUpTestServer();

/** Each person has a `model`, which learns every fact before it computes any month. */
async function createScenario() {
    server.clock.setTime(toInstant('2026-04-01', '09:00'));
    const random = createRandom(SEED);
    const company = await server.createCompany();
    const { hr } = company;
    const leaveType = await hr.post('/leave-types', {
        name: 'Unpaid leave',
        annualQuota: 0,
        carryForwardMax: 0,
        paid: false,
    });
    const people = [];
    const pickGross = () => 1_000 * random.pickItem([18, 24, 40, 130, 210]);
    const pickWorkingDate = ({ joinDate }, month) =>
        random.pickItem(WORKING_DATES.filter((date) => date >= joinDate && date <= `${month}-28`));

    async function addPerson(joinDate) {
        const gross = pickGross();
        const employee = await company.addEmployee({ joinDate, ...toSalary(gross) });
        people.push({
            ...employee,
            model: createPayrollYear({ gross, joinDate }),
            leaveDates: new Set(),
            lent: 0,
            claimed: 0,
        });
    }

    const events = [
        (_person, month) => addPerson(pickWorkingDate({ joinDate: MONTHS[0] }, month)),
        async function changeSalary(person, month) {
            const [effectiveFrom, gross] = [pickWorkingDate(person, month), pickGross()];
            person.model.setSalary(effectiveFrom, gross);
            await hr.post(`/employees/${person.id}/salaries`, {
                effectiveFrom,
                ...toSalary(gross),
            });
        },
        async function takeUnpaidLeave(person, month) {
            const date = pickWorkingDate(person, month);
            if (!person.leaveDates.has(date)) {
                person.leaveDates.add(date);
                person.model.setUnpaidDays(date, 1);
                const request = {
                    employeeId: person.id,
                    leaveTypeId: leaveType.id,
                    from: date,
                    to: date,
                    halfDay: false,
                };
                await hr.postVerb(
                    '/leave-requests',
                    await hr.post('/leave-requests', request),
                    'approve',
                );
            }
        },
        async function addPayItem(person, firstMonth) {
            const [kind, amount] = [
                random.pickItem(['earning', 'deduction']),
                random.nextInteger(1, 50_000),
            ];
            person.model.addItem(kind, amount, firstMonth);
            await hr.post('/pay-items', {
                employeeId: person.id,
                kind,
                amount,
                reason: kind,
                firstMonth,
            });
        },
        async function disburseLoan(person, firstEmiMonth) {
            person.lent += 10_000;
            const loan = await hr.post('/loans', {
                employeeId: person.id,
                principal: 10_000,
                ratePct: 0,
                tenureMonths: 3,
            });
            await hr.postVerb('/loans', await hr.postVerb('/loans', loan, 'approve'), 'disburse', {
                firstEmiMonth,
            });
        },
        async function approveClaim(person) {
            person.claimed += 750;
            const { fileKey } = await hr.uploadFile(Buffer.from('%PDF-1.4\n%%EOF\n'));
            const claim = await hr.post('/reimbursements', {
                employeeId: person.id,
                category: 'Travel',
                amount: 750,
                receiptKey: fileKey,
            });
            await hr.postVerb('/reimbursements', claim, 'approve');
        },
        async function recordExit(person, month) {
            // The first person stays, so that no run is empty.
            if (person !== people[0]) {
                person.lastDay = pickWorkingDate(person, month);
                person.model.employee.lastDay = person.lastDay;
                await hr.postVerb('/employees', await hr.get(`/employees/${person.id}`), 'exit', {
                    lastDay: person.lastDay,
                });
            }
        },
    ];
    for (const joinDate of ['2020-01-01', '2024-06-10', '2026-04-01']) {
        await addPerson(joinDate);
    }
    const playEvent = (month) =>
        random.pickItem(events)(random.pickItem(people.filter(({ lastDay }) => !lastDay)), month);
    return { hr, leader: await company.addUser('leader'), random, people, playEvent };
}

async function playMonth({ hr, leader, random, playEvent }, month) {
    server.clock.setTime(toInstant(`${month}-28`, '11:00'));
    for (let index = 0; index < EVENTS_PER_MONTH; index += 1) {
        await playEvent(month);
    }
    const run = await prepareMonth(hr, month);
    const listLines = () => hr.listAll(`/payroll-runs/${run.id}/lines`);
    for (const line of await listLines()) {
        if (line.issue) {
            await editLine(hr, run, line, {
                wayOut: line.issues[0].fix.waysOut.at(-1),
                reason: 'Agreed',
            });
        } else if (random.nextBoolean(0.1)) {
            await editLine(hr, run, line, { held: true });
        }
    }
    const editedRun = await hr.get(`/payroll-runs/${run.id}`);
    return { ...(await lockMonth(hr, month, leader)), editedRun, lines: await listLines() };
}

describe('a year of random events', () => {
    const runs = [];
    let people;

    beforeAll(async () => {
        const scenario = await createScenario();
        for (const month of MONTHS) {
            runs.push(await playMonth(scenario, month));
        }
        const loans = await scenario.hr.listAll('/loans');
        people = scenario.people.map((person) => ({
            ...person,
            outstanding: sumBy(loans, (loan) =>
                loan.employeeId === person.id ? loan.outstanding : 0,
            ),
            lines: runs.flatMap((run) => run.lines).filter((line) => line.employeeId === person.id),
            modelLines: person.model.lockMonths(MONTHS[0], MONTHS[11]).filter(Boolean),
        }));
    });

    const sumField = (lines, field) => sumBy(lines, (line) => line[field]);

    test('each total is the sum of its lines', () => {
        for (const { totalNet, banks, lines } of runs) {
            expect([totalNet, sumField(banks, 'amount')]).toEqual([
                sumField(lines, 'net'),
                sumField(lines, 'payable'),
            ]);
        }
    });

    test('editing lines leaves the same summary as computing them all again', () => {
        for (const { totals, counts, bridge, banks, editedRun } of runs) {
            expect(editedRun).toMatchObject({ totals, counts, bridge, banks });
        }
    });

    test('each bridge closes', () => {
        for (const { totalNet, previous, bridge } of runs.slice(1)) {
            expect(previous.totalNet + sumField(bridge, 'amount')).toBe(totalNet);
        }
    });

    test.each(['gross', 'pfEmp', 'eps', 'deductions'])(
        'the year’s %s, less any excess on record, is as if nothing had been entered late',
        (field) => {
            for (const { lines, modelLines } of people) {
                const excess = lines.at(-1).excessContributions?.[field] ?? 0;
                expect(sumField(lines, field) - excess).toBe(sumField(modelLines, field));
            }
        },
    );

    test('each claim and each EMI is in exactly one run', () => {
        for (const { lines, claimed, lent, outstanding } of people) {
            expect([sumField(lines, 'reimbursement'), sumField(lines, 'loanEmi')]).toEqual([
                claimed,
                lent - outstanding,
            ]);
        }
    });

    test('all net pay was paid once, or is still held', () => {
        for (const { lines } of people) {
            expect(sumField(lines, 'payable') + lines.at(-1).heldBalance).toBe(
                sumField(lines, 'net'),
            );
        }
    });

    test('the year’s TDS is the year’s tax wherever the last line could still correct it', () => {
        const correctedPeople = people.filter(
            ({ lines }) => lines.at(-1).tds > 0 && lines.at(-1).net > 0,
        );
        expect(correctedPeople).not.toHaveLength(0);
        for (const { lines, modelLines } of correctedPeople) {
            expect(sumField(lines, 'tds')).toBe(modelLines.at(-1).tax.tax);
        }
    });
});

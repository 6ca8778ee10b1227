import { beforeEach, describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
let company, hr, manager, head, pooja, cycle;

beforeEach(async () => {
    company = await server.createCompany();
    hr = company.hr;
    head = await company.addEmployee({ name: 'Rahul Menon' });
    pooja = await company.addEmployee({ name: 'Pooja Kamath', managerId: head.id });
    manager = await company.addUser('manager', { employeeId: head.id });
    cycle = await hr.post('/performance-cycles', {
        name: 'Q3',
        start: '2026-10-01',
        end: '2026-12-31',
        status: 'review',
    });
});

const getReview = (employee = pooja) => manager.get(`/employees/${employee.id}/performance`);

function addGoal(weight) {
    return manager.post('/goals', {
        cycleId: cycle.id,
        employeeId: pooja.id,
        objective: 'Grow dealer sales',
        keyResults: [{ text: 'Sign 12 dealers' }],
        weight,
    });
}

function appraiseEmployee(client, employee, status) {
    return client.post('/appraisals', {
        cycleId: cycle.id,
        employeeId: employee.id,
        rating: 4,
        comment: 'A strong quarter',
        status,
    });
}

describe('goals', () => {
    function reportProgress(employee, goal) {
        return company.sendEmployeeRequest({
            employeeId: employee.id,
            kind: 'goalProgress',
            payload: { goalId: goal.id, keyResultIndex: 0, progressPct: 80 },
        });
    }

    test('concurrent goals cannot take the weights past 100', async () => {
        const results = await Promise.allSettled([addGoal(60), addGoal(60)]);
        expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    });

    test('progress from the employee app moves the score', async () => {
        await reportProgress(pooja, await addGoal(50));
        expect(await getReview()).toMatchObject({ score: 40, totalWeight: 50 });
    });

    test('an employee cannot report on another’s goal', async () => {
        expect(await reportProgress(head, await addGoal(50))).toMatchObject({ status: 'refused' });
    });
});

describe('cycles', () => {
    test('a cycle lists who still owes goals', async () => {
        await addGoal(100);
        const owing = await hr.listAll(`/performance-cycles/${cycle.id}/participants`, {
            owes: 'goals',
        });
        expect(owing).toMatchObject([{ employeeId: head.id }]);
    });

    test('someone who leaves is no longer owed an appraisal', async () => {
        await hr.postVerb('/employees', pooja, 'exit', { lastDay: '2027-01-15' });
        expect(await hr.get(`/performance-cycles/${cycle.id}`)).toMatchObject({
            participantCount: 1,
            appraisalOwedCount: 1,
        });
    });

    test('an edit moves the status forward, and never back', async () => {
        const setStatus = (status) =>
            hr.patch(`/performance-cycles/${cycle.id}`, { version: cycle.version, status });
        await expect(setStatus('planned')).rejects.toHaveProperty('fields.status');
        expect(await setStatus('closed')).toMatchObject({ status: 'closed' });
    });

    test('a closed cycle takes no change', async () => {
        await hr.postVerb('/performance-cycles', cycle, 'advance');
        await expect(addGoal(10)).rejects.toMatchObject({ code: 'cycle_closed' });
    });
});

describe('appraisals', () => {
    test('a manager does not appraise themselves', async () => {
        await expect(appraiseEmployee(manager, head)).rejects.toMatchObject({ status: 403 });
        expect((await manager.get('/home')).performance.appraisalsToWriteCount).toBe(1);
    });

    test('a manager does not appraise another department', async () => {
        const outsider = await company.addEmployee({
            departmentId: (await company.addDepartment()).id,
        });
        await expect(appraiseEmployee(manager, outsider)).rejects.toMatchObject({ status: 403 });
    });

    test('a draft is hidden from its subject', async () => {
        await appraiseEmployee(hr, head, 'draft');
        expect((await getReview(head)).appraisal).toBeNull();
    });

    test('a final appraisal is frozen', async () => {
        const { id, version } = await appraiseEmployee(manager, pooja, 'final');
        await expect(hr.patch(`/appraisals/${id}`, { version, rating: 1 })).rejects.toMatchObject({
            code: 'appraisal_final',
        });
    });

    test('the spread counts only final ratings', async () => {
        await appraiseEmployee(hr, pooja, 'final');
        await appraiseEmployee(hr, head, 'draft');
        expect(await hr.listAll(`/performance-cycles/${cycle.id}/ratings`)).toMatchObject([
            { name: 'Sales', countsByRating: { 4: 1 } },
        ]);
    });
});

describe('360° feedback', () => {
    async function askPeer(ratings = { quality: 4, ownership: 4, teamwork: 5, communication: 3 }) {
        const peer = await company.addEmployee({ managerId: head.id });
        const request = await manager.post('/feedback-requests', {
            subjectId: pooja.id,
            reviewerId: peer.id,
            relation: 'peer',
        });
        return {
            employeeId: peer.id,
            kind: 'feedback',
            payload: { requestId: request.id, ratings, comment: 'Generous with her time' },
        };
    }

    const askThreePeers = () => Promise.all([askPeer(), askPeer(), askPeer()]);

    test('two peers’ answers stay hidden', async () => {
        await company.sendEmployeeRequests((await askThreePeers()).slice(0, 2));
        expect((await getReview()).feedback).toMatchObject({
            average: null,
            groups: [{ answeredCount: 2, result: null }],
        });
    });

    test('three peers’ answers are shown', async () => {
        await company.sendEmployeeRequests(await askThreePeers());
        expect((await getReview()).feedback.average).toBe(4);
    });

    function revealPeers() {
        return manager.post('/feedback-requests/reveal', {
            cycleId: cycle.id,
            employeeId: pooja.id,
            relation: 'peer',
        });
    }

    describe('when three of four peers have answered', () => {
        let lastAnswer;

        beforeEach(async () => {
            lastAnswer = await askPeer({ quality: 2, ownership: 2, teamwork: 2, communication: 2 });
            await company.sendEmployeeRequests(await askThreePeers());
        });

        test('the group waits for the fourth, and then shows all', async () => {
            expect((await getReview()).feedback.average).toBeNull();
            await company.sendEmployeeRequest(lastAnswer);
            expect((await getReview()).feedback.average).toBe((4 + 4 + 4 + 2) / 4);
        });

        test('closing the cycle shows the three', async () => {
            await hr.postVerb('/performance-cycles', cycle, 'advance');
            expect((await getReview()).feedback.average).toBe(4);
        });

        test('once the three are shown, the fourth never changes the result', async () => {
            const { groups } = await revealPeers();
            await company.sendEmployeeRequest(lastAnswer);
            await expect(revealPeers()).rejects.toMatchObject({ code: 'too_few_answers' });
            await hr.postVerb('/performance-cycles', cycle, 'advance');
            expect((await getReview()).feedback).toMatchObject({
                average: 4,
                groups: [{ hiddenCount: 1, result: groups[0].result }],
            });
        });
    });

    test('a reviewer answers once', async () => {
        const answer = await askPeer();
        const results = await company.sendEmployeeRequests([answer, answer]);
        expect(results.map(({ status }) => status)).toEqual(['accepted', 'refused']);
    });

    test('the list of requests does not change when a peer answers', async () => {
        const answer = await askPeer();
        const before = await hr.listAll('/feedback-requests');
        await company.sendEmployeeRequest(answer);
        expect(await hr.listAll('/feedback-requests')).toEqual(before);
    });

    test('the audit entry holds neither the author, the request nor the answer', async () => {
        const answer = await askPeer();
        await company.sendEmployeeRequest(answer);
        const entry = await server
            .db('auditEntries')
            .joinRaw('natural join audit_details')
            .where({ companyId: company.id, entity: 'feedback' })
            .first();
        expect(JSON.stringify(entry)).not.toMatch(
            new RegExp(`${answer.employeeId}|${answer.payload.requestId}|Generous`),
        );
    });

    test('reviewers are suggested from the reporting lines', async () => {
        await company.addEmployee({ managerId: head.id });
        await company.addEmployee({ managerId: pooja.id });
        const { suggested } = await manager.get('/feedback-requests/reviewers', {
            cycleId: cycle.id,
            employeeId: pooja.id,
        });
        expect(suggested.map(({ relation }) => relation)).toEqual([
            'self',
            'manager',
            'peer',
            'report',
        ]);
    });
});

// Plays the employee app's own server: it touches nothing but the employee_app schema.
import { randomUUID } from 'node:crypto';
import express, { Router } from 'express';
import { drawPhoto } from '../sample/drawings.js';

function drawReceipt({ category, amount }) {
    return drawPhoto({ title: 'Receipt', lines: [String(category), `Total Rs ${amount}`] });
}

export function createEmployeeAppRouter({ db }) {
    const selectView = (name) => db(name).withSchema('employeeApp');
    const router = Router();

    router.get('/employees', async (_request, response) => {
        response.json(
            await selectView('employees')
                .where({ status: 'active' })
                .orderBy('name')
                .select('id', 'name', 'departmentName'),
        );
    });

    router.get('/employees/:employeeId', async (request, response) => {
        const { employeeId } = request.params;
        const { companyId } = await selectView('employees').where({ employeeId }).first();
        response.json({
            leaveTypes: await selectView('leaveTypes').where({ companyId }).orderBy('name'),
            leaveRequests: await selectView('leaveRequests')
                .where({ employeeId })
                .orderBy('createdAt', 'desc'),
            policies: await selectView('policies').where({ companyId }).select('id', 'title'),
            committeeMembers: await selectView('committeeMembers').where({ companyId }),
            complaintNotices: await selectView('complaintNotices').where({ companyId }),
            goals: await selectView('goals')
                .where({ employeeId })
                .whereNot({ cycleStatus: 'closed' })
                .orderBy('cycleId', 'desc'),
            feedbackRequests: await selectView('feedbackRequests').where({
                employeeId,
                status: 'sent',
            }),
        });
    });

    router.post('/requests', express.json(), async (request, response) => {
        const { employeeId, kind, payload } = request.body;
        const key = randomUUID();
        const attachment = kind === 'reimbursement' ? await drawReceipt(payload) : null;
        await selectView('requests').insert({ key, employeeId, kind, payload, attachment });
        response.json({ key });
    });

    router.get('/requests/:key', async (request, response) => {
        response.json(
            await selectView('requestResults').where({ key: request.params.key }).first(),
        );
    });

    return router;
}

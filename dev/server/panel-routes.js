import { ROLE_LABELS } from '@mohar/core/roles.js';
import { Router } from 'express';
import { createEmployeeAppRouter } from './employee-app-routes.js';

const SHOWN_MESSAGE_COUNT = 20;

export async function listAccounts({ db }) {
    const users = await db('users')
        .join('companies', 'companies.id', 'users.companyId')
        .leftJoin('departments', 'departments.id', 'users.departmentId')
        .where('users.status', 'active')
        .orderBy(['companies.createdAt', 'users.id'])
        .select('users.*', 'companies.name as companyName', 'departments.name as departmentName');
    return users.map((user) => {
        const facts = [
            user.companyName,
            ROLE_LABELS[user.role],
            user.role === 'manager' && user.departmentName,
            user.isCommitteeMember && 'committee',
        ];
        return { id: user.id, email: user.email, description: facts.filter(Boolean).join(' · ') };
    });
}

/** The routes behind the panels beside the phone. */
export function createPanelRouter(server) {
    const router = Router();
    router.get('/mailbox', (_request, response) =>
        response.json(server.mailbox.messages.slice(-SHOWN_MESSAGE_COUNT).reverse()),
    );
    router.get('/accounts', async (_request, response) =>
        response.json(await listAccounts(server)),
    );
    router.use('/employee-app', createEmployeeAppRouter(server));
    return router;
}

export const CASES_PATH = '/harassment-cases';
export const ROSTER_PATH = '/committee-members';

/** Adds an employee with a manager's account, and returns their client with its `employee`. */
export async function addStaffUser(company, name, gender) {
    const employee = await company.addEmployee({ name, gender });
    const client = await company.addUser('manager', { name, employeeId: employee.id });
    return { ...client, employee };
}

export function proposeMember(company, client, roleInCommittee = 'member', values = {}) {
    return company.hr.post(ROSTER_PATH, { userId: client.user.id, roleInCommittee, ...values });
}

/** Seats a lawful committee, and returns its members' clients. */
export async function createCommittee(company) {
    const presiding = await addStaffUser(company, 'Lakshmi Narayan', 'female');
    const member = await addStaffUser(company, 'Revathi Prabhu', 'female');
    const maleMember = await addStaffUser(company, 'Suresh Gowda', 'male');
    const external = await company.addUser('external', { name: 'Farida Khan' });
    await proposeMember(company, member);
    await proposeMember(company, maleMember);
    await proposeMember(company, external, 'external', { isWoman: true });
    await proposeMember(company, presiding, 'presiding');
    return { presiding, member, maleMember, external };
}

export function enterCase(client, values) {
    return client.post(CASES_PATH, {
        filedOn: '2026-11-18',
        complainantRef: 'C-7Q4',
        respondentRef: 'R-2M9',
        summary: 'Unwelcome messages after work.',
        ...values,
    });
}

/** Applies `steps`, each `[verb, body]`, in order. A function as `body` receives the case. */
export async function applySteps(client, initialCase, steps) {
    let harassmentCase = initialCase;
    for (const [verb, body] of steps) {
        const values = typeof body === 'function' ? body(harassmentCase) : body;
        harassmentCase = await client.postVerb(CASES_PATH, harassmentCase, verb, values);
    }
    return harassmentCase;
}

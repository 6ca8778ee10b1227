import { PERMISSIONS } from './permissions.js';

const IDENTIFIER_FIELDS = ['pan', 'uan', 'esicNo', 'bankAccount', 'ifsc'];
const PAY_FIELDS = [
    'ctcAnnual',
    'basicMonthly',
    'hraMonthly',
    'allowanceMonthly',
    'grossMonthly',
    'gross',
    'net',
    'totalNet',
    'tds',
    'principal',
    'emi',
    'voluntaryPfPct',
];

function listPaySecrets({ employees }) {
    return [
        ...[...IDENTIFIER_FIELDS, ...PAY_FIELDS].map((field) => `"${field}"`),
        ...employees
            .flatMap((employee) => IDENTIFIER_FIELDS.map((field) => employee[field]))
            .filter(Boolean),
    ];
}

/** Leaves out those who have an account, because their names appear as actors and as members. */
function listOtherDepartmentSecrets({ employees, users }, { departmentId }) {
    const userNames = users.map(({ name }) => name);
    return employees
        .filter(
            (employee) =>
                employee.departmentId !== departmentId && !userNames.includes(employee.name),
        )
        .flatMap(({ id, name }) => [id, name]);
}

function isOnCommittee(callerName) {
    return PERMISSIONS['POST /harassment-cases'].includes(callerName);
}

function listCaseSecrets({ cases }, callerName) {
    return isOnCommittee(callerName)
        ? []
        : cases.flatMap(({ id, number, summary }) => [id, number, summary]);
}

function listSecrets(fixture, route, callerName) {
    if (PERMISSIONS[route.name].includes('signedOut')) {
        return listPaySecrets(fixture);
    }
    const user = fixture.callers[callerName]?.user;
    if (!user) {
        return [fixture.sample.id, ...fixture.employees.flatMap(({ id, pan }) => [id, pan ?? id])];
    }
    if (user.role === 'hr' || user.role === 'leader') {
        return [];
    }
    const isCommitteeWork = route.path.startsWith('/harassment-cases') && isOnCommittee(callerName);
    return [
        ...listPaySecrets(fixture),
        ...(isCommitteeWork ? [] : listOtherDepartmentSecrets(fixture, user)),
    ];
}

/** Returns the field names, names, ids and numbers in `replyText` that the caller must not see. */
export function findLeaks(fixture, route, callerName, replyText) {
    const secrets = [
        ...listSecrets(fixture, route, callerName),
        ...listCaseSecrets(fixture, callerName),
    ];
    return secrets.filter((secret) => replyText.includes(secret));
}

// Rules for one row of an employee sheet. `before` is the stored record, if there is one.
import { pickFields } from '../collections.js';
import { NEW_EMPLOYEE_DEFAULTS } from '../employees.js';
import { employeeExitSchema, employeeProfileSchema } from '../schemas/employees.js';
import { cleanCellText } from './cell-text.js';

const RECORD_FIELDS = [
    ...Object.keys(employeeProfileSchema.shape),
    'status',
    'lastDay',
    'exitKind',
];
const BLANK_EMPLOYEE = Object.fromEntries(
    ['id', ...RECORD_FIELDS].map((field) => [field, NEW_EMPLOYEE_DEFAULTS[field] ?? null]),
);
const EXIT_MESSAGE = 'Record an exit or a rehire on this employee’s page, not in a sheet';

/** Returns undefined when the row gives no name. */
export function joinNameParts({ name, firstName, middleName, lastName = '' }) {
    if (name?.toLowerCase().includes(lastName.toLowerCase())) {
        return name;
    }
    const givenName = firstName ?? name;
    return givenName && [givenName, middleName, lastName].filter(Boolean).join(' ');
}

/** Returns whether `fullName` contains, as whole words, each name part that the row gives. */
export function hasAllNameParts(fullName, { firstName, middleName, lastName }) {
    return [firstName, middleName, lastName].every(
        (part) => !part || ` ${fullName} `.includes(` ${part} `),
    );
}

/** Someone who is serving notice is active in most sheets, and exited with a later last day in Mohar. */
export function resolveStatus({ status, lastDay }, today) {
    const isLeaving =
        lastDay && (status === undefined || (status === 'active' && lastDay >= today));
    return isLeaving ? 'exited' : status;
}

/** Returns the whole row, because the rows of one bulk insert must have the same fields. */
export function buildNewEmployee(id, values) {
    const employee = { ...BLANK_EMPLOYEE, id };
    for (const field of RECORD_FIELDS) {
        employee[field] = values[field] ?? employee[field];
    }
    employee.exitKind =
        employee.lastDay && employeeExitSchema.shape.exitKind.parse(values.exitKind);
    return employee;
}

/** A code's letter case, and spacing that a sheet cannot carry, are not changes. */
export function pickChanges(before, values) {
    const isChanged = (field) =>
        field !== 'code' &&
        values[field] !== undefined &&
        values[field] !== before[field] &&
        values[field] !== cleanCellText(String(before[field] ?? ''));
    return pickFields(values, RECORD_FIELDS.filter(isChanged));
}

export function stripLeadingZeros(text) {
    return text.replace(/^0+(?=\d+$)/, '');
}

function findExitConflicts({ status, lastDay }) {
    if (status === 'exited' && !lastDay) {
        return { lastDay: 'Someone who has left needs a last working day' };
    }
    return status !== 'exited' && lastDay
        ? { status: 'Someone with a last working day must be Exited. Change one of the two.' }
        : {};
}

/** Returns a message by field for each part of the resulting `employee` that a sheet may not give. */
export function findRowConflicts(employee, before) {
    const nameError = employeeProfileSchema.shape.name.safeParse(employee.name).error;
    if (nameError) {
        return { name: nameError.issues[0].message };
    }
    if (!before) {
        return findExitConflicts(employee);
    }
    const conflicts = {};
    const isActivation = before.status === 'draft' && employee.status === 'active';
    const exitField = ['lastDay', 'exitKind', 'status'].find(
        (field) => employee[field] !== before[field],
    );
    if (exitField && !(exitField === 'status' && isActivation)) {
        conflicts[exitField] = EXIT_MESSAGE;
    }
    const { bankAccount } = employee;
    if (
        bankAccount !== before.bankAccount &&
        bankAccount === stripLeadingZeros(before.bankAccount ?? '')
    ) {
        conflicts.bankAccount =
            'Excel has dropped this account number’s leading zeros. Format the column as Text and type it again.';
    }
    return conflicts;
}

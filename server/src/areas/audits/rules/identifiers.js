import { formatCount } from '@mohar/core/format.js';
import { IDENTIFIER_FORMATS } from '@mohar/core/identifiers.js';
import { groupBy } from '@mohar/core/collections.js';
import { selectFrom } from '#platform/database/queries.js';
import { buildEmployeeFinding, linkToField, selectEmployees } from './employee-findings.js';

/** `isRequired(employee, context)` decides whether a missing value is a finding. */
export function defineIdentifierRule(field, label, isRequired = () => true) {
    const { pattern, message } = IDENTIFIER_FORMATS[field];
    return {
        id: `${field}Invalid`,
        title: `Missing or malformed ${label}`,
        focusField: field,
        checkEmployee(employee, context) {
            if (!employee[field]) {
                return isRequired(employee, context) && `No ${label} on record`;
            }
            return !pattern.test(employee[field]) && message;
        },
    };
}

function describeSharers(label, employee, sharers) {
    const other = sharers.find(({ id }) => id !== employee.id);
    const remainder = sharers.length > 2 ? ` and ${formatCount(sharers.length - 2, 'other')}` : '';
    return `Same ${label} as ${other.code}${remainder}`;
}

export function defineDuplicateRule(field, label) {
    return {
        id: `${field}Duplicate`,
        title: `Duplicate ${label}`,
        async listFindings(context) {
            const repeatedValues = selectFrom(context, 'employees')
                .whereNot({ status: 'exited' })
                .groupBy(field)
                .havingRaw('count(*) > 1')
                .select(field);
            const employees = await selectEmployees(context)
                .whereNot({ status: 'exited' })
                .whereIn(field, repeatedValues)
                .orderBy('code')
                .select(field);
            const sharersByValue = groupBy(employees, (employee) => employee[field]);
            return employees.map((employee) => {
                const message = describeSharers(
                    label,
                    employee,
                    sharersByValue.get(employee[field]),
                );
                return buildEmployeeFinding(employee, message, linkToField(employee, field));
            });
        },
    };
}

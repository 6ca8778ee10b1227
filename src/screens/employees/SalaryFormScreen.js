import { pickFields } from '@mohar/core/collections.js';
import { getMonthStart, shiftDate, toMonth } from '@mohar/core/dates.js';
import { clampToEmployment } from '@mohar/core/employees.js';
import { formatFullDate, formatRupees } from '@mohar/core/format.js';
import { employeeRehireSchema, salarySchema } from '@mohar/core/schemas/employees.js';
import { RecordLoader } from '../../components/common/index.js';
import { DateField, FormScreen, FormSection } from '../../components/form/index.js';
import { useToday } from '../../hooks/useToday.js';
import { queryEmployee, rehireEmployee, reviseSalary } from '../../services/employees.service.js';
import { SalaryFields, useSalaryForm } from './SalaryFields.js';

// The allowance starts blank, so that it follows a new CTC.
function getStartingAmounts(employee) {
    return {
        ...pickFields(employee, ['ctcAnnual', 'basicMonthly', 'hraMonthly']),
        allowanceMonthly: null,
    };
}

export function SalaryForm({ employee }) {
    const monthStart = getMonthStart(toMonth(useToday()));
    const effectiveFrom =
        employee.status === 'draft' ? employee.joinDate : clampToEmployment(employee, monthStart);
    const form = useSalaryForm({
        schema: salarySchema,
        defaultValues: { ...getStartingAmounts(employee), effectiveFrom },
        onSubmit: (values) => reviseSalary(employee, values),
    });
    return (
        <FormScreen
            form={form}
            title="Revise salary"
            subtitle={employee.name}
            submitLabel="Save salary"
            successMessage="Salary saved"
        >
            <FormSection>
                <DateField
                    name="effectiveFrom"
                    label="Effective from"
                    minDate={employee.joinDate}
                    maxDate={employee.lastDay ?? undefined}
                    hint="Months already locked are made up as arrears in the next run."
                />
            </FormSection>
            <FormSection
                title="Salary"
                aside={`Gross is now ${formatRupees(employee.grossMonthly)}`}
            >
                <SalaryFields employee={employee} />
            </FormSection>
        </FormScreen>
    );
}

function RehireForm({ employee }) {
    const form = useSalaryForm({
        schema: employeeRehireSchema,
        defaultValues: { ...getStartingAmounts(employee), joinDate: null },
        onSubmit: (values) => rehireEmployee(employee, values),
    });
    // The saved rehire clears `lastDay` while this screen is still closing.
    const lastDay = employee.lastDay ?? employee.joinDate;
    return (
        <FormScreen
            form={form}
            title="Rehire"
            subtitle={employee.name}
            submitLabel="Rehire"
            successMessage={`${employee.name} is active again`}
        >
            <FormSection>
                <DateField
                    name="joinDate"
                    label="New join date"
                    minDate={shiftDate(lastDay, 1)}
                    hint={`They left on ${formatFullDate(lastDay)}. Their code and history stay. Any final settlement must come first.`}
                />
            </FormSection>
            <FormSection title="Salary">
                <SalaryFields employee={employee} />
            </FormSection>
        </FormScreen>
    );
}

export function SalaryFormScreen({ route }) {
    return (
        <RecordLoader query={queryEmployee(route.params.employeeId)} title="Revise salary">
            {(employee) => <SalaryForm employee={employee} />}
        </RecordLoader>
    );
}

export function RehireFormScreen({ route }) {
    return (
        <RecordLoader query={queryEmployee(route.params.employeeId)} title="Rehire">
            {(employee) => <RehireForm employee={employee} />}
        </RecordLoader>
    );
}

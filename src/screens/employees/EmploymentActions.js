import { getDatedStatus } from '@mohar/core/employees.js';
import { employeeExitSchema, EXIT_KIND_LABELS } from '@mohar/core/schemas/employees.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
    DateField,
    DecisionDialog,
    FormDialog,
    SelectField,
    TextField,
    toOptions,
    useSchemaForm,
} from '../../components/form/index.js';
import { Row, RowCard } from '../../components/ui/index.js';
import { useToday } from '../../hooks/useToday.js';
import { deleteEmployee, exitEmployee, withdrawExit } from '../../services/employees.service.js';

function ExitDialog({ employee, onClose }) {
    const form = useSchemaForm({
        schema: employeeExitSchema,
        defaultValues: { lastDay: null, exitKind: 'resigned', reason: '' },
        onSubmit: (values) => exitEmployee(employee, values),
    });
    return (
        <FormDialog
            form={form}
            title={`Record ${employee.name}’s exit`}
            message="They are paid up to their last day. Any Mohar account of theirs closes after it."
            submitLabel="Record exit"
            tone="bad"
            successMessage="Exit recorded"
            onClose={onClose}
        >
            <DateField name="lastDay" label="Last day" minDate={employee.joinDate} />
            <SelectField
                name="exitKind"
                label="Why they are leaving"
                options={toOptions(EXIT_KIND_LABELS)}
                hint="It decides gratuity and the ESI return’s reason code."
            />
            <TextField name="reason" label="Note" isOptional multiline />
        </FormDialog>
    );
}

function WithdrawExitDialog({ employee, onClose }) {
    return (
        <DecisionDialog
            title="Withdraw the exit?"
            message={`${employee.name} stays active, with no break in service.`}
            reasonLabel="Reason"
            submitLabel="Withdraw exit"
            successMessage="Exit withdrawn"
            onConfirm={(values) => withdrawExit(employee, values)}
            onClose={onClose}
        />
    );
}

function DeleteDraftDialog({ employee, onClose }) {
    const navigation = useNavigation();
    return (
        <DecisionDialog
            title="Delete this draft?"
            message={`${employee.name}’s record and salary are removed. This can’t be undone.`}
            submitLabel="Delete draft"
            tone="bad"
            successMessage="Draft deleted"
            onConfirm={() => deleteEmployee(employee)}
            onSaved={() => navigation.goBack()}
            onClose={onClose}
        />
    );
}

// Each action is Row props, plus the `screen` or the `Dialog` that it opens.
const ACTIONS = {
    deleteDraft: {
        icon: 'trash-alt',
        tone: 'bad',
        title: 'Delete this draft',
        subtitle: 'Possible only until they are active',
        Dialog: DeleteDraftDialog,
    },
    reviseSalary: {
        icon: 'rupee-sign',
        tone: 'payroll',
        title: 'Revise salary',
        subtitle: 'From any date, with arrears',
        screen: 'SalaryForm',
    },
    transfer: {
        icon: 'exchange-alt',
        tone: 'info',
        title: 'Transfer',
        subtitle: 'Another department, office or manager',
        screen: 'TransferForm',
    },
    exit: {
        icon: 'sign-out-alt',
        tone: 'bad',
        title: 'Record an exit',
        subtitle: 'They stay on until their last day',
        Dialog: ExitDialog,
    },
    rehire: {
        icon: 'user-plus',
        tone: 'good',
        title: 'Rehire',
        subtitle: 'A new join date and salary, same record',
        screen: 'RehireForm',
    },
    withdrawExit: {
        icon: 'undo',
        tone: 'info',
        title: 'Withdraw the exit',
        subtitle: 'They are staying, or the date was wrong',
        Dialog: WithdrawExitDialog,
    },
};

const ACTIONS_BY_STATUS = {
    draft: [ACTIONS.deleteDraft],
    active: [ACTIONS.reviseSalary, ACTIONS.transfer, ACTIONS.exit],
    leaving: [ACTIONS.reviseSalary, ACTIONS.transfer, ACTIONS.withdrawExit],
    left: [ACTIONS.rehire, ACTIONS.withdrawExit],
};

export function EmploymentActions({ employee }) {
    const navigation = useNavigation();
    const [openAction, setOpenAction] = useState(null);
    const actions = ACTIONS_BY_STATUS[getDatedStatus(employee, useToday())];
    return (
        <>
            <RowCard>
                {actions.map(({ screen, Dialog, ...row }) => (
                    <Row
                        key={row.title}
                        {...row}
                        onPress={() =>
                            screen
                                ? navigation.navigate(screen, { employeeId: employee.id })
                                : setOpenAction({ Dialog })
                        }
                    />
                ))}
            </RowCard>
            {openAction ? (
                <openAction.Dialog employee={employee} onClose={() => setOpenAction(null)} />
            ) : null}
        </>
    );
}

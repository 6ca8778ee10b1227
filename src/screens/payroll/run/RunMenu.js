import { formatMonth } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MenuSheet } from '../../../components/ui/index.js';
import { computeRun } from '../../../services/payroll.service.js';
import { useIsOffline } from '../../../state/connection.js';
import { useInputEditor } from '../useInputEditor.js';
import { ConfirmOpeningsDialog, DeleteRunDialog, SubmitRunDialog } from './RunDialogs.js';

export function RunMenu({ run, isOpen, onClose }) {
    const navigation = useNavigation();
    const isOffline = useIsOffline();
    const openEditor = useInputEditor(() => computeRun(run.id));
    const [chosenItem, setChosenItem] = useState(null);
    const canEdit = run.actions.includes('compute');
    const payItemsLink = { screen: 'PayItems', params: { month: run.month } };
    const createDialogItem = (Dialog, row) => ({
        ...row,
        disabled: isOffline,
        onPress: () => setChosenItem({ Dialog }),
    });
    const items = [
        run.actions.includes('submit') &&
            createDialogItem(SubmitRunDialog, {
                icon: 'paper-plane',
                title: 'Submit for approval',
            }),
        canEdit && {
            icon: 'gift',
            tone: 'payroll',
            title: 'Earnings and deductions',
            subtitle: 'One-off and recurring items in this month',
            onPress: () => openEditor(payItemsLink),
        },
        canEdit &&
            run.reviewItems.some(({ code }) => code === 'assumedOpening') &&
            createDialogItem(ConfirmOpeningsDialog, {
                icon: 'check-double',
                tone: 'teal',
                title: 'Confirm assumed tax figures',
            }),
        run.status !== 'draft' && {
            icon: 'file-download',
            tone: 'info',
            title: 'Files',
            subtitle: 'Bank file, register, journal and payslips',
            onPress: () => navigation.navigate('RunFiles', { runId: run.id }),
        },
        {
            icon: 'history',
            tone: 'neutral',
            title: 'Audit log',
            onPress: () => navigation.navigate('AuditLog', { entityId: run.id }),
        },
        run.actions.includes('delete') &&
            createDialogItem(DeleteRunDialog, {
                icon: 'trash-alt',
                tone: 'bad',
                title: 'Delete this run',
            }),
    ];
    return (
        <>
            {isOpen ? (
                <MenuSheet
                    title={`Payroll for ${formatMonth(run.month)}`}
                    items={items}
                    onClose={onClose}
                />
            ) : null}
            {chosenItem ? (
                <chosenItem.Dialog run={run} onClose={() => setChosenItem(null)} />
            ) : null}
        </>
    );
}

import { formatMonthName } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { computeRun } from '../../../services/payroll.service.js';
import { NewRunDialog } from '../NewRunDialog.js';
import { getTaxTableLink, useInputEditor } from '../useInputEditor.js';
import { RateUpdatesSheet } from './RateUpdatesSheet.js';
import { AssumeOpeningsDialog, ConfirmOpeningsDialog, DeleteRunDialog } from './RunDialogs.js';

const STALE_RUN = { icon: 'sync-alt', title: 'These figures are out of date', needsCompute: true };
// A newer server may send a code that this build does not know.
const DEFAULTS = { icon: 'exclamation-circle', title: 'Not ready to submit', actions: [] };

function StartEarlierRunDialog({ run, onClose }) {
    const { month } = run.runBlockers.find(({ code }) => code === 'earlier_month_open');
    return <NewRunDialog nextMonth={month} onClose={onClose} />;
}

function createImportAction(openEditor) {
    return {
        label: 'Import figures',
        onPress: () => openEditor({ screen: 'Import', params: { kind: 'taxOpenings' } }),
    };
}

const BLOCKER_DESCRIBERS = {
    earlier_month_open: ({ month, runId }, { navigation }) => ({
        icon: 'calendar-alt',
        title: `${formatMonthName(month)} comes first`,
        precedesLines: true,
        actions: [
            runId
                ? {
                      label: `Open ${formatMonthName(month)}`,
                      onPress: () => navigation.push('PayrollRun', { id: runId }),
                  }
                : { label: `Start ${formatMonthName(month)}`, Dialog: StartEarlierRunDialog },
        ],
    }),
    compute_again: () => STALE_RUN,
    rates_changed: () => STALE_RUN,
    compute_interrupted: () => ({ ...STALE_RUN, title: 'Computing was interrupted' }),
    run_empty: () => ({
        icon: 'user-slash',
        title: 'Nobody to pay',
        actions: [{ label: 'Delete this run', Dialog: DeleteRunDialog }],
    }),
    tax_table_missing: ({ financialYear }, { openEditor }) => ({
        icon: 'percent',
        title: 'Tax needs this year’s rates',
        precedesLines: true,
        actions: [
            { label: 'Add tax table', onPress: () => openEditor(getTaxTableLink(financialYear)) },
        ],
    }),
    tax_openings_missing: (_blocker, { openEditor }) => ({
        icon: 'history',
        title: 'Tax needs the year so far',
        precedesLines: true,
        actions: [
            { label: 'Assume same salary', Dialog: AssumeOpeningsDialog },
            createImportAction(openEditor),
        ],
    }),
    tax_openings_assumed: (_blocker, { openEditor }) => ({
        icon: 'history',
        title: 'Assumed figures need confirming',
        precedesLines: true,
        actions: [
            { label: 'Confirm figures', Dialog: ConfirmOpeningsDialog },
            createImportAction(openEditor),
        ],
    }),
    rate_update_open: () => ({
        icon: 'gavel',
        title: 'The law has changed',
        actions: [{ label: 'Decide rate updates', Dialog: RateUpdatesSheet }],
    }),
};

/**
 * Returns the run's blockers, each with an `icon`, a `title` and the `actions` of DialogButtons that
 * clear it. One that `precedesLines` is cleared before lines are mended one by one.
 */
export function useRunBlockers(run) {
    const navigation = useNavigation();
    const openEditor = useInputEditor(() => computeRun(run.id));
    return run.runBlockers.map((blocker) => ({
        ...DEFAULTS,
        ...blocker,
        ...BLOCKER_DESCRIBERS[blocker.code]?.(blocker, { navigation, openEditor }),
    }));
}

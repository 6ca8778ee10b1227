import { getFinancialYearRange, getMonthStart } from '@mohar/core/dates.js';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useServerAction } from '../../hooks/useServerData.js';

/**
 * Returns `openEditor({ screen, params })`, which opens a screen that changes an input of the pay
 * on view. `recompute` is called when the user comes back, so the figures follow the change.
 */
export function useInputEditor(recompute) {
    const navigation = useNavigation();
    const isEditingRef = useRef(false);
    const { run: startRecompute } = useServerAction(recompute);
    useFocusEffect(
        useCallback(() => {
            if (isEditingRef.current) {
                isEditingRef.current = false;
                startRecompute();
            }
        }, [startRecompute]),
    );
    return function openEditor({ screen, params }) {
        isEditingRef.current = true;
        navigation.navigate(screen, params);
    };
}

/** Returns the screen that mends a blocker of `line`, or null when the line itself must change. */
export function getFixLink(line, { kind, field, state, financialYear }) {
    if (kind === 'employeeField') {
        return { screen: 'EmployeeForm', params: { id: line.employeeId, focusField: field } };
    }
    if (kind === 'taxYear') {
        const params = { employeeId: line.employeeId, financialYear, editedPart: 'opening' };
        return { screen: 'TaxYear', params };
    }
    if (kind === 'rateTable') {
        const firstMonth = state ? line.month : getFinancialYearRange(financialYear).firstMonth;
        const params = {
            kind: state ? 'pt' : 'tax',
            state,
            effectiveFrom: getMonthStart(firstMonth),
        };
        return { screen: 'RateTableForm', params };
    }
    return null;
}

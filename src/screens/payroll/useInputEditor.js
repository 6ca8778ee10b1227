import { getFinancialYearRange, getMonthStart } from '@mohar/core/dates.js';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useServerAction } from '../../hooks/useServerData.js';
import { getWriteCount } from '../../services/http.js';

/**
 * Returns `openEditor({ screen, params })`, which opens a screen that changes an input of the pay
 * on view. `recompute` is called when the user comes back, if they saved anything.
 */
export function useInputEditor(recompute) {
    const navigation = useNavigation();
    const writeCountAtOpenRef = useRef(Infinity);
    const { run: startRecompute } = useServerAction(recompute);
    useFocusEffect(
        useCallback(() => {
            if (getWriteCount() > writeCountAtOpenRef.current) {
                startRecompute();
            }
            writeCountAtOpenRef.current = Infinity;
        }, [startRecompute]),
    );
    return function openEditor({ screen, params }) {
        writeCountAtOpenRef.current = getWriteCount();
        navigation.navigate(screen, params);
    };
}

export function getTaxTableLink(financialYear) {
    const effectiveFrom = getMonthStart(getFinancialYearRange(financialYear).firstMonth);
    return { screen: 'RateTableForm', params: { kind: 'tax', effectiveFrom } };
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
        const params = { kind: 'pt', state, effectiveFrom: getMonthStart(line.month) };
        return state ? { screen: 'RateTableForm', params } : getTaxTableLink(financialYear);
    }
    return null;
}

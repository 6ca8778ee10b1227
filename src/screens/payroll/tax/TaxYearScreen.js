import { getFinancialYear, getFinancialYearRange, shiftMonth } from '@mohar/core/dates.js';
import { formatMonthName, formatRupees } from '@mohar/core/format.js';
import { REGIME_LABELS } from '@mohar/core/payroll/labels.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { QueryStatus, Screen, ScrollBody } from '../../../components/common/index.js';
import { ExportButton } from '../../../components/files/index.js';
import {
    Badge,
    Card,
    Divider,
    KeyFigure,
    PeriodBar,
    ProgressBar,
    Row,
    RowCard,
    RowValue,
    Text,
} from '../../../components/ui/index.js';
import { useServerData } from '../../../hooks/useServerData.js';
import { useToday } from '../../../hooks/useToday.js';
import { getTaxComputationPath, queryTaxYear } from '../../../services/tax.service.js';
import { useIsOffline } from '../../../state/connection.js';
import { useCurrentUser } from '../../../state/session.js';
import { ExplanationSteps } from '../payslip/ExplanationSheet.js';
import { EARLIER_PAY_PARTS, EarlierPayDialog } from './EarlierPayDialog.js';

function shiftFinancialYear(financialYear, yearCount) {
    const { firstMonth } = getFinancialYearRange(financialYear);
    return getFinancialYear(shiftMonth(firstMonth, 12 * yearCount));
}

function describeEarlierPay(figures) {
    return figures
        ? `${formatRupees(figures.salary)} paid · ${formatRupees(figures.tds)} tax`
        : 'None entered';
}

function TaxInputs({ taxYear, initialEditedPart }) {
    const navigation = useNavigation();
    const isOffline = useIsOffline();
    const canEdit = useCurrentUser().role === 'hr' && !taxYear.isClosed;
    const [editedPart, setEditedPart] = useState(initialEditedPart);
    const { employeeId, financialYear, regime } = taxYear;
    const openDeclarations = () =>
        navigation.navigate('TaxDeclarations', { employeeId, financialYear });
    return (
        <>
            <RowCard>
                <Row
                    icon="balance-scale"
                    title={REGIME_LABELS[regime]}
                    subtitle={
                        regime === 'new'
                            ? 'Lower rates, no declarations'
                            : 'With rent and other declarations'
                    }
                    onPress={canEdit ? openDeclarations : undefined}
                />
                {Object.entries(EARLIER_PAY_PARTS).map(([part, { icon, tone, title }]) => (
                    <Row
                        key={part}
                        icon={icon}
                        tone={tone}
                        title={title}
                        subtitle={describeEarlierPay(taxYear[part])}
                        disabled={isOffline}
                        onPress={canEdit ? () => setEditedPart(part) : undefined}
                    >
                        {taxYear[part]?.isAssumed ? (
                            <Badge label="Assumed, not yet confirmed" tone="waiting" />
                        ) : null}
                    </Row>
                ))}
            </RowCard>
            {editedPart ? (
                <EarlierPayDialog
                    taxYear={taxYear}
                    part={editedPart}
                    onClose={() => setEditedPart(null)}
                />
            ) : null}
        </>
    );
}

function TaxComputation({ taxYear }) {
    const { month, tax, deducted, steps } = taxYear.computation;
    return (
        <Card>
            <KeyFigure
                label="Tax for the year"
                value={formatRupees(tax)}
                align="flex-end"
                aside={
                    <RowValue
                        value={formatRupees(deducted)}
                        note={`Deducted to ${formatMonthName(month)}`}
                    />
                }
            />
            {tax > 0 ? <ProgressBar value={deducted} total={tax} /> : <Divider />}
            <ExplanationSteps steps={steps} />
            <Text variant="caption" color="muted">
                As of the run for {formatMonthName(month)}. Changes count from the next compute.
            </Text>
            <ExportButton
                label="Tax computation"
                variant="tinted"
                path={getTaxComputationPath(taxYear)}
            />
        </Card>
    );
}

export function TaxYearScreen({ navigation, route }) {
    const currentYear = getFinancialYear(useToday());
    const { employeeId, financialYear = currentYear, editedPart } = route.params;
    const query = useServerData(queryTaxYear({ employeeId, financialYear }));
    const taxYear = query.data;

    function stepYear(step) {
        navigation.setParams({
            financialYear: shiftFinancialYear(financialYear, step),
            editedPart: null,
        });
    }

    return (
        <Screen
            title="Income tax"
            subtitle={taxYear?.employeeName}
            toolbar={
                <PeriodBar
                    title={`Financial year ${financialYear}`}
                    subtitle={taxYear?.isClosed ? 'Closed' : undefined}
                    unit="year"
                    hasNext={financialYear <= currentYear}
                    onStep={stepYear}
                />
            }
        >
            <ScrollBody>
                {taxYear ? (
                    <TaxInputs taxYear={taxYear} initialEditedPart={editedPart} />
                ) : (
                    <QueryStatus query={query} />
                )}
                {taxYear?.computation ? <TaxComputation taxYear={taxYear} /> : null}
            </ScrollBody>
        </Screen>
    );
}

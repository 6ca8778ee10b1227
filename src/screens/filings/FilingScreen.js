import { getFinancialYear } from '@mohar/core/dates.js';
import { formatFilingPeriod, getTaxFormNames, isPaymentKind } from '@mohar/core/filings/kinds.js';
import { formatMonth, formatRupees } from '@mohar/core/format.js';
import { RecordLoader, Screen, ScrollBody } from '../../components/common/index.js';
import {
    AmountRow,
    Card,
    Heading,
    KeyFigure,
    Notice,
    Stack,
    Text,
} from '../../components/ui/index.js';
import { queryFiling } from '../../services/filings.service.js';
import { useCurrentUser } from '../../state/session.js';
import { FiledDetails } from './FiledDetails.js';
import { OpenFilingRows } from './OpenFilingRows.js';
import { describeLateCharges, joinDetails } from './presentation.js';
import { FilingBadge } from './StatusMark.js';
import { useFilingActions } from './useFilingActions.js';

function getFormName({ kind, month }) {
    const { section, statement } = getTaxFormNames(getFinancialYear(month));
    return { TDS: `Section ${section}`, TDS_RETURN: statement }[kind];
}

function AmountCard({ filing }) {
    const badge = <FilingBadge filing={filing} />;
    if (filing.kind === 'CUSTOM') {
        return <Card title="The company’s own deadline" aside={badge} />;
    }
    return (
        <Card>
            {filing.amount === null ? (
                <Heading title="No amount yet" aside={badge} />
            ) : (
                <KeyFigure
                    label={isPaymentKind(filing.kind) ? 'Amount due' : 'Tax to report'}
                    value={formatRupees(filing.amount)}
                    aside={badge}
                />
            )}
            {filing.parts.length > 1 ? (
                <Stack gap={6}>
                    {filing.parts.map(({ label, amount }) => (
                        <AmountRow key={label} label={label} value={formatRupees(amount)} />
                    ))}
                    <AmountRow isTotal label="Total" value={formatRupees(filing.amount)} />
                </Stack>
            ) : null}
            {filing.isPeriodLocked ? null : (
                <Text variant="caption" color="muted">
                    The amount is final once the payroll for {formatMonth(filing.month)} is locked.
                </Text>
            )}
            {describeLateCharges(filing.lateCharges) ? (
                <Notice
                    tone={filing.status === 'filed' ? 'waiting' : 'bad'}
                    title={`Lateness costs ${describeLateCharges(filing.lateCharges)}`}
                    message={filing.lateCharges.basis}
                />
            ) : null}
            {filing.kind === 'TDS_CERTIFICATE' ? (
                <Notice message="Download the certificates from the tax department’s portal. Each person’s tax computation is among the files of March’s run." />
            ) : null}
        </Card>
    );
}

function FilingDetail({ filing }) {
    const canEdit = useCurrentUser().role === 'hr';
    const actions = useFilingActions(filing, { isCompact: false });
    const Details = filing.status === 'filed' ? FiledDetails : OpenFilingRows;
    return (
        <Screen
            title={filing.title}
            subtitle={joinDetails(formatFilingPeriod(filing), getFormName(filing))}
            footer={actions}
        >
            <ScrollBody>
                <AmountCard filing={filing} />
                <Details filing={filing} canEdit={canEdit} />
            </ScrollBody>
        </Screen>
    );
}

export function FilingScreen({ route }) {
    return (
        <RecordLoader query={queryFiling(route.params.id)} title="Filing">
            {(filing) => <FilingDetail filing={filing} />}
        </RecordLoader>
    );
}

import { toCompanyDate } from '@mohar/core/dates.js';
import { formatFullDate, formatRupees } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { Badge, Row, RowValue } from '../../components/ui/index.js';
import { CLAIM_BADGES } from './claim-labels.js';

export function ClaimRow({ claim }) {
    const navigation = useNavigation();
    return (
        <Row
            personName={claim.employeeName}
            title={claim.employeeName}
            subtitle={`${claim.category} · ${formatFullDate(claim.spentOn ?? toCompanyDate(claim.createdAt))}`}
            trailing={
                <RowValue
                    value={formatRupees(claim.amount)}
                    note={CLAIM_BADGES[claim.status].label}
                />
            }
            onPress={() => navigation.push('Reimbursement', { id: claim.id })}
        >
            {claim.hasDuplicateReceipt ? (
                <Badge label="Receipt used twice" icon="clone" tone="waiting" />
            ) : null}
        </Row>
    );
}

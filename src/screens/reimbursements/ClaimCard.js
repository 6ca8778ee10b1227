import { toCompanyDate } from '@mohar/core/dates.js';
import { formatRupees, formatShortDate } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { ApprovalCard } from '../../components/approvals/index.js';
import { Inline, Notice, Stack, Text } from '../../components/ui/index.js';
import { DUPLICATE_NOTICE } from './claim-labels.js';
import { ReceiptButton } from './ReceiptButton.js';
import { useClaimDecision } from './useClaimDecision.js';

export function ClaimCard({ claim }) {
    const navigation = useNavigation();
    const { handlers, dialog } = useClaimDecision(claim);
    const openClaim = () => navigation.navigate('Reimbursement', { id: claim.id });
    const date = formatShortDate(claim.spentOn ?? toCompanyDate(claim.createdAt));
    const duplicateNotice = (
        <Notice {...DUPLICATE_NOTICE} action={{ label: 'Compare', onPress: openClaim }} />
    );
    return (
        <>
            <ApprovalCard
                record={claim}
                personName={claim.employeeName}
                subtitle={`${claim.category} · ${claim.departmentName}`}
                canDecide={claim.canDecide}
                notice={claim.hasDuplicateReceipt ? duplicateNotice : null}
                changeText="Someone else decided this claim first."
                onOpen={openClaim}
                onReview={openClaim}
                {...handlers}
            >
                <Inline gap={12}>
                    <Stack fill gap={0}>
                        <Text variant="title">{formatRupees(claim.amount)}</Text>
                        <Text variant="caption" color="muted">
                            {claim.note ? `${date} · ${claim.note}` : date}
                        </Text>
                    </Stack>
                    <ReceiptButton claim={claim} width={72} />
                </Inline>
            </ApprovalCard>
            {dialog}
        </>
    );
}

import { describeFiling } from '@mohar/core/filings/kinds.js';
import { formatCount, formatFullDate, formatRupees } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { DialogButtons } from '../../components/common/index.js';
import { FileThumbnail } from '../../components/files/index.js';
import { DecisionDialog } from '../../components/form/index.js';
import { Card, Fact, FactGrid, Notice, Row, RowCard } from '../../components/ui/index.js';
import { reopenFiling } from '../../services/filings.service.js';
import { describeDifference } from './presentation.js';

function ReopenDialog({ filing, onClose }) {
    return (
        <DecisionDialog
            title="Mark as not filed?"
            message={`${describeFiling(filing)} will be open again, without its reference and receipt. The audit log keeps both.`}
            reasonLabel="Reason"
            submitLabel="Mark as not filed"
            tone="bad"
            successMessage="Marked as not filed"
            onConfirm={(values) => reopenFiling(filing, values)}
            onClose={onClose}
        />
    );
}

function listFacts(filing) {
    return Object.entries({
        Reference: filing.reference,
        'Amount paid': filing.amountPaid !== null && formatRupees(filing.amountPaid),
        'Filed on': formatFullDate(filing.filedOn),
        'Due date': filing.dueDate && formatFullDate(filing.dueDate),
        'BSR code': filing.bsrCode,
        'Challan serial': filing.challanSerial,
        Owner: filing.ownerName,
        'Marked by': filing.filedByName,
    }).filter(([, value]) => value);
}

export function FiledDetails({ filing, canEdit }) {
    const navigation = useNavigation();
    const { id, fileKey, daysLate, correctionReason } = filing;
    return (
        <>
            <Card
                title="As filed"
                aside={daysLate > 0 ? `${formatCount(daysLate, 'day')} late` : 'On time'}
            >
                {filing.difference ? (
                    <Notice tone="waiting" message={describeDifference(filing)} />
                ) : null}
                <FactGrid>
                    {listFacts(filing).map(([label, value]) => (
                        <Fact key={label} label={label} value={value} />
                    ))}
                </FactGrid>
                {correctionReason ? (
                    <Fact label="Corrected because" value={correctionReason} />
                ) : null}
                {canEdit ? (
                    <DialogButtons
                        filing={filing}
                        actions={[
                            {
                                label: 'Correct',
                                icon: 'pen',
                                variant: 'tinted',
                                isCompact: true,
                                onPress: () => navigation.navigate('FilingForm', { id }),
                            },
                            {
                                label: 'Not filed',
                                icon: 'undo',
                                variant: 'tinted',
                                tone: 'bad',
                                isCompact: true,
                                Dialog: ReopenDialog,
                            },
                        ]}
                    />
                ) : null}
            </Card>
            {fileKey ? (
                <RowCard>
                    <Row
                        leading={<FileThumbnail fileKey={fileKey} />}
                        title="Receipt"
                        subtitle={filing.reference}
                        onPress={() =>
                            navigation.navigate('FilePreview', {
                                fileKey,
                                title: describeFiling(filing),
                            })
                        }
                    />
                </RowCard>
            ) : null}
        </>
    );
}

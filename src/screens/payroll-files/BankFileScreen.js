import { BANK_PRESET_LABELS } from '@mohar/core/filings/bank-file.js';
import { formatCount, formatMonth, formatRupees } from '@mohar/core/format.js';
import { RecordLoader, Screen, ScrollBody } from '../../components/common/index.js';
import { ExportActions } from '../../components/files/index.js';
import { Card, KeyFigure, Row, RowCard, Text } from '../../components/ui/index.js';
import { getRunFilePath, queryBankFileCheck } from '../../services/payroll-files.service.js';
import { useCurrentUser } from '../../state/session.js';
import { FileProblems } from './FileProblems.js';

export function BankFileScreen({ navigation, route }) {
    const { runId } = route.params;
    const canEdit = useCurrentUser().role === 'hr';
    return (
        <RecordLoader query={queryBankFileCheck(runId)} title="Bank file">
            {(check) => (
                <Screen
                    title="Bank file"
                    subtitle={formatMonth(check.month)}
                    footer={<ExportActions path={getRunFilePath(runId, 'bank')} />}
                >
                    <ScrollBody>
                        <Card gap={4}>
                            <KeyFigure label="Payable now" value={formatRupees(check.total)} />
                            <Text variant="caption" color="muted">
                                {formatCount(check.personCount, 'payment')}, to the accounts as they
                                stood at submit
                            </Text>
                        </Card>
                        <RowCard>
                            <Row
                                icon="columns"
                                title="Layout"
                                subtitle={BANK_PRESET_LABELS[check.preset]}
                                onPress={
                                    canEdit ? () => navigation.navigate('BankLayout') : undefined
                                }
                            />
                        </RowCard>
                        <FileProblems
                            check={check}
                            clearMessage="Everyone in the run is in the file."
                        />
                    </ScrollBody>
                </Screen>
            )}
        </RecordLoader>
    );
}

import { describeFiling } from '@mohar/core/filings/kinds.js';
import { formatCount, formatMonth } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { RecordLoader, Screen, ScrollBody } from '../../components/common/index.js';
import { ExportActions, ExportButton } from '../../components/files/index.js';
import { Notice, Row, RowCard } from '../../components/ui/index.js';
import { getFilingFilePath, queryFilingFileCheck } from '../../services/filings.service.js';
import { useCurrentUser } from '../../state/session.js';
import { FileProblems } from '../payroll-files/FileProblems.js';
import { KIND_APPEARANCES } from './presentation.js';

const FILE_DETAILS = {
    PF: { purpose: 'A text file for the EPFO portal', registrationLabel: 'PF establishment code' },
    ESI: { purpose: 'An .xls sheet for the ESIC portal', registrationLabel: 'ESI employer code' },
    PT: {
        purpose: 'An Excel sheet of people by slab',
        registrationLabel: 'PT registration number',
    },
    TDS: { purpose: 'An Excel sheet of the month’s deductions', registrationLabel: 'TAN' },
    TDS_RETURN: { purpose: 'An Excel sheet of deductions and challans', registrationLabel: 'TAN' },
};

const OUTSIDE_REASONS = {
    PF: 'Outside PF, or left before this month',
    ESI: 'Outside ESI cover, or left before this month',
    TDS: 'No tax was deducted from them',
};

function renderFooter({ filing, blockerCount, canOmitInvalid, personCount }) {
    const path = getFilingFilePath(filing.id);
    if (blockerCount === 0) {
        return <ExportActions path={path} />;
    }
    return canOmitInvalid && personCount > 0 ? (
        <ExportButton
            label={`Make it without ${formatCount(blockerCount, 'person', 'people')}`}
            variant="outlined"
            path={path}
            params={{ omitInvalid: true }}
        />
    ) : null;
}

function FilingFile({ check }) {
    const navigation = useNavigation();
    const canEdit = useCurrentUser().role === 'hr';
    const { filing, registration, personCount, outsideCount } = check;
    const { icon, tone, fileLabel } = KIND_APPEARANCES[filing.kind];
    const { purpose, registrationLabel } = FILE_DETAILS[filing.kind];
    return (
        <Screen title={fileLabel} subtitle={describeFiling(filing)} footer={renderFooter(check)}>
            <ScrollBody>
                <RowCard>
                    <Row
                        icon={icon}
                        tone={tone}
                        title={`${formatCount(personCount, 'person', 'people')} in the file`}
                        subtitle={purpose}
                    />
                    {outsideCount > 0 ? (
                        <Row
                            icon="user-minus"
                            tone="neutral"
                            title={`${formatCount(outsideCount, 'person', 'people')} with nothing to report`}
                            subtitle={OUTSIDE_REASONS[filing.kind]}
                        />
                    ) : null}
                    <Row
                        icon="id-card"
                        tone={registration ? 'neutral' : 'waiting'}
                        title={registration ?? `No ${registrationLabel}`}
                        subtitle={
                            registration
                                ? registrationLabel
                                : 'It goes on the file once it is in Settings'
                        }
                        onPress={canEdit ? () => navigation.navigate('FilingSettings') : undefined}
                    />
                </RowCard>
                {filing.isPeriodLocked ? null : (
                    <Notice
                        tone="waiting"
                        message={`This is incomplete until the payroll for ${formatMonth(filing.month)} is locked.`}
                    />
                )}
                <FileProblems
                    check={check}
                    clearMessage="Checked: everyone who belongs in this file is in it."
                />
            </ScrollBody>
        </Screen>
    );
}

export function FilingFileScreen({ route }) {
    return (
        <RecordLoader query={queryFilingFileCheck(route.params.id)} title="Checking the file">
            {(check) => <FilingFile check={check} />}
        </RecordLoader>
    );
}

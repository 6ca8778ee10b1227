import { formatRupees, formatSignedRupees } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { Badge, Inline, Row, RowValue, Text } from '../../../components/ui/index.js';
import { getIssueIcon } from '../run-labels.js';

function describeLineChange({ isNew, change }) {
    if (isNew) {
        return 'New joiner';
    }
    if (change == null) {
        return undefined;
    }
    return change === 0 ? 'No change' : formatSignedRupees(change);
}

function LineFlag({ note, ...badge }) {
    return (
        <Inline wrap>
            <Badge {...badge} />
            <Text variant="caption" color="muted">
                {note}
            </Text>
        </Inline>
    );
}

function LineValue({ line }) {
    const { causeAmount, net } = line;
    if (causeAmount != null) {
        return (
            <RowValue
                value={formatSignedRupees(causeAmount)}
                color={causeAmount < 0 ? 'bad' : 'good'}
            />
        );
    }
    const color = line.held ? 'muted' : 'text';
    return (
        <RowValue
            value={formatRupees(net)}
            note={describeLineChange(line)}
            color={net > 0 ? color : 'bad'}
        />
    );
}

export function LineRow({ line }) {
    const navigation = useNavigation();
    return (
        <Row
            personName={line.employeeName}
            title={line.employeeName}
            subtitle={`${line.employeeCode} · ${line.departmentName}`}
            trailing={<LineValue line={line} />}
            onPress={() => navigation.navigate('Payslip', { runId: line.runId, lineId: line.id })}
        >
            {line.issues.map((issue) => (
                <LineFlag
                    key={issue.code}
                    tone="bad"
                    icon={getIssueIcon(issue)}
                    label={issue.label}
                    note={issue.hint}
                />
            ))}
            {line.held ? (
                <LineFlag
                    tone="waiting"
                    icon="pause-circle"
                    label="Held"
                    note={line.holdReason ?? 'Paid in a later run'}
                />
            ) : null}
        </Row>
    );
}

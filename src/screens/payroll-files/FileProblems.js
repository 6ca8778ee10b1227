import { formatNumber } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { Notice, Row, RowGroup, Text } from '../../components/ui/index.js';
import { useCurrentUser } from '../../state/session.js';

function getFixLink({ filingId, employeeId, field }) {
    if (filingId) {
        return ['FilingForm', { id: filingId }];
    }
    return field ? ['EmployeeForm', { id: employeeId, focusField: field }] : null;
}

function ProblemGroup({ problems, count, ...heading }) {
    const navigation = useNavigation();
    const canEdit = useCurrentUser().role === 'hr';
    if (problems.length === 0) {
        return null;
    }
    return (
        <RowGroup aside={formatNumber(count)} {...heading}>
            {problems.map((problem) => {
                const fixLink = canEdit && getFixLink(problem);
                return (
                    <Row
                        key={problem.employeeId ?? problem.filingId}
                        {...(problem.filingId
                            ? { icon: 'percent', tone: 'payroll' }
                            : { personName: problem.name })}
                        title={problem.name}
                        subtitle={[problem.code, problem.message].filter(Boolean).join(' · ')}
                        subtitleColor={problem.isBlocking ? 'bad' : 'muted'}
                        onPress={fixLink ? () => navigation.navigate(...fixLink) : undefined}
                    />
                );
            })}
        </RowGroup>
    );
}

/** Lists a file's `check`. Each row opens the field that mends it. */
export function FileProblems({ check: { problems, problemCount, blockerCount }, clearMessage }) {
    if (problemCount === 0) {
        return <Notice tone="good" message={clearMessage} />;
    }
    return (
        <>
            <ProblemGroup
                title="The portal would refuse"
                icon="exclamation-triangle"
                tone="bad"
                count={blockerCount}
                problems={problems.filter(({ isBlocking }) => isBlocking)}
            />
            <ProblemGroup
                title="Before you upload"
                icon="info-circle"
                tone="waiting"
                count={problemCount - blockerCount}
                problems={problems.filter(({ isBlocking }) => !isBlocking)}
            />
            {problemCount > problems.length ? (
                <Text variant="caption" color="muted" align="center">
                    The first {problems.length} of {formatNumber(problemCount)} are listed.
                </Text>
            ) : null}
        </>
    );
}

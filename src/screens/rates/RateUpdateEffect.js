import { formatCount, formatSignedRupees } from '@mohar/core/format.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
    AmountRow,
    Button,
    Card,
    Identity,
    RowValue,
    Sheet,
    Text,
} from '../../components/ui/index.js';

function AffectedPeopleSheet({ effect: { people, employeeCount }, onClose }) {
    return (
        <Sheet
            title="Who it changes"
            subtitle="Their own PF and ESI, in a whole month"
            onClose={onClose}
        >
            {people.map(
                ({ employeeId, employeeName, employeeCode, employeeChange, employerChange }) => (
                    <Identity
                        key={employeeId}
                        personName={employeeName}
                        title={employeeName}
                        subtitle={employeeCode}
                        trailing={
                            <RowValue
                                value={formatSignedRupees(employeeChange)}
                                note={`Company ${formatSignedRupees(employerChange)}`}
                            />
                        }
                    />
                ),
            )}
            {employeeCount > people.length ? (
                <Text color="muted" align="center">
                    And {formatCount(employeeCount - people.length, 'other')}
                </Text>
            ) : null}
        </Sheet>
    );
}

export function RateUpdateEffect({ effect }) {
    const [isListOpen, setIsListOpen] = useState(false);
    if (effect.employeeCount === 0) {
        return (
            <Card isSunken>
                <Text>It changes no one’s pay at present.</Text>
            </Card>
        );
    }
    return (
        <Card isSunken gap={6} style={styles.card}>
            <Text variant="tag" color="muted">
                PF and ESI each month
            </Text>
            <AmountRow
                label="Deducted from employees"
                value={formatSignedRupees(effect.employeeChange)}
            />
            <AmountRow
                label="Paid by the company"
                value={formatSignedRupees(effect.employerChange)}
            />
            <Button
                label={`See the ${formatCount(effect.employeeCount, 'person', 'people')} it changes`}
                variant="text"
                isCompact
                onPress={() => setIsListOpen(true)}
            />
            {isListOpen ? (
                <AffectedPeopleSheet effect={effect} onClose={() => setIsListOpen(false)} />
            ) : null}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingBottom: 0 },
});

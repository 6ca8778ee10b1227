import { formatNumber } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Inline, Text, Touchable } from '../../components/ui/index.js';
import { RADIUS, useTheme } from '../../theme/index.js';
import { formatDays } from './wording.js';

/** One employee's balances. Each opens its ledger. */
export function BalanceTiles({ balances }) {
    const navigation = useNavigation();
    const { palette } = useTheme();
    if (balances.length === 0) {
        return <Text color="muted">Balances appear once HR adds a paid leave type.</Text>;
    }
    return (
        <Inline wrap align="stretch">
            {balances.map(({ employeeId, leaveTypeId, leaveTypeName, balance }) => (
                <Touchable
                    key={leaveTypeId}
                    aria-label={`${leaveTypeName}: ${formatDays(balance)}`}
                    onPress={() => navigation.navigate('LeaveLedger', { employeeId, leaveTypeId })}
                    style={[styles.tile, { backgroundColor: palette.sunken }]}
                >
                    <Text variant="header" color={balance < 0 ? 'bad' : 'text'} isTabular>
                        {formatNumber(balance)}
                    </Text>
                    <Text variant="caption" color="muted">
                        {leaveTypeName}
                    </Text>
                </Touchable>
            ))}
        </Inline>
    );
}

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        minWidth: '30%',
        maxWidth: '100%',
        paddingHorizontal: 8,
        paddingVertical: 6,
        alignItems: 'center',
        borderRadius: RADIUS.control,
    },
});

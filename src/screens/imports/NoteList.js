import { StyleSheet, View } from 'react-native';
import { Icon, Inline, Stack, Text } from '../../components/ui/index.js';

export function NoteList({ icon, color, notes }) {
    return (
        <Stack gap={8}>
            {notes.map((note) => (
                <Inline key={note} align="flex-start">
                    <View style={styles.mark}>
                        <Icon name={icon} size={12} color={color} />
                    </View>
                    <Text style={styles.text}>{note}</Text>
                </Inline>
            ))}
        </Stack>
    );
}

const styles = StyleSheet.create({
    mark: { paddingTop: 4 },
    text: { flex: 1 },
});

import { StyleSheet } from 'react-native';
import { Button } from './Button.js';
import { IconTile } from './Icon.js';
import { Stack } from './Layout.js';
import { Text } from './Text.js';

/** An empty, error or not-permitted state. `action` is the props of the Button for the next step. */
export function StatusMessage({ icon = 'inbox', tone = 'neutral', title, message, action }) {
    return (
        <Stack align="center" gap={14} style={styles.container}>
            <IconTile icon={icon} tone={tone} size={64} />
            <Stack gap={4}>
                <Text role="heading" variant="header" align="center">
                    {title}
                </Text>
                {message ? (
                    <Text color="muted" align="center">
                        {message}
                    </Text>
                ) : null}
            </Stack>
            {action ? <Button style={styles.action} {...action} /> : null}
        </Stack>
    );
}

const styles = StyleSheet.create({
    container: { paddingHorizontal: 24, paddingVertical: 48 },
    action: { paddingHorizontal: 20 },
});

import { StyleSheet } from 'react-native';
import { RecordLoader, Screen } from '../../components/common/index.js';
import { FormScreen, TextField } from '../../components/form/index.js';
import { Icon, IconNote, Inline, Text } from '../../components/ui/index.js';
import { queryCase } from '../../services/harassment.service.js';
import { useIsOffline } from '../../state/connection.js';
import { SPACE, useTheme } from '../../theme/index.js';

function ConfidentialStrip() {
    const { palette } = useTheme();
    return (
        <Inline
            justify="center"
            style={[styles.strip, { backgroundColor: palette.charcoalRaised }]}
        >
            <Icon name="lock" size={11} color="onDark" />
            <Text variant="tag" color="onDark">
                Confidential · committee members only
            </Text>
        </Inline>
    );
}

export function ConfidentialScreen(props) {
    return <Screen variant="confidential" headerContent={<ConfidentialStrip />} {...props} />;
}

export function ConfidentialFormScreen(props) {
    return (
        <FormScreen
            variant="confidential"
            headerContent={<ConfidentialStrip />}
            isSubmitDisabled={useIsOffline()}
            {...props}
        />
    );
}

/** Autocorrection and autofill are off, because both keep typed text on the phone. */
export function ConfidentialTextField(props) {
    return (
        <TextField autoCorrect={false} autoComplete="off" importantForAutofill="no" {...props} />
    );
}

export function CaseLoader({ id, children }) {
    return (
        <RecordLoader query={queryCase(id)} title="Case" variant="confidential">
            {children}
        </RecordLoader>
    );
}

export function PrivacyNote({ children }) {
    return (
        <IconNote icon="eye-slash" justify="center" style={styles.note}>
            {children}
        </IconNote>
    );
}

const styles = StyleSheet.create({
    strip: { paddingHorizontal: SPACE.page, paddingVertical: 7 },
    note: { paddingHorizontal: SPACE.gap },
});

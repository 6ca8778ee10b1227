import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueryView, ScrollBody } from '../../components/common/index.js';
import { FieldFrame } from '../../components/form/index.js';
import { Badge, Button, Card, Identity, Input } from '../../components/ui/index.js';
import { useDevice } from '../../hooks/useDevice.js';
import { SPACE, useTheme } from '../../theme/index.js';
import { UnreadableFile } from './UnreadableFile.js';
import { useLocalPdf } from './useLocalPdf.js';

function PasswordPrompt({ rejectedPassword, onSubmit }) {
    const [password, setPassword] = useState(rejectedPassword);
    return (
        <ScrollBody isRefreshable={false}>
            <Card gap={SPACE.page}>
                <Identity
                    icon="lock"
                    tone="info"
                    title="This PDF is locked"
                    subtitle="The password opens it on this phone, and isn’t saved."
                />
                <FieldFrame
                    label="Password"
                    error={rejectedPassword ? 'That password didn’t open it' : undefined}
                >
                    <Input
                        aria-label="Password"
                        autoFocus
                        secureTextEntry
                        autoCapitalize="none"
                        autoComplete="off"
                        autoCorrect={false}
                        returnKeyType="go"
                        value={password}
                        error={Boolean(rejectedPassword)}
                        onChangeText={setPassword}
                        onSubmitEditing={() => onSubmit(password)}
                    />
                </FieldFrame>
                <Button label="Open PDF" disabled={!password} onPress={() => onSubmit(password)} />
            </Card>
        </ScrollBody>
    );
}

function PdfPages({ file, canCopyText }) {
    const { PdfView } = useDevice();
    const { palette } = useTheme();
    const insets = useSafeAreaInsets();
    const [status, setStatus] = useState('open');
    const [password, setPassword] = useState('');
    const [pageLabel, setPageLabel] = useState(null);

    function tryPassword(newPassword) {
        setPassword(newPassword);
        setStatus('open');
    }

    if (status === 'unreadable') {
        return <UnreadableFile />;
    }
    if (status === 'locked') {
        return <PasswordPrompt rejectedPassword={password} onSubmit={tryPassword} />;
    }
    return (
        <>
            <PdfView
                file={file}
                password={password}
                canCopyText={canCopyText}
                onPageChange={(pageNumber, pageCount) =>
                    setPageLabel(`Page ${pageNumber} of ${pageCount}`)
                }
                onPasswordRequired={() => setStatus('locked')}
                onError={() => setStatus('unreadable')}
                style={[styles.pages, { backgroundColor: palette.line }]}
            />
            {pageLabel ? (
                <View style={[styles.pageLabel, { bottom: SPACE.page + insets.bottom }]}>
                    <Badge label={pageLabel} tone="brand" />
                </View>
            ) : null}
        </>
    );
}

export function PdfPreview({ fileKey, canCopyText }) {
    return (
        <QueryView query={useLocalPdf(fileKey)}>
            {(file) => <PdfPages file={file} canCopyText={canCopyText} />}
        </QueryView>
    );
}

const styles = StyleSheet.create({
    pages: { flex: 1 },
    pageLabel: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
});

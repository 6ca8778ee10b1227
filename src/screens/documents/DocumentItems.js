import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { FileThumbnail } from '../../components/files/index.js';
import {
    Card,
    Inline,
    RoundButton,
    Row,
    RowCard,
    Stack,
    Text,
    Touchable,
} from '../../components/ui/index.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { SPACE } from '../../theme/index.js';
import { ExpiryBadge } from './ExpiryBadge.js';
import { describeFile } from './labels.js';

function useOpenDocument({ fileKey, mime, title }) {
    const navigation = useNavigation();
    return () => navigation.navigate('FilePreview', { fileKey, mime, title });
}

function MenuButton({ document, onOpenMenu }) {
    return (
        <RoundButton
            icon="ellipsis-v"
            label={`Options for ${document.title}`}
            surface="card"
            color="muted"
            onPress={() => onOpenMenu(document)}
        />
    );
}

/** `showsOwner` suits a list that spans folders. */
export function DocumentRow({ document, showsOwner, onOpenMenu }) {
    const isLargeText = useIsLargeText();
    return (
        <Row
            leading={isLargeText ? null : <FileThumbnail fileKey={document.fileKey} />}
            title={document.title}
            subtitle={showsOwner ? (document.employeeName ?? 'Company') : describeFile(document)}
            trailing={<ExpiryBadge expiresOn={document.expiresOn} />}
            action={<MenuButton document={document} onOpenMenu={onOpenMenu} />}
            onPress={useOpenDocument(document)}
        />
    );
}

function DocumentCard({ document, onOpenMenu }) {
    return (
        <Card gap={0} style={styles.card}>
            <Touchable onPress={useOpenDocument(document)} style={styles.cardTarget}>
                <FileThumbnail
                    fileKey={document.fileKey}
                    width="100%"
                    height={100}
                    style={styles.thumbnail}
                />
                <Stack gap={10} style={styles.cardText}>
                    <Stack gap={2}>
                        <Text variant="row">{document.title}</Text>
                        <Text variant="caption" color="muted">
                            {describeFile(document)}
                        </Text>
                    </Stack>
                    <ExpiryBadge expiresOn={document.expiresOn} />
                </Stack>
            </Touchable>
            <View style={styles.cardMenu}>
                <MenuButton document={document} onOpenMenu={onOpenMenu} />
            </View>
        </Card>
    );
}

/** Two cards to a line. A single document is a row, because its card would leave half a line empty. */
export function DocumentGrid({ documents, onOpenMenu }) {
    const width = useIsLargeText() ? '100%' : '48.5%';
    if (documents.length === 1) {
        return (
            <RowCard>
                <DocumentRow document={documents[0]} onOpenMenu={onOpenMenu} />
            </RowCard>
        );
    }
    return (
        <Inline wrap gap={0} align="stretch" justify="space-between" rowGap={SPACE.gap}>
            {documents.map((document) => (
                <View key={document.id} style={{ width }}>
                    <DocumentCard document={document} onOpenMenu={onOpenMenu} />
                </View>
            ))}
        </Inline>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, padding: 0, overflow: 'hidden' },
    thumbnail: { borderRadius: 0 },
    cardTarget: { flexGrow: 1 },
    cardText: { flexGrow: 1, justifyContent: 'space-between', padding: 10 },
    cardMenu: { position: 'absolute', right: 0, bottom: 0 },
});

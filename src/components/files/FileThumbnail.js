import { PDF_MIME } from '@mohar/core/files.js';
import { Image, StyleSheet, View } from 'react-native';
import { useServerData } from '../../hooks/useServerData.js';
import { queryThumbnail } from '../../services/files.service.js';
import { RADIUS, useTheme } from '../../theme/index.js';
import { Icon } from '../ui/index.js';

// A file's content never changes, so its thumbnail is not reloaded with the rest of a screen.
const QUERY_OPTIONS = { staleTime: 'static', gcTime: 5 * 60_000 };

/** A photo or a PDF's first page, or an icon when there is no picture. It is decorative. */
export function FileThumbnail({ fileKey, width = 56, height = 52, style }) {
    const { palette } = useTheme();
    const { data } = useServerData(queryThumbnail(fileKey), QUERY_OPTIONS);
    const frame = { width, height, padding: height / 12, backgroundColor: palette.sunken };
    return (
        <View aria-hidden style={[styles.frame, frame, style]}>
            {data?.imageUri ? (
                <Image source={{ uri: data.imageUri }} resizeMode="contain" style={styles.image} />
            ) : (
                <Icon
                    name={data?.mime === PDF_MIME ? 'file-pdf' : 'file'}
                    size={20}
                    color="outline"
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.badge },
    image: { width: '100%', height: '100%' },
});

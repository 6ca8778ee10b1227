import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { Image, StyleSheet } from 'react-native';
import { UnreadableFile } from './UnreadableFile.js';

export function PhotoPreview({ imageUri, label }) {
    if (!imageUri) {
        return <UnreadableFile />;
    }
    return (
        <ReactNativeZoomableView
            minZoom={1}
            maxZoom={6}
            zoomStep={1.5}
            visualTouchFeedbackEnabled={false}
        >
            <Image
                accessible
                aria-label={label}
                source={{ uri: imageUri }}
                resizeMode="contain"
                resizeMethod="none"
                style={styles.image}
            />
        </ReactNativeZoomableView>
    );
}

const styles = StyleSheet.create({
    image: { width: '100%', height: '100%' },
});

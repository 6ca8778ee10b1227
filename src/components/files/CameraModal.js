import { useRef, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Image, Modal, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../hooks/useDevice.js';
import { SPACE, useTheme } from '../../theme/index.js';
import { Button, ButtonRow, Inline, RoundButton, Text, Touchable } from '../ui/index.js';

/** Takes one photo and lets the user check it. `onPhoto` receives the local file. */
export function CameraModal({ onPhoto, onError, onClose }) {
    const { camera, files } = useDevice();
    const { palette } = useTheme();
    const insets = useSafeAreaInsets();
    const viewfinderRef = useRef(null);
    const [photo, setPhoto] = useState(null);
    const [isCapturing, setIsCapturing] = useState(false);
    const surface = {
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        backgroundColor: palette.charcoal,
    };

    async function capturePhoto() {
        setIsCapturing(true);
        await viewfinderRef.current.takePhoto().then(setPhoto, onError);
        setIsCapturing(false);
    }

    function discardPhoto() {
        if (photo) {
            files.deleteFile(photo);
            setPhoto(null);
        }
    }

    function closeCamera() {
        discardPhoto();
        onClose();
    }

    return (
        <Modal
            aria-label="Camera"
            statusBarTranslucent
            navigationBarTranslucent
            onRequestClose={closeCamera}
        >
            <StatusBar barStyle="light-content" />
            <View style={[styles.fill, surface]}>
                <Inline gap={SPACE.gap} style={styles.header}>
                    <RoundButton
                        icon="times"
                        label="Close camera"
                        surface="charcoalRaised"
                        color="onDark"
                        onPress={closeCamera}
                    />
                    <Text variant="row" color="onDark">
                        {photo ? 'Can you read every line?' : 'Fit the whole page in the frame'}
                    </Text>
                </Inline>
                {photo ? (
                    <Image
                        alt="Your photo"
                        source={{ uri: photo.uri }}
                        resizeMode="contain"
                        style={styles.fill}
                    />
                ) : (
                    // The viewfinder throws while rendering on a phone that has no back camera.
                    <ErrorBoundary fallback={null} onError={onError}>
                        <camera.Viewfinder
                            ref={viewfinderRef}
                            onError={onError}
                            style={styles.fill}
                        />
                    </ErrorBoundary>
                )}
                <View style={styles.controls}>
                    {photo ? (
                        <ButtonRow>
                            <Button label="Retake" variant="tinted" onPress={discardPhoto} />
                            <Button label="Use photo" icon="check" onPress={() => onPhoto(photo)} />
                        </ButtonRow>
                    ) : (
                        <Touchable
                            aria-label="Take the photo"
                            disabled={isCapturing}
                            onPress={capturePhoto}
                            style={[styles.shutter, { borderColor: palette.onDark }]}
                        >
                            <View
                                style={[styles.shutterCenter, { backgroundColor: palette.onDark }]}
                            />
                        </Touchable>
                    )}
                </View>
            </View>
        </Modal>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    header: { padding: SPACE.page },
    controls: { minHeight: 112, justifyContent: 'center', padding: SPACE.page },
    shutter: { alignSelf: 'center', padding: 4, borderRadius: 40, borderWidth: 4 },
    shutterCenter: { width: 56, height: 56, borderRadius: 28 },
});

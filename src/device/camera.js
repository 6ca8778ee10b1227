import { useImperativeHandle } from 'react';
import {
    Camera,
    CommonResolutions,
    usePhotoOutput,
    VisionCamera,
} from 'react-native-vision-camera';
import { importLocalFile } from './files.js';

// Five megapixels keep an A4 page legible at 220 dpi, in a JPEG far below the upload limit.
const PHOTO_OPTIONS = {
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
    quality: 0.85,
};

/** `ref` receives `{ takePhoto() }`, which returns a local file. */
function Viewfinder({ ref, onError, style }) {
    const photoOutput = usePhotoOutput(PHOTO_OPTIONS);
    useImperativeHandle(ref, () => ({
        async takePhoto() {
            const { filePath } = await photoOutput.capturePhotoToFile({}, {});
            return importLocalFile(filePath, { name: 'Photo.jpg', type: 'image/jpeg' });
        },
    }));
    return (
        <Camera
            isActive
            device="back"
            outputs={[photoOutput]}
            resizeMode="contain"
            enableNativeTapToFocusGesture
            onError={onError}
            style={style}
        />
    );
}

export const camera = {
    requestPermission: async () =>
        VisionCamera.cameraPermissionStatus === 'authorized' ||
        VisionCamera.requestCameraPermission(),
    Viewfinder,
};

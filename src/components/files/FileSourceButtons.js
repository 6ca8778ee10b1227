import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDevice } from '../../hooks/useDevice.js';
import { Button, ButtonRow, Notice, Stack } from '../ui/index.js';
import { CameraModal } from './CameraModal.js';

const PROBLEM_NOTICES = {
    cameraDenied: {
        title: 'Camera access is off',
        message: 'Allow it in your phone’s settings, or choose a file instead.',
    },
    cameraFailed: {
        title: 'The camera isn’t available',
        message: 'Try again, or choose a file instead.',
    },
    pickerFailed: {
        title: 'That file couldn’t be opened',
        message: 'If it’s in cloud storage, download it to this phone first.',
    },
};

/**
 * "Take a photo" and "Choose a file". `onFile` receives a local file. With `kind` 'spreadsheet' there
 * is no camera. `isPrimary` styles them as a screen's main action.
 */
export function FileSourceButtons({ kind = 'document', isPrimary, disabled, onFile }) {
    const { camera, filePicker, openAppSettings } = useDevice();
    const [isCameraOpen, setIsCameraOpen] = useState(false);
    const [problem, setProblem] = useState(null);
    const hasCamera = kind === 'document';

    async function openCamera() {
        Keyboard.dismiss();
        const isGranted = await camera.requestPermission();
        setProblem(isGranted ? null : 'cameraDenied');
        setIsCameraOpen(isGranted);
    }

    function acceptPhoto(photo) {
        setIsCameraOpen(false);
        onFile(photo);
    }

    function reportCameraFailure() {
        setIsCameraOpen(false);
        setProblem('cameraFailed');
    }

    async function chooseFile() {
        setProblem(null);
        const file = await filePicker.pickFile(kind).catch(() => setProblem('pickerFailed'));
        if (file) {
            onFile(file);
        }
    }

    const settingsAction = { label: 'Open settings', onPress: openAppSettings };
    const button = { isCompact: !isPrimary, disabled };
    const firstVariant = isPrimary ? 'filled' : 'tinted';
    return (
        <Stack gap={8}>
            {problem ? (
                <Notice
                    tone="waiting"
                    {...PROBLEM_NOTICES[problem]}
                    action={problem === 'cameraDenied' ? settingsAction : undefined}
                />
            ) : null}
            <ButtonRow>
                {hasCamera ? (
                    <Button
                        {...button}
                        label="Take a photo"
                        icon="camera"
                        variant={firstVariant}
                        onPress={openCamera}
                    />
                ) : null}
                <Button
                    {...button}
                    label="Choose a file"
                    icon="file-upload"
                    variant={hasCamera ? 'tinted' : firstVariant}
                    onPress={chooseFile}
                />
            </ButtonRow>
            {isCameraOpen ? (
                <CameraModal
                    onPhoto={acceptPhoto}
                    onError={reportCameraFailure}
                    onClose={() => setIsCameraOpen(false)}
                />
            ) : null}
        </Stack>
    );
}

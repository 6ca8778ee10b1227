import { FilePreviewScreen } from './FilePreviewScreen.js';
import { LocalFileCleanup } from './LocalFileCleanup.js';

export const documentsArea = {
    screens: { FilePreview: FilePreviewScreen },
    SessionEffects: LocalFileCleanup,
    onSessionEnd: ({ device }) => device.files.deleteAllFiles(),
};

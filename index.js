import { AppRegistry, Linking } from 'react-native';
import appSettings from './app.json';
import { App } from './src/App.js';
import { calendar } from './src/device/calendar.js';
import { camera } from './src/device/camera.js';
import { connectivity } from './src/device/connectivity.js';
import { DateTimePicker } from './src/device/DateTimePicker.js';
import { filePicker } from './src/device/file-picker.js';
import { files } from './src/device/files.js';
import { keychain } from './src/device/keychain.js';
import { MapView } from './src/device/MapView.js';
import { passkeys } from './src/device/passkeys.js';
import { PdfView } from './src/device/PdfView.js';
import { position } from './src/device/position.js';
import { reminders } from './src/device/reminders.js';
import { storage } from './src/device/storage.js';

const device = {
    calendar,
    camera,
    connectivity,
    DateTimePicker,
    filePicker,
    files,
    keychain,
    MapView,
    openAppSettings: () => Linking.openSettings(),
    passkeys,
    PdfView,
    position,
    reminders,
    storage,
};

function PhoneApp() {
    return <App device={device} serverUrl={appSettings.serverUrl} />;
}

AppRegistry.registerComponent(appSettings.name, () => PhoneApp);

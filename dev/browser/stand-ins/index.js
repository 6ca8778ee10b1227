import { calendar } from './calendar.js';
import { camera } from './camera.js';
import { connectivity } from './connectivity.js';
import { DateTimePicker } from './DateTimePicker.js';
import { filePicker, files } from './files.js';
import { MapView } from './MapView.js';
import { passkeys } from './passkeys.js';
import { PdfView } from './PdfView.js';
import { openAppSettings } from './phone.js';
import { position } from './position.js';
import { reminders } from './reminders.js';
import { keychain, storage } from './storage.js';

export const browserDevice = {
    calendar,
    camera,
    connectivity,
    DateTimePicker,
    filePicker,
    files,
    keychain,
    MapView,
    openAppSettings,
    passkeys,
    PdfView,
    position,
    reminders,
    storage,
};

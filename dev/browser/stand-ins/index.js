import { connectivity } from './connectivity.js';
import { DateTimePicker } from './DateTimePicker.js';
import { keychain, storage } from './storage.js';

export const browserDevice = { keychain, storage, connectivity, DateTimePicker };

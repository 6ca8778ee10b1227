import { SettingsScreen } from './SettingsScreen.js';

export const settingsArea = { screens: { Settings: SettingsScreen } };

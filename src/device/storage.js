// The default instance is the one that the library excludes from iCloud backups.
export { default as storage } from '@react-native-async-storage/async-storage';

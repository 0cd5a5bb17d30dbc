// A browser has no keychain. The content policy keeps other scripts away from its storage.
export { default as secrets } from '@react-native-async-storage/async-storage';

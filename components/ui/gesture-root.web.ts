// A browser handles its own gestures.
export { View as GestureRoot } from 'react-native';

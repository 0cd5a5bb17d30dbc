import type { SwipePagerProps } from './gestures.types';

// A browser handles its own gestures, and a sideways swipe is its Back.
export { View as GestureRoot } from 'react-native';
export const SwipePager = ({ children }: SwipePagerProps) => children;

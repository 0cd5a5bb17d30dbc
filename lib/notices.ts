import Toast from 'react-native-toast-message';

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : 'Something went wrong. Try again.';

export const showDone = (text: string) => Toast.show({ type: 'success', text1: text, visibilityTime: 2500 });
export const showError = (error: unknown) =>
  Toast.show({ type: 'error', text1: messageOf(error), visibilityTime: 7000 });

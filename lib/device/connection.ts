import NetInfo from '@react-native-community/netinfo';

// By default it would keep asking a server of Google's whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchConnection = (report: (online: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));

import Constants from 'expo-constants';

export const configuredServerUrl: string = Constants.expoConfig?.extra?.serverUrl ?? '';

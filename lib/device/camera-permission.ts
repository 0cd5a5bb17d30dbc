import { Camera } from 'expo-camera';

export const requestCameraPermission = async () => (await Camera.requestCameraPermissionsAsync()).granted;

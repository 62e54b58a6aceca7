import { Camera } from 'expo-camera';
import type { DeviceAccess } from './service';

export async function askForDevices(): Promise<DeviceAccess> {
  const microphone = (await Camera.requestMicrophonePermissionsAsync()).granted;
  return { microphone, camera: microphone && (await Camera.requestCameraPermissionsAsync()).granted };
}

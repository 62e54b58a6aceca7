import { rtc } from './rtc';
import type { DeviceAccess } from './service';

// In a browser, expo-camera's request for the microphone leaves it recording.
async function canOpen(constraints: MediaStreamConstraints): Promise<boolean> {
  try {
    rtc.closeDevices(await rtc.openDevices(constraints));
    return true;
  } catch {
    return false;
  }
}

export async function askForDevices(): Promise<DeviceAccess> {
  const microphone = await canOpen({ audio: true });
  return { microphone, camera: microphone && (await canOpen({ video: true })) };
}

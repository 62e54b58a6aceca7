import { NativeModules } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { asNativeStream, loadWebRtc } from './nativeRtc';
import type { RtcPlatform } from './rtcPlatform';

export const rtc: RtcPlatform = {
  isPresent: () => Boolean(NativeModules.WebRTCModule),
  openDevices: async (constraints) => {
    const stream = await loadWebRtc().mediaDevices.getUserMedia(constraints as object);
    // Sends the sound to the loudspeaker or a headset, and keeps the screen on.
    InCallManager.start({ media: 'video' });
    return stream as unknown as MediaStream;
  },
  closeDevices: (stream) => {
    stream.getTracks().forEach((track) => track.stop());
    asNativeStream(stream).release();
    InCallManager.stop();
  },
  createPeer: (iceServers) =>
    new (loadWebRtc().RTCPeerConnection)({ iceServers }) as unknown as RTCPeerConnection,
};

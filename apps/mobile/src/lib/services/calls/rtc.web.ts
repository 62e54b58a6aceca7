import type { RtcPlatform } from './rtcPlatform';

export const rtc: RtcPlatform = {
  isPresent: () => typeof RTCPeerConnection !== 'undefined',
  openDevices: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  closeDevices: (stream) => stream.getTracks().forEach((track) => track.stop()),
  createPeer: (iceServers) => new RTCPeerConnection({ iceServers }),
};

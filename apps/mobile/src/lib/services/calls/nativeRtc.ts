import type * as WebRtc from 'react-native-webrtc';

/** Loaded on first use, because importing it throws where its native part is missing, as in Expo Go. */
export function loadWebRtc(): typeof WebRtc {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('react-native-webrtc');
}

/** The library follows the standard but declares types of its own. */
export function asNativeStream(stream: MediaStream): WebRtc.MediaStream {
  return stream as unknown as WebRtc.MediaStream;
}

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { asNativeStream, loadWebRtc } from '@/lib/services/calls/nativeRtc';

export interface StreamViewProps {
  stream: MediaStream;
  label: string;
  /** One's own picture is mirrored, silent and on top. The other person's is shown whole. */
  own?: boolean;
}

export function StreamView({ stream, label, own }: StreamViewProps): ReactElement {
  const { RTCView } = loadWebRtc();
  return (
    <RTCView
      // The view looks for its video track once, and the track can arrive after the stream.
      key={stream.getVideoTracks().length}
      accessible
      accessibilityLabel={label}
      streamURL={asNativeStream(stream).toURL()}
      mirror={own}
      objectFit={own ? 'cover' : 'contain'}
      zOrder={own ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

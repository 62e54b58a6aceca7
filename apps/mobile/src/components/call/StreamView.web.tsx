import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import type { StreamViewProps } from './StreamView';

const FILL: CSSProperties = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' };
const MIRRORED: CSSProperties = { ...FILL, objectFit: 'cover', transform: 'scaleX(-1)' };

export function StreamView({ stream, label, own }: StreamViewProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const audio = useRef<HTMLAudioElement>(null);
  useEffect(() => {
    for (const player of [video.current, audio.current]) if (player) player.srcObject = stream;
  }, [stream]);

  // The sound has its own element, because a video element stays silent until its first frame.
  return (
    <>
      <video ref={video} aria-label={label} autoPlay playsInline muted style={own ? MIRRORED : FILL} />
      {!own && <audio ref={audio} autoPlay />}
    </>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useClipAddress } from '@/lib/clips/useClipAddress';
import { ClipVideo } from './ClipVideo';

export interface ClipPlayback {
  /** What the clip shows, for screen readers. */
  label: string;
  playing: boolean;
  loop: boolean;
  mirrored?: boolean;
  /** Each new value restarts the clip. */
  restartToken?: unknown;
  onEnd?: () => void;
  /** Shown when the clip can't be had. */
  fallback: ReactNode;
}

interface ClipLayerProps {
  videoKey: string;
  /** Null while the clip waits, decoded and out of sight, on its first frame. */
  playback: ClipPlayback | null;
}

const MIRROR = { transform: [{ scaleX: -1 }] };
/** A restart token that no caller holds, so a clip rewinds as it leaves the stage. */
const WAITING = Symbol();

export function ClipLayer({ videoKey, playback }: ClipLayerProps): ReactElement | null {
  const { uri, missing, reportUnplayable } = useClipAddress(videoKey);

  if (!uri) return missing && playback ? <View className="flex-1">{playback.fallback}</View> : null;
  return (
    <View
      testID={playback ? 'clip-active' : undefined}
      {...{ dataSet: { videoKey } }}
      {...(playback
        ? { accessible: true, role: 'img', 'aria-label': playback.label }
        : { 'aria-hidden': true })}
      className={`pointer-events-none absolute bottom-0 left-0 right-0 top-0 ${playback ? 'opacity-100' : 'opacity-0'}`}
    >
      <View aria-hidden className="flex-1" style={playback?.mirrored ? MIRROR : undefined}>
        <ClipVideo
          uri={uri}
          playing={playback?.playing ?? false}
          loop={playback?.loop ?? false}
          restartToken={playback ? playback.restartToken : WAITING}
          onEnd={playback?.onEnd}
          onError={reportUnplayable}
        />
      </View>
    </View>
  );
}

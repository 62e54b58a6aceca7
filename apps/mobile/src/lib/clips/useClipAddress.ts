import { useCallback, useEffect, useState } from 'react';
import { useOnline } from '@/lib/network/connection';
import { clipAddress, discardClip, useSavedClips } from './clipCache';

const PATIENCE_MS = 3000;

interface ClipAddress {
  uri: string | null;
  /** The clip can't be had, or is too slow to wait for. It may still arrive. */
  missing: boolean;
  reportUnplayable: () => void;
}

/** Looks again when the connection returns or the clip reaches the cache, but never swaps a clip that plays. */
export function useClipAddress(videoKey: string): ClipAddress {
  const [found, setFound] = useState<Omit<ClipAddress, 'reportUnplayable'>>({ uri: null, missing: false });
  const online = useOnline();
  const saved = useSavedClips((clips) => clips.saved.has(videoKey));

  useEffect(() => {
    let wanted = true;
    const settle = (uri: string | null): void => {
      if (wanted) setFound((known) => (known.uri ? known : { uri, missing: uri === null }));
    };
    const patience = setTimeout(() => settle(null), PATIENCE_MS);
    clipAddress(videoKey).then(settle, () => settle(null));
    return () => {
      wanted = false;
      clearTimeout(patience);
    };
  }, [videoKey, online, saved]);

  const reportUnplayable = useCallback(() => {
    discardClip(videoKey);
    setFound({ uri: null, missing: true });
  }, [videoKey]);

  return { ...found, reportUnplayable };
}

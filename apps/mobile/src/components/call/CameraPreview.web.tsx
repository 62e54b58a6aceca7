import { useEffect, useState, type ReactElement } from 'react';
import { rtc } from '@/lib/services/calls/rtc';
import { StreamView } from './StreamView';

/** In a browser, expo-camera leaves the camera on when its view goes while it is starting. */
export function CameraPreview(): ReactElement | null {
  const [stream, setStream] = useState<MediaStream | null>(null);
  useEffect(() => {
    const opening = rtc.openDevices({ video: { facingMode: 'user' } }).catch(() => null);
    void opening.then(setStream);
    return () => void opening.then((opened) => opened && rtc.closeDevices(opened));
  }, []);
  return stream && <StreamView own stream={stream} label="Your camera" />;
}

import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { CallService } from '@/lib/services/calls/service';
import { CallButton } from './CallButton';

export function DeviceSwitches({ call }: { call: CallService }): ReactElement {
  const { muted, cameraOn, hasCamera } = useStore(call.state);
  return (
    <>
      <CallButton
        label={muted ? 'Unmute' : 'Mute'}
        icon={muted ? MicOff : Mic}
        look={muted ? 'switched' : 'plain'}
        onPress={call.mute}
      />
      <CallButton
        label={cameraOn ? 'Stop camera' : 'Start camera'}
        icon={cameraOn ? Video : VideoOff}
        look={cameraOn ? 'plain' : 'switched'}
        disabled={!hasCamera}
        onPress={call.toggleCamera}
      />
    </>
  );
}

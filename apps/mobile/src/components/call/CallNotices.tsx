import Info from 'lucide-react-native/icons/info';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui';
import { useOnline } from '@/lib/network/connection';
import type { CallService } from '@/lib/services/calls/service';

export function CallNotices({ call }: { call: CallService }): ReactElement {
  const { hasCamera, blocked } = useStore(call.state);
  const online = useOnline();
  return (
    <>
      {!online && <Notice tone="warning" icon={WifiOff} title="Needs a connection" alert />}
      {!call.carriesMedia && (
        <Notice
          tone="warning"
          icon={Info}
          title="No sound or picture"
          text="This version of the app can’t send them, so the other person won’t see or hear you."
        />
      )}
      {!hasCamera && (
        <Notice
          icon={VideoOff}
          title="Audio only"
          text="To be seen, allow the camera in your settings and join again."
        />
      )}
      {blocked && online && (
        <Notice
          tone="warning"
          icon={WifiOff}
          text="The call isn’t getting through. Try switching between Wi-Fi and mobile data."
          alert
        />
      )}
    </>
  );
}

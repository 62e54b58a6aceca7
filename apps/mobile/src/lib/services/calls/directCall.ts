import { startConversation } from './conversation';
import { rtc } from './rtc';
import { createCallControls, type CallService, type CallState } from './service';

const NO_MICROPHONE =
  'The microphone could not be opened. Check that it is allowed and that no other app is using it.';

async function openBestDevices(hasCamera: boolean): Promise<MediaStream | null> {
  const withVideo =
    hasCamera && (await rtc.openDevices({ audio: true, video: { facingMode: 'user' } }).catch(() => null));
  return withVideo || rtc.openDevices({ audio: true }).catch(() => null);
}

function applySwitches({ ownStream, muted, cameraOn }: CallState): void {
  for (const track of ownStream?.getTracks() ?? []) {
    const enabled = track.kind === 'audio' ? !muted : cameraOn;
    if (track.enabled !== enabled) track.enabled = enabled;
  }
}

/** Sound and picture straight between the two people, signalled through our server. */
export function createDirectCall(cameraAllowed: boolean): CallService {
  const controls = createCallControls(cameraAllowed);
  const { state } = controls;
  let attempt = 0;
  let leave: (() => void) | undefined;
  state.subscribe(applySwitches);

  function end(failure: string | null): void {
    const { ownStream } = state.getState();
    attempt += 1;
    leave?.();
    leave = undefined;
    state.setState({ phase: 'ended', failure, ownStream: null, otherStream: null, blocked: false });
    if (ownStream) rtc.closeDevices(ownStream);
  }

  async function join(roomId: string): Promise<void> {
    const thisAttempt = ++attempt;
    state.setState({ phase: 'connecting', failure: null });
    const ownStream = await openBestDevices(cameraAllowed);
    // Hung up while the devices were opening.
    if (thisAttempt !== attempt) return void (ownStream && rtc.closeDevices(ownStream));

    const hasCamera = Boolean(ownStream?.getVideoTracks().length);
    state.setState(({ cameraOn }) => ({ ownStream, hasCamera, cameraOn: cameraOn && hasCamera }));
    if (!ownStream?.getAudioTracks().length) return end(NO_MICROPHONE);
    leave = startConversation({ roomId, ownStream, state, onRefused: end });
  }

  return { ...controls, carriesMedia: true, join, hangUp: () => end(null) };
}

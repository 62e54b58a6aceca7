import { press } from '@test/press';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Linking, NativeModules } from 'react-native';
import { ENTRY_ROUTE, entryAs } from '@test/consult';
import { renderOnPhone } from '@test/render';
import { answerCalls } from '@test/server';
import { FakeSocket, sockets } from '@test/sockets';
import { peers, streams } from '@test/webrtc';
import { CallScreen } from './CallScreen';

jest.mock('react-native-webrtc', () => jest.requireActual('@test/webrtc'));
jest.mock('react-native-incall-manager', () => ({ start: jest.fn(), stop: jest.fn() }));
jest.mock('expo-router', () => ({
  router: { dismissTo: jest.fn() },
  useLocalSearchParams: () => ({ roomId: jest.requireActual('@test/consult').ROOM_ID }),
}));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn(), requestMicrophonePermissionsAsync: jest.fn() },
  CameraView: () => null,
}));

function openCall({ camera = true, microphone = true, webRtc = true }) {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted: camera } as never);
  jest.mocked(Camera.requestMicrophonePermissionsAsync).mockResolvedValue({ granted: microphone } as never);
  NativeModules.WebRTCModule = webRtc ? {} : null;
  Object.assign(globalThis, { WebSocket: FakeSocket });
  sockets.length = peers.length = streams.length = 0;
  answerCalls({ [ENTRY_ROUTE]: entryAs('physio') });
  renderOnPhone(<CallScreen />);
}

it('gives up the preview for the call, shows the other person, and releases the devices on leaving', async () => {
  openCall({});
  await screen.findByLabelText('Your camera');
  await press('Join call');
  await waitFor(() => expect(sockets).toHaveLength(1));
  expect(screen.queryByLabelText('Your camera')).toBeNull();

  await act(async () => sockets[0]!.seat());
  expect(screen.getByText('Waiting for them to join')).toBeTruthy();
  await act(async () => {
    sockets[0]!.deliver({ type: 'hello', linkId: null }, { type: 'devices', muted: true, cameraOn: true });
    peers[0]!.become('connected');
  });
  expect(screen.getByLabelText('Video of Other Person')).toBeTruthy();
  expect(screen.getByText('They are muted')).toBeTruthy();
  screen.unmount();
  expect(streams[0]!.release).toHaveBeenCalled();
});

it('uses the local version where WebRTC is missing, and says so', async () => {
  openCall({ webRtc: false, camera: false });
  await press('Join call');
  for (const text of ['Connected', 'No sound or picture', 'Audio only']) await screen.findByText(text);
  expect([sockets, streams]).toEqual([[], []]);
});

it('leads to Settings when the microphone is denied', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  openCall({ microphone: false });
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(screen.queryByRole('button', { name: 'Join call' })).toBeNull();
});

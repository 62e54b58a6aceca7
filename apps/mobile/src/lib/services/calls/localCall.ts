import { createCallControls, type CallService } from './service';

/** Reports a connected state without media. For builds that lack WebRTC, such as Expo Go. */
export function createLocalCall(hasCamera: boolean): CallService {
  const controls = createCallControls(hasCamera);
  return {
    ...controls,
    carriesMedia: false,
    join: async () => controls.state.setState({ phase: 'connected' }),
    hangUp: () => controls.state.setState({ phase: 'ended' }),
  };
}

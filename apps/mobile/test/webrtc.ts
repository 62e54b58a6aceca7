import { View } from 'react-native';

/** Stands in for react-native-webrtc. As on a phone, a denied track is left out with no error. */
export const allowed = { audio: true, video: true };
export const streams: ReturnType<typeof streamOf>[] = [];
export const peers: RTCPeerConnection[] = [];

export function streamOf(kinds: string[]) {
  const tracks = kinds.map((kind) => ({ kind, enabled: true, stop: jest.fn() }));
  return {
    getTracks: () => tracks,
    getAudioTracks: () => tracks.filter(({ kind }) => kind === 'audio'),
    getVideoTracks: () => tracks.filter(({ kind }) => kind === 'video'),
    toURL: () => 'stream',
    release: jest.fn(),
  };
}

export const mediaDevices = {
  getUserMedia: async (wanted: { audio?: unknown; video?: unknown }) => {
    streams.push(streamOf((['audio', 'video'] as const).filter((kind) => wanted[kind] && allowed[kind])));
    return streams.at(-1);
  },
};

export const RTCView = View;

export class RTCPeerConnection {
  connectionState = 'new';
  hasRemoteDescription = false;
  candidates: unknown[] = [];
  onconnectionstatechange?: () => void;
  ontrack?: (event: object) => void;
  addTrack = jest.fn();
  addTransceiver = jest.fn();
  setLocalDescription = jest.fn();
  close = jest.fn();
  createOffer = async () => ({ sdp: 'own offer' });
  createAnswer = async () => ({ sdp: 'own answer' });

  constructor() {
    peers.push(this);
  }

  async setRemoteDescription() {
    await new Promise((resolve) => setTimeout(resolve, 10));
    this.hasRemoteDescription = true;
  }

  async addIceCandidate(candidate: unknown) {
    if (!this.hasRemoteDescription) throw new Error('The remote description was null');
    this.candidates.push(candidate);
  }

  become(state: string) {
    if (state === 'connected') this.ontrack?.({ streams: [streamOf(['audio', 'video'])] });
    this.connectionState = state;
    this.onconnectionstatechange?.();
  }
}

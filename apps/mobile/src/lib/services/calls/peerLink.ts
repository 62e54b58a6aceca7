import type { CallSignal } from '@back-and-neck/domain';
import { takeTurns } from '@/lib/turns';
import { rtc } from './rtc';

export type LinkSignal = Extract<CallSignal, { type: 'offer' | 'answer' | 'candidate' }>;

interface LinkOptions {
  linkId: string;
  iceServers: RTCIceServer[];
  ownStream: MediaStream;
  send(signal: LinkSignal): void;
  onChange(): void;
}

export interface PeerLink {
  id: string;
  isUp(): boolean;
  otherStream(): MediaStream | null;
  offer(): void;
  receive(signal: LinkSignal): void;
  close(): void;
}

/** One attempt to connect the two people. A failed one is replaced, never repaired. */
export function openPeerLink({ linkId, iceServers, ownStream, send, onChange }: LinkOptions): PeerLink {
  const peer = rtc.createPeer(iceServers);
  let otherStream: MediaStream | null = null;
  const takeTurn = takeTurns();

  // In turn, so candidates wait for the description before them. A link with a failed step times out.
  function inTurn(step: () => Promise<void>): void {
    takeTurn(step).catch(() => undefined);
  }

  /** Sent before it is set, because setting it starts the candidates. */
  async function describeSelf(type: 'offer' | 'answer'): Promise<void> {
    const { sdp = '' } = await (type === 'offer' ? peer.createOffer() : peer.createAnswer());
    send({ type, linkId, sdp });
    await peer.setLocalDescription({ type, sdp });
  }

  for (const track of ownStream.getTracks()) peer.addTrack(track, ownStream);
  peer.onconnectionstatechange = onChange;
  peer.ontrack = ({ streams }) => {
    otherStream = streams[0] ?? otherStream;
    onChange();
  };
  peer.onicecandidate = ({ candidate: found }) => {
    if (!found) return;
    const { candidate, sdpMid, sdpMLineIndex } = found;
    send({ type: 'candidate', linkId, candidate: { candidate, sdpMid, sdpMLineIndex } });
  };

  return {
    id: linkId,
    isUp: () => peer.connectionState === 'connected',
    otherStream: () => otherStream,
    offer: () =>
      inTurn(async () => {
        // Somebody with no camera still wants to see.
        if (ownStream.getVideoTracks().length === 0) peer.addTransceiver('video', { direction: 'recvonly' });
        await describeSelf('offer');
      }),
    receive: (signal) =>
      inTurn(async () => {
        if (signal.type === 'candidate') return peer.addIceCandidate(signal.candidate);
        await peer.setRemoteDescription({ type: signal.type, sdp: signal.sdp });
        if (signal.type === 'offer') await describeSelf('answer');
      }),
    close: () => {
      peer.onconnectionstatechange = peer.ontrack = peer.onicecandidate = null;
      peer.close();
    },
  };
}

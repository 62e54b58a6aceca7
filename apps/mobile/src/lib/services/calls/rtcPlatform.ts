/** WebRTC as a phone and a browser each provide it, in the standard's types. */
export interface RtcPlatform {
  isPresent(): boolean;
  /** Phones leave out a denied track, where browsers reject. */
  openDevices(constraints: MediaStreamConstraints): Promise<MediaStream>;
  closeDevices(stream: MediaStream): void;
  createPeer(iceServers: RTCIceServer[]): RTCPeerConnection;
}

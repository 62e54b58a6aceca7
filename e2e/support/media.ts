import type { Page } from '@playwright/test';

declare global {
  interface Window {
    openedTracks: MediaStreamTrack[];
    openedPeers: RTCPeerConnection[];
  }
}

/** Grants these devices, and keeps every track that the page opens so that a test can see it released. */
export async function allowDevices(page: Page, devices = ['camera', 'microphone']) {
  await page.context().grantPermissions(devices);
  await page.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    window.openedTracks = [];
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await open(constraints);
      window.openedTracks.push(...stream.getTracks());
      return stream;
    };
  });
}

export const devicesInUse = (page: Page) =>
  page.evaluate(() =>
    window.openedTracks
      .filter(({ readyState }) => readyState === 'live')
      .map(({ kind }) => kind)
      .sort(),
  );

export async function watchPeers(page: Page) {
  await page.addInitScript(() => {
    window.openedPeers = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super(configuration);
        window.openedPeers.push(this);
      }
    };
  });
}

/** What arrives from the other person over two seconds, after decoding. */
export function sampleIncoming(page: Page) {
  return page.evaluate(async () => {
    const peer = window.openedPeers.at(-1)!;
    const totals = async () => {
      const sum = { frames: 0, energy: 0 };
      (await peer.getStats()).forEach((report) => {
        if (report.type !== 'inbound-rtp') return;
        sum.frames += report.framesDecoded ?? 0;
        sum.energy += report.totalAudioEnergy ?? 0;
      });
      return sum;
    };
    // A player of its own, since the app hides its one when told that the camera is off.
    const video = Object.assign(document.createElement('video'), { muted: true, autoplay: true });
    video.srcObject = new MediaStream(peer.getReceivers().map(({ track }) => track));
    video.style.cssText = 'position: fixed; top: 0; width: 8px';
    document.body.append(video);

    const before = await totals();
    await new Promise((resolve) => setTimeout(resolve, 2000));
    const after = await totals();

    const canvas = new OffscreenCanvas(1, 1).getContext('2d')!;
    canvas.drawImage(video, 0, 0, 1, 1);
    video.remove();
    // The fake camera films a green field, and a camera that is off sends black.
    const green = canvas.getImageData(0, 0, 1, 1).data[1]!;
    return { sees: after.frames > before.frames && green > 50, hears: after.energy - before.energy > 1e-4 };
  });
}

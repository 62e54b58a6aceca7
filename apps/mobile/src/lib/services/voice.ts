import * as Speech from 'expo-speech';

// With its own audio session, iOS lowers the member's music for a cue and then brings it back.
const VOICE = { language: 'en', useApplicationAudioSession: false };

// A phone or a browser may have no voice. The session goes on without one.
const carryOn = (): void => {};

/** Counts the requests to be quiet, so that words that were waiting their turn are dropped. */
let hushes = 0;

function speakIf(ready: Promise<boolean>, words: string): void {
  const askedAt = hushes;
  ready.then((free) => free && askedAt === hushes && Speech.speak(words, VOICE)).catch(carryOn);
}

function silence(): Promise<boolean> {
  hushes += 1;
  return Speech.stop().then(() => true);
}

export function hush(): void {
  silence().catch(carryOn);
}

export function sayNow(words: string): void {
  speakIf(silence(), words);
}

/** For a count, which would be wrong if it came late. */
export function sayIfSilent(words: string): void {
  speakIf(
    Speech.isSpeakingAsync().then((speaking) => !speaking),
    words,
  );
}

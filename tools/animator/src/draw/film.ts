import type { Canvas } from '@napi-rs/canvas';
import { moveAt, type Script } from '../motion/script';
import { Painter } from './painter';
import { shotOf } from './shot';

/** Draws any frame of a clip, from its move's view. The canvas is reused by the next call. */
export function filmOf(script: Script): (frame: number) => Canvas {
  const painters = new Map<string, Painter>();
  return (frame) => {
    const view = { ...script.view, ...moveAt(script, frame).view };
    const painter = painters.get(JSON.stringify(view)) ?? new Painter(shotOf({ ...script, view }));
    painters.set(JSON.stringify(view), painter);
    return painter.paint(frame);
  };
}

import type { SKRSContext2D } from '@napi-rs/canvas';
import type { Pixel } from './camera';

export type Pen = SKRSContext2D;

export const COLOURS = {
  background: '#e9f6fe',
  floor: '#d9ecf8',
  mat: '#bdeedd',
  matEdge: '#7cc7b8',
  wall: '#d3e4f0',
  wallEdge: '#a9c4d8',
  skirting: '#f6fbff',
  ghost: '#b4d7e9',
  arrow: '#004060',
  air: '#2a8fd8',
  right: '#0086a8',
  wrong: '#cf4238',
  white: '#ffffff',
};

function trace(pen: Pen, lines: Pixel[][]): void {
  pen.beginPath();
  for (const [first, ...rest] of lines) {
    pen.moveTo(...first);
    for (const point of rest) pen.lineTo(...point);
  }
}

export function strokeLines(pen: Pen, lines: Pixel[][], colour: string, width: number): void {
  trace(pen, lines);
  pen.lineJoin = pen.lineCap = 'round';
  pen.strokeStyle = colour;
  pen.lineWidth = width;
  pen.stroke();
}

/** Fills a shape and rounds its corners by stroking it. */
export function fillShape(pen: Pen, corners: Pixel[], colour: string, rounding = 1): void {
  strokeLines(pen, [[...corners, corners[0]]], colour, rounding);
  pen.fillStyle = colour;
  pen.fill();
}

/** A disc bearing a white sign, whose lines are given in radii from its centre. */
export function drawSign(pen: Pen, [x, y]: Pixel, radius: number, colour: string, sign: Pixel[][]): void {
  pen.beginPath();
  pen.arc(x, y, radius, 0, 2 * Math.PI);
  pen.fillStyle = colour;
  pen.fill();
  const lines = sign.map((line) =>
    line.map(([across, down]): Pixel => [x + across * radius, y + down * radius]),
  );
  strokeLines(pen, lines, COLOURS.white, radius * 0.2);
}

/** The app's mark, on a square of 100: five vertebrae in the curve of a spine, under a head. */
export const MARK = {
  head: { cx: 53, cy: 15, r: 10 },
  vertebrae: [
    { x: 41, y: 30, width: 18, tilt: 12 },
    { x: 34, y: 43, width: 23, tilt: 10 },
    { x: 32, y: 56, width: 28, tilt: -5 },
    { x: 35, y: 69, width: 32, tilt: -12 },
    { x: 37, y: 83, width: 34, tilt: -5 },
  ].map(({ tilt, ...bar }) => ({
    ...bar,
    height: 9,
    rx: 4.5,
    transform: `rotate(${tilt} ${bar.x + bar.width / 2} ${bar.y + 4.5})`,
  })),
};

export const DEGREE = Math.PI / 180;

export function clamp(value: number, low: number, high: number): number {
  return value < low ? low : value > high ? high : value;
}

export function lerp(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

/** 0 up to `low`, 1 from `high`, and an S-curve between. */
export function smoothstep(low: number, high: number, value: number): number {
  const share = clamp((value - low) / (high - low), 0, 1);
  return share * share * (3 - 2 * share);
}

/** 0, 1, … count - 1 */
export function range(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** Gaussian elimination with pivoting. Each row holds its coefficients, then its right-hand side. */
export function solveLinear(system: number[][]): number[] {
  const rows = [...system];
  for (const column of range(rows.length)) {
    const pivot = range(rows.length)
      .slice(column)
      .reduce((best, row) => (Math.abs(rows[row][column]) > Math.abs(rows[best][column]) ? row : best));
    [rows[column], rows[pivot]] = [rows[pivot], rows[column]];
    for (const row of range(rows.length)) {
      const factor = rows[row][column] / rows[column][column];
      if (row !== column) rows[row] = rows[row].map((value, index) => value - factor * rows[column][index]);
    }
  }
  return rows.map((row, index) => row[rows.length] / row[index]);
}

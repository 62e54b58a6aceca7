/** For example "1 session" or "2 sessions". */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** An average rating as it is shown and compared: in tenths of a point. */
export function painTenths(pain: number): number {
  return Math.round(pain * 10);
}

/** For example "4.0", or a dash with no rating. */
export function writtenPain(pain: number | null): string {
  return pain === null ? '–' : (painTenths(pain) / 10).toFixed(1);
}

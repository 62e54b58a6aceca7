/** NOTIFY takes under 8,000 bytes, and a browser's offer is often longer. */
const PART_LENGTH = 7_900;

/** Each part is `<index>:<count>:<base64>`. The index also stops PostgreSQL from merging equal parts. */
export function splitIntoParts(text: string): string[] {
  const encoded = Buffer.from(text).toString('base64');
  const count = Math.ceil(encoded.length / PART_LENGTH) || 1;
  return Array.from(
    { length: count },
    (_, index) => `${index}:${count}:${encoded.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH)}`,
  );
}

/** The parts of one transaction arrive together and in order. A message cut by an outage is dropped. */
export function joinParts(onText: (text: string) => void): (part: string) => void {
  let pieces: string[] = [];
  return (part) => {
    const [index, count, piece = ''] = part.split(':');
    if (index === '0') pieces = [];
    if (Number(index) !== pieces.length) return;
    pieces.push(piece);
    if (pieces.length === Number(count)) onText(Buffer.from(pieces.join(''), 'base64').toString());
  };
}

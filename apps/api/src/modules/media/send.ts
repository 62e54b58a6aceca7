import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import type { Database } from '../../db/database';
import { notFound, Refusal } from '../../http/refusal';
import { mediaSize, readMediaPart } from './queries';

/** A drawn clip takes one query, and long footage never sits in memory whole. */
const PART_BYTES = 256 * 1024;

async function* partsOf(
  db: Database,
  key: string,
  { start, end }: parseRange.Range,
): AsyncGenerator<Uint8Array> {
  for (let at = start; at <= end; at += PART_BYTES) {
    yield await readMediaPart(db, key, at, Math.min(PART_BYTES, end + 1 - at));
  }
}

/** HTTP lets a server answer a malformed or multiple range with the whole file. */
function wantedRange(reply: FastifyReply, size: number): parseRange.Range {
  const ranges = parseRange(size, reply.request.headers.range ?? '', { combine: true });
  if (ranges === -1) {
    reply.header('content-range', `bytes */${size}`);
    throw new Refusal(416, 'bad_range', 'That range lies outside the file.');
  }
  const range = ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1 && ranges[0];
  if (!range) return { start: 0, end: size - 1 };
  reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  return range;
}

export async function sendMedia(
  db: Database,
  reply: FastifyReply,
  key: string,
  headers: Record<'content-type' | 'cache-control', string>,
): Promise<FastifyReply> {
  const size = await mediaSize(db, key);
  if (size === null) throw notFound();
  const range = wantedRange(reply, size);
  return reply
    .headers({
      ...headers,
      'accept-ranges': 'bytes',
      'content-length': range.end + 1 - range.start,
      etag: `"${key}"`,
    })
    .send(Readable.from(partsOf(db, key, range), { objectMode: false }));
}

import { createHash } from 'node:crypto';
import type { Catalog } from '@back-and-neck/domain';

export function digestOf(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex').slice(0, 32);
}

/** Changes with any word, dose, day or clip, and not with comments, layout or line endings. */
export function contentDigest({ exercises, templates, tips }: Catalog): string {
  return digestOf(JSON.stringify({ exercises, templates, tips }));
}

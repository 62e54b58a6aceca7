import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { contentReviewSchema, type Catalog, type ContentReview } from '@back-and-neck/domain';
import { stringify } from 'yaml';
import * as z from 'zod';
import { contentDigest } from './digest';
import { readYamlFile, type YamlFile } from './yaml-file';

const FILE = 'review.yaml';
const HEADER = '# Written by `npm run admin -- review`. It holds only for the content with this digest.\n';

const reviewFileSchema = z.strictObject({
  review: z.strictObject({ ...contentReviewSchema.shape, digest: z.string() }).nullable(),
});

export function readReviewRecord(dir: string): YamlFile<z.infer<typeof reviewFileSchema>> {
  return readYamlFile(dir, FILE, reviewFileSchema);
}

export function writeReviewRecord(dir: string, catalog: Catalog, review: ContentReview): void {
  const record = { review: { ...contentReviewSchema.parse(review), digest: contentDigest(catalog) } };
  writeFileSync(join(dir, FILE), HEADER + stringify(record));
}

import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { digestOf } from './digest';
import { isFolder } from './folder';

const FOLDERS = ['.', 'exercises', 'templates', 'clips'];

/** Changes whenever a file does, and reads none, so an unchanged folder need not be loaded. */
export function folderStamp(dir: string): string {
  const files = FOLDERS.map((folder) => join(dir, folder))
    .filter(isFolder)
    .flatMap((folder) => readdirSync(folder).map((name) => join(folder, name)));
  const facts = files.sort().map((file) => {
    const stats = statSync(file, { throwIfNoEntry: false });
    return [file, stats?.size, stats?.ctimeMs];
  });
  return digestOf(JSON.stringify(facts));
}

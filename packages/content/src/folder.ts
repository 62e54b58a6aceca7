import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { reject } from './issues';

const MAX_FILES_IN_A_FOLDER = 1000;

export const YAML_EXTENSION = /\.ya?ml$/i;

/** Checks the size first, so that a huge file is refused without being read. */
export function readBytes(dir: string, file: string, maxKilobytes: number): Buffer {
  const path = join(dir, file);
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) reject(file, 'The file is missing');
  if (stats.size > maxKilobytes * 1000) reject(file, `The file is over the limit of ${maxKilobytes} kB`);
  return readFileSync(path);
}

export function isFolder(path: string): boolean {
  return statSync(path, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

/** Hidden files are left out: editors and file managers make them. */
export function listYamlFiles(dir: string, folder: string): string[] {
  if (!isFolder(join(dir, folder))) reject(folder, 'The folder is missing');
  const names = readdirSync(join(dir, folder)).filter(
    (name) => YAML_EXTENSION.test(name) && !name.startsWith('.'),
  );
  if (names.length > MAX_FILES_IN_A_FOLDER) {
    reject(folder, `The folder is over the limit of ${MAX_FILES_IN_A_FOLDER} files`);
  }
  return names.sort().map((name) => `${folder}/${name}`);
}

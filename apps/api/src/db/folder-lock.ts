import { once } from 'node:events';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { join } from 'node:path';
import { OperatorError } from '../operator-error';

export class FolderInUseError extends OperatorError {}

async function holdPort(port: number): Promise<Server> {
  const server = createServer((socket) => socket.destroy()).unref();
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}

function processExists(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/** A process id alone outlives a crash, as a zombie or by reuse. Its port does not. */
async function isAlive(claim: string): Promise<boolean> {
  const [, pid, port] = /^(\d+)-(\d+)$/.exec(claim) ?? [];
  if (!processExists(Number(pid))) return false;
  return holdPort(Number(port)).then(
    (server) => !server.close(),
    () => true,
  );
}

/** Each process files its claim before it looks for others, so two can never both win. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const claims = join(folder, 'lock');
  await mkdir(claims, { recursive: true, mode: 0o700 }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `The data folder ${folder} cannot be used (${code}). Set DATA_DIR to another folder.`,
    );
  });
  const held = await holdPort(0);
  const own = `${process.pid}-${(held.address() as AddressInfo).port}`;
  await writeFile(join(claims, own), '');
  const unlock = async (): Promise<void> => {
    await rm(join(claims, own), { force: true });
    held.close();
  };

  for (const claim of (await readdir(claims)).filter((name) => name !== own)) {
    if (await isAlive(claim)) {
      await unlock();
      throw new FolderInUseError(
        `The data folder ${folder} is in use by process ${parseInt(claim)}. Stop that one, or set DATA_DIR to another folder.`,
      );
    }
    await rm(join(claims, claim), { force: true });
  }
  return unlock;
}

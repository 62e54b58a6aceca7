import type { AddressInfo } from 'node:net';
import { buildApp } from './app';
import { systemClock } from './clock';
import type { Config } from './config';
import { openStore } from './db/open';
import { OperatorError } from './operator-error';
import { assertReadyToServe } from './readiness';

function explainListenFault(error: NodeJS.ErrnoException, port: number): Error {
  if (error.syscall !== 'listen') return error;
  const cause = error.code === 'EADDRINUSE' ? 'is in use' : `cannot be opened (${error.code})`;
  return new OperatorError(`Port ${port} ${cause}. Set PORT to another one.`);
}

export async function serve(config: Config): Promise<void> {
  assertReadyToServe(config);
  console.log(`Opening the database ${config.DATABASE_URL ? 'at DATABASE_URL' : `in ${config.DATA_DIR}`}…`);
  const store = await openStore(config);
  try {
    console.log('Loading the program…');
    const app = await buildApp({ config, store, clock: systemClock });
    await app.listen({ host: config.production ? config.HOST : '127.0.0.1', port: config.PORT });

    let stopping: Promise<void> | undefined;
    const stop = (): void => void (stopping ??= app.close().then(store.close));
    process.on('SIGINT', stop).on('SIGTERM', stop);
    const { port } = app.server.address() as AddressInfo;
    console.log(`Back & Neck is ready at ${config.PUBLIC_URL ?? `http://localhost:${port}`}`);
  } catch (error) {
    await store.close();
    throw explainListenFault(error as Error, config.PORT);
  }
}

import type { AddressInfo } from 'node:net';
import { buildApp } from './app';
import { systemClock } from './clock';
import type { Config } from './config';
import { openStore } from './db/open';
import type { PhoneAccess } from './http/protect';
import { OperatorError } from './operator-error';
import { assertReadyToServe } from './readiness';

/** Who can reach the server, and what they are told once it is ready. */
interface Reach {
  host: string;
  phone?: PhoneAccess;
  announce(port: number): string;
}

async function chooseReach(config: Config, forPhone: boolean): Promise<Reach> {
  if (!forPhone) {
    return {
      host: config.production ? (config.HOST ?? '0.0.0.0') : '127.0.0.1',
      announce: (port) => `Back & Neck is ready at ${config.PUBLIC_URL ?? `http://localhost:${port}`}`,
    };
  }
  if (config.production) throw new OperatorError('--phone is for local mode. Leave NODE_ENV unset.');
  const { inviteText, networkAddress, preparePhoneAccess } = await import('./phone');
  const phone = await preparePhoneAccess(config.HOST ?? networkAddress());
  return { host: phone.address, phone, announce: (port) => inviteText(phone, port) };
}

function explainListenFault(error: NodeJS.ErrnoException, address: string): Error {
  if (error.syscall !== 'listen') return error;
  return new OperatorError(
    error.code === 'EADDRINUSE'
      ? `${address} is in use. Set PORT to another port.`
      : `${address} cannot be opened (${error.code}). Check HOST and PORT.`,
  );
}

export async function serve(config: Config, forPhone: boolean): Promise<void> {
  assertReadyToServe(config);
  const { host, phone, announce } = await chooseReach(config, forPhone);
  console.log(`Opening the database ${config.DATABASE_URL ? 'at DATABASE_URL' : `in ${config.DATA_DIR}`}…`);
  const store = await openStore(config);
  try {
    console.log('Loading the program…');
    const app = await buildApp({ config, store, clock: systemClock, phone });
    await app.listen({ host, port: config.PORT }).catch(async (error: Error) => {
      await app.close();
      throw explainListenFault(error, `${host}:${config.PORT}`);
    });

    // Ctrl-C under npm delivers the signal twice.
    let stopping: Promise<void> | undefined;
    const stop = (): void => void (stopping ??= app.close().then(store.close));
    process.on('SIGINT', stop).on('SIGTERM', stop);
    console.log(announce((app.server.address() as AddressInfo).port));
  } catch (error) {
    await store.close();
    throw error;
  }
}

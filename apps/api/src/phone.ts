import { networkInterfaces } from 'node:os';
import { generate } from 'selfsigned';
import { renderUnicodeCompact } from 'uqr';
import type { PhoneAccess } from './http/protect';
import { randomToken } from './modules/auth/tokens';
import { OperatorError } from './operator-error';

const IP_ADDRESS_NAME = 7;

/** This computer's address on the local network. Home routers mostly hand out 192.168, so that comes first. */
export function networkAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  const chosen = addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0];
  if (!chosen) throw new OperatorError('This computer is on no network. Join the one that the phone is on.');
  return chosen;
}

/** Browsers give a plain http page no crypto, cache or camera, so each run makes its own certificate. */
export async function preparePhoneAccess(address: string): Promise<PhoneAccess> {
  const { private: key, cert } = await generate([{ name: 'commonName', value: address }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      { name: 'extKeyUsage', serverAuth: true },
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME, ip: address }] },
    ],
  });
  return { address, invitation: randomToken(), tls: { key, cert } };
}

export function inviteText({ address, invitation }: PhoneAccess, port: number): string {
  const url = `https://${address}:${port}/?invitation=${invitation}`;
  return [
    renderUnicodeCompact(url, { border: 2 }),
    'Scan this with a phone on the same network. Only those who see it can get in.',
    'The certificate was made on this computer, so the browser warns once: choose to go on.',
    `Back & Neck is ready at ${url}`,
  ].join('\n');
}
